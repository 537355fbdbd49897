import { getLocales } from 'expo-localization';
import { systemClock } from '../../src/services/clock';
import { createIdGenerator } from '../../src/services/idGenerator';
import { createKeyValueStore } from '../../src/services/keyValueStore';
import type { CoreServices } from '../../src/services/services';
import { createDialogQueue } from '../../test/fakes/dialogs';
import { createFakeLifecycle, createFakeLinking } from '../../test/fakes/system';
import { PreviewDatePicker } from '../controls/PreviewDatePicker';
import { PreviewMenu } from '../controls/PreviewMenu';
import { SheetFrame, StackFrame } from '../controls/ScreenFrames';
import { createPreviewSqlDriver } from './sqlDriver';

const doNothing = () => undefined;
const renderNoHeader = () => null;

export function createPreviewCoreServices() {
  const dialogs = createDialogQueue();
  const lifecycle = createFakeLifecycle();
  document.addEventListener('visibilitychange', () =>
    lifecycle.emit(document.hidden ? 'background' : 'foreground'),
  );

  /** Stands in for another app: the preview is in the background until the dialog closes. */
  async function leaveApp(title: string, message: string) {
    lifecycle.emit('background');
    await dialogs.showAlert({ title, message, cancelLabel: 'Return to Solo CRM' });
    lifecycle.emit('foreground');
  }

  const [{ languageTag, regionCode, decimalSeparator }] = getLocales();
  return {
    sqlDriver: createPreviewSqlDriver(),
    keyValueStore: createKeyValueStore(localStorage),
    clock: systemClock,
    createId: createIdGenerator((bytes) => crypto.getRandomValues(bytes), systemClock),
    // A browser does not report the region's currency.
    locale: {
      languageTag,
      regionCode,
      currencyCode: 'USD',
      decimalSeparator: decimalSeparator ?? '.',
    },
    haptics: { signalSuccess: doNothing, signalSelection: doNothing },
    lifecycle,
    linking: {
      ...createFakeLinking(),
      getInitialUrl: async () => new URLSearchParams(location.search).get('link'),
      async openUrl(url: string) {
        void leaveApp('Another app opens here', url);
        return true;
      },
      openSettings: async () =>
        void leaveApp('System settings open here', 'Solo CRM’s page in the Settings app.'),
    },
    clipboard: { copyText: (text: string) => navigator.clipboard.writeText(text) },
    appearance: { setColorScheme: doNothing, hideSplashScreen: doNothing },
    dialogs,
    controls: {
      Menu: PreviewMenu,
      DatePicker: PreviewDatePicker,
      stackPresentation: { options: { header: renderNoHeader }, Frame: StackFrame },
      sheetPresentation: {
        options: { header: renderNoHeader, presentation: 'transparentModal' },
        Frame: SheetFrame,
      },
    },
  } satisfies CoreServices;
}

export type PreviewCoreServices = ReturnType<typeof createPreviewCoreServices>;
