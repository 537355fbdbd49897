import { screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from '../../../test/support/renderApp';

test('the latest 10 history entries are listed, newest first', async () => {
  await renderApp({
    arrange: async ({ createRecord }) => {
      for (let day = 10; day <= 21; day += 1)
        await createRecord('history', {
          subject: `Entry ${day}`,
          occurredAt: `2026-12-${day}T18:00:00Z`,
        });
    },
  });

  const rows = await screen.findAllByRole('button', { name: /^Entry/ });

  expect(rows).toHaveLength(10);
  expect(rows[0]).toHaveAccessibleName(/^Entry 21/);
});

test('the overdue badge opens the overdue tasks with a removable filter', async () => {
  await renderApp({ database: 'sample' });

  await press('1 overdue');

  expect(await screen.findByRole('button', { name: 'Remove filter Overdue' })).toBeOnTheScreen();
  await waitFor(() => expect(screen.getAllByRole('checkbox')).toHaveLength(1));
});

test('"All" opens the tasks that are due', async () => {
  await renderApp({ database: 'sample' });

  await press('All 5 due tasks');

  expect(
    await screen.findByRole('button', { name: 'Remove filter Due today or overdue' }),
  ).toBeOnTheScreen();
});

test('a hidden area leaves the Dashboard', async () => {
  await renderApp({ database: 'sample', preferences: { hiddenAreas: ['tasks'] } });

  await screen.findByRole('heading', { name: 'Latest history' });

  expect(screen.queryByRole('heading', { name: 'Due today' })).not.toBeOnTheScreen();
});

test('a first step opens its form', async () => {
  await renderApp();

  await press(/^Add your first contact/);

  expect(await screen.findByLabelText('First name')).toBeOnTheScreen();
});
