import type { Clock } from '../../src/services/clock';
import type { SyncServices } from '../../src/services/syncServices';
import { createFakeCloudKeyValueStore } from './cloudKeyValueStore';
import { createFakeCloudStore } from './cloudStore';
import { createFakeNetwork } from './network';

export function createFakeSyncServices({ clock }: { clock: Clock }) {
  const network = createFakeNetwork();
  return {
    cloudStore: createFakeCloudStore({ clock, isOnline: network.isConnected }),
    cloudKeyValueStore: createFakeCloudKeyValueStore(),
    network,
  } satisfies SyncServices;
}
