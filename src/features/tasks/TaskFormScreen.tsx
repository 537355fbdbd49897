import { FieldGroup, MoreFields } from '../../records/form/FieldGroup';
import { RecordForm } from '../../records/form/RecordForm';
import type { ScreenProps } from '../../routes/screens';

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>) {
  return (
    <RecordForm entityType="task" parameters={route.params}>
      <FieldGroup names={['title']} autoFocus />
      <FieldGroup names={['dueAt', 'priority']} />
      <FieldGroup names={['contactId', 'organizationId']} />
      <MoreFields names={['opportunityId', 'caseId', 'notes']} />
    </RecordForm>
  );
}
