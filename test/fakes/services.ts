import type { Services } from '../../src/services/services';
import { createFakeCoreServices } from './coreServices';
import { createFakeEditorServices } from './editorServices';
import { createFakeReminderServices } from './reminderServices';
import { createFakeSchedulingServices } from './schedulingServices';
import { createFakeSyncServices } from './syncServices';
import { createFakeTransferServices } from './transferServices';

/** The stand-ins of a screen test. They keep their data across `restartApp`. */
export function createFakeServices() {
  const core = createFakeCoreServices();
  return {
    ...core,
    ...createFakeSyncServices(core),
    ...createFakeTransferServices(core),
    ...createFakeEditorServices(core),
    ...createFakeSchedulingServices(core),
    ...createFakeReminderServices(core),
  } satisfies Services;
}
