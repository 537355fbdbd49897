import type { ReminderServices } from '../services/reminderServices';
import { deviceNotifications } from './notifications';

export function createDeviceReminderServices(): ReminderServices {
  return { notifications: deviceNotifications };
}
