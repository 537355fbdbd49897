import type { TransferServices } from '../../src/services/transferServices';
import type { FakeCoreServices } from './coreServices';

export function createFakeTransferServices(_core: FakeCoreServices) {
  return {} satisfies TransferServices;
}
