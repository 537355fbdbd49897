import type { Clock } from './clock';
import type { Controls } from './controls';
import type { Dialogs } from './dialogs';
import type { EditorServices } from './editorServices';
import type { KeyValueStore } from './keyValueStore';
import type { ReminderServices } from './reminderServices';
import type { SchedulingServices } from './schedulingServices';
import type { SqlDriver } from './sqlDriver';
import type { SyncServices } from './syncServices';
import type { Clipboard, Haptics, Lifecycle, Linking, Locale, SystemAppearance } from './system';
import type { TransferServices } from './transferServices';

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
export type Services = CoreServices &
  SyncServices &
  TransferServices &
  EditorServices &
  SchedulingServices &
  ReminderServices;
