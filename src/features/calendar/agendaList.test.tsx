import { screen } from '@testing-library/react-native';
import {
  chooseMenuItem,
  fillIn,
  openArea,
  press,
  TABLET_WINDOW,
} from '../../../test/support/renderApp';
import {
  LUNCH,
  openCalendar,
  renderCalendarApp,
  saveSchedule,
} from '../../../test/support/renderCalendar';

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

test('a wide window lists the calendars beside the events', async () => {
  await openCalendar({ events: [LUNCH], window: TABLET_WINDOW });

  await press('Home', 'radio');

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
