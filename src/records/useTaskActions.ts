import { undoCommit } from '../data/commitChanges';
import { useDatabaseId, useStore } from '../data/hooks/contexts';
import { attachLinks, type LinkedRecord } from '../data/links';
import { countRecords } from '../data/readRecords';
import { completeTasks, reopenTask, snoozeTasks } from '../data/taskCommands';
import { addDaysToDate } from '../domain/dates';
import { OPEN_STAGES } from '../domain/entities/opportunity';
import { useNavigator } from '../routes/NavigatorContext';
import { useServices } from '../services/ServicesContext';
import { useFormatter } from '../ui/format/FormatterContext';
import { showToast } from '../ui/Toast';
import { getLinkValues } from './linkValues';
import { useIsEntityVisible } from './useIsEntityVisible';
import { usePickers } from './usePickers';
import { useRunCommand } from './useRunCommand';

type Task = LinkedRecord<'task'>;

export function useTaskActions() {
  const store = useStore();
  const databaseId = useDatabaseId();
  const { dialogs } = useServices();
  const { openScreen } = useNavigator();
  const formatter = useFormatter();
  const { pickDate } = usePickers();
  const isEntityVisible = useIsEntityVisible();
  const runCommand = useRunCommand();

  /** Returns the toast action for an open opportunity that `task` left without an open task. */
  async function findNextStepAction({ links: { opportunity } }: Task) {
    if (!opportunity || !OPEN_STAGES.includes(opportunity.stage) || !isEntityVisible('opportunity'))
      return undefined;
    const selector = { opportunityId: opportunity.id, status: 'open' };
    if ((await countRecords(store, { entityType: 'task', databaseId, selector })) > 0)
      return undefined;
    const [linkedOpportunity] = await attachLinks(store, 'opportunity', [opportunity]);
    const initialValues = linkedOpportunity && getLinkValues('opportunity', linkedOpportunity);
    return { label: 'Next step', onPress: () => openScreen('TaskForm', { initialValues }) };
  }

  async function completeTask(task: Task): Promise<void> {
    const commit = await runCommand(() => completeTasks(store, databaseId, [task.id]));
    if (!commit) return;
    showToast({
      message: 'Task completed',
      action: { label: 'Undo', onPress: () => void runCommand(() => undoCommit(store, commit)) },
      secondaryAction: await findNextStepAction(task),
    });
  }

  async function pickSnoozeDate(task: Task) {
    const tomorrow = addDaysToDate(formatter.today, 1);
    const choice = await dialogs.showActionSheet({
      title: `Snooze “${task.title}”`,
      actions: [
        { value: tomorrow, label: 'Tomorrow' },
        { value: addDaysToDate(formatter.today, 7), label: 'Next week' },
        { value: 'pick', label: 'Pick a date…' },
      ],
    });
    return choice === 'pick' ? pickDate('Snooze until', tomorrow) : choice;
  }

  return {
    /** Completes an open task or reopens a done one, and offers Undo. */
    async toggleTask(task: Task): Promise<void> {
      if (task.status === 'open') await completeTask(task);
      else await runCommand(() => reopenTask(store, task.id), 'Task reopened');
    },

    /** Asks for a date, moves the task to it and offers Undo. */
    async snoozeTask(task: Task): Promise<void> {
      const date = await pickSnoozeDate(task);
      if (!date) return;
      await runCommand(
        () => snoozeTasks(store, databaseId, [task.id], date),
        `Snoozed until ${formatter.formatLongDay(date)}`,
      );
    },
  };
}
