import type { ReminderServices } from '../../src/services/reminderServices';
import type { PreviewCoreServices } from './coreServices';

export function createPreviewReminderServices(_core: PreviewCoreServices) {
  return {} satisfies ReminderServices;
}
