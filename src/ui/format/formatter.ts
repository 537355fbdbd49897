import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import memoize from 'lodash/memoize';
import { isDateOnly, parseDateValue, type IsoDate } from '../../domain/dates';
import { getFractionDigits } from '../../domain/money';

const DATE_STYLES = {
  weekday: { weekday: 'short' },
  monthDay: { month: 'short', day: 'numeric' },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  longDay: { weekday: 'long', month: 'long', day: 'numeric' },
  longDate: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  month: { month: 'short' },
  monthYear: { year: 'numeric', month: 'long' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const DAYS_PER_WEEK = 7;
const MAX_DAYS_WITHOUT_YEAR = 90;

/** Returns functions that format for `languageTag`. Each date `value` is an ISO date or instant. */
export function createFormatter(languageTag: string, today: IsoDate) {
  const getDateFormat = memoize(
    (style: keyof typeof DATE_STYLES) => new Intl.DateTimeFormat(languageTag, DATE_STYLES[style]),
  );
  const getNumberFormat = memoize(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(languageTag, options),
    JSON.stringify,
  );

  const formatDate = (value: string, style: keyof typeof DATE_STYLES = 'date') =>
    getDateFormat(style).format(parseDateValue(value));
  const formatNumber = (value: number) =>
    getNumberFormat({ maximumFractionDigits: 10 }).format(value);
  const getDaysFromToday = (value: string) =>
    differenceInCalendarDays(parseDateValue(value), parseDateValue(today));
  const isThisYear = (value: string) =>
    parseDateValue(value).getFullYear() === parseDateValue(today).getFullYear();

  /** "Yesterday", "Fri", "Jan 29" or "Jan 29, 2026". */
  function formatDay(value: string): string {
    const dayCount = getDaysFromToday(value);
    const dayName = DAY_NAMES[dayCount];
    if (dayName) return dayName;
    if (Math.abs(dayCount) < DAYS_PER_WEEK) return formatDate(value, 'weekday');
    const isYearClear = isThisYear(value) || Math.abs(dayCount) < MAX_DAYS_WITHOUT_YEAR;
    return formatDate(value, isYearClear ? 'monthDay' : 'date');
  }

  return {
    today,
    formatDate,
    formatNumber,
    formatDay,
    getDaysFromToday,
    /** "Tuesday, January 12", with the year if it is not the current one. */
    formatLongDay: (value: string) => formatDate(value, isThisYear(value) ? 'longDay' : 'longDate'),
    /** The time of an instant that falls today, otherwise `formatDay`. */
    formatDayOrTime: (value: string) =>
      !isDateOnly(value) && getDaysFromToday(value) === 0
        ? formatDate(value, 'time')
        : formatDay(value),
    /** "Today, 9:38 AM" or "Jan 29, 2027, 9:38 AM". A date has no time. */
    formatDayAndTime(value: string): string {
      const day = DAY_NAMES[getDaysFromToday(value)] ?? formatDate(value);
      return isDateOnly(value) ? day : `${day}, ${formatDate(value, 'time')}`;
    },
    /** "1 contact" or "1,284 contacts". */
    formatCount: (count: number, singular: string, plural = `${singular}s`) =>
      `${formatNumber(count)} ${count === 1 ? singular : plural}`,
    /** Formats the decimal string `amount`. A whole amount has no decimal places. */
    formatMoney(amount: string, currency: string): string {
      const digits = /\.\d*[1-9]/.test(amount) ? getFractionDigits(currency) : 0;
      return getNumberFormat({
        style: 'currency',
        currency,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }).format(Number(amount));
    },
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
