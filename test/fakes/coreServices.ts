import { randomUUID } from 'node:crypto';
import { NATIVE_PRESENTATIONS } from '../../src/device/presentation';
import type { CoreServices } from '../../src/services/services';
import { createFakeClock } from './clock';
import { FakeDatePicker, FakeMenu } from './controls';
import { createDialogQueue } from './dialogs';
import { createMemorySqlDriver } from './sqlDriver';
import {
  createFakeClipboard,
  createFakeLifecycle,
  createFakeLinking,
  createMemoryKeyValueStore,
} from './system';

const doNothing = () => undefined;

export function createFakeCoreServices() {
  return {
    sqlDriver: createMemorySqlDriver(),
    keyValueStore: createMemoryKeyValueStore(),
    clock: createFakeClock(),
    createId: (): string => randomUUID(),
    locale: { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD', decimalSeparator: '.' },
    haptics: { signalSuccess: doNothing, signalSelection: doNothing },
    lifecycle: createFakeLifecycle(),
    linking: createFakeLinking(),
    clipboard: createFakeClipboard(),
    appearance: { setColorScheme: doNothing, hideSplashScreen: doNothing },
    dialogs: createDialogQueue(),
    controls: { Menu: FakeMenu, DatePicker: FakeDatePicker, ...NATIVE_PRESENTATIONS },
  } satisfies CoreServices;
}
