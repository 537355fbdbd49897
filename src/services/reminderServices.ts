import type { Notifications } from './notifications';

export type ReminderServices = { notifications: Notifications };
