import Search from 'lucide-react-native/icons/search';
import { useVisibleAreas } from '../../data/hooks/usePreferences';
import type { Area } from '../../domain/preferences';
import { DatabaseSwitcher } from '../../records/DatabaseSwitcher';
import { AREA_INFO, getTabAreas } from '../../routes/areas';
import { useNavigator } from '../../routes/NavigatorContext';
import { Card } from '../../ui/Card';
import { HeaderButton } from '../../ui/HeaderButton';
import { NavigationRow } from '../../ui/NavigationRow';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';

function AreaCard({ areas }: { areas: Area[] }) {
  const { openScreen } = useNavigator();
  if (areas.length === 0) return null;
  return (
    <Card>
      {areas.map((area) => {
        const { label, glyph, hue, rootScreen } = AREA_INFO[area];
        return (
          <NavigationRow
            key={area}
            title={label}
            glyph={glyph}
            hue={hue}
            onPress={() => openScreen(rootScreen)}
          />
        );
      })}
    </Card>
  );
}

/** The visible areas that have no tab. */
export function MoreScreen() {
  const { openScreen } = useNavigator();
  const visibleAreas = useVisibleAreas();
  const areas = visibleAreas.filter((area) => !getTabAreas(visibleAreas).includes(area));
  return (
    <Screen
      title="More"
      titleStyle="large"
      leading={<DatabaseSwitcher />}
      actions={<HeaderButton label="Search" glyph={Search} onPress={() => openScreen('Search')} />}
    >
      <ScrollContent>
        <AreaCard areas={areas.filter((area) => area !== 'settings')} />
        <AreaCard areas={['settings']} />
      </ScrollContent>
    </Screen>
  );
}
