import { commitChangesInBatches, type ProgressListener } from '../data/batchedChanges';
import type { Commit } from '../data/commitChanges';
import { useStore } from '../data/hooks/contexts';
import { JobCancelledError } from '../import-export/job';
import type { Dialogs } from '../services/dialogs';
import { useServices } from '../services/ServicesContext';
import { isDiskFullError } from '../storage/sqlDatabase';
import { showToast } from '../ui/Toast';
import { runWithProgress } from './CommandProgress';

export async function showWriteError(dialogs: Dialogs, error: unknown): Promise<void> {
  const message = isDiskFullError(error)
    ? 'This device is out of storage. Free up some space, then try again. Nothing you entered is lost.'
    : 'Something went wrong, and nothing was changed. Try again.';
  await dialogs.showAlert({ title: 'Couldn’t save', message });
}

/**
 * Returns a function that runs a write and resolves with its commit, or shows the error and
 * resolves with null. With `undoMessage`, it confirms the write in a toast that offers Undo.
 * A large write that calls `onProgress` shows a dialog, whose Cancel also resolves with null.
 */
export function useRunCommand() {
  const store = useStore();
  const { dialogs } = useServices();

  function offerUndo(message: string, { undoChanges }: Commit): void {
    const undo = (onProgress: ProgressListener) =>
      commitChangesInBatches(store, undoChanges, onProgress);
    showToast({
      message,
      action: { label: 'Undo', onPress: () => void runCommand(undo, undefined, 'Undoing…') },
    });
  }

  async function runCommand<Result extends Commit>(
    command: (onProgress: ProgressListener) => Promise<Result>,
    undoMessage?: string,
    progressTitle = 'Saving…',
  ): Promise<Result | null> {
    try {
      const commit = await runWithProgress(progressTitle, command);
      if (undoMessage) offerUndo(undoMessage, commit);
      return commit;
    } catch (error) {
      if (!(error instanceof JobCancelledError)) void showWriteError(dialogs, error);
      return null;
    }
  }

  return runCommand;
}
