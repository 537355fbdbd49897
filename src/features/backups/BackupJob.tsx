import { useEffect } from 'react';
import { useStore } from '../../data/hooks/contexts';
import { observeCommits } from '../../data/liveQueries';
import { deletePurgedBackups, makeDailyBackups } from '../../import-export/backups/makeBackups';
import { clearExports } from '../../import-export/shareExport';
import { useServices } from '../../services/ServicesContext';

/** Leaves the first seconds after launch to the screen. */
const START_DELAY_MS = 5000;

/** A failed run is repeated on the next foreground, and the Backups screen reports a lasting failure. */
const ignoreFailure = () => undefined;

/** Makes the daily backups after launch and on each return to the foreground. */
export function BackupJob() {
  const store = useStore();
  const { files, lifecycle } = useServices();

  useEffect(() => {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout>;
    function scheduleBackups() {
      clearTimeout(timer);
      timer = setTimeout(
        () =>
          void makeDailyBackups(store, files, { signal: controller.signal }).catch(ignoreFailure),
        START_DELAY_MS,
      );
    }

    clearExports(files).catch(ignoreFailure);
    scheduleBackups();
    const unsubscribeLifecycle = lifecycle.subscribe(
      (state) => state === 'foreground' && scheduleBackups(),
    );
    const purgeSubscription = observeCommits(store, ['database']).subscribe(
      () => void deletePurgedBackups(store, files).catch(ignoreFailure),
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
      unsubscribeLifecycle();
      purgeSubscription.unsubscribe();
    };
  }, [store, files, lifecycle]);
  return null;
}
