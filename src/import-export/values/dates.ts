import { isExists } from 'date-fns/isExists';
import { foldText } from '../../domain/text';

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface TimeParts {
  /** `HH:mm:ss.SSS` */
  time: string;
  /** `Z`, `+HH:mm`, or an empty string for local time. */
  offset: string;
}

interface DateParts {
  /** The ISO date under each order in which the text is a real date. */
  dayFirst?: string;
  monthFirst?: string;
  isDotted?: boolean;
  timeParts?: TimeParts;
}

/** The starts of month names in English, German, French and Spanish, without accents. */
const MONTH_PATTERNS = [
  /^(jan|ene)/,
  /^(feb|fev)/,
  /^(mar|mrz|maer)/,
  /^(apr|avr|abr)/,
  /^ma[iy]/,
  /^(jun|juin)/,
  /^(jul|juil)/,
  /^(aug|aou|ago)/,
  /^se[pt]/,
  /^o[ck]t/,
  /^nov/,
  /^(de[cz]|dic)/,
];
const ZONE_OFFSETS: Record<string, string> = {
  ...{ z: 'Z', utc: 'Z', gmt: 'Z', bst: '+01:00', cet: '+01:00', cest: '+02:00' },
  ...{ est: '-05:00', edt: '-04:00', cst: '-06:00', cdt: '-05:00' },
  ...{ mst: '-07:00', mdt: '-06:00', pst: '-08:00', pdt: '-07:00' },
};
const TIME_PATTERN = new RegExp(
  String.raw`(?:^|t|[\s,]+(?:at |um |a las |a |- )?)(\d{1,2})[:h](\d{2})(?::(\d{2})(?:[.,](\d+))?)?` +
    String.raw`\s*(?:([ap])\.? ?m\.?|uhr)?\s*(${Object.keys(ZONE_OFFSETS).join('|')})?\s*(?:([+-])(\d{1,2}):?(\d{2})?)?$`,
);
const MAX_DATE_LENGTH = 80;
const TWO_DIGIT_YEAR_PIVOT = 70;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const DAY_SECONDS = 86_400;

function padNumber(value: number | string, length = 2): string {
  return String(value).padStart(length, '0');
}

function buildIsoDate(yearText: string, month: number, day: number): string | undefined {
  let year = Number(yearText);
  if (yearText.length === 2) year += year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900;
  if (!isExists(year, month - 1, day)) return undefined;
  return `${padNumber(year, 4)}-${padNumber(month)}-${padNumber(day)}`;
}

function buildTimeParts(match: RegExpExecArray): TimeParts | null {
  const [
    ,
    hours,
    minutes,
    seconds = '0',
    fraction = '',
    meridiem,
    zone = '',
    sign,
    offsetHours = '',
    offsetMinutes = '0',
  ] = match;
  const hour = meridiem ? (Number(hours) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hours);
  if (hour > 23 || Number(minutes) > 59 || Number(seconds) > 59) return null;
  if (Number(offsetHours) > 14 || Number(offsetMinutes) > 59) return null;
  return {
    time: `${padNumber(hour)}:${minutes}:${padNumber(seconds)}.${fraction.padEnd(3, '0').slice(0, 3)}`,
    offset: sign
      ? `${sign}${padNumber(offsetHours)}:${padNumber(offsetMinutes)}`
      : (ZONE_OFFSETS[zone] ?? ''),
  };
}

/** Parses a time of day on its own, such as "8:30 PM". */
export function parseTimeParts(text: string): TimeParts | null {
  const match = TIME_PATTERN.exec(foldText(text.slice(0, MAX_DATE_LENGTH)));
  return match?.index === 0 ? buildTimeParts(match) : null;
}

function describeSingleDate(isoDate: string | undefined): DateParts {
  return { dayFirst: isoDate, monthFirst: isoDate };
}

function describeTimestamp(epochMilliseconds: number, offset: string): DateParts {
  const instant = new Date(epochMilliseconds).toISOString();
  return {
    ...describeSingleDate(instant.slice(0, 10)),
    timeParts: { time: instant.slice(11, 23), offset },
  };
}

function parseNamedMonthDate(text: string): DateParts {
  // The last match wins, because a weekday can look like a month: "mardi 2 février".
  const month = (text.match(/[a-z]+/g) ?? [])
    .map((word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1)
    .filter(Boolean)
    .pop();
  const [first, second, ...rest] = text.match(/\d+/g) ?? [];
  if (!month || !first || !second || rest.length > 0) return {};
  const [year, day] = first.length === 4 ? [first, second] : [second, first];
  return describeSingleDate(buildIsoDate(year, month, Number(day)));
}

function parseDay(text: string): DateParts {
  const yearFirst =
    /^(\d{4})[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})[.日]?$/.exec(text) ??
    /^(\d{4})(\d{2})(\d{2})$/.exec(text);
  if (yearFirst) {
    const [, year = '', month, day] = yearFirst;
    return describeSingleDate(buildIsoDate(year, Number(month), Number(day)));
  }
  const yearLast = /^(?:[a-z]+[.,]* )?(\d{1,2})([-/. ]) ?(\d{1,2})\2 ?(\d{4}|\d{2})$/.exec(text);
  if (yearLast) {
    const [, first, separator, second, year = ''] = yearLast;
    return {
      dayFirst: buildIsoDate(year, Number(second), Number(first)),
      monthFirst: buildIsoDate(year, Number(first), Number(second)),
      isDotted: separator === '.',
    };
  }
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    const seconds = Math.round(Number(text.replace(',', '.')) * DAY_SECONDS);
    return describeTimestamp(SPREADSHEET_EPOCH + seconds * 1000, '');
  }
  if (/^1\d{9}(\d{3})?$/.test(text)) return describeTimestamp(Number(text.padEnd(13, '0')), 'Z');
  return parseNamedMonthDate(text);
}

/** Parses any common spelling of a date with an optional time. Returns null for other text. */
export function parseDateParts(text: string): DateParts | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const foldedText = foldText(text);
  const timeMatch = TIME_PATTERN.exec(foldedText);
  const timeParts = timeMatch ? buildTimeParts(timeMatch) : undefined;
  const parts = parseDay(foldedText.slice(0, timeMatch?.index));
  if (timeParts === null || !(parts.dayFirst ?? parts.monthFirst)) return null;
  return timeParts ? { ...parts, timeParts } : parts;
}

/** Returns the order that `parts` proves, `ambiguous` if it depends on one, or null if neither. */
export function getDateEvidence({
  dayFirst,
  monthFirst,
}: DateParts): DateOrder | 'ambiguous' | null {
  if (dayFirst === monthFirst) return null;
  if (dayFirst && monthFirst) return 'ambiguous';
  return dayFirst ? 'dayFirst' : 'monthFirst';
}

/** Returns the ISO date of `parts`, or undefined if it is ambiguous and `order` is undefined. */
export function resolveDate(parts: DateParts, order: DateOrder | undefined): string | undefined {
  if (getDateEvidence(parts) !== 'ambiguous') return parts.dayFirst ?? parts.monthFirst;
  return order && parts[order];
}

const LOCAL_MIDNIGHT: TimeParts = { time: '00:00:00.000', offset: '' };

export function isLocalMidnight({ time, offset }: TimeParts = LOCAL_MIDNIGHT): boolean {
  return time === LOCAL_MIDNIGHT.time && offset === '';
}

/** Returns the ISO instant of `isoDate` at a time. Without an offset, the time is local. */
export function buildInstant(isoDate: string, { time, offset } = LOCAL_MIDNIGHT): string {
  return new Date(`${isoDate}T${time}${offset}`).toISOString();
}
