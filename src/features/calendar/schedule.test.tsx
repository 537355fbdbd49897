import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { chooseMenuItem, fillIn, openArea, press } from '../../../test/support/renderApp';
import {
  findTasks,
  getInstant,
  LUNCH,
  openCalendar,
  openScheduleSheet,
  renderCalendarApp,
  saveSchedule,
} from '../../../test/support/renderCalendar';
import { buildTaskUrl } from './taskEvents';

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

describe('notification permission', () => {
  test('saving a timed task asks, and schedules its reminder', async () => {
    const { services } = await openScheduleSheet();

    await saveSchedule();

    await waitFor(() =>
      expect(services.notifications.getPending()).toMatchObject([{ title: 'Meeting with Maya' }]),
    );
  });

  test('with Tasks hidden, saving does not ask', async () => {
    const { services } = await openScheduleSheet({ hiddenAreas: ['tasks'] });

    await saveSchedule();

    expect(services.notifications.promptCount).toBe(0);
  });
});
