import type { CalendarService } from './calendar';
import type { MailComposer } from './mailComposer';
import type { WidgetService } from './widget';

export interface SchedulingServices {
  calendar: CalendarService;
  mailComposer: MailComposer;
  widget: WidgetService;
}
