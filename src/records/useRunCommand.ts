import { undoCommit, type Commit } from '../data/commitChanges';
import { useStore } from '../data/hooks/contexts';
import type { Dialogs } from '../services/dialogs';
import { useServices } from '../services/ServicesContext';
import { isDiskFullError } from '../storage/sqlDatabase';
import { showToast } from '../ui/Toast';

export async function showWriteError(dialogs: Dialogs, error: unknown): Promise<void> {
  const message = isDiskFullError(error)
    ? 'This device is out of storage. Free up some space, then try again. Nothing you entered is lost.'
    : 'Something went wrong, and nothing was changed. Try again.';
  await dialogs.showAlert({ title: 'Couldn’t save', message });
}

/**
 * Returns a function that runs a write and resolves with its commit, or shows the error and
 * resolves with null. With `undoMessage`, it confirms the write in a toast that offers Undo.
 */
export function useRunCommand() {
  const store = useStore();
  const { dialogs } = useServices();

  return async function runCommand<Result extends Commit>(
    command: () => Promise<Result>,
    undoMessage?: string,
  ): Promise<Result | null> {
    try {
      const commit = await command();
      if (undoMessage) {
        showToast({
          message: undoMessage,
          action: {
            label: 'Undo',
            onPress: () => void runCommand(() => undoCommit(store, commit)),
          },
        });
      }
      return commit;
    } catch (error) {
      void showWriteError(dialogs, error);
      return null;
    }
  };
}
