import { buildDueSelector, buildOverdueSelector } from '../../data/taskSelectors';
import { getLocalDate, type IsoDate } from '../../domain/dates';
import { RecordListScreen } from '../../records/list/RecordListScreen';
import type { ListPreset } from '../../records/list/useListFilter';
import type { RowGroup } from '../../records/list/VirtualRows';
import type { EntityRowProps } from '../../records/RecordRow';
import { TaskRow } from '../../records/rows/TaskRow';
import type { ScreenProps } from '../../routes/screens';
import { useFormatter } from '../../ui/format/FormatterContext';

function buildPresets(today: IsoDate): [ListPreset, ...ListPreset[]] {
  return [
    { key: 'open', label: 'Open', selector: { status: 'open' } },
    {
      key: 'done',
      label: 'Done',
      selector: { status: 'done' },
      sorts: [
        {
          key: 'completed',
          label: 'Recently completed',
          fields: ['completedAt'],
          direction: 'desc',
        },
      ],
    },
    {
      key: 'due',
      label: 'Due today or overdue',
      selector: buildDueSelector(today),
      isTransient: true,
    },
    { key: 'overdue', label: 'Overdue', selector: buildOverdueSelector(today), isTransient: true },
  ];
}

function getDueGroup(dueAt: string | null, today: IsoDate): RowGroup {
  if (dueAt === null) return { title: 'No date' };
  const dueDate = getLocalDate(dueAt);
  if (dueDate < today) return { title: 'Overdue', color: 'red' };
  return { title: dueDate === today ? 'Today' : 'Upcoming' };
}

function GroupedTaskRow({ record }: EntityRowProps<'task'>) {
  return <TaskRow record={record} isTodayImplied />;
}

export function TaskListScreen({ route }: ScreenProps<'TaskList'>) {
  const { today } = useFormatter();
  return (
    <RecordListScreen
      entityType="task"
      parameters={route.params}
      Row={TaskRow}
      layout="grouped"
      presets={buildPresets(today)}
      grouping={{
        sortKey: 'due',
        getGroup: (task) => getDueGroup(task.dueAt, today),
        Row: GroupedTaskRow,
      }}
      filterFields={['priority', 'organizationId', 'contactId']}
      emptyMessage="Give every customer a next step, and see what’s due on the Dashboard."
    />
  );
}
