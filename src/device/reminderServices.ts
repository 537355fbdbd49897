import type { ReminderServices } from '../services/reminderServices';

export function createDeviceReminderServices(): ReminderServices {
  return {};
}
