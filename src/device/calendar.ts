import { addDays } from 'date-fns';
import {
  EntityTypes,
  ExpoCalendar,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
  type ExpoCalendarEvent,
} from 'expo-calendar';
import { Linking } from 'react-native';
import { getLocalDate, isDateOnly } from '../domain/dates';
import { getLastDay, getSpanInterval } from '../domain/eventSpan';
import type { CalendarEvent, CalendarService, EventDetails } from '../services/calendar';

const FALLBACK_COLOR = '#8E8E93';

function getDefaultCalendarId(): string | null {
  try {
    return getDefaultCalendarSync().id;
  } catch {
    // It throws when the device has no writable calendar.
    return null;
  }
}

/** EventKit reports an all-day event as the UTC instants of its local day boundaries. */
function convertFromNative(event: ExpoCalendarEvent): CalendarEvent {
  const span = {
    start: new Date(event.startDate).toISOString(),
    end: new Date(event.endDate).toISOString(),
  };
  return {
    ...(event.allDay ? { start: getLocalDate(span.start), end: getLastDay(span) } : span),
    id: event.id,
    calendarId: event.calendarId,
    title: event.title ?? '',
    location: event.location || null,
    url: event.url ?? null,
    isRecurring: Boolean(event.recurrenceRule),
  };
}

function convertToNative(details: EventDetails) {
  const { start, end } = getSpanInterval(details);
  return {
    title: details.title,
    location: details.location,
    url: details.url ?? undefined,
    startDate: start,
    endDate: end,
    allDay: isDateOnly(details.start),
  };
}

/**
 * Reads each calendar separately: the package's `listEvents` passes EventKit an empty list when no
 * id in `calendarIds` exists, and EventKit then searches every calendar.
 */
async function listNativeEvents(calendarIds: string[], start: Date, end: Date) {
  const calendars = await getCalendars(EntityTypes.EVENT);
  const eventLists = await Promise.all(
    calendars
      .filter((calendar) => calendarIds.includes(calendar.id))
      .map((calendar) => calendar.listEvents(start, end)),
  );
  return eventLists.flat();
}

/** `ExpoCalendarEvent.get` takes another kind of identifier than `id`, so this searches by time. */
async function getNativeEvent(event: CalendarEvent): Promise<ExpoCalendarEvent> {
  const { start } = getSpanInterval(event);
  const candidates = await listNativeEvents(
    [event.calendarId],
    addDays(start, -1),
    addDays(start, 1),
  );
  const nativeEvent = candidates.find(
    (candidate) => candidate.id === event.id && convertFromNative(candidate).start === event.start,
  );
  if (!nativeEvent) throw new Error(`No event has id ${event.id} and start ${event.start}`);
  return nativeEvent;
}

export const deviceCalendar: CalendarService = {
  getPermission: async () => (await getCalendarPermissions()).status,
  requestPermission: async () => (await requestCalendarPermissions()).status,
  openSettings: () => Linking.openSettings(),

  async getCalendars() {
    // Without the entity type, this call also needs the Reminders permission.
    const calendars = await getCalendars(EntityTypes.EVENT);
    const defaultId = getDefaultCalendarId();
    return calendars.map((calendar) => ({
      id: calendar.id,
      title: calendar.title,
      accountName: calendar.source.name,
      color: calendar.color ?? FALLBACK_COLOR,
      isWritable: calendar.allowsModifications,
      isDefault: calendar.id === defaultId,
    }));
  },

  async listEvents(calendarIds, start, end) {
    return (await listNativeEvents(calendarIds, start, end)).map(convertFromNative);
  },

  async createEvent(calendarId, details) {
    const calendar = await ExpoCalendar.get(calendarId);
    return (await calendar.createEvent(convertToNative(details))).id;
  },

  async updateEvent(event, details) {
    const nativeEvent = await getNativeEvent(event);
    // The package sets the dates before `allDay`, and an all-day event has no time of day.
    if (nativeEvent.allDay && !isDateOnly(details.start))
      await nativeEvent.update({ allDay: false });
    await nativeEvent.update(convertToNative(details));
  },

  async showEvent(event) {
    await (await getNativeEvent(event)).openInCalendar({ allowsEditing: true });
  },
};
