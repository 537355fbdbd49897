import type { EntityType } from '../domain/entityTypes';
import type { KeyValueStore } from '../services/keyValueStore';
import { getFormDrafts, setFormDraft } from './formDrafts';
import { STORED_PENDING_CALL_LOG } from './pendingCallLog';
import { isPurged } from './purge';
import { getStoredValue, trySetStoredValue } from './storedValue';
import type { Reader } from './transaction';

/** Removes the form drafts and the pending call log of each purged record or database. */
export async function purgeDrafts(reader: Reader, keyValueStore: KeyValueStore): Promise<void> {
  const isOwnerPurged = async (databaseId: string, entityType: EntityType, id: string) =>
    (await isPurged(reader, 'database', databaseId)) || isPurged(reader, entityType, id);

  for (const { databaseId, entityType, recordId } of getFormDrafts(keyValueStore)) {
    if (await isOwnerPurged(databaseId, entityType, recordId))
      setFormDraft(keyValueStore, recordId, null);
  }
  const callLog = getStoredValue(keyValueStore, STORED_PENDING_CALL_LOG);
  if (callLog && (await isOwnerPurged(callLog.databaseId, 'history', callLog.draftId)))
    trySetStoredValue(keyValueStore, STORED_PENDING_CALL_LOG, null);
}
