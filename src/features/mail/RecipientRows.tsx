import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { View } from 'react-native';
import { getContactName } from '../../domain/entities/contact';
import type { RecordOf } from '../../domain/records';
import { ContactPickerRow } from '../../records/ContactPickerRow';
import { useNavigator } from '../../routes/NavigatorContext';
import { Separator } from '../../ui/Card';
import { ActionRow, RadioRow } from '../../ui/SettingRows';
import { FieldError } from '../../ui/TextField';
import type { MailDraft } from './mailDrafts';

type Contact = RecordOf<'contact'>;

function listAddresses(contact: Contact | null): string[] {
  const addresses = [
    contact?.email,
    ...(contact?.additionalEmails ?? []).map(({ value }) => value),
  ];
  return [...new Set(addresses.flatMap((address) => address ?? []))];
}

/** Returns the draft's address while `contact` still has it, and otherwise their main one. */
export function getRecipientAddress(draft: MailDraft, contact: Contact | null): string | undefined {
  const addresses = listAddresses(contact);
  return addresses.find((address) => address === draft.address) ?? addresses[0];
}

interface RecipientRowsProps {
  draft: MailDraft;
  contact: Contact | null;
  isSubmitted: boolean;
  onEdit(edit: Partial<MailDraft>): void;
}

export function RecipientRows({ draft, contact, isSubmitted, onEdit }: RecipientRowsProps) {
  const { openScreen } = useNavigator();
  const addresses = listAddresses(contact);
  const address = getRecipientAddress(draft, contact);
  const hasError = !address && (isSubmitted || contact !== null);

  return (
    <>
      <View>
        <ContactPickerRow
          label="To"
          contact={contact}
          detail={addresses.length === 1 ? address : undefined}
          hasSeparator={!hasError}
          onChange={(contactId) => onEdit({ contactId, address: null })}
        />
        {hasError && (
          <>
            <FieldError
              message={
                contact
                  ? `${getContactName(contact)} has no email address`
                  : 'An email needs a recipient'
              }
            />
            <Separator />
          </>
        )}
      </View>
      {contact && !address && (
        <ActionRow
          title="Add an email address"
          glyph={CirclePlus}
          onPress={() => openScreen('ContactForm', { id: contact.id })}
        />
      )}
      {addresses.length > 1 &&
        addresses.map((option) => (
          <RadioRow
            key={option}
            title={option}
            isSelected={option === address}
            onPress={() => onEdit({ address: option })}
          />
        ))}
    </>
  );
}
