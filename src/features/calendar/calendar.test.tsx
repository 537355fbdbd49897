import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/services';
import {
  chooseMenuItem,
  fillIn,
  openArea,
  press,
  renderApp,
} from '../../../test/support/renderApp';
import { findRecords } from '../../data/readRecords';
import { setStoredValue } from '../../data/storedValue';
import { STORED_CALENDAR_ID } from './calendarQueries';
import { buildTaskUrl } from './taskEvents';

/** Returns the instant of a local time in January 2027. Today is the 12th. */
const getInstant = (day, hours, minutes = 0) =>
  new Date(2027, 0, day, hours, minutes).toISOString();
const LUNCH = { title: 'Lunch', start: getInstant(12, 12), end: getInstant(12, 13) };

function renderCalendarApp({
  permission = 'granted',
  calendarId = 'work',
  events = [],
  hiddenAreas = [],
} = {}) {
  const services = createFakeServices();
  services.calendar.state.permission = permission;
  events.forEach(services.calendar.addEvent);
  setStoredValue(services.keyValueStore, STORED_CALENDAR_ID, calendarId);
  return renderApp({
    services,
    preferences: { hiddenAreas },
    arrange: (database) => database.createRecord('contact', { firstName: 'Maya' }),
  });
}

async function openCalendar(options) {
  const app = await renderCalendarApp(options);
  await openArea('Calendar');
  return app;
}

async function openScheduleSheet(options) {
  const app = await renderCalendarApp(options);
  await openArea('Contacts');
  await press('Maya');
  await press('Schedule');
  await screen.findByDisplayValue('Meeting with Maya');
  return app;
}

async function saveSchedule() {
  await press('Save');
  await screen.findByText(/^Scheduled in /);
}

async function findTasks(app) {
  const { store, databaseId } = await app.getDatabase();
  return findRecords(store, { entityType: 'task', databaseId, limit: 5 });
}

describe('permission', () => {
  test('the screen explains before the system asks', async () => {
    const { services } = await openCalendar({ permission: 'undetermined' });

    await screen.findByRole('heading', { name: 'See your next two weeks' });

    expect(services.calendar.state.permission).toBe('undetermined');
  });

  test('granting it and choosing a calendar shows that calendar’s events', async () => {
    await openCalendar({ permission: 'undetermined', calendarId: null, events: [LUNCH] });

    await press('Connect calendar');
    await press('Work');

    expect(
      await screen.findByRole('button', { name: /^Lunch, 12:00.PM to 1:00.PM/ }),
    ).toBeOnTheScreen();
  });

  test('the denied banner opens the system settings', async () => {
    const { services } = await openCalendar({ permission: 'denied' });

    await press('Open Settings');

    expect(services.calendar.settingsOpenCount).toBe(1);
  });

  test('with Tasks hidden, the denied screen offers no task', async () => {
    await openCalendar({ permission: 'denied', hiddenAreas: ['tasks'] });

    await screen.findByText('Calendar access is off');

    expect(screen.queryByRole('button', { name: 'Schedule a task' })).not.toBeOnTheScreen();
  });

  test('the screen recovers on return from the system settings', async () => {
    const { services } = await openCalendar({ permission: 'denied', events: [LUNCH] });
    await screen.findByText('Calendar access is off');

    services.calendar.state.permission = 'granted';
    await act(() => services.lifecycle.emit('foreground'));

    expect(await screen.findByRole('button', { name: /^Lunch/ })).toBeOnTheScreen();
  });
});

describe('the agenda', () => {
  test('lists each occurrence of a recurring event', async () => {
    await openCalendar({ events: [{ ...LUNCH, isRecurring: true }] });

    expect(await screen.findAllByRole('button', { name: /^Lunch.*Repeats/ })).toHaveLength(2);
  });

  test('lists a multi-day event on each of its days', async () => {
    await openCalendar({ events: [{ title: 'Expo', start: '2027-01-14', end: '2027-01-16' }] });

    expect(
      await screen.findAllByRole('button', { name: /^Expo, All day, Day \d of 3/ }),
    ).toHaveLength(3);
  });

  test('shows only the chosen calendar', async () => {
    await openCalendar({ events: [LUNCH] });

    await chooseMenuItem('Calendar, Work', 'Home');

    expect(await screen.findByRole('heading', { name: 'No events coming up' })).toBeOnTheScreen();
  });

  test('asks for another calendar when the chosen one is gone', async () => {
    await openCalendar({ calendarId: 'removed' });

    expect(await screen.findByText('Your calendar is no longer here')).toBeOnTheScreen();
  });

  test('Retry reloads after a failed read', async () => {
    const { services } = await renderCalendarApp({ events: [LUNCH] });
    jest.spyOn(services.calendar, 'listEvents').mockRejectedValueOnce(new Error('EventKit failed'));
    await openArea('Calendar');

    await press('Retry');

    expect(await screen.findByRole('button', { name: /^Lunch/ })).toBeOnTheScreen();
  });

  test('an event without a task opens in the system’s view', async () => {
    const { services } = await openCalendar({ events: [LUNCH] });

    await press(/^Lunch/);

    expect(services.calendar.shownEvents).toMatchObject([LUNCH]);
  });

  test('a scheduled event opens its task', async () => {
    await openCalendar();
    await press('New event');
    await fillIn('Title', 'Demo');
    await saveSchedule();

    await press(/^Demo.*Task$/);

    expect(await screen.findByRole('heading', { name: 'Demo' })).toBeOnTheScreen();
  });
});

