import { addMinutes, differenceInCalendarDays, differenceInMinutes, set } from 'date-fns';
import { addDaysToDate, formatIsoDate, isDateOnly, parseDateValue, type IsoDate } from './dates';

export const DEFAULT_DURATION_MINUTES = 30;

/** Two ISO instants, or for an all-day event its first and last ISO dates. */
export interface EventSpan {
  start: string;
  end: string;
}

/** Returns the instants of `span`. An all-day event ends at 23:59:59 local time, as in EventKit. */
export function getSpanInterval({ start, end }: EventSpan): { start: Date; end: Date } {
  const endDate = parseDateValue(end);
  return {
    start: parseDateValue(start),
    end: isDateOnly(end) ? set(endDate, { hours: 23, minutes: 59, seconds: 59 }) : endDate,
  };
}

/** Returns the last local day that `span` occupies. An end at midnight occupies no further day. */
export function getLastDay(span: EventSpan): IsoDate {
  const { start, end } = getSpanInterval(span);
  return formatIsoDate(new Date(Math.max(start.getTime(), end.getTime() - 1)));
}

/** Returns the length of a timed `span`, or the default length for an all-day one. */
export function getDurationMinutes({ start, end }: EventSpan): number {
  if (isDateOnly(start)) return DEFAULT_DURATION_MINUTES;
  return differenceInMinutes(parseDateValue(end), parseDateValue(start));
}

/** Returns one whole day if `start` is a date, and otherwise `durationMinutes` from `start`. */
export function buildSpan(start: string, durationMinutes: number): EventSpan {
  if (isDateOnly(start)) return { start, end: start };
  return { start, end: addMinutes(parseDateValue(start), durationMinutes).toISOString() };
}

/** Moves `span` to `start`. It keeps its length unless it changes between timed and all-day. */
export function moveSpan(span: EventSpan, start: string): EventSpan {
  if (!isDateOnly(span.start) || !isDateOnly(start))
    return buildSpan(start, getDurationMinutes(span));
  const dayCount = differenceInCalendarDays(parseDateValue(span.end), parseDateValue(span.start));
  return { start, end: addDaysToDate(start, dayCount) };
}
