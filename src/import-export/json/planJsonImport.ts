import { getRecord } from '../../data/readRecords';
import type { Store } from '../../data/store';
import { isRecordType, type EntityType } from '../../domain/entityTypes';
import { getDefinition } from '../../domain/records';
import { createPhaseControl, iterateBatches, type JobControl } from '../job';
import { buildEdit, mergeCollections } from '../planning/buildEdit';
import { getIdentity } from '../planning/identity';
import {
  addCreation,
  addUpdate,
  createEmptyPlan,
  type ImportDestination,
  type ImportPlan,
} from '../planning/importPlan';
import { loadRecordIndex, type IndexEntry, type RecordIndex } from '../planning/recordIndex';
import { CONTENT_TYPES, LINKED_TYPES, type ContentType } from './format';
import type { JsonDocument, JsonRecord } from './readJson';
import { renameCustomKeys } from './renameCustomKeys';

interface PlannerContext {
  store: Store;
  plan: ImportPlan;
  /** The id in the target database for each id in the file, by type. */
  targetIds: Map<EntityType, Map<string, string>>;
  indexes: Map<EntityType, RecordIndex>;
}

/** Orders `folders` so that each follows its parent. A folder in a cycle precedes its parent. */
function sortParentsFirst(folders: JsonRecord[]): JsonRecord[] {
  const foldersById = new Map(folders.map((folder) => [folder.id, folder]));
  const sortedFolders = new Set<JsonRecord>();
  for (const folder of folders) {
    const lineage = new Set<JsonRecord>();
    let ancestor: JsonRecord | undefined = folder;
    while (ancestor && !sortedFolders.has(ancestor) && !lineage.has(ancestor)) {
      lineage.add(ancestor);
      ancestor =
        typeof ancestor.parentId === 'string' ? foldersById.get(ancestor.parentId) : undefined;
    }
    for (const member of [...lineage].reverse()) sortedFolders.add(member);
  }
  return [...sortedFolders];
}

/** Returns the id in the target database for `fileId`, or null after counting it as unresolved. */
function resolveLink(
  { plan, targetIds, indexes }: PlannerContext,
  linkedType: EntityType,
  fileId: string,
): string | null {
  const id =
    targetIds.get(linkedType)?.get(fileId) ?? indexes.get(linkedType)?.findById(fileId)[0]?.id;
  if (id === undefined) plan.unresolvedLinkCount += 1;
  return id ?? null;
}

/** Returns the fields that `record` states, with each link as an id in the target database. */
function buildValues(context: PlannerContext, entityType: ContentType, record: JsonRecord) {
  const { fields } = getDefinition(entityType);
  const values: Record<string, unknown> = {};
  for (const name in fields) {
    const field = fields[name];
    const value = record[name];
    if (field?.type === 'link' && typeof value === 'string')
      values[name] = resolveLink(context, field.entityType, value);
    else if (value !== undefined) values[name] = value;
  }
  return values;
}

/** Claims the records that match by id, before any record is matched by its content. */
async function matchIds(
  index: RecordIndex,
  entityType: ContentType,
  records: JsonRecord[],
  control: JobControl,
) {
  const entries = new Map<JsonRecord, IndexEntry>();
  for await (const batch of iterateBatches(records, control)) {
    for (const record of batch) {
      const identity = getIdentity(entityType, record);
      const entry = [record.id, record.externalId]
        .map((id) => (typeof id === 'string' ? index.matchId(id, identity) : undefined))
        .find((candidate) => candidate && !candidate.isClaimed);
      if (!entry) continue;
      entry.isClaimed = true;
      entries.set(record, entry);
    }
  }
  return entries;
}

async function planRecords(
  context: PlannerContext,
  entityType: ContentType,
  records: JsonRecord[],
  control: JobControl,
) {
  const { store, plan } = context;
  const { databaseId } = plan.destination;
  const index = await loadRecordIndex(store, databaseId, entityType, control);
  const targetIds = new Map<string, string>();
  context.targetIds.set(entityType, targetIds);
  if (LINKED_TYPES.has(entityType)) context.indexes.set(entityType, index);
  const entriesByRecord = index.isEmpty()
    ? undefined
    : await matchIds(index, entityType, records, { signal: control.signal });

  for await (const batch of iterateBatches(records, control)) {
    for (const record of batch) {
      const values = buildValues(context, entityType, record);
      const externalId = (record.externalId ?? record.id) as string | undefined;
      const entry =
        entriesByRecord &&
        (entriesByRecord.get(record) ??
          index.matchUnclaimed(
            getIdentity(entityType, { ...values, createdAt: record.createdAt }),
            externalId,
          ));
      const stored = entry && (await getRecord(store, { entityType, databaseId, id: entry.id }));
      const id = stored?.id ?? store.createId();
      if (entry) entry.isClaimed = true;
      if (LINKED_TYPES.has(entityType)) targetIds.set(record.id ?? record.path ?? id, id);

      if (stored) {
        // Without a matching id, the file does not derive from the stored record, whose notes and lists stay.
        const keepsStoredValues = isRecordType(entityType) && !entriesByRecord?.has(record);
        const incoming = keepsStoredValues ? mergeCollections(entityType, stored, values) : values;
        addUpdate(plan, entityType, id, stored, buildEdit(stored, incoming));
      } else {
        if (isRecordType(entityType) && externalId) values.externalId = externalId;
        const { createdAt, updatedAt } = record;
        addCreation(plan, entityType, id, values, { createdAt, updatedAt });
        plan.createdCount += 1;
      }
    }
  }
}

/** Computes what importing `document` would create and update. It writes nothing. */
export async function planJsonImport(
  store: Store,
  document: JsonDocument,
  destination: ImportDestination,
  control: JobControl = {},
): Promise<ImportPlan> {
  const context: PlannerContext = {
    store,
    plan: createEmptyPlan(destination),
    targetIds: new Map(),
    indexes: new Map(),
  };
  const totalCount = Math.max(
    1,
    Object.values(document.records).reduce((count, records) => count + records.length, 0),
  );
  const recordsByType = await renameCustomKeys(store, destination.databaseId, document);
  let plannedCount = 0;
  for (const entityType of CONTENT_TYPES) {
    const records = recordsByType[entityType];
    const phaseControl = createPhaseControl(
      control,
      plannedCount / totalCount,
      (plannedCount + records.length) / totalCount,
    );
    await planRecords(
      context,
      entityType,
      entityType === 'noteFolder' ? sortParentsFirst(records) : records,
      phaseControl,
    );
    plannedCount += records.length;
  }
  return context.plan;
}
