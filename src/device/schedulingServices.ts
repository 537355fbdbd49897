import type { SchedulingServices } from '../services/schedulingServices';
import { deviceCalendar } from './calendar';
import { deviceWidget } from './DueTodayWidget';
import { deviceMailComposer } from './mailComposer';

export function createDeviceSchedulingServices(): SchedulingServices {
  return { calendar: deviceCalendar, mailComposer: deviceMailComposer, widget: deviceWidget };
}
