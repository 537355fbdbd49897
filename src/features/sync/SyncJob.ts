import { useEffect } from 'react';
import { distinctUntilKeyChanged, filter } from 'rxjs';
import { useStore } from '../../data/hooks/contexts';
import { purgeDrafts } from '../../data/purgeDrafts';
import { useSyncController } from '../../records/sync/SyncContext';
import { useLifecycleEvent, useServices } from '../../services/ServicesContext';
import { startPreferenceSync } from '../../sync/preferenceSync';

/** Syncs records and preferences, and runs the 30-day purge at launch and on foreground. */
export function SyncJob() {
  const store = useStore();
  const services = useServices();
  const controller = useSyncController();

  useEffect(() => {
    const stopController = controller.start();
    return () => void stopController();
  }, [controller]);

  useEffect(() => {
    const preferenceSync = startPreferenceSync({ ...services, store });
    const cycleSubscription = controller.status
      .pipe(
        distinctUntilKeyChanged('isSyncing'),
        filter((status) => !status.isSyncing),
      )
      .subscribe(() => {
        // A cycle settles which account this device may upload to.
        preferenceSync.requestExchange();
        // A failed purge is repeated after the next cycle.
        purgeDrafts(store, services.keyValueStore).catch(() => undefined);
      });
    return () => {
      cycleSubscription.unsubscribe();
      preferenceSync.stop();
    };
  }, [controller, services, store]);

  useLifecycleEvent('foreground', () => void controller.syncNow());
  useLifecycleEvent('background', controller.prepareForSuspension);
  return null;
}
