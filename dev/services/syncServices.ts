import type { SyncServices } from '../../src/services/syncServices';
import type { PreviewCoreServices } from './coreServices';

export function createPreviewSyncServices(_core: PreviewCoreServices) {
  return {} satisfies SyncServices;
}
