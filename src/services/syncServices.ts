import type { CloudKeyValueStore } from './cloudKeyValueStore';
import type { CloudStore } from './cloudStore';
import type { Network } from './network';

export interface SyncServices {
  cloudStore: CloudStore;
  cloudKeyValueStore: CloudKeyValueStore;
  network: Network;
}
