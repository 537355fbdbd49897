import { buildCreateChange, buildUpdateChange, type Change } from '../domain/changes';
import { createCustomKey, getCustomPath } from '../domain/customFields';
import type { RecordType } from '../domain/entityTypes';
import type { RecordOf } from '../domain/records';
import { buildFieldSql, compileSelector, type Operators } from '../storage/compileQuery';
import { buildTableSql, selectDocuments } from '../storage/documentTable';
import { sql } from '../storage/sql';
import { applyChangesInBatches, type ProgressListener } from './batchedChanges';
import { applyChanges, commitChanges, type Commit } from './commitChanges';
import { buildCustomFieldQuery } from './customFields';
import { buildDeletionChanges } from './deletion';
import { findRecords } from './readRecords';
import type { Store } from './store';
import { runTransaction, type Reader } from './transaction';

type CustomField = RecordOf<'customField'>;

/** The values of a definition that the user sets. */
export type CustomFieldSettings = Pick<CustomField, 'label' | 'type' | 'choices' | 'required'>;

/** Returns the definitions of `recordType`, soft-deleted ones included. */
function findStoredCustomFields(
  reader: Reader,
  databaseId: string,
  recordType: RecordType,
): Promise<CustomField[]> {
  const where = compileSelector({ _deleted: false, databaseId, entityType: recordType });
  return selectDocuments(reader.sql, sql`FROM ${buildTableSql('customField')} WHERE ${where}`);
}

/** Returns the records, soft-deleted ones included, whose value of `customField` meets `condition`. */
function findRecordsByValue(
  reader: Reader,
  { entityType, databaseId, key }: CustomField,
  condition: Operators,
) {
  const where = compileSelector({ _deleted: false, databaseId, [getCustomPath(key)]: condition });
  return reader.sql.query<{ id: string; deletedAt: string | null }>(
    sql`SELECT id, ${buildFieldSql('deletedAt')} AS deletedAt FROM ${buildTableSql(entityType)} WHERE ${where}`,
  );
}

/**
 * Returns the records that lose a value when `customField` is deleted. Two offline devices can
 * define the same key, and its values stay while another definition has it.
 */
export async function findRecordsLosingValue(reader: Reader, customField: CustomField) {
  const definitions = await findRecords(
    reader,
    buildCustomFieldQuery(customField.databaseId, customField.entityType),
  );
  const isKeyShared = definitions.some(
    ({ id, key }) => key === customField.key && id !== customField.id,
  );
  return isKeyShared ? [] : findRecordsByValue(reader, customField, { $ne: null });
}

function buildValueChanges(
  { entityType, key }: CustomField,
  records: { id: string }[],
  value: string | null,
): Change[] {
  return records.map(({ id }) =>
    buildUpdateChange(entityType, id, { [getCustomPath(key)]: value }),
  );
}

/** Appends a definition. Its key differs from those of deleted definitions, which Undo can restore. */
export function createCustomField(
  store: Store,
  { id, databaseId, recordType }: { id: string; databaseId: string; recordType: RecordType },
  settings: CustomFieldSettings,
): Promise<Commit> {
  return runTransaction(store, async (transaction) => {
    const definitions = await findStoredCustomFields(transaction, databaseId, recordType);
    const key = createCustomKey(
      settings.label,
      definitions.map((definition) => definition.key),
    );
    const sortIndex = Math.max(-1, ...definitions.map((definition) => definition.sortIndex)) + 1;
    return applyChanges(transaction, [
      buildCreateChange(
        'customField',
        { id, databaseId },
        { ...settings, entityType: recordType, key, sortIndex },
      ),
    ]);
  });
}

/** Applies `edit`, and replaces each stored value that is a key of `renamedChoices`. */
export function updateCustomField(
  store: Store,
  customField: CustomField,
  edit: Partial<CustomFieldSettings>,
  renamedChoices: ReadonlyMap<string, string>,
  onProgress?: ProgressListener,
): Promise<Commit> {
  return runTransaction(store, async (transaction) => {
    const valueChanges: Change[][] = [];
    for (const [previousChoice, choice] of renamedChoices) {
      const records = await findRecordsByValue(transaction, customField, { $eq: previousChoice });
      valueChanges.push(buildValueChanges(customField, records, choice));
    }
    const changes = [
      buildUpdateChange('customField', customField.id, edit),
      ...valueChanges.flat(),
    ];
    return applyChangesInBatches(transaction, changes, onProgress);
  });
}

export function reorderCustomFields(store: Store, orderedIds: readonly string[]): Promise<Commit> {
  return commitChanges(
    store,
    orderedIds.map((id, sortIndex) => buildUpdateChange('customField', id, { sortIndex })),
  );
}

/** Soft-deletes `customField` and removes its value from every record, in one transaction. */
export function deleteCustomField(
  store: Store,
  customField: CustomField,
  onProgress?: ProgressListener,
): Promise<Commit> {
  return runTransaction(store, async (transaction) => {
    const records = await findRecordsLosingValue(transaction, customField);
    const changes = [
      ...buildDeletionChanges(transaction, new Map([['customField', new Set([customField.id])]])),
      ...buildValueChanges(customField, records, null),
    ];
    return applyChangesInBatches(transaction, changes, onProgress);
  });
}
