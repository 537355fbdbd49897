import { createFakeCloudKeyValueStore } from '../../test/fakes/cloudKeyValueStore';
import { createFakeCloudStore } from '../../test/fakes/cloudStore';
import { createFakeNetwork } from '../../test/fakes/network';
import type { PreviewCoreServices } from './coreServices';

/**
 * An in-memory iCloud that follows the browser's offline state. The query parameter `icloud`
 * selects `signed-out` or `quota-full`. A reload empties it, and the app uploads everything again.
 */
export function createPreviewCloud({ clock }: PreviewCoreServices) {
  const network = createFakeNetwork();
  const cloudStore = createFakeCloudStore({ clock, isOnline: network.isConnected });

  const updateNetwork = () => network.setConnected(navigator.onLine);
  addEventListener('online', updateNetwork);
  addEventListener('offline', updateNetwork);
  updateNetwork();

  const iCloudState = new URLSearchParams(location.search).get('icloud');
  if (iCloudState === 'signed-out') cloudStore.signOut();
  cloudStore.server.isQuotaFull = iCloudState === 'quota-full';
  return { cloudStore, cloudKeyValueStore: createFakeCloudKeyValueStore(), network };
}
