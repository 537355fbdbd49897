import { set } from 'date-fns';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStoredValue } from '../../data/hooks/useStoredValue';
import { STORED_REMINDER_SETTINGS, type ReminderSettings } from '../../data/reminderSettings';
import { setStoredValue } from '../../data/storedValue';
import { NotificationPermissionBanner } from '../../records/NotificationPermissionBanner';
import { useIsEntityVisible } from '../../records/useIsEntityVisible';
import { useNotificationPermission } from '../../records/useReminderPermission';
import { useTryWrite } from '../../records/useTryWrite';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { useFormatter } from '../../ui/format/FormatterContext';
import { IconTile } from '../../ui/IconTile';
import { RowContent } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { SwitchRow } from '../../ui/SettingRows';

const ICON_SIZE = 32;

type Time = ReminderSettings['summaryTime'];

function SummaryTimeRow({ time, onChange }: { time: Time; onChange(time: Time): void }) {
  const { controls, clock } = useServices();
  const { formatDate } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = set(clock.getNow(), time);
  const timeText = formatDate(date.toISOString(), 'time');
  return (
    <>
      <RowContent
        title="Time"
        leadingWidth={ICON_SIZE}
        hasSeparator={false}
        trailing={
          <Chip
            text={timeText}
            label={`Summary time, ${timeText}`}
            isSelected={isPickerOpen}
            onPress={() => setIsPickerOpen(!isPickerOpen)}
          />
        }
      />
      {isPickerOpen && (
        <View style={styles.picker}>
          <controls.DatePicker
            label="Summary"
            mode="time"
            value={date}
            onChange={(value) => onChange({ hours: value.getHours(), minutes: value.getMinutes() })}
          />
        </View>
      )}
    </>
  );
}

export function ReminderSettingsScreen() {
  const { keyValueStore } = useServices();
  const tryWrite = useTryWrite();
  const settings = useStoredValue(STORED_REMINDER_SETTINGS);
  const { requestPermission } = useNotificationPermission();
  const areTasksVisible = useIsEntityVisible()('task');

  function updateSettings(edit: Partial<ReminderSettings>) {
    const isSaved = tryWrite(() =>
      setStoredValue(keyValueStore, STORED_REMINDER_SETTINGS, { ...settings, ...edit }),
    );
    if (isSaved && (edit.hasTaskReminders || edit.hasMorningSummary)) void requestPermission();
  }

  return (
    <Screen title="Reminders">
      <ScrollContent>
        {!areTasksVisible && (
          <Banner
            glyph={EyeOff}
            hue="amber"
            title="Reminders are paused"
            message="They resume when you show Tasks again."
          />
        )}
        {areTasksVisible && (settings.hasTaskReminders || settings.hasMorningSummary) && (
          <NotificationPermissionBanner />
        )}
        <Group footer="A notification when a task with a time is due, from any of your databases.">
          <Card>
            <SwitchRow
              title="Task reminders"
              leading={<IconTile glyph={AlarmClock} hue="red" size={ICON_SIZE} />}
              leadingWidth={ICON_SIZE}
              value={settings.hasTaskReminders}
              onChange={(hasTaskReminders) => updateSettings({ hasTaskReminders })}
            />
          </Card>
        </Group>
        <Group footer="What’s due and overdue, on days when there is something. These settings apply to this device only.">
          <Card>
            <SwitchRow
              title="Morning summary"
              leading={<IconTile glyph={Sunrise} hue="amber" size={ICON_SIZE} />}
              leadingWidth={ICON_SIZE}
              value={settings.hasMorningSummary}
              onChange={(hasMorningSummary) => updateSettings({ hasMorningSummary })}
            />
            {settings.hasMorningSummary && (
              <SummaryTimeRow
                time={settings.summaryTime}
                onChange={(summaryTime) => updateSettings({ summaryTime })}
              />
            )}
          </Card>
        </Group>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center', paddingBottom: 8 } });
