import { useRef } from 'react';
import { commitChanges } from '../../data/commitChanges';
import { useDatabaseSelection, useStore } from '../../data/hooks/contexts';
import { useRunCommand } from '../../records/useRunCommand';
import { useServices } from '../../services/ServicesContext';
import { buildSampleDatabase } from './sample/buildSampleDatabase';

/** Returns a function that creates a separate database of invented records and opens it. */
export function useOpenSampleDatabase() {
  const store = useStore();
  const { locale } = useServices();
  const { openDatabase } = useDatabaseSelection();
  const runCommand = useRunCommand();
  const isCreatingRef = useRef(false);

  return async () => {
    if (isCreatingRef.current) return;
    isCreatingRef.current = true;
    const { databaseId, changes } = buildSampleDatabase({
      now: store.clock.getNow(),
      createId: store.createId,
      currency: locale.currencyCode,
    });
    if (await runCommand(() => commitChanges(store, changes))) openDatabase(databaseId);
    else isCreatingRef.current = false;
  };
}
