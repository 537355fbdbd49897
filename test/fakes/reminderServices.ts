import type { ReminderServices } from '../../src/services/reminderServices';
import type { FakeCoreServices } from './coreServices';
import { createFakeNotifications } from './notifications';

export function createFakeReminderServices(core: FakeCoreServices) {
  return { notifications: createFakeNotifications(core.clock) } satisfies ReminderServices;
}
