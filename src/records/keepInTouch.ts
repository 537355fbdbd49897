import { observeLastContactAt } from '../data/followUp';
import { useDatabaseId } from '../data/hooks/contexts';
import { useLiveQuery } from '../data/hooks/useLiveQuery';
import type { Formatter } from '../ui/format/formatter';
import { useFormatter } from '../ui/format/FormatterContext';

/** The offered values of `followUpIntervalDays`. An import can set any other. */
export const INTERVAL_LABELS = new Map([
  [7, 'Every week'],
  [14, 'Every 2 weeks'],
  [30, 'Every month'],
  [90, 'Every 3 months'],
  [180, 'Every 6 months'],
  [365, 'Every year'],
]);

export function formatInterval(dayCount: number): string {
  return INTERVAL_LABELS.get(dayCount) ?? (dayCount === 1 ? 'Every day' : `Every ${dayCount} days`);
}

/** "today", "yesterday", "4 days ago", "5 months ago" or "2 years ago". */
export function formatTimeAgo({ getDaysFromToday, formatCount }: Formatter, value: string): string {
  const dayCount = -getDaysFromToday(value);
  if (dayCount <= 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  if (dayCount < 90) return `${formatCount(dayCount, 'day')} ago`;
  if (dayCount < 730) return `${formatCount(Math.round(dayCount / 30.4), 'month')} ago`;
  return `${formatCount(Math.floor(dayCount / 365), 'year')} ago`;
}

/** Returns "last contact 4 days ago", null if there was no contact, or undefined while loading. */
export function useLastContactText(contactId: string): string | null | undefined {
  const formatter = useFormatter();
  const { data } = useLiveQuery(observeLastContactAt, useDatabaseId(), contactId, formatter.today);
  return data && `last contact ${formatTimeAgo(formatter, data)}`;
}
