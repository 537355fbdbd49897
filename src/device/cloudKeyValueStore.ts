import type { CloudSyncModule } from '../../modules/cloud-sync';
import type { CloudKeyValueStore } from '../services/cloudKeyValueStore';

export function createDeviceCloudKeyValueStore(nativeModule: CloudSyncModule): CloudKeyValueStore {
  return {
    getValues: () => nativeModule.getKeyValues(),
    setValue: (key, value) => nativeModule.setKeyValue(key, value),
    addListener(listener) {
      const subscription = nativeModule.addListener('onKeyValueChange', listener);
      return () => subscription.remove();
    },
  };
}
