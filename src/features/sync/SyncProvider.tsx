import { useMemo, useState, type ReactNode } from 'react';
import { useStore } from '../../data/hooks/contexts';
import { SyncContext } from '../../records/sync/SyncContext';
import { useServices } from '../../services/ServicesContext';
import { createSyncController } from '../../sync/syncController';
import { RefreshContext } from '../../ui/ScrollContent';

/** Provides the sync controller, and makes pull-to-refresh sync. */
export function SyncProvider({ children }: { children: ReactNode }) {
  const store = useStore();
  const { cloudStore, network } = useServices();
  const [controller] = useState(() => createSyncController({ store, cloudStore, network }));
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshAction = useMemo(
    () => ({
      isRefreshing,
      refresh() {
        setIsRefreshing(true);
        void controller.syncNow().finally(() => setIsRefreshing(false));
      },
    }),
    [controller, isRefreshing],
  );
  return (
    <SyncContext value={controller}>
      <RefreshContext value={refreshAction}>{children}</RefreshContext>
    </SyncContext>
  );
}
