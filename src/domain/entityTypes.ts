/** The seven entity types that have custom fields, tags and CSV import. */
export const RECORD_TYPES = [
  'organization',
  'contact',
  'history',
  'task',
  'opportunity',
  'case',
  'asset',
] as const;

export const ENTITY_TYPES = [
  'database',
  ...RECORD_TYPES,
  'noteFolder',
  'note',
  'glossaryTerm',
  'customField',
] as const;

export type RecordType = (typeof RECORD_TYPES)[number];
export type EntityType = (typeof ENTITY_TYPES)[number];

export function isRecordType(entityType: string): entityType is RecordType {
  return RECORD_TYPES.some((recordType) => recordType === entityType);
}
