import type { Services } from '../../src/services/services';
import { createFakeCalendar } from './calendar';
import { createFakeCloudKeyValueStore } from './cloudKeyValueStore';
import { createFakeCloudStore } from './cloudStore';
import { createFakeCoreServices } from './coreServices';
import { createFakeDeviceContacts } from './deviceContacts';
import { createFakeFiles } from './files';
import { createFakeMailComposer } from './mailComposer';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { FakeRichTextView } from './richTextView';
import { createFakeWidget } from './widget';

/** The stand-ins of a screen test. They keep their data across `restartApp`. */
export function createFakeServices() {
  const core = createFakeCoreServices();
  const network = createFakeNetwork();
  return {
    ...core,
    cloudStore: createFakeCloudStore({ clock: core.clock, isOnline: network.isConnected }),
    cloudKeyValueStore: createFakeCloudKeyValueStore(),
    network,
    files: createFakeFiles(),
    deviceContacts: createFakeDeviceContacts(),
    calendar: createFakeCalendar(core.createId),
    mailComposer: createFakeMailComposer(),
    notifications: createFakeNotifications(core.clock),
    widget: createFakeWidget(),
    RichTextView: FakeRichTextView,
  } satisfies Services;
}
