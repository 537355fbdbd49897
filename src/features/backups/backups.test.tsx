import { act, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { openArea, press, renderApp } from '../../../test/support/renderApp';

const addContact = (database) => database.createRecord('contact', { firstName: 'Sam' });

async function openBackups() {
  await openArea('Settings');
  await press(/^Backups/);
}

test('the app makes a backup after launch', async () => {
  const { services } = await renderApp({ arrange: addContact });

  await waitFor(async () =>
    expect(await services.files.listFiles('backups')).toMatchObject([
      { name: expect.stringMatching(/\.json$/) },
    ]),
  );
});

test('an empty database has no backups yet', async () => {
  await renderApp();

  await openBackups();

  expect(await screen.findByRole('heading', { name: 'No backups yet' })).toBeOnTheScreen();
});

test('a restored backup opens as a new database', async () => {
  await renderApp({ arrange: addContact });
  await openBackups();

  await press(/^Restore Sales from Today/);
  await press('Restore');

  expect(await screen.findByRole('button', { name: /^Sales \(Jan 12\)/ })).toBeOnTheScreen();
});

test('a first backup that fails is reported', async () => {
  const { services } = await renderApp({ arrange: addContact });
  services.files.setDiskFull(true);

  await openBackups();

  expect(await screen.findByText('Today’s backup couldn’t be made')).toBeOnTheScreen();
});

test('a later backup that fails leaves the earlier one listed', async () => {
  const { services, getDatabase, restartApp } = await renderApp({ arrange: addContact });
  await openBackups();
  await screen.findByRole('button', { name: /^Restore Sales from Today/ });
  services.clock.advance(millisecondsInDay);
  const database = await getDatabase();
  await act(() => addContact(database));
  services.files.setDiskFull(true);
  await restartApp();

  await openBackups();

  await screen.findByText(/^Earlier backups are safe/);
  expect(screen.getByRole('button', { name: /^Restore Sales from Yesterday/ })).toBeOnTheScreen();
});

test('Retry makes the backup that failed', async () => {
  const { services } = await renderApp({ arrange: addContact });
  services.files.setDiskFull(true);
  await openBackups();
  await screen.findByText('Today’s backup couldn’t be made');
  services.files.setDiskFull(false);

  await press('Retry');

  expect(
    await screen.findByRole('button', { name: /^Restore Sales from Today/ }),
  ).toBeOnTheScreen();
});
