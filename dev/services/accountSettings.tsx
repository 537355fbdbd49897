import { PreviewAccountSettings, type AccountSettings } from '../controls/PreviewAccountSettings';
import { presentSystemSheet } from '../controls/SystemSheet';
import type { createPreviewCalendar } from './calendar';
import type { PreviewCoreServices } from './coreServices';
import type { createPreviewMailComposer } from './mailComposer';

/** Shows the stand-in of the Settings app. The preview is in the background until it closes. */
export async function openAccountSettings(
  { lifecycle }: PreviewCoreServices,
  calendar: ReturnType<typeof createPreviewCalendar>,
  mailComposer: ReturnType<typeof createPreviewMailComposer>,
): Promise<void> {
  const { permission, calendars } = calendar.state;
  const initialSettings = {
    permission,
    calendars,
    hasMailAccount: await mailComposer.hasAccount(),
  };
  lifecycle.emit('background');
  const { hasMailAccount, ...calendarSettings } = await presentSystemSheet<AccountSettings>(
    (close) => <PreviewAccountSettings initialSettings={initialSettings} onClose={close} />,
  );
  mailComposer.setHasAccount(hasMailAccount);
  Object.assign(calendar.state, calendarSettings);
  calendar.onChange();
  lifecycle.emit('foreground');
}
