import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { markDatabaseOpened, observeDatabases } from '../data/databases';
import { DatabaseSelectionContext, useStore } from '../data/hooks/contexts';
import { useLiveQuery } from '../data/hooks/useLiveQuery';
import { STORED_LAST_OPENED_DATABASE_ID } from '../data/lastOpenedDatabase';
import { getStoredValue, trySetStoredValue } from '../data/storedValue';
import { useServices } from '../services/ServicesContext';
import { FatalErrorScreen } from './FatalErrorScreen';

/** Holds which database is open. Launch reopens the last one. */
export function DatabaseProvider({ children }: { children: ReactNode }) {
  const store = useStore();
  const { keyValueStore } = useServices();
  const { data: databases, error, retry } = useLiveQuery(observeDatabases);
  const [selectedId, setSelectedId] = useState(() =>
    getStoredValue(keyValueStore, STORED_LAST_OPENED_DATABASE_ID),
  );
  const database = databases?.find(({ id }) => id === selectedId) ?? null;
  const openId = database?.id;

  useEffect(() => {
    if (!openId) return;
    trySetStoredValue(keyValueStore, STORED_LAST_OPENED_DATABASE_ID, openId);
    // A database opens for reading even when the disk is too full to record the time.
    markDatabaseOpened(store, openId).catch(() => undefined);
  }, [store, keyValueStore, openId]);

  const selection = useMemo(
    () => databases && { databases, database, openDatabase: setSelectedId },
    [databases, database],
  );
  if (error)
    return (
      <FatalErrorScreen
        title="Your data couldn’t be opened"
        message="Nothing has been changed or erased."
        onRetry={retry}
      />
    );
  return (
    selection && <DatabaseSelectionContext value={selection}>{children}</DatabaseSelectionContext>
  );
}
