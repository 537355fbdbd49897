import type { SchedulingServices } from '../../src/services/schedulingServices';
import { openAccountSettings } from './accountSettings';
import { createPreviewCalendar } from './calendar';
import type { PreviewCoreServices } from './coreServices';
import { createPreviewMailComposer } from './mailComposer';
import { createPreviewWidget } from './widget';

export function createPreviewSchedulingServices(core: PreviewCoreServices) {
  const calendar = createPreviewCalendar(core);
  const mailComposer = createPreviewMailComposer();
  calendar.openSettings = () => openAccountSettings(core, calendar, mailComposer);
  if (new URLSearchParams(location.search).has('accounts')) void calendar.openSettings();
  return { calendar, mailComposer, widget: createPreviewWidget(core) } satisfies SchedulingServices;
}
