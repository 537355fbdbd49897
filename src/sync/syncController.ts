import { Mutex } from 'async-mutex';
import { BehaviorSubject } from 'rxjs';
import { compactIfRequested } from '../data/compaction';
import type { Store } from '../data/store';
import type { CloudStore } from '../services/cloudStore';
import type { Network } from '../services/network';
import { isLocalOnly, type SyncCondition } from './syncCondition';
import { approveUpload, declineUpload, runSyncCycle } from './syncCycle';
import { createSyncScheduler, type SyncScheduler } from './syncScheduler';
import { EMPTY_SYNC_SUMMARY, getSyncSummary, type SyncSummary } from './syncSummary';

export interface SyncStatus extends SyncSummary {
  /** Null until the first cycle since launch has ended. */
  condition: SyncCondition | null;
  isSyncing: boolean;
  /** The number of records that the running cycle has received. */
  downloadedCount: number;
}

export interface SyncController {
  status: BehaviorSubject<SyncStatus>;
  /** Runs the first cycle and reacts to changes from then on. Returns a function that stops it. */
  start(): () => Promise<void>;
  /** Runs a cycle with maintenance: on foreground, and when the user asks. */
  syncNow(): Promise<void>;
  /** Sends unsent changes without the usual delay, or else compacts the file after a purge. */
  prepareForSuspension(): void;
  approveUpload(): Promise<void>;
  declineUpload(): Promise<void>;
}

export interface SyncDependencies {
  store: Store;
  cloudStore: CloudStore;
  network: Network;
}

/** Connects the sync cycle to its triggers, and publishes its status. */
export function createSyncController({
  store,
  cloudStore,
  network,
}: SyncDependencies): SyncController {
  const status = new BehaviorSubject<SyncStatus>({
    ...EMPTY_SYNC_SUMMARY,
    condition: null,
    isSyncing: false,
    downloadedCount: 0,
  });
  /** Keeps an answer from changing the sync state in the middle of a cycle. */
  const stateMutex = new Mutex();
  let scheduler: SyncScheduler | null = null;

  function updateStatus(update: Partial<SyncStatus>) {
    status.next({ ...status.value, ...update });
  }

  /** A failed read leaves the previous counts. The cycle reports storage errors as its condition. */
  async function refreshStatus(update: Partial<SyncStatus> = {}) {
    updateStatus({ ...(await getSyncSummary(store).catch(() => null)), ...update });
  }

  async function runCycle(includesMaintenance: boolean) {
    await refreshStatus({ isSyncing: true, downloadedCount: 0 });
    const result = await stateMutex.runExclusive(() =>
      runSyncCycle(store, cloudStore, {
        includesMaintenance,
        onPage: (recordCount) =>
          updateStatus({ downloadedCount: status.value.downloadedCount + recordCount }),
      }),
    );
    await refreshStatus({ condition: result.condition, isSyncing: false });
    return result;
  }

  async function handleCommit() {
    await refreshStatus();
    if (status.value.sendableCount > 0) scheduler?.reportLocalChange();
  }

  async function syncNow() {
    await scheduler?.requestCycle({ includesMaintenance: true });
  }

  function start() {
    const startedScheduler = createSyncScheduler(runCycle);
    scheduler = startedScheduler;
    const commitSubscription = store.commits.subscribe(() => void handleCommit());
    const removeCloudListener = cloudStore.addListener((event) => {
      void startedScheduler.requestCycle({ includesMaintenance: event === 'accountChange' });
    });
    // A cycle after a disconnection fails at once, and so updates the status.
    const removeNetworkListener = network.addListener(() => void startedScheduler.requestCycle());
    void syncNow();
    return () => {
      commitSubscription.unsubscribe();
      removeCloudListener();
      removeNetworkListener();
      return startedScheduler.stop();
    };
  }

  return {
    status,
    start,
    syncNow,
    prepareForSuspension() {
      const { sendableCount, condition } = status.value;
      if (sendableCount > 0 && !(condition && isLocalOnly(condition)))
        void scheduler?.requestCycle();
      // A failed compaction stays requested.
      else compactIfRequested(store).catch(() => undefined);
    },
    async approveUpload() {
      await stateMutex.runExclusive(() => approveUpload(store));
      updateStatus({ condition: null });
      await syncNow();
    },
    async declineUpload() {
      await stateMutex.runExclusive(() => declineUpload(store));
      await refreshStatus();
    },
  };
}
