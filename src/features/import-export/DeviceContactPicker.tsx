import { FlashList } from '@shopify/flash-list';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { getContactName } from '../../domain/entities/contact';
import { foldText, joinParts } from '../../domain/text';
import { SelectionMark } from '../../records/list/Selection';
import { RecordIcon } from '../../records/RecordIcon';
import type { ContactCard } from '../../services/deviceContacts';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { NoResultsState } from '../../ui/EmptyState';
import { useFormatter } from '../../ui/format/FormatterContext';
import { Row } from '../../ui/Row';
import { SearchField } from '../../ui/SearchField';
import { Section } from '../../ui/Section';
import { MARGIN } from '../../ui/theme/metrics';
import { ActionBar } from './ActionBar';

const LIST_CONTENT_STYLE = { paddingHorizontal: MARGIN, paddingBottom: MARGIN };

function describeCard(card: ContactCard) {
  const name = getContactName(card);
  const contactDetail = (card.emails[0] ?? card.phones[0])?.value;
  return {
    title: name || card.company || contactDetail || 'No name',
    subtitle: (name && joinParts(card.jobTitle, card.company)) || contactDetail,
  };
}

function CardRow({
  card,
  isSelected,
  onPress,
}: {
  card: ContactCard;
  isSelected: boolean;
  onPress(): void;
}) {
  const { title, subtitle } = describeCard(card);
  return (
    <Row
      title={title}
      subtitle={subtitle}
      leading={
        <RecordIcon
          entityType={getContactName(card) ? 'contact' : 'organization'}
          id={card.id}
          title={title}
        />
      }
      accessory={<SelectionMark isSelected={isSelected} />}
      touchableProps={{ role: 'checkbox', 'aria-checked': isSelected }}
      onPress={onPress}
    />
  );
}

interface DeviceContactPickerProps {
  cards: ContactCard[];
  isLimited: boolean;
  selectedIds: ReadonlySet<string>;
  onChangeSelection(selectedIds: ReadonlySet<string>): void;
  onConfirm(cards: ContactCard[]): void;
}

export function DeviceContactPicker({
  cards,
  isLimited,
  selectedIds,
  onChangeSelection,
  onConfirm,
}: DeviceContactPickerProps) {
  const { linking } = useServices();
  const { formatCount } = useFormatter();
  const [searchText, setSearchText] = useState('');
  const foldedText = foldText(searchText.trim());
  const matches = cards.filter(
    (card) =>
      !foldedText || foldText(Object.values(describeCard(card)).join(' ')).includes(foldedText),
  );
  const selectedCards = cards.filter(({ id }) => selectedIds.has(id));
  const areAllSelected = matches.every(({ id }) => selectedIds.has(id));
  const selectAllLabel = areAllSelected ? 'Deselect all' : 'Select all';

  function setCardsSelected(changedCards: ContactCard[], isSelected: boolean) {
    const ids = new Set(selectedIds);
    for (const { id } of changedCards) {
      if (isSelected) ids.add(id);
      else ids.delete(id);
    }
    onChangeSelection(ids);
  }

  const header = (
    <View style={styles.header}>
      <SearchField placeholder="Search contacts" text={searchText} onChangeText={setSearchText} />
      {isLimited && (
        <Banner
          glyph={Info}
          hue="blue"
          title="Only some contacts are shared"
          message="You can share more with Solo CRM in the Settings app."
          action={{ label: 'Open Settings', onPress: () => void linking.openSettings() }}
        />
      )}
      {matches.length > 0 && (
        <Section
          title={formatCount(matches.length, 'contact')}
          actions={[
            {
              text: selectAllLabel,
              label: selectAllLabel,
              onPress: () => setCardsSelected(matches, !areAllSelected),
            },
          ]}
        >
          {null}
        </Section>
      )}
    </View>
  );
  return (
    <>
      <FlashList
        data={matches}
        extraData={selectedIds}
        keyExtractor={(card) => card.id}
        renderItem={({ item, index }) => (
          <Card hasTopEdge={index === 0} hasBottomEdge={index === matches.length - 1}>
            <CardRow
              card={item}
              isSelected={selectedIds.has(item.id)}
              onPress={() => setCardsSelected([item], !selectedIds.has(item.id))}
            />
          </Card>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoResultsState searchText={searchText} />}
        contentContainerStyle={LIST_CONTENT_STYLE}
        maintainVisibleContentPosition={{ disabled: true }}
        contentInsetAdjustmentBehavior="automatic"
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      <ActionBar>
        <Button
          label={
            selectedCards.length > 0
              ? `Preview ${formatCount(selectedCards.length, 'contact')}`
              : 'Select contacts'
          }
          isDisabled={selectedCards.length === 0}
          onPress={() => onConfirm(selectedCards)}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: 12, paddingTop: 4 } });
