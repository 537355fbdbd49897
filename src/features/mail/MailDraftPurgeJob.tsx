import { useEffect } from 'react';
import { useStore } from '../../data/hooks/contexts';
import { observeRead } from '../../data/liveQueries';
import { getStoredRecords } from '../../data/readRecords';
import type { Store } from '../../data/store';
import type { KeyValueStore } from '../../services/keyValueStore';
import { useServices } from '../../services/ServicesContext';
import { clearMailRecipient, getMailDrafts, removeMailDraft } from './mailDrafts';

async function purgeMailDrafts(store: Store, keyValueStore: KeyValueStore): Promise<void> {
  const isStored = async (entityType: 'database' | 'contact', id: string) =>
    (await getStoredRecords(store, entityType, [id])).length > 0;

  for (const { id, databaseId, contactId } of getMailDrafts(keyValueStore)) {
    if (!(await isStored('database', databaseId))) removeMailDraft(keyValueStore, id);
    else if (contactId && !(await isStored('contact', contactId)))
      clearMailRecipient(keyValueStore, contactId);
  }
}

/**
 * Erases the drafts of a purged database, and the address of a purged contact. A draft is unchanged
 * while they can be restored.
 */
export function MailDraftPurgeJob() {
  const store = useStore();
  const { keyValueStore } = useServices();
  useEffect(() => {
    const subscription = observeRead(store, ['database', 'contact'], () =>
      // A failed purge is tried again after the next commit.
      purgeMailDrafts(store, keyValueStore).catch(() => undefined),
    ).subscribe();
    return () => subscription.unsubscribe();
  }, [store, keyValueStore]);
  return null;
}
