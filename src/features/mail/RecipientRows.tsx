import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { View } from 'react-native';
import { getContactName } from '../../domain/entities/contact';
import type { RecordOf } from '../../domain/records';
import { ContactPickerRow } from '../../records/ContactPickerRow';
import { useNavigator } from '../../routes/NavigatorContext';
import { Separator } from '../../ui/Card';
import { ActionRow, RadioRow } from '../../ui/SettingRows';
import { FieldError } from '../../ui/TextField';
import { listAddresses } from './draftRecipients';
import type { MailDraft } from './mailDrafts';

interface RecipientRowsProps {
  contact: RecordOf<'contact'> | null;
  address: string | undefined;
  isSubmitted: boolean;
  onEdit(edit: Partial<MailDraft>): void;
}

export function RecipientRows({ contact, address, isSubmitted, onEdit }: RecipientRowsProps) {
  const { openScreen } = useNavigator();
  const addresses = listAddresses(contact);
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
      {contact &&
        addresses.length > 1 &&
        addresses.map((option) => (
          <RadioRow
            key={option}
            title={option}
            isSelected={option === address}
            onPress={() => onEdit({ contactId: contact.id, address: option })}
          />
        ))}
    </>
  );
}
