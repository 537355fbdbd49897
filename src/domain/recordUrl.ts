import { isRecordType, type RecordType } from './entityTypes';

export interface RecordUrlTarget {
  entityType: RecordType;
  databaseId: string;
  id: string;
}

const RECORD_URL = /^solocrm:\/\/(\w+)\/([\w-]+)\/([\w-]+)\/?$/;

/** Returns the link that the widget, notifications and calendar events use to open a record. */
export function buildRecordUrl({ entityType, databaseId, id }: RecordUrlTarget): string {
  return `solocrm://${entityType}/${databaseId}/${id}`;
}

export function parseRecordUrl(url: string): RecordUrlTarget | null {
  const [, entityType, databaseId, id] = RECORD_URL.exec(url) ?? [];
  if (!entityType || !databaseId || !id || !isRecordType(entityType)) return null;
  return { entityType, databaseId, id };
}
