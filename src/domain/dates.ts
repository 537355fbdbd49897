import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day, `YYYY-MM-DD`. It is the same day in every time zone. */
export type IsoDate = string;

export function isDateOnly(value: string): boolean {
  return value.length === 'YYYY-MM-DD'.length;
}

/** Returns the local calendar day of `date`. */
export function formatIsoDate(date: Date): IsoDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Parses an ISO instant, or an ISO date as local midnight. `new Date(value)` would use UTC. */
export function parseDateValue(value: string): Date {
  return parseISO(value);
}

/** Returns the local calendar day of an ISO date or ISO instant. */
export function getLocalDate(value: string): IsoDate {
  return isDateOnly(value) ? value : formatIsoDate(parseDateValue(value));
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return formatIsoDate(addDays(parseDateValue(date), dayCount));
}
