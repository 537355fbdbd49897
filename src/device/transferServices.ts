import type { TransferServices } from '../services/transferServices';

export function createDeviceTransferServices(): TransferServices {
  return {};
}
