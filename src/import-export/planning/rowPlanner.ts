import type { RecordType } from '../../domain/entityTypes';
import { getLinkFields, getUntypedDefinition } from '../../domain/records';
import { joinParts } from '../../domain/text';
import { getNotesFieldName, type CustomField } from '../mapping/targets';
import { buildInstant } from '../values/dates';
import { buildEdit, mergeCollections } from './buildEdit';
import { getIdentity } from './identity';
import { addCreation, addUpdate, type ImportPlan } from './importPlan';
import { RecordIndex, type IndexEntry } from './recordIndex';
import { resolveLinks, type LinkContext, type ResolvedLinks } from './resolveLinks';
import type { RowDraft } from './rowDraft';
import { validateRow } from './validateRow';

type Values = Record<string, unknown>;

export interface PlannerContext extends LinkContext {
  plan: ImportPlan;
  recordType: RecordType;
  customFields: readonly CustomField[];
  now: string;
  /** The values of each record that the plan has created or matched, with its edits applied. */
  plannedValues: Map<string, Values>;
  loadValues(recordType: RecordType, id: string): Promise<Values>;
}

const PREVIEW_RECORD_COUNT = 3;

function getIndex({ indexes }: PlannerContext, recordType: RecordType): RecordIndex {
  const index = indexes.get(recordType) ?? new RecordIndex(recordType);
  indexes.set(recordType, index);
  return index;
}

export function matchDraftId(context: PlannerContext, draft: RowDraft): IndexEntry | undefined {
  const index = getIndex(context, draft.recordType);
  const knownIds = [draft.id, draft.values.externalId]
    .filter((id) => typeof id === 'string')
    .filter((id) => index.findById(id).length > 0);
  if (knownIds.length === 0) return undefined;
  const identity = getIdentity(draft.recordType, draft.values);
  return knownIds.map((id) => index.matchId(id, identity)).find(Boolean);
}

function buildValues(draft: RowDraft, { linkIds }: ResolvedLinks): Values {
  const values: Values = { ...draft.values, custom: draft.custom };
  for (const { fieldName } of getLinkFields(draft.recordType))
    if (linkIds[fieldName]) values[fieldName] = linkIds[fieldName];
  if (draft.noteParagraphs.length > 0)
    values[getNotesFieldName(draft.recordType)] = draft.noteParagraphs.join('\n');
  return values;
}

/** Without these, a record that ended long ago would count as ending at the time of the import. */
function getEndTimeDefaults(recordType: RecordType, values: Values, now: string): Values {
  const getPastInstant = (value: unknown) => {
    if (typeof value !== 'string') return now;
    const instant = value.includes('T') ? value : buildInstant(value);
    return instant < now ? instant : now;
  };
  if (recordType === 'opportunity' && (values.stage === 'won' || values.stage === 'lost'))
    return { closedAt: getPastInstant(values.closeDate) };
  if (recordType === 'task' && values.status === 'done')
    return { completedAt: getPastInstant(values.dueAt) };
  return {};
}

function getCreationDefaults(
  context: PlannerContext,
  draft: RowDraft,
  links: ResolvedLinks,
): Values {
  const { recordType, values } = draft;
  return {
    ...getEndTimeDefaults(recordType, values, context.now),
    ...(recordType === 'opportunity' && { currency: context.defaultCurrency }),
    ...(links.impliedOrganizationId && { organizationId: links.impliedOrganizationId }),
  };
}

function addMissingRecords(context: PlannerContext, links: ResolvedLinks): void {
  for (const { recordType, id, values } of links.missingRecords) {
    addCreation(context.plan, recordType, id, values);
    getIndex(context, recordType).addRecord(id, values, { isNew: true, isClaimed: false });
    context.plannedValues.set(id, values);
  }
  context.plan.unresolvedLinkCount += links.unresolvedReferences.length;
}

function addPreviewRecord(plan: ImportPlan, id: string, draft: RowDraft, values: Values): void {
  if (plan.firstRecords.length === PREVIEW_RECORD_COUNT) return;
  const { organization, contact } = draft.links;
  const description = draft.recordType === 'contact' ? values.title : values.industry;
  plan.firstRecords.push({
    recordType: draft.recordType,
    id,
    title: getUntypedDefinition(draft.recordType).getTitle({
      firstName: '',
      lastName: '',
      ...values,
    }),
    detail: joinParts(description as string | undefined, contact?.name, organization?.name),
  });
}

/** Adds the changes for one row to `context.plan`, or throws `RowError` and adds none. */
export async function planRow(context: PlannerContext, draft: RowDraft): Promise<void> {
  const { plan, now } = context;
  const { recordType } = draft;
  const customFields = recordType === context.recordType ? context.customFields : [];
  const index = getIndex(context, recordType);
  const links = resolveLinks(draft, context);
  const rowValues = buildValues(draft, links);
  const entry =
    matchDraftId(context, draft) ??
    index.matchIdentity(getIdentity(recordType, rowValues), draft.id);
  // A row with this app's own id is an edited export, so it replaces notes and lists.
  const isOwnRecord = entry !== undefined && entry.id === draft.id;
  if (draft.id && !isOwnRecord) rowValues.externalId = draft.id;

  if (!entry) {
    const id = context.createId();
    const values = { ...getCreationDefaults(context, draft, links), ...rowValues };
    validateRow({ recordType, values, isNew: true, customFields, links, now });
    addMissingRecords(context, links);
    addCreation(
      plan,
      recordType,
      id,
      values,
      draft.createdAt && draft.createdAt < now ? { createdAt: draft.createdAt } : {},
    );
    index.addRecord(id, values, { isNew: true, isClaimed: true });
    context.plannedValues.set(id, values);
    if (recordType === context.recordType) plan.createdCount += 1;
    addPreviewRecord(plan, id, draft, values);
    return;
  }

  const stored =
    context.plannedValues.get(entry.id) ?? (await context.loadValues(recordType, entry.id));
  const incoming = isOwnRecord ? rowValues : mergeCollections(recordType, stored, rowValues);
  const values = {
    ...stored,
    ...incoming,
    custom: { ...(stored.custom as Values), ...draft.custom },
  };
  validateRow({ recordType, values, isNew: false, customFields, links, now });
  const edit = buildEdit(stored, incoming);
  addMissingRecords(context, links);
  addUpdate(plan, recordType, entry.id, stored, edit);
  entry.isClaimed = true;
  if (Object.keys(edit).length > 0) context.plannedValues.set(entry.id, values);
  addPreviewRecord(plan, entry.id, draft, values);
}
