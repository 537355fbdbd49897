import isEqual from 'lodash/isEqual';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { usePreferences, useVisibleAreas } from '../../data/hooks/usePreferences';
import { AREAS, getOrderedAreas, getVisibleAreas, type Area } from '../../domain/preferences';
import { useUpdatePreferences } from '../../records/useUpdatePreferences';
import { AREA_INFO, getTabAreas } from '../../routes/areas';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ReorderableRows } from '../../ui/reorder/ReorderableRows';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { ActionRow, SwitchRow } from '../../ui/SettingRows';
import { useIsWideWindow } from '../../ui/theme/useTheme';
import { useHasRoomForIcon } from '../../ui/useHasRoomForIcon';

const ICON_SIZE = 32;

function AreaRow({ area }: { area: Area }) {
  const { hiddenAreas } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const visibleAreas = useVisibleAreas();
  const hasSidebar = useIsWideWindow();
  const hasIcon = useHasRoomForIcon();
  const { label, glyph, hue } = AREA_INFO[area];
  const isVisible = visibleAreas.includes(area);
  const hasTab = !hasSidebar && getTabAreas(visibleAreas).includes(area);

  function setIsVisible(value: boolean) {
    const otherAreas = hiddenAreas.filter((name) => name !== area);
    updatePreferences({ hiddenAreas: value ? otherAreas : [...otherAreas, area] });
  }

  return (
    <SwitchRow
      title={label}
      titleColor={isVisible ? 'text' : 'secondaryText'}
      titleAccessory={hasTab && <Badge text="Tab" hue="accent" />}
      lineCount={1}
      {...(hasIcon && {
        leading: <IconTile glyph={glyph} hue={isVisible ? hue : 'gray'} size={ICON_SIZE} />,
        leadingWidth: ICON_SIZE,
      })}
      hasSeparator={false}
      value={isVisible}
      onChange={setIsVisible}
    />
  );
}

export function AreaSettingsScreen() {
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const orderNote = useIsWideWindow()
    ? 'The sidebar follows this order.'
    : 'The first four get a tab, and the rest are under More.';
  const areas = getOrderedAreas(preferences).filter((area) => area !== 'settings');
  return (
    <Screen title="Areas">
      <ScrollContent>
        <Group
          title="Show and arrange"
          footer={`${orderNote} A hidden area also leaves the Dashboard, search and related lists. Its data stays.`}
        >
          <Card>
            <ReorderableRows
              items={areas}
              getKey={(area) => area}
              getLabel={(area) => AREA_INFO[area].label}
              renderItem={(area) => <AreaRow area={area} />}
              onReorder={(areaOrder) => updatePreferences({ areaOrder })}
            />
          </Card>
        </Group>
        {!isEqual(getVisibleAreas(preferences), AREAS) && (
          <Card>
            <ActionRow
              title="Reset areas"
              glyph={RotateCcw}
              onPress={() => updatePreferences({ hiddenAreas: [], areaOrder: [] })}
            />
          </Card>
        )}
      </ScrollContent>
    </Screen>
  );
}
