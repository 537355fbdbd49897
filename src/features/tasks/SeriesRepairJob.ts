import { useEffect } from 'react';
import { useDatabaseId, useStore } from '../../data/hooks/contexts';
import { observeRead } from '../../data/liveQueries';
import { restoreRetractedSuccessors } from '../../data/taskSuccessors';

/** Keeps a series going when sync merges an Undo with a later completion from another device. */
export function SeriesRepairJob() {
  const store = useStore();
  const databaseId = useDatabaseId();
  useEffect(() => {
    const subscription = observeRead(store, ['task'], () =>
      // A failed write, such as on a full disk, is tried again after the next commit.
      restoreRetractedSuccessors(store, databaseId).catch(() => undefined),
    ).subscribe();
    return () => subscription.unsubscribe();
  }, [store, databaseId]);
  return null;
}
