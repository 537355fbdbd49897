import { FlashList } from '@shopify/flash-list';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { foldText } from '../../domain/text';
import { useCloseWithResult } from '../../routes/screenResults';
import type { ScreenProps } from '../../routes/screens';
import { EmptyState, NoResultsState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { RadioRow } from '../../ui/SettingRows';
import { SheetScreen } from '../../ui/SheetScreen';

export function OptionPickerScreen({ route }: ScreenProps<'OptionPicker'>) {
  const { title, options, selectedValue, maxNewOptionLength, requestId } = route.params;
  const closeWithResult = useCloseWithResult(requestId);
  const [searchText, setSearchText] = useState('');
  const foldedText = foldText(searchText.trim());
  const matches = options.filter(({ label, detail = '' }) =>
    foldText(`${label} ${detail}`).includes(foldedText),
  );
  const newOption = searchText.trim().slice(0, maxNewOptionLength ?? 0);
  const isNewOptionOffered =
    newOption !== '' && options.every(({ label }) => foldText(label) !== foldText(newOption));
  const emptyMessage = maxNewOptionLength
    ? 'Type a name to create the first one.'
    : `Values appear here once a record has “${title}” filled in.`;
  const emptyState = foldedText ? (
    <NoResultsState searchText={searchText} />
  ) : (
    <EmptyState
      glyph={ListFilter}
      hue="gray"
      title="Nothing to choose yet"
      message={emptyMessage}
    />
  );
  return (
    <SheetScreen
      title={title}
      background="surface"
      search={{
        placeholder: maxNewOptionLength ? 'Search or create' : 'Search',
        text: searchText,
        onChangeText: setSearchText,
      }}
    >
      <FlashList
        data={matches}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => (
          <RadioRow
            title={item.label}
            trailing={item.detail}
            isSelected={item.value === selectedValue}
            onPress={() => closeWithResult(item.value)}
          />
        )}
        ListFooterComponent={
          isNewOptionOffered ? (
            <Row
              title={`Create “${newOption}”`}
              titleColor="accent"
              lineCount={2}
              accessory={<Icon glyph={CirclePlus} color="accent" />}
              onPress={() => closeWithResult(newOption)}
            />
          ) : null
        }
        ListEmptyComponent={isNewOptionOffered ? null : emptyState}
        maintainVisibleContentPosition={{ disabled: true }}
        contentInsetAdjustmentBehavior="automatic"
        automaticallyAdjustKeyboardInsets
        // Otherwise iOS clamps the offset to 0, which is under the translucent navigation bar.
        scrollToOverflowEnabled
        keyboardShouldPersistTaps="handled"
      />
    </SheetScreen>
  );
}
