import { View } from 'react-native';
import type { LinkedRecord } from '../../data/links';
import { getContactName } from '../../domain/entities/contact';
import { joinParts } from '../../domain/text';
import { usePickContact } from '../../records/usePickContact';
import { Separator } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';

interface ContactChipsProps {
  contact: LinkedRecord<'contact'> | null;
  /** Offered while `contact` is null, if there are several. */
  matchingContacts: LinkedRecord<'contact'>[];
  onChange(id: string | null): void;
}

export function ContactChips({ contact, matchingContacts, onChange }: ContactChipsProps) {
  const pickContact = usePickContact(contact?.id, onChange);
  const isAmbiguous = !contact && matchingContacts.length > 1;
  const name = contact && getContactName(contact);

  return (
    <View>
      <ChipRow
        label={isAmbiguous ? 'Which contact?' : 'Contact'}
        onClear={contact ? () => onChange(null) : undefined}
      >
        {isAmbiguous &&
          matchingContacts.map((match) => (
            <Chip
              key={match.id}
              text={joinParts(getContactName(match), match.links.organization?.name)}
              onPress={() => onChange(match.id)}
            />
          ))}
        <Chip
          text={name ?? (isAmbiguous ? 'Someone else…' : 'Add contact')}
          label={`Contact, ${name ?? 'choose'}`}
          onPress={() => void pickContact()}
        />
      </ChipRow>
      <Separator />
    </View>
  );
}
