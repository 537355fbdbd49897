import type { SyncServices } from '../../src/services/syncServices';
import type { FakeCoreServices } from './coreServices';

export function createFakeSyncServices(_core: FakeCoreServices) {
  return {} satisfies SyncServices;
}
