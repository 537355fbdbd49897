import { buildCustomFieldQuery } from '../../data/customFields';
import { findRecords, getRecord } from '../../data/readRecords';
import type { Store } from '../../data/store';
import { createCustomKey, getCustomPath } from '../../domain/customFields';
import type { EntityType, RecordType } from '../../domain/entityTypes';
import { getLinkFields } from '../../domain/records';
import { RowError } from '../errors';
import { iterateBatches, type JobControl } from '../job';
import { analyzeColumns } from '../mapping/analyzeColumns';
import type { ImportMapping } from '../mapping/importMapping';
import { getNewFieldLabel } from '../mapping/suggestMapping';
import { NEW_CUSTOM_FIELD, type CustomField } from '../mapping/targets';
import type { Table, TableRow } from '../readers/table';
import {
  addCreation,
  createEmptyPlan,
  type ImportDestination,
  type ImportPlan,
} from './importPlan';
import { createRowReader } from './readRow';
import { loadRecordIndex, type RecordIndex } from './recordIndex';
import type { RowDraft } from './rowDraft';
import { matchDraftId, planRow, type PlannerContext } from './rowPlanner';

interface TableImportRequest {
  table: Table;
  mapping: ImportMapping;
  destination: ImportDestination;
  /** For an opportunity whose row names no currency. */
  defaultCurrency: string;
}

export function findCustomFields(store: Store, databaseId: string, recordType: RecordType) {
  return findRecords(store, buildCustomFieldQuery(databaseId, recordType));
}

/** Gives each column marked `NEW_CUSTOM_FIELD` a text field, and maps the column to it. */
function defineNewFields({ table, mapping }: TableImportRequest, existingFields: CustomField[]) {
  const newFields: CustomField[] = [];
  const firstSortIndex = Math.max(-1, ...existingFields.map(({ sortIndex }) => sortIndex)) + 1;
  const targets = mapping.targets.map((target, index) => {
    if (target !== NEW_CUSTOM_FIELD) return target;
    const label = getNewFieldLabel(table.headers[index] ?? '', mapping.recordType);
    const key = createCustomKey(
      label,
      [...existingFields, ...newFields].map((field) => field.key),
    );
    newFields.push({
      entityType: mapping.recordType,
      key,
      label,
      type: 'text',
      choices: null,
      required: false,
      sortIndex: firstSortIndex + newFields.length,
    });
    return getCustomPath(key);
  });
  return { newFields, mapping: { ...mapping, targets } };
}

async function loadIndexes(
  store: Store,
  databaseId: string,
  recordType: RecordType,
  control: JobControl,
) {
  const indexes = new Map<EntityType, RecordIndex>();
  for (const entityType of [
    recordType,
    ...getLinkFields(recordType).map((link) => link.entityType),
  ])
    indexes.set(entityType, await loadRecordIndex(store, databaseId, entityType, control));
  return indexes;
}

/** Claims each record whose id a row has, so that an earlier row cannot match it by name. */
async function claimIds(
  context: PlannerContext,
  rows: TableRow[],
  readRow: (row: TableRow) => RowDraft,
  control: JobControl,
): Promise<void> {
  for await (const batch of iterateBatches(rows, control)) {
    for (const row of batch) {
      try {
        const entry = matchDraftId(context, readRow(row));
        if (entry) entry.isClaimed = true;
      } catch (error) {
        // The planning pass reports the row.
        if (!(error instanceof RowError)) throw error;
      }
    }
  }
}

/** Works out what importing `request.table` would create, update and skip. It writes nothing. */
export async function planTableImport(
  store: Store,
  request: TableImportRequest,
  control: JobControl = {},
): Promise<ImportPlan> {
  const { table, destination, defaultCurrency } = request;
  const { databaseId } = destination;
  const { recordType, usesEmailAsName } = request.mapping;
  const existingFields = await findCustomFields(store, databaseId, recordType);
  const { newFields, mapping } = defineNewFields(request, existingFields);
  const customFields = [...existingFields, ...newFields];
  const { columns } = await analyzeColumns(table, mapping, customFields, control);
  const readRow = createRowReader({ table, recordType, columns, defaultCurrency, usesEmailAsName });
  const plan = createEmptyPlan(destination);
  const context: PlannerContext = {
    plan,
    recordType,
    customFields,
    defaultCurrency,
    createId: store.createId,
    now: store.clock.getNow().toISOString(),
    indexes: await loadIndexes(store, databaseId, recordType, control),
    plannedValues: new Map(),
    async loadValues(entityType, id) {
      const record = await getRecord(store, { entityType, databaseId, id });
      if (!record) throw new RowError('Its record was deleted while the file was being checked');
      return record;
    },
  };

  const hasIdColumn = columns.some(({ target }) => target === 'id' || target === 'externalId');
  if (hasIdColumn && !context.indexes.get(recordType)?.isEmpty())
    await claimIds(context, table.rows, readRow, { signal: control.signal });

  const usedCustomKeys = new Set<string>();
  for await (const rows of iterateBatches(table.rows, control)) {
    for (const row of rows) {
      let draft: RowDraft | undefined;
      try {
        draft = readRow(row);
        await planRow(context, draft);
        for (const key of Object.keys(draft.custom)) usedCustomKeys.add(key);
      } catch (error) {
        if (!(error instanceof RowError)) throw error;
        plan.skippedRows.push({ row, reason: error.message });
        const { email, firstName, lastName } = draft?.values ?? {};
        if (email && !firstName && !lastName) plan.emailOnlyRowCount += 1;
      }
    }
  }
  for (const field of newFields)
    if (usedCustomKeys.has(field.key)) addCreation(plan, 'customField', store.createId(), field);
  return plan;
}
