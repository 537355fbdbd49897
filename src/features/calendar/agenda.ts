import { differenceInCalendarDays } from 'date-fns';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import {
  addDaysToDate,
  getLocalDate,
  isDateOnly,
  parseDateValue,
  type IsoDate,
} from '../../domain/dates';
import { getLastDay } from '../../domain/eventSpan';
import type { CalendarEvent } from '../../services/calendar';

export const AGENDA_DAY_COUNT = 14;

/** The part of an event that falls on one day. */
export interface AgendaItem {
  key: string;
  event: CalendarEvent;
  /** The instant at which a timed event starts, if that is on this day. */
  startsAt: string | null;
  /** The instant at which a timed event ends, if that is on this day. */
  endsAt: string | null;
  /** Counts from 1 to `dayCount`. */
  dayNumber: number;
  dayCount: number;
}

export interface AgendaDay {
  date: IsoDate;
  items: AgendaItem[];
}

function countDays(firstDay: IsoDate, lastDay: IsoDate): number {
  return differenceInCalendarDays(parseDateValue(lastDay), parseDateValue(firstDay)) + 1;
}

/** Returns the items of `date`: all-day events, those that began earlier, then the rest by time. */
export function listAgendaItems(events: CalendarEvent[], date: IsoDate): AgendaItem[] {
  const items = events.flatMap((event) => {
    const firstDay = getLocalDate(event.start);
    const lastDay = getLastDay(event);
    if (date < firstDay || date > lastDay) return [];
    const isTimed = !isDateOnly(event.start);
    return {
      // The occurrences of a recurring event share an id.
      key: `${event.id} ${event.start}`,
      event,
      startsAt: isTimed && date === firstDay ? event.start : null,
      endsAt: isTimed && date === lastDay ? event.end : null,
      dayNumber: countDays(firstDay, date),
      dayCount: countDays(firstDay, lastDay),
    };
  });
  return sortBy(items, [(item) => item.startsAt ?? '', (item) => item.endsAt ?? '', 'event.title']);
}

export function buildAgenda(events: CalendarEvent[], today: IsoDate): AgendaDay[] {
  return range(AGENDA_DAY_COUNT).map((dayOffset) => {
    const date = addDaysToDate(today, dayOffset);
    return { date, items: listAgendaItems(events, date) };
  });
}
