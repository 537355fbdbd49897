import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useVisibleAreas } from '../../data/hooks/usePreferences';
import type { LinkedRecord } from '../../data/links';
import { TASK_PRIORITY_LABELS } from '../../domain/entities/task';
import { FREQUENCY_LABELS } from '../../domain/recurrence';
import { DETAIL_ICON_SIZE, DetailHeader } from '../../records/detail/DetailHeader';
import { FieldList } from '../../records/detail/FieldList';
import { PhoneRow } from '../../records/detail/PhoneRow';
import { RecordDetail } from '../../records/detail/RecordDetail';
import { getCustomerPhone, useCustomerActions } from '../../records/detail/useCustomerActions';
import { ValueCard } from '../../records/detail/ValueRow';
import { formatInlineDayAndTime } from '../../records/inlineDates';
import { NotificationPermissionBanner } from '../../records/NotificationPermissionBanner';
import { isTaskOverdue } from '../../records/rows/TaskRow';
import { useReminderPermission } from '../../records/useReminderPermission';
import { useTaskActions } from '../../records/useTaskActions';
import { useNavigator } from '../../routes/NavigatorContext';
import type { ScreenProps } from '../../routes/screens';
import { ActionTiles } from '../../ui/ActionTiles';
import { Badge } from '../../ui/Badge';
import { useFormatter } from '../../ui/format/FormatterContext';
import { IconTile } from '../../ui/IconTile';

function TaskSummary({ task }: { task: LinkedRecord<'task'> }) {
  const { openScreen } = useNavigator();
  const formatter = useFormatter();
  const visibleAreas = useVisibleAreas();
  const { toggleTask, snoozeTask } = useTaskActions();
  const { call } = useCustomerActions({ parentType: 'task', parent: task });
  const { needsReminder } = useReminderPermission();
  const phone = getCustomerPhone(task.links);
  const isOpen = task.status === 'open';
  return (
    <>
      <DetailHeader
        icon={
          <IconTile
            glyph={isOpen ? ListTodo : CircleCheck}
            hue={isOpen ? 'accent' : 'green'}
            shape="circle"
            size={DETAIL_ICON_SIZE}
          />
        }
        title={task.title}
        subtitle={
          task.dueAt === null
            ? 'No due date'
            : `Due ${formatInlineDayAndTime(formatter, task.dueAt)}`
        }
      >
        {!isOpen && <Badge text="Done" hue="green" />}
        {isTaskOverdue(task, formatter.today) && <Badge text="Overdue" hue="red" />}
        {task.priority !== 'normal' && (
          <Badge
            text={`${TASK_PRIORITY_LABELS[task.priority]} priority`}
            hue={task.priority === 'high' ? 'amber' : 'gray'}
          />
        )}
        {task.recurrence && (
          <Badge text={FREQUENCY_LABELS[task.recurrence.frequency]} glyph={Repeat} hue="gray" />
        )}
      </DetailHeader>
      <ActionTiles
        actions={[
          {
            label: isOpen ? 'Complete' : 'Reopen',
            glyph: isOpen ? CircleCheck : RotateCcw,
            onPress: () => void toggleTask(task),
          },
          isOpen && { label: 'Snooze', glyph: AlarmClock, onPress: () => void snoozeTask(task) },
          call,
          isOpen &&
            visibleAreas.includes('calendar') && {
              label: 'Schedule',
              glyph: CalendarPlus,
              onPress: () => openScreen('Schedule', { taskId: task.id }),
            },
        ]}
      />
      {isOpen && needsReminder(task.dueAt) && <NotificationPermissionBanner />}
      {phone !== null && (
        <ValueCard>
          <PhoneRow parentType="task" parent={task} label="Phone" phone={phone} />
        </ValueCard>
      )}
    </>
  );
}

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>) {
  return (
    <RecordDetail entityType="task" id={route.params.id}>
      {(task) => (
        <>
          <TaskSummary task={task} />
          <FieldList
            entityType="task"
            record={task}
            names={[
              'contactId',
              'organizationId',
              'opportunityId',
              'caseId',
              'completedAt',
              'notes',
            ]}
          />
        </>
      )}
    </RecordDetail>
  );
}
