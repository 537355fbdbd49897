import { z } from 'zod';
import { ENTITY_TYPES } from '../domain/entityTypes';
import type { KeyValueStore } from '../services/keyValueStore';
import type { RecordReference } from './readRecords';
import { getStoredValue, trySetStoredValue, type StoredValue } from './storedValue';

const MAX_RECENT_RECORD_COUNT = 40;

/** The records last opened on this device, in all databases, newest first. */
export const STORED_RECENT_RECORDS: StoredValue<RecordReference[]> = {
  key: 'recentRecords',
  schema: z.array(
    z.object({ entityType: z.enum(ENTITY_TYPES), databaseId: z.string(), id: z.string() }),
  ),
  defaultValue: [],
};

export function addRecentRecord(keyValueStore: KeyValueStore, reference: RecordReference): void {
  const otherReferences = getStoredValue(keyValueStore, STORED_RECENT_RECORDS).filter(
    ({ id }) => id !== reference.id,
  );
  trySetStoredValue(
    keyValueStore,
    STORED_RECENT_RECORDS,
    [reference, ...otherReferences].slice(0, MAX_RECENT_RECORD_COUNT),
  );
}
