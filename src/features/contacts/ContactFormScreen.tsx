import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { FieldGroup, MoreFields } from '../../records/form/FieldGroup';
import { useAppendLabeledValue } from '../../records/form/LabeledValuesInput';
import { RecordForm } from '../../records/form/RecordForm';
import { useConfirmNotDuplicate } from '../../records/form/useConfirmNotDuplicate';
import type { ScreenProps } from '../../routes/screens';
import { Icon } from '../../ui/Icon';
import { Menu } from '../../ui/Menu';
import { RowContent } from '../../ui/Row';
import { KeepInTouchInput } from './KeepInTouchInput';

const ADD_LABEL = 'Add email or phone';

function AddEmailOrPhoneRow() {
  const appendValue = useAppendLabeledValue();
  const items = [
    { label: 'Add email', onSelect: () => appendValue('additionalEmails', 'email') },
    { label: 'Add phone', onSelect: () => appendValue('additionalPhones', 'phone') },
  ];
  return (
    <Menu label={ADD_LABEL} items={items}>
      <RowContent
        title={ADD_LABEL}
        titleColor="accent"
        leading={<Icon glyph={CirclePlus} color="accent" />}
        leadingWidth={20}
      />
    </Menu>
  );
}

export function ContactFormScreen({ route }: ScreenProps<'ContactForm'>) {
  return (
    <RecordForm
      entityType="contact"
      parameters={route.params}
      confirmSave={useConfirmNotDuplicate('contact')}
    >
      <FieldGroup names={['firstName', 'lastName', 'title']} autoFocus />
      <FieldGroup names={['organizationId']} />
      <FieldGroup names={['email', 'additionalEmails', 'phone', 'additionalPhones']}>
        <AddEmailOrPhoneRow />
      </FieldGroup>
      <KeepInTouchInput />
      <MoreFields names={['address', 'notes']} />
    </RecordForm>
  );
}
