import { useEffect } from 'react';
import { useStore } from '../../data/hooks/contexts';
import { observeRead } from '../../data/liveQueries';
import { getStoredRecords } from '../../data/readRecords';
import type { Store } from '../../data/store';
import type { KeyValueStore } from '../../services/keyValueStore';
import { useServices } from '../../services/ServicesContext';
import { getMailDrafts, removeMailDraft } from './mailDrafts';

async function purgeMailDrafts(store: Store, keyValueStore: KeyValueStore): Promise<void> {
  for (const draft of getMailDrafts(keyValueStore)) {
    const [database] = await getStoredRecords(store, 'database', [draft.databaseId]);
    if (!database) removeMailDraft(keyValueStore, draft.id);
  }
}

/** Erases the drafts of a purged database. Those of a restorable one stay. */
export function MailDraftPurgeJob() {
  const store = useStore();
  const { keyValueStore } = useServices();
  useEffect(() => {
    const subscription = observeRead(store, ['database'], () =>
      // A failed purge is tried again after the next change to a database.
      purgeMailDrafts(store, keyValueStore).catch(() => undefined),
    ).subscribe();
    return () => subscription.unsubscribe();
  }, [store, keyValueStore]);
  return null;
}
