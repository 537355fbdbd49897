import { FlashList } from '@shopify/flash-list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { foldText } from '../../domain/text';
import { useCloseWithResult } from '../../routes/screenResults';
import type { ScreenProps } from '../../routes/screens';
import { EmptyState, NoResultsState } from '../../ui/EmptyState';
import { RadioRow } from '../../ui/SettingRows';
import { SheetScreen } from '../../ui/SheetScreen';

export function OptionPickerScreen({ route }: ScreenProps<'OptionPicker'>) {
  const { title, options, selectedValue, requestId } = route.params;
  const closeWithResult = useCloseWithResult(requestId);
  const [searchText, setSearchText] = useState('');
  const foldedText = foldText(searchText.trim());
  const matches = options.filter(({ label, detail = '' }) =>
    foldText(`${label} ${detail}`).includes(foldedText),
  );
  const emptyState = foldedText ? (
    <NoResultsState searchText={searchText} />
  ) : (
    <EmptyState
      glyph={ListFilter}
      hue="gray"
      title="Nothing to choose yet"
      message={`Values appear here once a record has “${title}” filled in.`}
    />
  );
  return (
    <SheetScreen
      title={title}
      background="surface"
      search={{ placeholder: 'Search', text: searchText, onChangeText: setSearchText }}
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
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={{ disabled: true }}
        contentInsetAdjustmentBehavior="automatic"
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
      />
    </SheetScreen>
  );
}
