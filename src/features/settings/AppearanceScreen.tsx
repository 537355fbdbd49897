import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { usePreferences } from '../../data/hooks/usePreferences';
import { useUpdatePreferences } from '../../records/useUpdatePreferences';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { ColorPicker } from '../../ui/ColorPicker';
import { IconTile } from '../../ui/IconTile';
import { RowContent } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { FontScaleControl } from './FontScaleControl';
import { ThemePicker } from './ThemePicker';

/** Rows as the lists draw them, so that a change of size or color can be judged in place. */
function SampleRows() {
  return (
    <View accessible role="img" aria-label="Sample of a contact and a task at this text size">
      <RowContent
        title="Maya Okafor"
        subtitle="Head of purchasing"
        leading={<IconTile glyph={UserRound} hue="accent" shape="circle" />}
      />
      <RowContent
        title="Send revised quote"
        subtitle="Northwind Tools"
        leading={<IconTile glyph={CircleCheck} hue="accent" />}
        trailing={<Badge text="Today" hue="accent" />}
      />
    </View>
  );
}

export function AppearanceScreen() {
  const { theme, accent, fontScale } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <Screen title="Appearance">
      <ScrollContent>
        {/* Text size comes first, so that growing text does not move its control. */}
        <Group title="Text size" footer="Applies on top of this device’s own text size.">
          <Card>
            <FontScaleControl
              value={fontScale}
              onChange={(value) => updatePreferences({ fontScale: value })}
            />
            <SampleRows />
          </Card>
        </Group>
        <Group title="Theme">
          <Card>
            <ThemePicker value={theme} onChange={(value) => updatePreferences({ theme: value })} />
          </Card>
        </Group>
        <Group title="Accent color">
          <Card>
            <ColorPicker
              label="Accent color"
              value={accent}
              onChange={(value) => updatePreferences({ accent: value })}
            />
          </Card>
        </Group>
      </ScrollContent>
    </Screen>
  );
}
