import { getRandomValues } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Storage } from 'expo-sqlite/kv-store';
import { systemClock } from '../services/clock';
import { createIdGenerator } from '../services/idGenerator';
import { createKeyValueStore } from '../services/keyValueStore';
import type { Services } from '../services/services';
import { deviceDialogs } from './dialogs';
import { createDeviceEditorServices } from './editorServices';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeMenu } from './NativeMenu';
import { NATIVE_PRESENTATIONS } from './presentation';
import { createDeviceReminderServices } from './reminderServices';
import { createDeviceSchedulingServices } from './schedulingServices';
import { deviceSqlDriver } from './sqlDriver';
import { createDeviceSyncServices } from './syncServices';
import {
  deviceAppearance,
  deviceClipboard,
  deviceHaptics,
  deviceLifecycle,
  deviceLinking,
  getDeviceLocale,
} from './system';
import { createDeviceTransferServices } from './transferServices';

export function createDeviceServices(): Services {
  // The splash screen stays until `appearance.hideSplashScreen`, when the first screen is ready.
  void preventAutoHideAsync();
  return {
    sqlDriver: deviceSqlDriver,
    keyValueStore: createKeyValueStore({
      getItem: (key) => Storage.getItemSync(key),
      setItem: (key, value) => Storage.setItemSync(key, value),
      removeItem: (key) => Storage.removeItemSync(key),
    }),
    clock: systemClock,
    createId: createIdGenerator(getRandomValues, systemClock),
    locale: getDeviceLocale(),
    haptics: deviceHaptics,
    lifecycle: deviceLifecycle,
    linking: deviceLinking,
    clipboard: deviceClipboard,
    appearance: deviceAppearance,
    dialogs: deviceDialogs,
    controls: { Menu: NativeMenu, DatePicker: NativeDatePicker, ...NATIVE_PRESENTATIONS },
    ...createDeviceSyncServices(),
    ...createDeviceTransferServices(),
    ...createDeviceEditorServices(),
    ...createDeviceSchedulingServices(),
    ...createDeviceReminderServices(),
  };
}
