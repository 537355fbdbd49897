import type { RecordType } from '../domain/entityTypes';
import type { RecordQuery } from './recordQuery';

export const MAX_CUSTOM_FIELD_COUNT = 500;

/** Returns the query for the custom field definitions of `recordType`, in the user's order. */
export function buildCustomFieldQuery(
  databaseId: string,
  recordType: RecordType,
): RecordQuery<'customField'> {
  return {
    entityType: 'customField',
    databaseId,
    selector: { entityType: recordType },
    limit: MAX_CUSTOM_FIELD_COUNT,
  };
}
