import { useSyncExternalStore } from 'react';
import { BehaviorSubject } from 'rxjs';
import type { ProgressListener, WriteProgress } from '../data/batchedChanges';
import { yieldToEventLoop } from '../import-export/job';
import { useFormatter } from '../ui/format/FormatterContext';
import { ProgressDialog } from '../ui/ProgressDialog';

/** A write of fewer changes ends before its dialog could be read. */
export const MIN_DIALOG_CHANGE_COUNT = 500;

interface RunningCommand extends WriteProgress {
  title: string;
  controller: AbortController;
}

/** Transactions are serialized, so at most one command reports progress at a time. */
const runningCommand = new BehaviorSubject<RunningCommand | null>(null);

function subscribeToRunningCommand(listener: () => void): () => void {
  const subscription = runningCommand.subscribe(listener);
  return () => subscription.unsubscribe();
}

/** Runs `command`, behind a dialog if it is large. Cancel rejects with `JobCancelledError`. */
export async function runWithProgress<Result>(
  title: string,
  command: (onProgress: ProgressListener) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  try {
    return await command(async (progress) => {
      if (progress.totalCount < MIN_DIALOG_CHANGE_COUNT) return;
      runningCommand.next({ ...progress, title, controller });
      await yieldToEventLoop({ signal: controller.signal });
    });
  } finally {
    if (runningCommand.value?.controller === controller) runningCommand.next(null);
  }
}

/** Shows the dialog of `runWithProgress`. It is modal, because queries wait for the commit. */
export function CommandProgressHost() {
  const { formatNumber } = useFormatter();
  const command = useSyncExternalStore(subscribeToRunningCommand, () => runningCommand.value);
  if (!command) return null;
  const { title, completedCount, totalCount, controller } = command;
  return (
    <ProgressDialog
      title={title}
      message={`${formatNumber(completedCount)} of ${formatNumber(totalCount)} records`}
      fraction={completedCount / totalCount}
      onCancel={() => controller.abort()}
    />
  );
}
