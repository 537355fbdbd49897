import { addDays } from 'date-fns';
import { parseDateValue } from '../../domain/dates';
import type { RecordOf } from '../../domain/records';
import { buildRecordUrl } from '../../domain/recordUrl';
import type { CalendarEvent, CalendarInfo, CalendarService } from '../../services/calendar';

/** The wider search finds an event that the user has moved in another app. */
const SEARCH_RADII_IN_DAYS = [1, 365];

export type TaskIdentity = Pick<RecordOf<'task'>, 'id' | 'databaseId' | 'calendarEventId'>;

export function buildTaskUrl({ id, databaseId }: Pick<TaskIdentity, 'id' | 'databaseId'>): string {
  return buildRecordUrl({ entityType: 'task', databaseId, id });
}

/**
 * Returns the event whose URL links to `task`, searching outward from the ISO date or instant
 * `expectedStart`. `calendarEventId` is device-local, so it only picks among copies of the event,
 * or identifies one whose calendar server has dropped the URL.
 */
export async function findTaskEvent(
  calendar: CalendarService,
  calendars: CalendarInfo[],
  task: TaskIdentity,
  expectedStart: string,
): Promise<CalendarEvent | null> {
  const url = buildTaskUrl(task);
  const center = parseDateValue(expectedStart);
  const hasHintedId = (event: CalendarEvent) => event.id === task.calendarEventId;

  for (const radius of SEARCH_RADII_IN_DAYS) {
    const events = await calendar.listEvents(
      calendars.map(({ id }) => id),
      addDays(center, -radius),
      addDays(center, radius),
    );
    const matches = events.filter((event) => (event.url ? event.url === url : hasHintedId(event)));
    const match = matches.find(hasHintedId) ?? matches[0];
    if (match) return match;
  }
  return null;
}

export function isEventWritable(event: CalendarEvent, calendars: CalendarInfo[]): boolean {
  return calendars.some(({ id, isWritable }) => id === event.calendarId && isWritable);
}
