import { useStoredValue } from '../data/hooks/useStoredValue';
import { STORED_REMINDER_SETTINGS } from '../data/reminderSettings';
import { isDateOnly, parseDateValue } from '../domain/dates';
import type { NotificationPermission } from '../services/notifications';
import { createRequiredContext } from '../services/requiredContext';
import { useServices } from '../services/ServicesContext';
import { useIsEntityVisible } from './useIsEntityVisible';

export const [NotificationPermissionContext, useNotificationPermission] = createRequiredContext<{
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  requestPermission(): Promise<void>;
}>('NotificationPermissionContext');

export function useReminderPermission() {
  const { clock } = useServices();
  const { hasTaskReminders } = useStoredValue(STORED_REMINDER_SETTINGS);
  const { requestPermission } = useNotificationPermission();
  const areRemindersOn = useIsEntityVisible()('task') && hasTaskReminders;

  function needsReminder(dueAt: string | null): boolean {
    if (!areRemindersOn || dueAt === null || isDateOnly(dueAt)) return false;
    return parseDateValue(dueAt) > clock.getNow();
  }

  return {
    needsReminder,
    /** Shows the system prompt for the first saved task whose `dueAt` needs a reminder. */
    async requestPermissionIfNeeded(dueAt: string | null): Promise<void> {
      if (needsReminder(dueAt)) await requestPermission();
    },
  };
}
