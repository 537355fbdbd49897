import { addDays, addMonths, addWeeks, addYears } from 'date-fns';
import { formatIsoDate, getLocalDate, isDateOnly, parseDateValue, type IsoDate } from './dates';
import type { ValuesOf } from './records';

export type Recurrence = NonNullable<ValuesOf<'task'>['recurrence']>;
export type Frequency = Recurrence['frequency'];

export const FREQUENCY_LABELS: Record<Frequency, string> = {
  daily: 'Every day',
  weekly: 'Every week',
  monthly: 'Every month',
  yearly: 'Every year',
};

const ADD_PERIODS = { daily: addDays, weekly: addWeeks, monthly: addMonths, yearly: addYears };

/** Returns `dueAt` on `date`. An instant keeps its local time of day. */
export function moveToDate(dueAt: string | null, date: IsoDate): string {
  if (dueAt === null || isDateOnly(dueAt)) return date;
  const time = parseDateValue(dueAt);
  const moved = parseDateValue(date);
  moved.setHours(time.getHours(), time.getMinutes());
  return moved.toISOString();
}

/**
 * Returns the first occurrence that is after `dueAt` and not before `today`. Each occurrence is
 * computed from `anchorDate`, so a snooze or a short month does not shift the later ones.
 */
export function getNextDueAt(
  { frequency, anchorDate }: Recurrence,
  dueAt: string | null,
  today: IsoDate,
): string {
  const dueDate = dueAt === null ? today : getLocalDate(dueAt);
  const anchor = parseDateValue(anchorDate);
  for (let periodCount = 1; ; periodCount += 1) {
    const date = formatIsoDate(ADD_PERIODS[frequency](anchor, periodCount));
    if (date > dueDate && date >= today) return moveToDate(dueAt, date);
  }
}
