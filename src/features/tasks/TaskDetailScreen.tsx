import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useVisibleAreas } from '../../data/hooks/usePreferences';
import type { LinkedRecord } from '../../data/links';
import { TASK_PRIORITY_LABELS } from '../../domain/entities/task';
import { DETAIL_ICON_SIZE, DetailHeader } from '../../records/detail/DetailHeader';
import { FieldList } from '../../records/detail/FieldList';
import { RecordDetail } from '../../records/detail/RecordDetail';
import { isTaskOverdue } from '../../records/rows/TaskRow';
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
  const { toggleTask } = useTaskActions();
  const isOpen = task.status === 'open';
  return (
    <>
      <DetailHeader
        icon={
          <IconTile
            glyph={CircleCheck}
            hue={isOpen ? 'accent' : 'green'}
            shape="circle"
            size={DETAIL_ICON_SIZE}
          />
        }
        title={task.title}
        subtitle={task.dueAt ? `Due ${formatter.formatDayAndTime(task.dueAt)}` : 'No due date'}
      >
        {!isOpen && <Badge text="Done" hue="green" />}
        {isTaskOverdue(task, formatter.today) && <Badge text="Overdue" hue="red" />}
        {task.priority !== 'normal' && (
          <Badge
            text={`${TASK_PRIORITY_LABELS[task.priority]} priority`}
            hue={task.priority === 'high' ? 'amber' : 'gray'}
          />
        )}
      </DetailHeader>
      <ActionTiles
        actions={[
          {
            label: isOpen ? 'Complete' : 'Reopen',
            glyph: isOpen ? CircleCheck : RotateCcw,
            onPress: () => void toggleTask(task),
          },
          isOpen &&
            visibleAreas.includes('calendar') && {
              label: 'Schedule',
              glyph: CalendarPlus,
              onPress: () => openScreen('Schedule', { taskId: task.id }),
            },
        ]}
      />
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
