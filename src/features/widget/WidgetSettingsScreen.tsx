import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useDatabaseSelection } from '../../data/hooks/contexts';
import { usePreferences } from '../../data/hooks/usePreferences';
import { useUpdatePreferences } from '../../records/useUpdatePreferences';
import type { WidgetSize } from '../../services/widget';
import { Card } from '../../ui/Card';
import { ErrorState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { RadioRow, SwitchRow } from '../../ui/SettingRows';
import { CARD_RADIUS } from '../../ui/theme/metrics';
import { useWidgetTimeline } from './useWidgetTimeline';
import { WidgetPreview } from './WidgetPreview';

const SIZE_OPTIONS = [
  { value: 'small', label: 'Small' },
  { value: 'medium', label: 'Medium' },
  { value: 'large', label: 'Large' },
] as const;

export function WidgetSettingsScreen() {
  const updatePreferences = useUpdatePreferences();
  const { databases, database: openDatabase } = useDatabaseSelection();
  const { widgetDatabaseId, widgetIncludesOverdue } = usePreferences();
  const { entries, error, retry } = useWidgetTimeline();
  const [size, setSize] = useState<WidgetSize>('medium');
  const content = entries?.[0]?.content;

  return (
    <Screen title="Widget">
      <ScrollContent>
        <Group footer="To add it, touch and hold the Home Screen, tap Edit, then Add Widget, and choose Solo CRM.">
          <SegmentedControl<WidgetSize>
            label="Preview size"
            options={SIZE_OPTIONS}
            value={size}
            onChange={setSize}
          />
          <View style={styles.backdrop}>
            {Boolean(error) && <ErrorState onRetry={retry} />}
            {content && <WidgetPreview content={content} size={size} />}
          </View>
        </Group>
        <Group title="Content">
          <Card>
            <SwitchRow
              title="Include overdue tasks"
              value={widgetIncludesOverdue}
              onChange={(isOn) => updatePreferences({ widgetIncludesOverdue: isOn })}
            />
          </Card>
        </Group>
        <Group title="Database">
          <Card>
            <RadioRow
              title="Last opened"
              subtitle={openDatabase && `Currently ${openDatabase.name}`}
              isSelected={!databases.some(({ id }) => id === widgetDatabaseId)}
              onPress={() => updatePreferences({ widgetDatabaseId: null })}
            />
            {databases.map(({ id, name }) => (
              <RadioRow
                key={id}
                title={name}
                isSelected={id === widgetDatabaseId}
                onPress={() => updatePreferences({ widgetDatabaseId: id })}
              />
            ))}
          </Card>
        </Group>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  backdrop: {
    minHeight: 206,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 12,
    paddingHorizontal: 12,
    paddingVertical: 24,
    borderRadius: CARD_RADIUS,
    backgroundColor: theme.tints.accent,
  },
}));
