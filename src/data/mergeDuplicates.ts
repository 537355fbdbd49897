import type { Change, UpdateChange } from '../domain/changes';
import { combineValues } from '../domain/combineValues';
import { getCustomPath } from '../domain/customFields';
import type { MergeableType } from '../domain/duplicates';
import { RECORD_TYPES } from '../domain/entityTypes';
import { getDefinition, getLinkFields, type RecordOf } from '../domain/records';
import { compileSelector } from '../storage/compileQuery';
import { buildTableSql } from '../storage/documentTable';
import { sql } from '../storage/sql';
import { applyChangesInBatches, type ProgressListener } from './batchedChanges';
import { applyChanges, RecordNotFoundError, type Commit } from './commitChanges';
import { buildCustomFieldQuery } from './customFields';
import { buildDeletionChanges } from './deletion';
import {
  findRecordIds,
  findRecords,
  getRecord,
  getRecords,
  type RecordReference,
} from './readRecords';
import type { Store } from './store';
import { runTransaction, type Reader } from './transaction';

export interface MergeRequest {
  entityType: MergeableType;
  databaseId: string;
  keptId: string;
  removedId: string;
  /** The paths at which the removed record's value becomes the main one. */
  removedChosenPaths: readonly string[];
}

/** Returns the update that adds every one of `addedValues` to `kept`. */
export async function buildCombineChange(
  reader: Reader,
  entityType: MergeableType,
  kept: RecordOf<MergeableType>,
  addedValues: Record<string, unknown>,
  secondChosenPaths: readonly string[] = [],
): Promise<UpdateChange> {
  const customFields = await findRecords(
    reader,
    buildCustomFieldQuery(kept.databaseId, entityType),
  );
  const records: Record<string, unknown>[] = [kept, addedValues];
  const organizationIds = records.flatMap(({ organizationId }) =>
    typeof organizationId === 'string' ? organizationId : [],
  );
  const organizations = await getRecords(reader, 'organization', kept.databaseId, organizationIds);
  const getOrganizationName = (id: unknown) =>
    organizations.find((organization) => organization.id === id)?.name;

  function describeValue(path: string, value: unknown): string {
    const field =
      getDefinition(entityType).fields[path] ??
      customFields.find(({ key }) => getCustomPath(key) === path);
    const label = field?.label ?? path;
    if (typeof value === 'boolean') return `${label}: ${value ? 'Yes' : 'No'}`;
    return `${label}: ${getOrganizationName(value) ?? String(value)}`;
  }

  // A link to a deleted organization reads as empty, so it must not win over a live one.
  const [first = {}, second = {}] = records.map((record) =>
    getOrganizationName(record.organizationId) ? record : { ...record, organizationId: null },
  );
  return {
    kind: 'update',
    entityType,
    id: kept.id,
    edit: combineValues(entityType, first, second, { secondChosenPaths, describeValue }),
  };
}

/** Adds every one of `addedValues` to the record as it is stored when the transaction begins. */
export function addValuesToRecord(
  store: Store,
  reference: RecordReference<MergeableType>,
  addedValues: Record<string, unknown>,
): Promise<Commit> {
  const { entityType, id } = reference;
  return runTransaction(store, async (transaction) => {
    const record = await getRecord(transaction, reference);
    if (!record) throw new RecordNotFoundError(entityType, id);
    return applyChanges(transaction, [
      await buildCombineChange(transaction, entityType, record, addedValues),
    ]);
  });
}

/** Also moves soft-deleted records, so that they have their link when they are restored. */
async function buildRelinkChanges(
  reader: Reader,
  { entityType, databaseId, keptId, removedId }: MergeRequest,
): Promise<Change[]> {
  const changes: Change[][] = [];
  for (const childType of RECORD_TYPES) {
    const link = getLinkFields(childType).find((linkField) => linkField.entityType === entityType);
    if (!link) continue;
    const selector = { [link.fieldName]: removedId };
    const ids = await findRecordIds(reader, { entityType: childType, databaseId, selector });
    const deletedWhere = compileSelector({
      _deleted: false,
      databaseId,
      deletedAt: { $ne: null },
      ...selector,
    });
    const deletedRows = await reader.sql.query<{ id: string }>(
      sql`SELECT id FROM ${buildTableSql(childType)} WHERE ${deletedWhere}`,
    );
    changes.push(
      ids.concat(deletedRows.map(({ id }) => id)).map((id) => ({
        kind: 'update',
        entityType: childType,
        id,
        edit: { [link.fieldName]: keptId },
      })),
    );
  }
  return changes.flat();
}

/** Gives the kept record every value and related record of the removed one, and soft-deletes the latter. */
export function mergeDuplicates(
  store: Store,
  request: MergeRequest,
  onProgress?: ProgressListener,
): Promise<Commit> {
  const { entityType, databaseId, keptId, removedId } = request;
  return runTransaction(store, async (transaction) => {
    const kept = await getRecord(transaction, { entityType, databaseId, id: keptId });
    const removed = await getRecord(transaction, { entityType, databaseId, id: removedId });
    if (!kept || !removed) throw new RecordNotFoundError(entityType, kept ? removedId : keptId);
    const changes = [
      await buildCombineChange(transaction, entityType, kept, removed, request.removedChosenPaths),
      ...(await buildRelinkChanges(transaction, request)),
      ...buildDeletionChanges(transaction, new Map([[entityType, new Set([removedId])]])),
    ];
    return applyChangesInBatches(transaction, changes, onProgress);
  });
}
