import type { SyncServices } from '../services/syncServices';

export function createDeviceSyncServices(): SyncServices {
  return {};
}
