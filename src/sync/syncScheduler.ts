import { isRetryable } from './syncCondition';
import type { CycleResult } from './syncCycle';

export const DEBOUNCE_MILLISECONDS = 2000;
export const INITIAL_BACKOFF_MILLISECONDS = 2000;
const MAX_BACKOFF_MILLISECONDS = 5 * 60_000;

type Timer = ReturnType<typeof setTimeout>;

export interface SyncScheduler {
  /**
   * Runs a cycle now, or after the running one, and resolves when it has ended. While the cloud's
   * `retryAfterSeconds` is in effect it resolves at once, and the cycle runs when that has passed.
   */
  requestCycle(options?: { includesMaintenance: boolean }): Promise<void>;
  /** Runs a cycle once changes pause, unless a retry is scheduled or sync is off. */
  reportLocalChange(): void;
  /** Resolves when the running cycle has ended. No other starts. */
  stop(): Promise<void>;
}

/** Decides when `runCycle` runs, one at a time. It uses timers, since the device clock can jump. */
export function createSyncScheduler(
  runCycle: (includesMaintenance: boolean) => Promise<CycleResult>,
): SyncScheduler {
  let runningCycles: Promise<void> | null = null;
  let lastResult: CycleResult | null = null;
  let timer: Timer | undefined;
  let failureCount = 0;
  let isCycleRequested = false;
  let isMaintenanceRequested = false;
  let isThrottled = false;
  let isStopped = false;

  function scheduleCycle(delayMilliseconds: number) {
    clearTimeout(timer);
    if (isStopped) return;
    timer = setTimeout(() => {
      isThrottled = false;
      void requestCycle();
    }, delayMilliseconds);
  }

  function scheduleRetry({ retryAfterSeconds }: CycleResult) {
    const backoff = INITIAL_BACKOFF_MILLISECONDS * 2 ** failureCount++;
    isThrottled = retryAfterSeconds !== null;
    scheduleCycle(
      retryAfterSeconds === null
        ? Math.min(backoff, MAX_BACKOFF_MILLISECONDS)
        : retryAfterSeconds * 1000,
    );
  }

  async function runRequestedCycles() {
    try {
      while (isCycleRequested && !isThrottled && !isStopped) {
        const includesMaintenance = isMaintenanceRequested;
        isCycleRequested = false;
        isMaintenanceRequested = false;
        clearTimeout(timer);
        lastResult = await runCycle(includesMaintenance);
        if (isRetryable(lastResult.condition)) {
          isMaintenanceRequested ||= includesMaintenance;
          scheduleRetry(lastResult);
        } else {
          failureCount = 0;
        }
      }
    } finally {
      runningCycles = null;
    }
  }

  function requestCycle({ includesMaintenance } = { includesMaintenance: false }): Promise<void> {
    isCycleRequested = true;
    isMaintenanceRequested ||= includesMaintenance;
    if (isThrottled || isStopped) return Promise.resolve();
    runningCycles ??= runRequestedCycles();
    return runningCycles;
  }

  return {
    requestCycle,
    reportLocalChange() {
      if (runningCycles || lastResult?.condition === 'synced') scheduleCycle(DEBOUNCE_MILLISECONDS);
    },
    async stop() {
      isStopped = true;
      clearTimeout(timer);
      await runningCycles;
    },
  };
}
