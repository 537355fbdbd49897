import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useVisibleAreas } from '../data/hooks/usePreferences';
import { AREA_INFO, getTabAreas } from '../routes/areas';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MORE_TAB, selectTab, type Tab } from './tabs';

export function TabBar(props: BottomTabBarProps) {
  const tabs: Tab[] = [...getTabAreas(useVisibleAreas()), MORE_TAB];
  const currentName = props.state.routes[props.state.index]?.name;
  const selectedTab = tabs.find((tab) => tab === currentName) ?? MORE_TAB;

  function pressTab(tab: Tab) {
    // More is also selected for an area that the sidebar opened before a resize, and leads out of it.
    if (tab === selectedTab && tab !== currentName)
      props.navigation.navigate(MORE_TAB, { screen: 'More', pop: true });
    else selectTab(props, tab);
  }

  return (
    <View role="tablist" style={styles.bar(props.insets.bottom)}>
      {tabs.map((tab) => {
        const { label, glyph } =
          tab === MORE_TAB ? { label: 'More', glyph: Ellipsis } : AREA_INFO[tab];
        const color = tab === selectedTab ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={tab}
            role="tab"
            label={label}
            aria-selected={tab === selectedTab}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => pressTab(tab)}
            style={styles.tab}
          >
            <Icon glyph={glyph} size={24} color={color} />
            <Text
              color={color}
              weight={tab === selectedTab ? 'semibold' : 'medium'}
              allowFontScaling={false}
              numberOfLines={1}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (bottomInset: number) => ({
    flexDirection: 'row',
    paddingHorizontal: 4,
    paddingBottom: Math.max(bottomInset, 4),
    borderTopWidth: 1,
    borderTopColor: theme.colors.separator,
    backgroundColor: theme.colors.surface,
  }),
  tab: { flexGrow: 1, minWidth: 52, alignItems: 'center', gap: 3, paddingTop: 8, paddingBottom: 2 },
  label: { fontSize: 11, lineHeight: 14 },
}));
