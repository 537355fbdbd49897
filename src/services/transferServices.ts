import type { DeviceContacts } from './deviceContacts';
import type { Files } from './files';

export interface TransferServices {
  files: Files;
  deviceContacts: DeviceContacts;
}
