import { addWeeks } from 'date-fns';
import { formatIsoDate, isDateOnly, parseDateValue } from '../../src/domain/dates';
import { getSpanInterval, moveSpan } from '../../src/domain/eventSpan';
import type {
  CalendarEvent,
  CalendarInfo,
  CalendarPermission,
  CalendarService,
  EventDetails,
} from '../../src/services/calendar';

export interface FakeCalendarState {
  permission: CalendarPermission;
  calendars: CalendarInfo[];
  /** A recurring event repeats weekly. */
  events: CalendarEvent[];
}

const WRITABLE = { accountName: 'iCloud', isWritable: true, isDefault: false };

export const FAKE_CALENDARS: CalendarInfo[] = [
  { ...WRITABLE, id: 'work', title: 'Work', color: '#1B84F2', isDefault: true },
  { ...WRITABLE, id: 'home', title: 'Home', color: '#2FB457' },
  {
    ...WRITABLE,
    id: 'holidays',
    title: 'Holidays',
    accountName: 'Subscribed',
    color: '#B558E0',
    isWritable: false,
  },
];

/** Returns the occurrences of `event` that start before `end`. They share its id, as in EventKit. */
function listOccurrences(event: CalendarEvent, end: Date): CalendarEvent[] {
  const occurrences: CalendarEvent[] = [];
  for (let date = parseDateValue(event.start); date < end; date = addWeeks(date, 1)) {
    const start = isDateOnly(event.start) ? formatIsoDate(date) : date.toISOString();
    occurrences.push({ ...event, ...moveSpan(event, start) });
    if (!event.isRecurring) break;
  }
  return occurrences;
}

export function createFakeCalendar(
  createId: () => string,
  state: FakeCalendarState = { permission: 'undetermined', calendars: FAKE_CALENDARS, events: [] },
) {
  function assertPermission() {
    if (state.permission !== 'granted') throw new Error('The CALENDAR permission is missing');
  }

  function assertWritable(calendarId: string) {
    assertPermission();
    if (!state.calendars.find(({ id }) => id === calendarId)?.isWritable)
      throw new Error(`Calendar ${calendarId} is missing or read-only`);
  }

  const calendar = {
    state,
    /** The user's answer to the system prompt. */
    answerPrompt: async (): Promise<CalendarPermission> => 'granted',
    /** Called after each change that the app makes to `state`. */
    onChange: (): void => undefined,
    shownEvents: [] as CalendarEvent[],
    settingsOpenCount: 0,

    /** Adds an event as another app would. */
    addEvent(values: Pick<CalendarEvent, 'title' | 'start' | 'end'> & Partial<CalendarEvent>) {
      const defaults = { calendarId: 'work', location: null, url: null, isRecurring: false };
      const event = { id: createId(), ...defaults, ...values };
      state.events.push(event);
      return event;
    },

    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') state.permission = await calendar.answerPrompt();
      calendar.onChange();
      return state.permission;
    },
    async openSettings() {
      calendar.settingsOpenCount += 1;
    },
    async getCalendars() {
      assertPermission();
      return [...state.calendars];
    },
    async listEvents(calendarIds: string[], start: Date, end: Date) {
      assertPermission();
      const existingIds = state.calendars.map(({ id }) => id);
      return state.events
        .filter(({ calendarId }) => calendarIds.includes(calendarId))
        .filter(({ calendarId }) => existingIds.includes(calendarId))
        .flatMap((event) => listOccurrences(event, end))
        .filter((event) => getSpanInterval(event).end >= start);
    },
    async createEvent(calendarId: string, details: EventDetails) {
      assertWritable(calendarId);
      const { id } = calendar.addEvent({ ...details, calendarId });
      calendar.onChange();
      return id;
    },
    async updateEvent(event: CalendarEvent, { title, location, url, start, end }: EventDetails) {
      assertWritable(event.calendarId);
      const storedEvent = state.events.find(({ id }) => id === event.id);
      if (!storedEvent) throw new Error(`No event has id ${event.id}`);
      Object.assign(storedEvent, { title, location, url, start, end });
      calendar.onChange();
    },
    async showEvent(event: CalendarEvent) {
      assertPermission();
      calendar.shownEvents.push(event);
    },
  };
  return calendar satisfies CalendarService;
}
