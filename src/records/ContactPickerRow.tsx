import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { getContactName } from '../domain/entities/contact';
import type { RecordOf } from '../domain/records';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { RecordIcon } from './RecordIcon';
import { usePickContact } from './usePickContact';

interface ContactPickerRowProps {
  /** The contact's role, which starts the accessibility label. */
  label: string;
  contact: RecordOf<'contact'> | null;
  /** One line under the contact's name. */
  detail?: string;
  hasSeparator?: boolean;
  onChange(contactId: string | null): void;
}

/** Shows a contact and opens the contact picker, in a sheet that is not a record form. */
export function ContactPickerRow(props: ContactPickerRowProps) {
  const { label, contact, detail, hasSeparator, onChange } = props;
  const pickContact = usePickContact(contact?.id, onChange);
  const title = contact ? getContactName(contact) : 'Choose a contact';

  return (
    <Row
      title={title}
      titleColor={contact ? 'text' : 'accent'}
      subtitle={detail}
      label={[label, title, detail].filter(Boolean).join(', ')}
      leading={
        contact ? (
          <RecordIcon entityType="contact" id={contact.id} title={title} />
        ) : (
          <IconTile glyph={UserRoundPlus} hue="accent" shape="circle" />
        )
      }
      hasChevron
      hasSeparator={hasSeparator}
      onPress={() => void pickContact()}
    />
  );
}
