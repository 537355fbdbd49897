import { FieldGroup, MoreFields } from '../../records/form/FieldGroup';
import { RecordForm } from '../../records/form/RecordForm';
import { useConfirmNotDuplicate } from '../../records/form/useConfirmNotDuplicate';
import type { ScreenProps } from '../../routes/screens';

export function OrganizationFormScreen({ route }: ScreenProps<'OrganizationForm'>) {
  return (
    <RecordForm
      entityType="organization"
      parameters={route.params}
      confirmSave={useConfirmNotDuplicate('organization')}
    >
      <FieldGroup names={['name', 'industry']} autoFocus />
      <FieldGroup names={['phone', 'website']} />
      <MoreFields names={['address', 'notes']} />
    </RecordForm>
  );
}