describe('Schedule', () => {
  test('creates an event and a task that link to each other', async () => {
    const app = await openScheduleSheet();

    await chooseMenuItem(/^Length/, '1 hr');
    await saveSchedule();

    const [task] = await findTasks(app);
    expect(task).toMatchObject({ dueAt: getInstant(12, 10), contactId: expect.any(String) });
    expect(app.services.calendar.state.events).toMatchObject([
      {
        id: task.calendarEventId,
        url: buildTaskUrl(task),
        title: 'Meeting with Maya',
        start: getInstant(12, 10),
        end: getInstant(12, 11),
      },
    ]);
  });

  test('creates an all-day event', async () => {
    const { services } = await openScheduleSheet();

    await fireEvent(screen.getByRole('switch', { name: 'All day' }), 'valueChange', true);
    await saveSchedule();

    expect(services.calendar.state.events).toMatchObject([
      { start: '2027-01-12', end: '2027-01-12' },
    ]);
  });

  test('asks for permission on save if it is undetermined', async () => {
    const { services } = await openScheduleSheet({ permission: 'undetermined', calendarId: null });

    await saveSchedule();

    expect(services.calendar.state.events).toHaveLength(1);
  });

  test('without permission, creates the task and says why there is no event', async () => {
    const app = await openScheduleSheet({ permission: 'denied' });

    await press('Save');

    expect(await screen.findByText(/no event. Calendar access is off/)).toBeOnTheScreen();
    expect(await findTasks(app)).toMatchObject([{ calendarEventId: null }]);
  });

  test('keeps the task when the calendar rejects the event', async () => {
    const app = await openScheduleSheet();
    jest
      .spyOn(app.services.calendar, 'createEvent')
      .mockRejectedValue(new Error('EventKit failed'));

    await press('Save');

    await screen.findByText('Only the task was saved');
    expect(await findTasks(app)).toHaveLength(1);
  });

  test.each([
    ['holidays', 'Holidays is read-only'],
    ['removed', 'Your calendar is no longer here'],
  ])('uses the default calendar instead of the %s one', async (calendarId, notice) => {
    const { services } = await openScheduleSheet({ calendarId });
    await screen.findByText(notice);

    await saveSchedule();

    expect(services.calendar.state.events).toMatchObject([{ calendarId: 'work' }]);
  });

  test('with no writable calendar, asks for no location', async () => {
    const { services } = await renderCalendarApp();
    jest.spyOn(services.calendar, 'getCalendars').mockResolvedValue([]);
    await openArea('Calendar');

    await press('New event');

    await screen.findByText('No calendar accepts new events');
    expect(screen.queryByLabelText('Location')).not.toBeOnTheScreen();
  });

  test('from a task and without permission, asks for no event title', async () => {
    const app = await renderCalendarApp({ permission: 'denied' });
    const database = await app.getDatabase();
    await act(() => database.createRecord('task', { title: 'Demo' }));
    await openArea('Tasks');
    await press(/^Demo/);

    await press('Schedule');

    await screen.findByText('Calendar access is off');
    expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
  });

  test('with Contacts hidden, offers no contact', async () => {
    await openCalendar({ hiddenAreas: ['contacts'] });

    await press('New event');

    await screen.findByLabelText('Title');
    expect(screen.queryByRole('button', { name: /^Contact, / })).not.toBeOnTheScreen();
  });

  test('Save is disabled until the calendars have loaded', async () => {
    const { services } = await openCalendar();
    jest.spyOn(services.calendar, 'getCalendars').mockReturnValue(new Promise(() => undefined));

    await press('New event');

    expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('requires a title', async () => {
    await openScheduleSheet();

    await fillIn('Title', ' ');
    await press('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Title is required');
  });

  test('shows the day’s other events', async () => {
    await openScheduleSheet({ events: [{ ...LUNCH, calendarId: 'home' }] });

    expect(await screen.findByLabelText(/^Lunch, 12:00/)).toBeOnTheScreen();
  });

  test('from a task, gives it an event at its new time', async () => {
    const app = await renderCalendarApp();
    const database = await app.getDatabase();
    await act(() => database.createRecord('task', { title: 'Demo', dueAt: '2027-01-15' }));
    await openArea('Tasks');
    await press(/^Demo/);

    await press('Schedule');
    await screen.findByDisplayValue('Demo');
    await saveSchedule();

    expect(await findTasks(app)).toMatchObject([{ dueAt: getInstant(15, 9) }]);
    expect(app.services.calendar.state.events).toMatchObject([{ start: getInstant(15, 9) }]);
  });

  test('a second time, updates the task’s event instead of adding one', async () => {
    const { services } = await openScheduleSheet();
    await saveSchedule();
    await press(/^Meeting with Maya/);
    await press('Schedule');

    await press(/^Starts time/);
    await fillIn('Starts time picker', '2027-01-12T14:00');
    await chooseMenuItem(/^Length/, '2 hr');
    await press('Save');

    await waitFor(() =>
      expect(services.calendar.state.events).toMatchObject([
        { start: getInstant(12, 14), end: getInstant(12, 16) },
      ]),
    );
  });

  test('a later change to the task’s time moves the event', async () => {
    const app = await openScheduleSheet();
    await saveSchedule();
    const [task] = await findTasks(app);
    const database = await app.getDatabase();

    await act(() => database.updateRecord('task', task.id, { dueAt: getInstant(20, 15) }));

    await waitFor(() =>
      expect(app.services.calendar.state.events).toMatchObject([{ start: getInstant(20, 15) }]),
    );
  });
});
