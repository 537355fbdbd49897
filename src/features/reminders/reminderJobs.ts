import { Mutex } from 'async-mutex';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from '../../data/hooks/contexts';
import { useStoredValue } from '../../data/hooks/useStoredValue';
import { observeRead } from '../../data/liveQueries';
import { STORED_REMINDER_SETTINGS } from '../../data/reminderSettings';
import type { EntityType } from '../../domain/entityTypes';
import { useIsEntityVisible } from '../../records/useIsEntityVisible';
import { useNotificationPermission } from '../../records/useReminderPermission';
import { useNavigator, useOpenLink } from '../../routes/NavigatorContext';
import { useLifecycleEvent, useServices } from '../../services/ServicesContext';
import { useFormatter } from '../../ui/format/FormatterContext';
import { planReminders } from './planReminders';
import { scheduleReminders } from './scheduleReminders';

/** The entity types whose values appear in a reminder. */
const REMINDER_SOURCES: EntityType[] = ['task', 'contact', 'organization', 'database'];

/** Reschedules after each relevant commit, including those of sync, and on foreground. */
export function ReminderScheduleJob() {
  const store = useStore();
  const { notifications } = useServices();
  const formatter = useFormatter();
  const settings = useStoredValue(STORED_REMINDER_SETTINGS);
  const { permission } = useNotificationPermission();
  const areTasksVisible = useIsEntityVisible()('task');
  const [mutex] = useState(() => new Mutex());
  const [foregroundCount, setForegroundCount] = useState(0);
  useLifecycleEvent('foreground', () => setForegroundCount(foregroundCount + 1));

  useEffect(() => {
    if (permission === null) return;
    async function updateSchedule() {
      const isEnabled = permission === 'granted' && areTasksVisible;
      const reminders = isEnabled ? await planReminders(store, settings, formatter) : [];
      await scheduleReminders(notifications, reminders);
    }
    const subscription = observeRead(store, REMINDER_SOURCES, () =>
      // After a failure, the previous schedule stays until the next commit or foreground.
      mutex.runExclusive(updateSchedule).catch(() => undefined),
    ).subscribe();
    return () => subscription.unsubscribe();
  }, [
    store,
    notifications,
    formatter,
    settings,
    permission,
    areTasksVisible,
    mutex,
    foregroundCount,
  ]);
  return null;
}

/** Opens the task of a tapped reminder, or the due tasks for a summary. */
export function ReminderTapJob() {
  const { notifications } = useServices();
  const { openScreen } = useNavigator();
  const openLink = useOpenLink();
  const handleTap = useEffectEvent((url: string | null) =>
    url ? openLink(url) : openScreen('TaskList', { preset: 'due' }),
  );
  useEffect(() => notifications.subscribeToTaps((url) => handleTap(url)), [notifications]);
  return null;
}
