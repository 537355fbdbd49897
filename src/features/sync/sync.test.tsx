import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeCloudStore } from '../../../test/fakes/cloudStore';
import { createFakeServices } from '../../../test/fakes/services';
import { fillIn, openArea, press, renderApp, TABLET_WINDOW } from '../../../test/support/renderApp';
import { addDatabase, closeTestStores, openTestStore } from '../../../test/support/testStore';
import { deleteRecords } from '../../data/deletion';
import { STORED_PREFERENCES } from '../../data/preferences';
import { RETENTION_MILLISECONDS } from '../../data/purge';
import { findRecords } from '../../data/readRecords';
import { getStoredValue } from '../../data/storedValue';
import { runSyncCycle } from '../../sync/syncCycle';

/** Starts the app with the sidebar, whose status line shows when the first cycle has ended. */
async function renderSyncedApp(options = {}, expectedStatus = 'Up to date') {
  const app = await renderApp({ window: TABLET_WINDOW, ...options });
  await waitForStatus(expectedStatus);
  return app;
}

function waitForStatus(status) {
  return screen.findByRole('button', { name: `Sync status: ${status}` });
}

function createTask(database) {
  return act(() => database.createRecord('task', { title: 'Call' }));
}

function openSyncSettings() {
  return press(/^Sync status/);
}

/** Saves `edit` to the cloud's version of record `id` as another device would, with a push. */
function editInCloud({ cloudStore: { server }, clock }, id, edit) {
  const { payload, changeTag } = server.records.get(id);
  const decoded = JSON.parse(payload);
  const timestamp = clock.getNow().getTime() + 1;
  Object.assign(decoded.record, edit, { updatedAt: new Date(timestamp).toISOString() });
  for (const name of Object.keys(edit)) decoded.record.fieldTimestamps[name] = timestamp;
  server.saveRecords([{ id, payload: JSON.stringify(decoded), changeTag, isAsset: false }]);
}

async function openContactForm() {
  let id;
  const app = await renderSyncedApp({
    arrange: async ({ createRecord }) => {
      ({ id } = await createRecord('contact', { firstName: 'Maya', notes: 'Original' }));
    },
  });
  await openArea('Contacts');
  await press(/^Maya/);
  await press('Edit');
  await screen.findByLabelText('Job title');
  const database = await app.getDatabase();
  const expectContact = (expected) =>
    waitFor(async () =>
      expect(await database.getStoredRecord('contact', id)).toMatchObject(expected),
    );
  return { ...app, database, id, expectContact };
}

describe('status', () => {
  test('the last sync time is shown after launch', async () => {
    await renderSyncedApp();

    await openSyncSettings();

    expect(await screen.findByLabelText(/^Last synced, Today, 9:41/)).toBeOnTheScreen();
  });

  test('a change made offline is counted as unsent', async () => {
    const { services, getDatabase } = await renderSyncedApp();
    await openSyncSettings();
    await act(() => services.network.setConnected(false));

    await createTask(await getDatabase());

    expect(await screen.findByLabelText('Unsent changes, 1')).toBeOnTheScreen();
  });

  test('a signed-out user sees the local-only notice in sync settings, not on the Dashboard', async () => {
    await renderSyncedApp(
      { arrange: (_database, services) => services.cloudStore.signOut() },
      'On this device only',
    );
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();

    await openSyncSettings();

    expect(await screen.findByRole('alert')).toHaveTextContent(/Not signed in to iCloud/);
  });

  test('a device that has never used iCloud counts no unsent changes', async () => {
    await renderSyncedApp(
      { arrange: (_database, services) => services.cloudStore.signOut() },
      'On this device only',
    );

    await openSyncSettings();

    await screen.findByLabelText('Last synced, Never');
    expect(screen.queryByText('Unsent changes')).not.toBeOnTheScreen();
  });

  test('the Dashboard leads to system settings when iCloud storage is full', async () => {
    const { services } = await renderApp({
      arrange: (_database, { cloudStore }) => void (cloudStore.server.isQuotaFull = true),
    });
    await screen.findByText('iCloud storage is full');

    await press('Open Settings');

    expect(services.linking.openedUrls).toEqual(['app-settings:']);
  });

  test('a record that iCloud refuses is listed by name', async () => {
    await renderSyncedApp(
      {
        arrange: async ({ createRecord }, { cloudStore }) => {
          const { id } = await createRecord('note', { title: 'Price list' });
          cloudStore.server.saveErrors.set(id, 'invalidArguments');
        },
      },
      'Some records didn’t sync',
    );

    await openSyncSettings();

    expect(await screen.findByText('Price list')).toBeOnTheScreen();
  });

  test('a new device shows the progress of its first download', async () => {
    const services = createFakeServices();
    const otherStore = await openTestStore();
    await addDatabase(otherStore);
    const otherCloudStore = createFakeCloudStore({ server: services.cloudStore.server });
    await runSyncCycle(otherStore, otherCloudStore, { includesMaintenance: false });
    await closeTestStores();
    let releaseSecondPage;
    const secondPage = new Promise((resolve) => (releaseSecondPage = resolve));
    let pageCount = 0;
    services.cloudStore.interceptor = async (name, send) => {
      if (name !== 'fetchChanges') return send();
      return ++pageCount === 1 ? { ...send(), hasMore: true } : secondPage.then(send);
    };

    await renderApp({ services, database: 'none' });

    expect(await screen.findByText(/^1 record so far/)).toBeOnTheScreen();
    await act(async () => releaseSecondPage());
  });
});

