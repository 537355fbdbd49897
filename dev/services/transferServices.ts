import type { TransferServices } from '../../src/services/transferServices';
import type { PreviewCoreServices } from './coreServices';

export function createPreviewTransferServices(_core: PreviewCoreServices) {
  return {} satisfies TransferServices;
}
