import { commitChanges } from '../../data/commitChanges';
import { useStore } from '../../data/hooks/contexts';
import type { Change } from '../../domain/changes';
import { useRunCommand } from '../useRunCommand';

/** Returns a function that commits `change`, and shows `message` in a toast with Undo. */
export function useCommitWithUndo() {
  const store = useStore();
  const runCommand = useRunCommand();
  return (change: Change, message: string) =>
    runCommand(() => commitChanges(store, [change]), message);
}
