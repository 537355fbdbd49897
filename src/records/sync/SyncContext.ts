import { useCallback, useSyncExternalStore } from 'react';
import { createRequiredContext } from '../../services/requiredContext';
import type { SyncController, SyncStatus } from '../../sync/syncController';

export const [SyncContext, useSyncController] =
  createRequiredContext<SyncController>('SyncContext');

export function useSyncStatus(): SyncStatus {
  const { status } = useSyncController();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = status.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [status],
  );
  return useSyncExternalStore(subscribe, () => status.value);
}
