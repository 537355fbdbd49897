import type { CalendarService } from './calendar';
import type { Clock } from './clock';
import type { CloudKeyValueStore } from './cloudKeyValueStore';
import type { CloudStore } from './cloudStore';
import type { Controls } from './controls';
import type { DeviceContacts } from './deviceContacts';
import type { Dialogs } from './dialogs';
import type { Files } from './files';
import type { KeyValueStore } from './keyValueStore';
import type { MailComposer } from './mailComposer';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { RichTextViewComponent } from './richTextView';
import type { SqlDriver } from './sqlDriver';
import type { Clipboard, Haptics, Lifecycle, Linking, Locale, SystemAppearance } from './system';
import type { WidgetService } from './widget';

/** The services that depend on no other. The remaining stand-ins are built from them. */
export interface CoreServices {
  sqlDriver: SqlDriver;
  keyValueStore: KeyValueStore;
  clock: Clock;
  /** Returns a random UUID. */
  createId(): string;
  locale: Locale;
  haptics: Haptics;
  lifecycle: Lifecycle;
  linking: Linking;
  clipboard: Clipboard;
  appearance: SystemAppearance;
  dialogs: Dialogs;
  controls: Controls;
}

/** Everything outside JavaScript. An entry point passes either the device's or stand-ins. */
export interface Services extends CoreServices {
  cloudStore: CloudStore;
  cloudKeyValueStore: CloudKeyValueStore;
  network: Network;
  files: Files;
  deviceContacts: DeviceContacts;
  calendar: CalendarService;
  mailComposer: MailComposer;
  notifications: Notifications;
  widget: WidgetService;
  RichTextView: RichTextViewComponent;
}
