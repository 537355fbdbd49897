import { commitChanges } from '../data/commitChanges';
import { useStore } from '../data/hooks/contexts';
import type { LinkedRecord } from '../data/links';
import { buildUpdateChange } from '../domain/changes';
import { useRunCommand } from './useRunCommand';

export function useTaskActions() {
  const store = useStore();
  const runCommand = useRunCommand();
  return {
    /** Completes an open task or reopens a done one, and offers Undo. */
    toggleTask(task: LinkedRecord<'task'>) {
      const status = task.status === 'open' ? 'done' : 'open';
      return runCommand(
        () => commitChanges(store, [buildUpdateChange('task', task.id, { status })]),
        status === 'done' ? 'Task completed' : 'Task reopened',
      );
    },
  };
}
