import { useState } from 'react';
import { useRecord } from '../../data/hooks/useRecords';
import { DeletedRecordState } from '../../records/detail/RecordDetail';
import type { ScreenProps } from '../../routes/screens';
import { ErrorState } from '../../ui/EmptyState';
import { ScrollContent } from '../../ui/ScrollContent';
import { SheetScreen } from '../../ui/SheetScreen';
import { ScheduleForm } from './ScheduleForm';

export function ScheduleScreen({ route }: ScreenProps<'Schedule'>) {
  const { contactId = null, taskId = null } = route.params;
  const { data: latestTask, error, retry } = useRecord('task', taskId);
  // Saving changes the task, which must not reload the sheet while it closes.
  const [task, setTask] = useState(latestTask);
  if (task === undefined && latestTask !== undefined) setTask(latestTask);

  const isDeleted = taskId !== null && latestTask === null;
  if (task !== undefined && !isDeleted) return <ScheduleForm task={task} contactId={contactId} />;
  return (
    <SheetScreen title="Schedule">
      <ScrollContent>
        {Boolean(error) && <ErrorState onRetry={retry} />}
        {isDeleted && <DeletedRecordState entityType="task" />}
      </ScrollContent>
    </SheetScreen>
  );
}
