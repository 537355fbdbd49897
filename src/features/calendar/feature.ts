import type { Feature } from '../../routes/screens';
import { CalendarProvider } from './CalendarProvider';
import { CalendarScreen } from './CalendarScreen';
import { ScheduleScreen } from './ScheduleScreen';
import { TaskEventJob } from './TaskEventJob';

export const calendarFeature: Feature = {
  screens: { Calendar: CalendarScreen },
  sheets: { Schedule: ScheduleScreen },
  appJobs: [TaskEventJob],
  Provider: CalendarProvider,
};