describe('triggers', () => {
  test('a local change is uploaded without being asked', async () => {
    const { services, getDatabase } = await renderSyncedApp();

    const { id } = await createTask(await getDatabase());

    await waitFor(() => expect(services.cloudStore.server.records.has(id)).toBe(true));
  });

  test.each([
    ['Sync now', () => press('Sync now')],
    ['foreground', (services) => act(() => services.lifecycle.emit('foreground'))],
    ['reconnect', (services) => act(() => services.network.setConnected(true))],
    [
      'pull-to-refresh',
      () =>
        fireEvent(
          screen.container.queryAll((element) => element.type === 'RCTRefreshControl').at(-1),
          'refresh',
        ),
    ],
  ])('%s updates the sync time', async (_trigger, trigger) => {
    const { services } = await renderSyncedApp();
    await openSyncSettings();
    services.clock.advance(60_000);

    await trigger(services);

    expect(await screen.findByLabelText(/^Last synced, Today, 9:42/)).toBeOnTheScreen();
  });

  test('the purge runs on foreground while signed out', async () => {
    const { services, getDatabase } = await renderSyncedApp(
      { arrange: (_database, { cloudStore }) => cloudStore.signOut() },
      'On this device only',
    );
    const database = await getDatabase();
    const { store, databaseId, getStoredRecord } = database;
    const { id } = await createTask(database);
    await act(() => deleteRecords(store, { entityType: 'task', databaseId, ids: [id] }));
    services.clock.advance(RETENTION_MILLISECONDS);

    await act(() => services.lifecycle.emit('foreground'));

    await waitFor(async () => expect(await getStoredRecord('task', id)).toBeUndefined());
  });

  test('a preference from another device is applied', async () => {
    const { services } = await renderSyncedApp();

    await act(() => services.cloudKeyValueStore.receiveValues({ 'preference.theme': '"dark"' }));

    await waitFor(() =>
      expect(getStoredValue(services.keyValueStore, STORED_PREFERENCES).theme).toBe('dark'),
    );
  });
});

describe('after an account switch', () => {
  async function openQuestion() {
    const app = await renderSyncedApp();
    await act(() => app.services.cloudStore.switchAccount('user-2'));
    await press('Choose what to do');
    return app;
  }

  test('agreeing uploads the data', async () => {
    const { services, databaseId } = await openQuestion();

    await press('Upload and sync');

    await waitForStatus('Up to date');
    expect(services.cloudStore.server.records.has(databaseId)).toBe(true);
  });

  test('declining uploads nothing and clears the Dashboard', async () => {
    const { services } = await openQuestion();

    await press('Keep on this device only');

    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
    expect(services.cloudStore.server.saveRequestCount).toBe(0);
  });
});

describe('an open form', () => {
  test('does not overwrite a field that synced in', async () => {
    const { services, id, expectContact } = await openContactForm();
    await fillIn('Job title', 'Buyer');
    await act(() => editInCloud(services, id, { phone: '555 0132' }));
    await expectContact({ phone: '555 0132' });

    await press('Save');

    await expectContact({ phone: '555 0132', title: 'Buyer' });
  });

  test('keeps long text that synced in as a conflicted copy', async () => {
    const { services, database, id, expectContact } = await openContactForm();
    await fillIn('Notes', 'Typed here');
    await act(() => editInCloud(services, id, { notes: 'Synced in' }));
    await expectContact({ notes: 'Synced in' });

    await press('Save');

    await expectContact({ notes: 'Typed here' });
    const { store, databaseId } = database;
    expect(await findRecords(store, { entityType: 'note', databaseId, limit: 10 })).toMatchObject([
      { title: 'Conflicted copy of Maya (Notes)', contentHtml: '<p>Synced in</p>' },
    ]);
  });
});
