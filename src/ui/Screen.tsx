import { useNavigation, useRoute, type ParamListBase } from '@react-navigation/native';
import type {
  NativeStackHeaderItem,
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
} from '@react-navigation/native-stack';
import { createContext, use, useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { IsUnderBarContext } from './barInset';
import { SearchField, type SearchFieldProps } from './SearchField';
import { Text } from './Text';
import { MARGIN, TOUCH_TARGET } from './theme/metrics';
import { useTheme } from './theme/useTheme';
import { useSearchBarRef } from './useSearchBarRef';

/** Set inside the list pane of a split view. `selectedId` is the record in the detail pane. */
export const ListPaneContext = createContext<{ selectedId: string | null } | null>(null);

/** The keys of the routes that have no way back, because the sidebar or the list pane replaces it. */
export const RootRouteKeysContext = createContext<string[]>([]);

const FILL_STYLE = { flex: 1 };

interface HeaderProps {
  title: string;
  /** A large title needs a scroll view as the screen's first child. */
  titleStyle?: 'large' | 'inline' | 'hidden';
  /** Replaces the back button. */
  leading?: ReactNode;
  /** `HeaderButton` and `HeaderMenu` elements. */
  actions?: ReactNode;
  search?: SearchFieldProps;
  background?: 'background' | 'surface';
}

function buildHeaderItems(content: ReactNode): (() => NativeStackHeaderItem[]) | undefined {
  if (!content) return undefined;
  return () => [
    {
      type: 'custom',
      hidesSharedBackground: true,
      element: <View style={styles.actions}>{content}</View>,
    },
  ];
}

/** Configures the native navigation bar. */
function NativeHeader({
  title,
  titleStyle = 'inline',
  leading,
  actions,
  search,
  background = 'background',
}: HeaderProps) {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const { colors } = useTheme();
  const isRoot = use(RootRouteKeysContext).includes(useRoute().key);
  const searchBarRef = useSearchBarRef(search?.text);
  useLayoutEffect(() => {
    const options: NativeStackNavigationOptions = {
      title,
      headerTitle: titleStyle === 'hidden' ? '' : title,
      headerLargeTitleEnabled: titleStyle === 'large',
      contentStyle: { backgroundColor: colors[background] },
      // On iOS 26, a background color hides a large title.
      headerStyle: titleStyle === 'large' ? undefined : { backgroundColor: colors[background] },
      headerBackVisible: isRoot ? false : undefined,
      gestureEnabled: !isRoot,
      unstable_headerLeftItems: buildHeaderItems(leading),
      unstable_headerRightItems: buildHeaderItems(actions),
      headerSearchBarOptions: search && {
        ref: searchBarRef,
        placeholder: search.placeholder,
        placement: 'stacked',
        hideWhenScrolling: false,
        hideNavigationBar: false,
        obscureBackground: false,
        autoCapitalize: 'none',
        onChangeText: (event) => search.onChangeText(event.nativeEvent.text),
        onCancelButtonPress: () => search.onChangeText(''),
      },
    };
    navigation.setOptions(options);
  }, [
    navigation,
    title,
    titleStyle,
    leading,
    actions,
    search,
    background,
    colors,
    isRoot,
    searchBarRef,
  ]);
  return null;
}

/** The list pane is outside the native stack, so it draws its own header. */
function PaneHeader({ title, leading, actions, search }: HeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.paneHeader(insets.top)}>
      <View style={styles.paneTitleLine}>
        {leading}
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          maxScale={1}
          style={styles.paneTitle}
        >
          {title}
        </Text>
        {actions}
      </View>
      {search && <SearchField {...search} />}
    </View>
  );
}

/**
 * The root of every screen: its header and background. In `children`, the safe area insets are the
 * screen's own: `top` includes a translucent navigation bar, and `bottom` is 0 above the tab bar.
 */
export function Screen({ children, ...header }: HeaderProps & { children: ReactNode }) {
  const isInPane = use(ListPaneContext) !== null;
  const isUnderBar = !isInPane && (header.titleStyle === 'large' || header.search !== undefined);
  return (
    <SafeAreaProvider>
      {/* UIKit finds the scroll view along first subviews. A flattened view would end that chain. */}
      <View collapsable={false} style={styles.screen(header.background ?? 'background')}>
        {isInPane ? <PaneHeader {...header} /> : <NativeHeader {...header} />}
        <SafeAreaView edges={['left', 'right']} style={FILL_STYLE}>
          <IsUnderBarContext value={isUnderBar}>{children}</IsUnderBarContext>
        </SafeAreaView>
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: (background: 'background' | 'surface') => ({
    flex: 1,
    backgroundColor: theme.colors[background],
  }),
  actions: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  paneHeader: (topInset: number) => ({
    gap: 12,
    paddingHorizontal: MARGIN,
    paddingTop: topInset + 12,
    paddingBottom: 6,
  }),
  paneTitleLine: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 8 },
  paneTitle: { flex: 1 },
}));
