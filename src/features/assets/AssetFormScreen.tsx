import { FieldGroup, MoreFields } from '../../records/form/FieldGroup';
import { RecordForm } from '../../records/form/RecordForm';
import type { ScreenProps } from '../../routes/screens';

export function AssetFormScreen({ route }: ScreenProps<'AssetForm'>) {
  return (
    <RecordForm entityType="asset" parameters={route.params}>
      <FieldGroup names={['name', 'serial']} autoFocus />
      <FieldGroup names={['organizationId', 'contactId']} />
      <FieldGroup names={['purchaseDate', 'warrantyEndDate', 'status']} />
      <MoreFields names={['notes']} />
    </RecordForm>
  );
}
