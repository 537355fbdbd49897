import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Repeat from 'lucide-react-native/icons/repeat';
import { getLocalDate, isDateOnly } from '../../domain/dates';
import type { ValuesOf } from '../../domain/records';
import { FREQUENCY_LABELS } from '../../domain/recurrence';
import { Badge } from '../../ui/Badge';
import type { Formatter } from '../../ui/format/formatter';
import { useFormatter } from '../../ui/format/FormatterContext';
import { InlineIcon } from '../../ui/InlineIcon';
import { joinLabelParts } from '../../ui/joinLabelParts';
import { Text } from '../../ui/Text';
import { describeCustomer } from '../linkValues';
import { RecordRow, type EntityRowProps } from '../RecordRow';
import { useTaskActions } from '../useTaskActions';
import { CHECKBOX_SIZE, TaskCheckbox } from './TaskCheckbox';

export function isTaskOverdue(task: ValuesOf<'task'>, today: string): boolean {
  return task.status === 'open' && task.dueAt !== null && getLocalDate(task.dueAt) < today;
}

function getDateText(
  formatter: Formatter,
  task: ValuesOf<'task'>,
  isTodayImplied: boolean,
): string | null {
  const date = task.status === 'done' ? task.completedAt : task.dueAt;
  if (date === null || (isTodayImplied && isDateOnly(date) && date === formatter.today))
    return null;
  return formatter.formatDayOrTime(date);
}

/** With `isTodayImplied`, an all-day task due today shows no date, because its heading does. */
export function TaskRow({
  record: task,
  omittedTypes,
  isTodayImplied = false,
}: EntityRowProps<'task'> & { isTodayImplied?: boolean }) {
  const formatter = useFormatter();
  const { snoozeTask } = useTaskActions();
  const isOverdue = isTaskOverdue(task, formatter.today);
  const isHighPriority = task.priority === 'high' && task.status === 'open';
  const dateText = getDateText(formatter, task, isTodayImplied);
  const subtitle = describeCustomer(task.links, omittedTypes);
  return (
    <RecordRow
      entityType="task"
      record={task}
      label={joinLabelParts(
        task.title,
        isHighPriority && 'High priority',
        subtitle,
        isOverdue && 'Overdue',
        dateText,
        task.recurrence && FREQUENCY_LABELS[task.recurrence.frequency],
      )}
      actions={
        task.status === 'open'
          ? [
              {
                label: 'Snooze',
                glyph: AlarmClock,
                hue: 'amber',
                onPress: () => void snoozeTask(task),
              },
            ]
          : []
      }
      leadingWidth={CHECKBOX_SIZE}
      overlay={<TaskCheckbox key={task.status} task={task} />}
      titleColor={task.status === 'done' ? 'secondaryText' : 'text'}
      titleAccessory={
        <>
          {task.recurrence && <InlineIcon glyph={Repeat} size={14} color="secondaryText" />}
          {isHighPriority && <Badge text="High" hue="amber" />}
        </>
      }
      subtitle={subtitle}
      trailing={
        dateText && (
          <Text
            variant="footnote"
            color={isOverdue ? 'red' : 'secondaryText'}
            weight={isOverdue ? 'semibold' : 'regular'}
          >
            {dateText}
          </Text>
        )
      }
    />
  );
}
