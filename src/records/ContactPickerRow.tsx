import { getContactName } from '../domain/entities/contact';
import type { RecordOf } from '../domain/records';
import { Row } from '../ui/Row';
import { RecordIcon } from './RecordIcon';
import { usePickers } from './usePickers';

interface ContactPickerRowProps {
  label: string;
  contact: RecordOf<'contact'> | null;
  hasError?: boolean;
  onChange(contactId: string | null): void;
}

/** Shows a contact and opens the contact picker, in a sheet that is not a record form. */
export function ContactPickerRow({ label, contact, hasError, onChange }: ContactPickerRowProps) {
  const { pickRecord } = usePickers();
  const name = contact && getContactName(contact);

  async function pickContact() {
    const id = await pickRecord({
      entityType: 'contact',
      selectedId: contact?.id,
      canCreate: true,
    });
    if (id !== undefined) onChange(id);
  }

  return (
    <Row
      title={label}
      titleColor={hasError ? 'red' : 'text'}
      trailing={name ?? 'Choose…'}
      label={`${label}, ${name ?? 'choose a contact'}`}
      accessory={
        contact && <RecordIcon entityType="contact" id={contact.id} title={name ?? ''} size={26} />
      }
      hasChevron
      hasSeparator={!hasError}
      onPress={() => void pickContact()}
    />
  );
}
