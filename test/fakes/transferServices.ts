import type { TransferServices } from '../../src/services/transferServices';
import type { FakeCoreServices } from './coreServices';
import { createFakeDeviceContacts } from './deviceContacts';
import { createFakeFiles } from './files';

export function createFakeTransferServices(_core: FakeCoreServices) {
  return {
    files: createFakeFiles(),
    deviceContacts: createFakeDeviceContacts(),
  } satisfies TransferServices;
}
