import mapKeys from 'lodash/mapKeys';
import { buildCustomFieldQuery } from '../../data/customFields';
import { findRecords } from '../../data/readRecords';
import type { Reader } from '../../data/transaction';
import { createCustomKey } from '../../domain/customFields';
import { RECORD_TYPES } from '../../domain/entityTypes';
import type { CustomField } from '../mapping/targets';
import type { JsonDocument, JsonRecord } from './readJson';

/** Returns a new key for each of `fileFields` whose key a stored field of another type has. */
function getNewKeys(fileFields: JsonRecord[], storedFields: CustomField[]): Map<unknown, string> {
  const usedKeys = [...fileFields, ...storedFields].map(({ key }) => String(key));
  const newKeys = new Map<unknown, string>();
  for (const { key, label, type = 'text' } of fileFields) {
    const sameKeyFields = storedFields.filter((field) => field.key === key);
    if (sameKeyFields.length === 0 || sameKeyFields.some((field) => field.type === type)) continue;
    // An earlier import of the same file has already created the field.
    const importedField = storedFields.find(
      (field) => field.label === label && field.type === type,
    );
    const newKey = importedField?.key ?? createCustomKey(String(label), usedKeys);
    usedKeys.push(newKey);
    newKeys.set(key, newKey);
  }
  return newKeys;
}

/**
 * Returns the records of `document` with custom keys that fit `databaseId`. A stored field's type
 * cannot change, because its values have that type.
 */
export async function renameCustomKeys(
  reader: Reader,
  databaseId: string,
  document: JsonDocument,
): Promise<JsonDocument['records']> {
  const records = { ...document.records };
  for (const recordType of RECORD_TYPES) {
    const fileFields = records.customField.filter(({ entityType }) => entityType === recordType);
    const storedFields = await findRecords(reader, buildCustomFieldQuery(databaseId, recordType));
    const newKeys = getNewKeys(fileFields, storedFields);
    if (newKeys.size === 0) continue;
    const renameKey = (key: unknown) => newKeys.get(key) ?? String(key);
    records.customField = records.customField.map((field) =>
      field.entityType === recordType ? { ...field, key: renameKey(field.key) } : field,
    );
    records[recordType] = records[recordType].map((record) => ({
      ...record,
      custom: mapKeys(record.custom as object | undefined, (_value, key) => renameKey(key)),
    }));
  }
  return records;
}
