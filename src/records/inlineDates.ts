import lowerFirst from 'lodash/lowerFirst';
import type { Formatter } from '../ui/format/formatter';

function lowerDayName(formatter: Formatter, value: string, text: string): string {
  return Math.abs(formatter.getDaysFromToday(value)) <= 1 ? lowerFirst(text) : text;
}

/** `formatDay` for the middle of a phrase: "yesterday", "Fri" or "Jan 29". */
export function formatInlineDay(formatter: Formatter, value: string): string {
  return lowerDayName(formatter, value, formatter.formatDay(value));
}

/** `formatDayAndTime` for the middle of a phrase: "today, 9:38 AM" or "Jan 29, 2027". */
export function formatInlineDayAndTime(formatter: Formatter, value: string): string {
  return lowerDayName(formatter, value, formatter.formatDayAndTime(value));
}
