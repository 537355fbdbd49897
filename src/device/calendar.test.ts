import { ExpoCalendar, getCalendars, getDefaultCalendarSync } from 'expo-calendar';
import { deviceCalendar } from './calendar';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  ExpoCalendar: { get: jest.fn() },
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
}));

const START = '2027-01-15T18:00:00.000Z';
const END = '2027-01-15T19:00:00.000Z';
const DETAILS = {
  title: 'Demo',
  location: null,
  url: 'solocrm://task/a/b',
  start: START,
  end: END,
};

function buildNativeEvent(values = {}) {
  const dates = { startDate: START, endDate: END, allDay: false };
  return { id: 'event', calendarId: 'work', title: 'Demo', ...dates, update: jest.fn(), ...values };
}

function arrangeCalendar(events = []) {
  const calendar = {
    id: 'work',
    title: 'Work',
    source: { name: 'iCloud' },
    color: '#1B84F2',
    allowsModifications: true,
    listEvents: async () => events,
    createEvent: jest.fn(async () => ({ id: 'created' })),
  };
  getCalendars.mockResolvedValue([calendar]);
  getDefaultCalendarSync.mockReturnValue(calendar);
  ExpoCalendar.get.mockResolvedValue(calendar);
  return calendar;
}

const listEvents = (calendarId = 'work') =>
  deviceCalendar.listEvents([calendarId], new Date(START), new Date(END));

test('a calendar maps to its account, color and access', async () => {
  arrangeCalendar();

  expect(await deviceCalendar.getCalendars()).toEqual([
    {
      id: 'work',
      title: 'Work',
      accountName: 'iCloud',
      color: '#1B84F2',
      isWritable: true,
      isDefault: true,
    },
  ]);
});

test('only event calendars are requested, which needs no Reminders permission', async () => {
  arrangeCalendar();

  await deviceCalendar.getCalendars();

  expect(getCalendars).toHaveBeenLastCalledWith('event');
});

test('calendars are listed on a device without a default one', async () => {
  arrangeCalendar();
  getDefaultCalendarSync.mockImplementation(() => {
    throw new Error('Could not find the default calendar');
  });

  expect(await deviceCalendar.getCalendars()).toMatchObject([{ isDefault: false }]);
});

test('an unknown calendar id lists no events', async () => {
  arrangeCalendar([buildNativeEvent()]);

  expect(await listEvents('removed')).toEqual([]);
});

test.each([
  ['Asia/Tokyo', '2027-01-14T15:00:00.000Z', '2027-01-16T14:59:59.000Z'],
  ['America/Los_Angeles', '2027-01-15T08:00:00.000Z', '2027-01-17T07:59:59.000Z'],
  ['America/Los_Angeles', '2027-01-15T08:00:00.000Z', '2027-01-17T08:00:00.000Z'],
])(
  'an all-day event in %s from %s to %s maps to its local days',
  async (timeZone, startDate, endDate) => {
    setTimeZone(timeZone);
    arrangeCalendar([buildNativeEvent({ allDay: true, startDate, endDate })]);

    expect(await listEvents()).toMatchObject([{ start: '2027-01-15', end: '2027-01-16' }]);
  },
);

test('an event’s nil properties map to empty values', async () => {
  arrangeCalendar([buildNativeEvent({ title: null })]);

  expect(await listEvents()).toMatchObject([
    { title: '', location: null, url: null, isRecurring: false },
  ]);
});

test('a new all-day event spans its local day', async () => {
  const calendar = arrangeCalendar();

  await deviceCalendar.createEvent('work', { ...DETAILS, start: '2027-01-15', end: '2027-01-15' });

  expect(calendar.createEvent).toHaveBeenCalledWith({
    title: 'Demo',
    location: null,
    url: DETAILS.url,
    allDay: true,
    startDate: new Date(2027, 0, 15),
    endDate: new Date(2027, 0, 15, 23, 59, 59),
  });
});

test('an update reaches only the occurrence with the same start', async () => {
  const earlier = buildNativeEvent({ startDate: '2027-01-14T18:00:00.000Z' });
  const expected = buildNativeEvent();
  arrangeCalendar([earlier, expected]);
  const [, event] = await listEvents();

  await deviceCalendar.updateEvent(event, DETAILS);

  expect(expected.update).toHaveBeenCalledTimes(1);
  expect(earlier.update).not.toHaveBeenCalled();
});

test('an all-day event becomes timed before it gets its times', async () => {
  const nativeEvent = buildNativeEvent({ allDay: true });
  arrangeCalendar([nativeEvent]);
  const [event] = await listEvents();

  await deviceCalendar.updateEvent(event, DETAILS);

  expect(nativeEvent.update.mock.calls).toMatchObject([
    [{ allDay: false }],
    [{ startDate: new Date(START) }],
  ]);
});

test('updating a deleted event rejects', async () => {
  arrangeCalendar();

  await expect(
    deviceCalendar.updateEvent({ ...DETAILS, id: 'event', calendarId: 'work' }, DETAILS),
  ).rejects.toThrow('No event has id event');
});
