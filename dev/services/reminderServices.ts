import type { ReminderServices } from '../../src/services/reminderServices';
import type { PreviewCoreServices } from './coreServices';
import { createPreviewNotifications } from './notifications';

export function createPreviewReminderServices(core: PreviewCoreServices) {
  return { notifications: createPreviewNotifications(core) } satisfies ReminderServices;
}
