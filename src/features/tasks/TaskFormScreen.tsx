import { AboutInput } from '../../records/form/AboutInput';
import { FieldGroup, MoreFields } from '../../records/form/FieldGroup';
import { RecordForm } from '../../records/form/RecordForm';
import type { SaveContext } from '../../records/form/useRecordForm';
import { useReminderPermission } from '../../records/useReminderPermission';
import type { ScreenProps } from '../../routes/screens';
import { RepeatInput } from './RepeatInput';

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>) {
  const { requestPermissionIfNeeded } = useReminderPermission();

  async function confirmSave({ values }: SaveContext) {
    return { onSaved: () => void requestPermissionIfNeeded(values.dueAt as string | null) };
  }

  return (
    <RecordForm entityType="task" parameters={route.params} confirmSave={confirmSave}>
      <FieldGroup names={['title']} autoFocus />
      <FieldGroup names={['dueAt', 'priority']}>
        <RepeatInput />
      </FieldGroup>
      <FieldGroup names={['contactId', 'organizationId']}>
        <AboutInput />
      </FieldGroup>
      <MoreFields names={['opportunityId', 'caseId', 'notes']} />
    </RecordForm>
  );
}
