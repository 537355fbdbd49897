import type { TransferServices } from '../../src/services/transferServices';
import type { PreviewCoreServices } from './coreServices';
import { createPreviewDeviceContacts } from './deviceContacts';
import { createPreviewFiles } from './files';

export function createPreviewTransferServices({ dialogs }: PreviewCoreServices) {
  return {
    files: createPreviewFiles(dialogs),
    deviceContacts: createPreviewDeviceContacts(dialogs),
  } satisfies TransferServices;
}
