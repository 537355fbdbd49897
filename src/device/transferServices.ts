import type { TransferServices } from '../services/transferServices';
import { deviceContacts } from './deviceContacts';
import { deviceFiles } from './files';

export function createDeviceTransferServices(): TransferServices {
  return { files: deviceFiles, deviceContacts };
}
