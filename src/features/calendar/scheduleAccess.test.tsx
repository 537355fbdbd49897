import { act, screen } from '@testing-library/react-native';
import { openArea, press } from '../../../test/support/renderApp';
import {
  findTasks,
  openScheduleSheet,
  renderCalendarApp,
  saveSchedule,
} from '../../../test/support/renderCalendar';

test('asks for permission on save if it is undetermined', async () => {
  const { services } = await openScheduleSheet({ permission: 'undetermined', calendarId: null });

  await saveSchedule();

  expect(services.calendar.state.events).toHaveLength(1);
});

test('without permission, creates the task and says why there is no event', async () => {
  const app = await openScheduleSheet({ permission: 'denied' });

  await press('Save');

  expect(
    await screen.findByText('Only the task was saved. Calendar access is off.'),
  ).toBeOnTheScreen();
  expect(await findTasks(app)).toMatchObject([{ calendarEventId: null }]);
});

test('keeps the task when the calendar rejects the event', async () => {
  const app = await openScheduleSheet();
  jest.spyOn(app.services.calendar, 'createEvent').mockRejectedValue(new Error('EventKit failed'));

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
