import { getRandomValues } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { loadCloudSyncModule } from '../../modules/cloud-sync';
import { createIdGenerator } from '../services/idGenerator';
import { createKeyValueStore } from '../services/keyValueStore';
import type { Services } from '../services/services';
import { deviceCalendar } from './calendar';
import { createDeviceClock } from './clock';
import { createDeviceCloudKeyValueStore } from './cloudKeyValueStore';
import { createDeviceCloudStore } from './cloudStore';
import { deviceContacts } from './deviceContacts';
import { deviceDialogs } from './dialogs';
import { deviceWidget } from './DueTodayWidget';
import { deviceFiles } from './files';
import { openKeyValueBackend } from './keyValueBackend';
import { deviceMailComposer } from './mailComposer';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeMenu } from './NativeMenu';
import { deviceNetwork } from './network';
import { deviceNotifications } from './notifications';
import { NATIVE_PRESENTATIONS } from './presentation';
import { deviceSqlDriver } from './sqlDriver';
import {
  deviceAppearance,
  deviceClipboard,
  deviceHaptics,
  deviceLifecycle,
  deviceLinking,
  getDeviceLocale,
} from './system';
import { WebViewRichText } from './WebViewRichText';

export function createDeviceServices(): Services {
  // The splash screen stays until `appearance.hideSplashScreen`, when the first screen is ready.
  void preventAutoHideAsync();
  const cloudSyncModule = loadCloudSyncModule();
  const clock = createDeviceClock(deviceLifecycle);
  return {
    sqlDriver: deviceSqlDriver,
    keyValueStore: createKeyValueStore(openKeyValueBackend()),
    clock,
    createId: createIdGenerator(getRandomValues, clock),
    locale: getDeviceLocale(),
    haptics: deviceHaptics,
    lifecycle: deviceLifecycle,
    linking: deviceLinking,
    clipboard: deviceClipboard,
    appearance: deviceAppearance,
    dialogs: deviceDialogs,
    controls: { Menu: NativeMenu, DatePicker: NativeDatePicker, ...NATIVE_PRESENTATIONS },
    cloudStore: createDeviceCloudStore(cloudSyncModule),
    cloudKeyValueStore: createDeviceCloudKeyValueStore(cloudSyncModule),
    network: deviceNetwork,
    files: deviceFiles,
    deviceContacts,
    calendar: deviceCalendar,
    mailComposer: deviceMailComposer,
    notifications: deviceNotifications,
    widget: deviceWidget,
    RichTextView: WebViewRichText,
  };
}
