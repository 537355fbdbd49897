import { addDays, set } from 'date-fns';
import { formatIsoDate } from '../../src/domain/dates';
import { buildSpan } from '../../src/domain/eventSpan';
import type { CalendarEvent } from '../../src/services/calendar';

/** Returns timed, all-day, multi-day and recurring events in the two weeks from `now`. */
export function buildSampleEvents(now: Date): CalendarEvent[] {
  const buildDays = (firstOffset: number, lastOffset = firstOffset) => ({
    start: formatIsoDate(addDays(now, firstOffset)),
    end: formatIsoDate(addDays(now, lastOffset)),
  });
  const buildTimes = (dayOffset: number, hours: number, durationMinutes: number) => {
    const start = set(addDays(now, dayOffset), { hours, minutes: 0, seconds: 0, milliseconds: 0 });
    return buildSpan(start.toISOString(), durationMinutes);
  };
  return [
    { title: 'Pipeline review', ...buildTimes(0, 9, 30), isRecurring: true },
    { title: 'Lunch with Jonas', ...buildTimes(0, 12, 60), location: 'Pier Market' },
    { title: 'Site visit at Brightwater', ...buildTimes(0, 15, 90), location: '18 Reservoir Road' },
    { title: 'Demo for Kestrel Labs', ...buildTimes(1, 11, 45), location: 'Video call' },
    { title: 'Tooling expo', ...buildDays(2, 3), location: 'Moscone Center' },
    { title: 'Dinner with exhibitors', ...buildTimes(2, 19, 120) },
    { title: 'Night train to Portland', ...buildTimes(8, 21, 660) },
    { title: 'Quarterly tax payment', ...buildDays(10) },
    { title: 'Swim practice', ...buildTimes(0, 18, 60), isRecurring: true, calendarId: 'home' },
    { title: 'Public holiday', ...buildDays(6), calendarId: 'holidays' },
  ].map((values, index) => ({
    id: `sample-${index}`,
    calendarId: 'work',
    location: null,
    url: null,
    isRecurring: false,
    ...values,
  }));
}
