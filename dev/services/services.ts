import type { Services } from '../../src/services/services';
import { IframeRichText } from '../controls/IframeRichText';
import { openAccountSettings } from './accountSettings';
import { createPreviewCalendar } from './calendar';
import { createPreviewCloud } from './cloud';
import { createPreviewCoreServices } from './coreServices';
import { createPreviewDeviceContacts } from './deviceContacts';
import { createPreviewFiles } from './files';
import { createPreviewMailComposer } from './mailComposer';
import { createPreviewNotifications } from './notifications';
import { createPreviewWidget } from './widget';

export function createPreviewServices() {
  const core = createPreviewCoreServices();
  const calendar = createPreviewCalendar(core);
  const mailComposer = createPreviewMailComposer();
  calendar.openSettings = () => openAccountSettings(core, calendar, mailComposer);
  if (new URLSearchParams(location.search).has('accounts')) void calendar.openSettings();
  return {
    ...core,
    ...createPreviewCloud(core),
    files: createPreviewFiles(core.dialogs),
    deviceContacts: createPreviewDeviceContacts(core.dialogs),
    calendar,
    mailComposer,
    notifications: createPreviewNotifications(core),
    widget: createPreviewWidget(core),
    RichTextView: IframeRichText,
  } satisfies Services;
}
