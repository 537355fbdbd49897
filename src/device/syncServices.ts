import { loadCloudSyncModule } from '../../modules/cloud-sync';
import type { SyncServices } from '../services/syncServices';
import { createDeviceCloudKeyValueStore } from './cloudKeyValueStore';
import { createDeviceCloudStore } from './cloudStore';
import { deviceNetwork } from './network';

export function createDeviceSyncServices(): SyncServices {
  const nativeModule = loadCloudSyncModule();
  return {
    cloudStore: createDeviceCloudStore(nativeModule),
    cloudKeyValueStore: createDeviceCloudKeyValueStore(nativeModule),
    network: deviceNetwork,
  };
}
