import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { LinkedRecord } from '../../data/links';
import { getContactName } from '../../domain/entities/contact';
import { joinParts } from '../../domain/text';
import { usePickers } from '../../records/usePickers';
import { Separator } from '../../ui/Card';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MARGIN } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';

interface ContactChipsProps {
  contact: LinkedRecord<'contact'> | null;
  /** Offered while `contact` is null, if there are several. */
  matchingContacts: LinkedRecord<'contact'>[];
  onChange(id: string | null): void;
}

export function ContactChips({ contact, matchingContacts, onChange }: ContactChipsProps) {
  const { pickRecord } = usePickers();
  const isAmbiguous = !contact && matchingContacts.length > 1;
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
    <View style={styles.row}>
      <Text style={styles.label}>{isAmbiguous ? 'Which contact?' : 'Contact'}</Text>
      <ChipGroup>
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
        {contact && (
          <Touchable label="Clear Contact" onPress={() => onChange(null)} style={styles.clear}>
            <Icon glyph={X} size={18} color="secondaryText" />
          </Touchable>
        )}
      </ChipGroup>
      <Separator />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: MARGIN,
    paddingVertical: 4,
  },
  label: { flexGrow: 1, paddingVertical: 8 },
  clear: { alignItems: 'center', justifyContent: 'center', marginLeft: -8, marginRight: -12 },
});
