import { addHours, set, startOfHour } from 'date-fns';
import { formatIsoDate, isDateOnly, parseDateValue, type IsoDate } from '../../domain/dates';
import {
  buildSpan,
  DEFAULT_DURATION_MINUTES,
  getDurationMinutes,
  moveSpan,
  type EventSpan,
} from '../../domain/eventSpan';
import type { RecordOf } from '../../domain/records';
import type { CalendarEvent, CalendarInfo, CalendarService } from '../../services/calendar';
import { getCalendarAccess, type CalendarAccess } from './calendarQueries';
import { findTaskEvent, isEventWritable, type TaskIdentity } from './taskEvents';

const DEFAULT_HOUR = 9;

export interface ScheduleValues {
  title: string;
  location: string;
  /** An ISO instant, or an ISO date for an all-day event. */
  start: string;
  durationMinutes: number;
  calendarId: string | null;
}

export interface ScheduleContext extends CalendarAccess {
  /** The event that the task already has. Saving updates it instead of adding another. */
  event: CalendarEvent | null;
}

export async function getScheduleContext(
  calendar: CalendarService,
  task: TaskIdentity | null,
  expectedStart: string,
): Promise<ScheduleContext> {
  const access = await getCalendarAccess(calendar);
  const event =
    access.permission === 'granted' && task?.calendarEventId
      ? await findTaskEvent(calendar, access.calendars, task, expectedStart)
      : null;
  return { ...access, event };
}

/** Returns the next full hour if `date` is today or earlier, and otherwise 9:00 on `date`. */
export function suggestStart(date: IsoDate, now: Date): string {
  const start =
    date > formatIsoDate(now)
      ? set(parseDateValue(date), { hours: DEFAULT_HOUR })
      : startOfHour(addHours(now, 1));
  return start.toISOString();
}

export function getInitialValues(
  task: RecordOf<'task'> | null,
  event: CalendarEvent | null,
  now: Date,
): Omit<ScheduleValues, 'calendarId'> {
  const dueAt = task?.dueAt ?? formatIsoDate(now);
  return {
    title: event?.title ?? task?.title ?? '',
    location: event?.location ?? '',
    start: event?.start ?? (isDateOnly(dueAt) ? suggestStart(dueAt, now) : dueAt),
    durationMinutes: event ? getDurationMinutes(event) : DEFAULT_DURATION_MINUTES,
  };
}

/** An all-day event keeps its number of days, which the sheet cannot edit. */
export function getScheduledSpan(values: ScheduleValues, event: CalendarEvent | null): EventSpan {
  return event && isDateOnly(values.start)
    ? moveSpan(event, values.start)
    : buildSpan(values.start, values.durationMinutes);
}

/**
 * Returns the calendar that saving writes to: the event's own, or else `preferredId`, the default
 * or the first, whichever is writable. It is undefined when nothing can be written.
 */
export function getTargetCalendar(
  { calendars, event }: ScheduleContext,
  preferredId: string | null,
): CalendarInfo | undefined {
  if (event)
    return isEventWritable(event, calendars)
      ? calendars.find(({ id }) => id === event.calendarId)
      : undefined;
  const writable = calendars.filter(({ isWritable }) => isWritable);
  return (
    writable.find(({ id }) => id === preferredId) ??
    writable.find(({ isDefault }) => isDefault) ??
    writable[0]
  );
}
