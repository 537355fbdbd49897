import {
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useImperativeHandle, useState, type UIEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SearchBarCommands } from 'react-native-screens';
import type { ScreenFrameProps } from '../../src/services/controls';
import { HeaderButton, MAX_BAR_TEXT_SCALE } from '../../src/ui/HeaderButton';
import { SearchField } from '../../src/ui/SearchField';
import { Text } from '../../src/ui/Text';
import { useIsWideWindow, useTheme } from '../../src/ui/theme/useTheme';

const COLLAPSE_OFFSET = 24;
/** Content must overflow by more than the large title's height, or collapsing would undo itself. */
const MIN_COLLAPSIBLE_OVERFLOW = 140;

function renderItems(getItems: NativeStackNavigationOptions['unstable_headerRightItems']) {
  const [item] = getItems?.({}) ?? [];
  return item?.type === 'custom' ? item.element : null;
}

type SearchOptions = NonNullable<NativeStackNavigationOptions['headerSearchBarOptions']>;
type SearchEvent = Parameters<NonNullable<SearchOptions['onChangeText']>>[0];

function HeaderSearch({ options }: { options: SearchOptions }) {
  const [text, setText] = useState('');
  useImperativeHandle(
    options.ref,
    () => ({ setText, clearText: () => setText('') }) as object as SearchBarCommands,
    [],
  );
  function handleChangeText(nextText: string) {
    setText(nextText);
    options.onChangeText?.({ nativeEvent: { text: nextText } } as SearchEvent);
  }
  return (
    <SearchField
      placeholder={options.placeholder ?? ''}
      text={text}
      onChangeText={handleChangeText}
    />
  );
}

/** Draws the iOS navigation bar from a screen's native-stack options. */
export function StackFrame({ options, children }: ScreenFrameProps) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const { colors } = useTheme();
  const isFirst = useNavigationState((state) => state.routes[0]?.key === key);
  const [isScrolled, setIsScrolled] = useState(false);
  const hasLargeTitle = options.headerLargeTitleEnabled && !isScrolled;
  const inlineTitle =
    !hasLargeTitle && typeof options.headerTitle === 'string' ? options.headerTitle : '';
  const backButton = !isFirst && options.headerBackVisible !== false && (
    <HeaderButton label="Back" glyph={ChevronLeft} onPress={() => navigation.goBack()} />
  );

  function handleScroll(event: UIEvent) {
    const { scrollTop, scrollHeight, clientHeight } = event.target as HTMLElement;
    if (scrollHeight - clientHeight > MIN_COLLAPSIBLE_OVERFLOW && scrollTop > COLLAPSE_OFFSET)
      setIsScrolled(true);
    else if (scrollTop === 0 && clientHeight > MIN_COLLAPSIBLE_OVERFLOW) setIsScrolled(false);
  }

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }, options.contentStyle]}>
      {options.headerShown !== false && (
        <View style={styles.header}>
          <View style={styles.bar}>
            <View style={styles.side}>
              {renderItems(options.unstable_headerLeftItems) ?? backButton}
            </View>
            {inlineTitle !== '' && (
              <Text
                role="heading"
                weight="semibold"
                numberOfLines={1}
                maxScale={MAX_BAR_TEXT_SCALE}
                style={styles.title}
              >
                {inlineTitle}
              </Text>
            )}
            <View style={[styles.side, styles.trailingSide]}>
              {renderItems(options.unstable_headerRightItems)}
            </View>
          </View>
          {hasLargeTitle && (
            <Text role="heading" variant="screenTitle" numberOfLines={1} style={styles.largeTitle}>
              {options.title}
            </Text>
          )}
          {options.headerSearchBarOptions && (
            <HeaderSearch options={options.headerSearchBarOptions} />
          )}
        </View>
      )}
      <div
        onScrollCapture={handleScroll}
        style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 }}
      >
        {children}
      </div>
    </View>
  );
}

/** Draws a page sheet on a phone, and a centered sheet in a wide window. */
export function SheetFrame(props: ScreenFrameProps) {
  const isWide = useIsWideWindow();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.fill, styles.backdrop, isWide && styles.centered]}>
      <View
        role="dialog"
        aria-modal={isFocused}
        aria-label={props.options.title}
        style={[styles.sheet, isWide && styles.wideSheet]}
      >
        <StackFrame {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: 8, paddingHorizontal: 16, paddingTop: 12, paddingBottom: 6 },
  bar: { height: 44, flexDirection: 'row', alignItems: 'center', gap: 8 },
  side: { flexGrow: 1, flexBasis: 0, minWidth: 'auto', flexDirection: 'row' },
  trailingSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  largeTitle: { paddingHorizontal: 4, marginTop: -2, marginBottom: -4 },
  backdrop: { backgroundColor: 'rgba(0, 0, 0, 0.4)' },
  centered: { alignItems: 'center', justifyContent: 'center', padding: 32 },
  sheet: {
    flex: 1,
    marginTop: 20,
    overflow: 'hidden',
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    boxShadow: '0 0 0 1px rgba(128, 128, 128, 0.2)',
  },
  wideSheet: {
    width: 600,
    maxHeight: 760,
    marginTop: 0,
    borderBottomLeftRadius: 28,
    borderBottomRightRadius: 28,
  },
});
