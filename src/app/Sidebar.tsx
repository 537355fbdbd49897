import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { useVisibleAreas } from '../data/hooks/usePreferences';
import { useRecordCount } from '../data/hooks/useRecords';
import { buildDueSelector } from '../data/taskSelectors';
import type { Area } from '../domain/preferences';
import { DatabaseSwitcher } from '../records/DatabaseSwitcher';
import { AREA_INFO } from '../routes/areas';
import { useNavigator } from '../routes/NavigatorContext';
import { useFormatter } from '../ui/format/FormatterContext';
import { HeaderButton } from '../ui/HeaderButton';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { SidebarSyncStatus } from './SidebarSyncStatus';
import { getCurrentArea, isMoreScreenShown, selectTab } from './tabs';

const MAX_TEXT_SCALE = 1.3;

export function Sidebar(props: BottomTabBarProps) {
  const { openScreen } = useNavigator();
  const { today, formatNumber } = useFormatter();
  // The corner adaptation keeps the header below the window controls of iPadOS.
  const insets = useSafeAreaInsets({ cornerAdaptation: 'vertical' });
  const visibleAreas = useVisibleAreas();
  const selectedArea = getCurrentArea(props);
  const counts: Partial<Record<Area, number>> = {
    tasks: useRecordCount({ entityType: 'task', selector: buildDueSelector(today) }).data,
    cases: useRecordCount({ entityType: 'case', selector: { isOpen: true } }).data,
  };

  // The sidebar replaces the More screen, so a resize that finds it open switches to the first area.
  // It waits while a sheet is open, because switching would close the sheet.
  const { navigation } = props;
  const replacementArea = useIsFocused() && isMoreScreenShown(props) ? visibleAreas[0] : undefined;
  useEffect(() => {
    if (replacementArea) navigation.navigate(replacementArea);
  }, [navigation, replacementArea]);

  return (
    <View style={styles.sidebar(insets.top, insets.bottom, insets.left)}>
      <View style={styles.header}>
        <DatabaseSwitcher />
        <HeaderButton label="Search" glyph={Search} onPress={() => openScreen('Search')} />
      </View>
      <ScrollView contentInsetAdjustmentBehavior="never">
        <View role="tablist" style={styles.items}>
          {visibleAreas.map((area) => {
            const { label, glyph } = AREA_INFO[area];
            const isSelected = area === selectedArea;
            const count = counts[area] ? formatNumber(counts[area]) : null;
            return (
              <Touchable
                key={area}
                role="tab"
                label={label}
                aria-selected={isSelected}
                accessibilityValue={{ text: count ?? undefined }}
                feedback="highlight"
                onPress={() => selectTab(props, area)}
                style={[styles.item, isSelected && styles.selected]}
              >
                <Icon glyph={glyph} color="accent" />
                <Text
                  color={isSelected ? 'accent' : 'text'}
                  weight={isSelected ? 'semibold' : 'regular'}
                  maxScale={MAX_TEXT_SCALE}
                  style={styles.label}
                >
                  {label}
                </Text>
                <Text variant="secondary" color="secondaryText" maxScale={MAX_TEXT_SCALE} isTabular>
                  {count}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
      <SidebarSyncStatus />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  sidebar: (top: number, bottom: number, left: number) => ({
    width: 248 + left,
    paddingTop: top + 12,
    paddingBottom: bottom,
    paddingLeft: left,
    borderRightWidth: 1,
    borderRightColor: theme.colors.separator,
    backgroundColor: theme.colors.background,
  }),
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: 12,
    paddingBottom: 12,
  },
  items: { paddingHorizontal: 12 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 12,
  },
  selected: { backgroundColor: theme.tints.accent },
  label: { flex: 1 },
}));
