import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { LinkedRecord } from '../../data/links';
import { getContactName } from '../../domain/entities/contact';
import { RecordIcon } from '../../records/RecordIcon';
import { usePickContact } from '../../records/usePickContact';
import { Separator } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { GroupHeading } from '../../ui/Section';

const ICON_SIZE = 32;

type Contact = LinkedRecord<'contact'>;

function MatchRow({ contact, onPress }: { contact: Contact; onPress(): void }) {
  const name = getContactName(contact);
  return (
    <Row
      title={name}
      subtitle={contact.links.organization?.name ?? contact.email}
      leading={<RecordIcon entityType="contact" id={contact.id} title={name} size={ICON_SIZE} />}
      leadingWidth={ICON_SIZE}
      onPress={onPress}
    />
  );
}

interface ContactChoiceProps {
  contact: Contact | null;
  /** Offered while `contact` is null, if there are several. */
  matchingContacts: Contact[];
  onChange(id: string | null): void;
}

/** The task's contact as a chip, or the contacts that an ambiguous name can mean. */
export function ContactChoice({ contact, matchingContacts, onChange }: ContactChoiceProps) {
  const pickContact = usePickContact(contact?.id, onChange);

  if (!contact && matchingContacts.length > 1) {
    return (
      <View>
        <View style={styles.heading}>
          <GroupHeading title="Which contact?" />
        </View>
        {matchingContacts.map((match) => (
          <MatchRow key={match.id} contact={match} onPress={() => onChange(match.id)} />
        ))}
        <Row
          title="Someone else…"
          titleColor="accent"
          leading={<IconTile glyph={Search} hue="accent" shape="circle" size={ICON_SIZE} />}
          leadingWidth={ICON_SIZE}
          hasSeparator={false}
          onPress={() => void pickContact()}
        />
        <Separator />
      </View>
    );
  }

  const name = contact && getContactName(contact);
  return (
    <View>
      <ChipRow label="Contact" onClear={contact ? () => onChange(null) : undefined}>
        <Chip
          text={name ?? 'Add contact'}
          label={`Contact, ${name ?? 'choose'}`}
          trailingGlyph={contact ? undefined : Plus}
          onPress={() => void pickContact()}
        />
      </ChipRow>
      <Separator />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 12, paddingTop: 8, marginBottom: -6 },
});
