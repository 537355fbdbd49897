import { act, screen } from '@testing-library/react-native';
import { press } from '../../../test/support/renderApp';
import { LUNCH, openCalendar } from '../../../test/support/renderCalendar';

test('the screen explains before the system asks', async () => {
  const { services } = await openCalendar({ permission: 'undetermined' });

  await screen.findByRole('heading', { name: 'See your next two weeks' });

  expect(services.calendar.state.permission).toBe('undetermined');
});

test('granting it and choosing a calendar shows that calendar’s events', async () => {
  await openCalendar({ permission: 'undetermined', calendarId: null, events: [LUNCH] });

  await press('Connect calendar');
  await press('Work', 'radio');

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
