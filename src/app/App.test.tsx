import { act, screen } from '@testing-library/react-native';
import { press, renderApp } from '../../test/support/renderApp';

async function renderWithTask(dueAt, now = '2027-01-12T09:41:00-08:00') {
  const app = await renderApp({
    arrange: async ({ createRecord }, { clock }) => {
      clock.setNow(now);
      await createRecord('task', { title: 'Call', dueAt });
    },
  });
  await screen.findByRole('heading', { name: 'Due today' });
  return app.services;
}

test('a store that cannot open offers Retry and keeps its data', async () => {
  const app = await renderApp();
  await screen.findByRole('button', { name: 'Sales, switch database' });
  jest.spyOn(app.services.sqlDriver, 'open').mockRejectedValueOnce(new Error('disk I/O error'));
  await app.restartApp();
  await screen.findByRole('heading', { name: 'Your data couldn’t be opened' });

  await press('Retry');

  expect(await screen.findByRole('button', { name: 'Sales, switch database' })).toBeOnTheScreen();
});

test("tomorrow's task becomes due at midnight", async () => {
  const { clock } = await renderWithTask('2027-01-13', '2027-01-12T23:59:59.500-08:00');
  await screen.findByText('Nothing due today');

  clock.setNow('2027-01-13T00:00:00-08:00');

  expect(await screen.findByRole('checkbox', { name: 'Complete Call' })).toBeOnTheScreen();
});

test("yesterday's task is overdue when the app returns to the foreground", async () => {
  const { clock, lifecycle } = await renderWithTask('2027-01-12');

  clock.setNow('2027-01-13T08:00:00-08:00');
  await act(() => lifecycle.emit('foreground'));

  expect(await screen.findByRole('button', { name: '1 overdue' })).toBeOnTheScreen();
});

test('a task in the last hour of a 25-hour day is due that day', async () => {
  await renderWithTask('2027-11-07T23:30:00-08:00', '2027-11-07T00:10:00-07:00');

  expect(await screen.findByRole('checkbox', { name: 'Complete Call' })).toBeOnTheScreen();
});

test('a task just after a 23-hour day is not due that day', async () => {
  await renderWithTask('2027-03-15T00:30:00-07:00', '2027-03-14T00:10:00-08:00');

  expect(await screen.findByText('Nothing due today')).toBeOnTheScreen();
});

test('a timed task becomes due today after a time-zone change', async () => {
  const { lifecycle } = await renderWithTask('2027-01-13T09:00:00Z');
  await screen.findByText('Nothing due today');

  setTimeZone('Asia/Tokyo');
  await act(() => lifecycle.emit('foreground'));

  expect(await screen.findByRole('button', { name: /^Call, 6:00/ })).toBeOnTheScreen();
});

test('opening another database keeps the native stack that presents the sheets', async () => {
  const getRootStack = () =>
    screen.container.queryAll((element) => element.type === 'RNSScreenStack')[0];
  await renderApp();
  await press('Sales, switch database');
  const expectedStack = getRootStack();

  await press('Try it with sample data');

  await screen.findByRole('button', { name: 'Sample, switch database' });
  expect(getRootStack() === expectedStack).toBe(true);
});
