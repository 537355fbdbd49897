import { z } from 'zod';
import type { StoredValue } from './storedValue';

const reminderSettingsSchema = z.object({
  hasTaskReminders: z.boolean().catch(true),
  hasMorningSummary: z.boolean().catch(false),
  summaryTime: z
    .object({ hours: z.int().min(0).max(23), minutes: z.int().min(0).max(59) })
    .catch({ hours: 8, minutes: 0 }),
});

export type ReminderSettings = z.output<typeof reminderSettingsSchema>;

/** Per device, like the notification permission, so that the user chooses which devices alert. */
export const STORED_REMINDER_SETTINGS: StoredValue<ReminderSettings> = {
  key: 'reminderSettings',
  schema: reminderSettingsSchema,
  defaultValue: reminderSettingsSchema.parse({}),
};
