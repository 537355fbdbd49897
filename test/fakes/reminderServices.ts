import type { ReminderServices } from '../../src/services/reminderServices';
import type { FakeCoreServices } from './coreServices';

export function createFakeReminderServices(_core: FakeCoreServices) {
  return {} satisfies ReminderServices;
}
