import { expect, type PreviewApp } from '../support/previewApp';
import type { Scenarios } from '../support/scenarios';

async function launchWithCloud(app: PreviewApp, iCloudState = 'signed-in') {
  await app.launch(`/?icloud=${iCloudState}`);
  await app.press('Try it with sample data');
  await app.getControl('Dashboard', 'heading').waitFor();
}

async function openSyncSettings(app: PreviewApp, status: string) {
  await app.openArea('Settings');
  await app.press(`iCloud sync, ${status}`);
}

async function launchSynced(app: PreviewApp) {
  await launchWithCloud(app);
  await expect
    .poll(() => app.callHook('runSql', 'SELECT 1 FROM outbox'), { timeout: 30_000 })
    .toEqual([]);
}

async function switchAccount(app: PreviewApp) {
  await launchSynced(app);
  await app.page.evaluate(() => window.preview.services.cloudStore.switchAccount('user-2'));
  await app.getControl('Choose what to do').waitFor();
}

export const scenarios: Scenarios = {
  'sync-settings': async (app) => {
    await launchSynced(app);
    await openSyncSettings(app, 'Up to date');
  },
  'sync-offline': async (app) => {
    await launchSynced(app);
    await app.page.evaluate(() => window.preview.services.network.setConnected(false));
    await app.callHook('createRecords', 'task', [{ title: 'Call back' }]);
    await openSyncSettings(app, 'Offline');
  },
  'sync-signed-out': async (app) => {
    await launchWithCloud(app, 'signed-out');
    await app.openArea('Settings');
  },
  'sync-quota-full': async (app) => {
    await launchWithCloud(app, 'quota-full');
    await app.page.getByText('iCloud storage is full').waitFor();
  },
  'sync-account-changed': switchAccount,
  'sync-account-question': async (app) => {
    await switchAccount(app);
    await app.press('Choose what to do');
  },
  'sync-data-deleted': async (app) => {
    await launchSynced(app);
    await app.page.evaluate(() =>
      window.preview.services.cloudStore.server.deleteZone('userDeletedZone'),
    );
    await app.callHook('createRecords', 'task', [{ title: 'Call back' }]);
    await openSyncSettings(app, 'Paused');
  },
  'sync-record-problems': async (app) => {
    await launchSynced(app);
    const [id] = await app.callHook('createRecords', 'note', [{ title: 'Price list 2027' }]);
    await app.page.evaluate((refusedId) => {
      const { server } = window.preview.services.cloudStore;
      server.saveErrors.set(refusedId, 'invalidArguments');
      server.putRecord('from-a-later-release', '{"version":2}');
    }, id);
    await openSyncSettings(app, 'Some records didn’t sync');
  },
  'sync-first-download': async (app) => {
    await app.launch('/?icloud=signed-out');
    await app.getControl('Create your first database').waitFor();
    await app.page.evaluate(() => {
      const { cloudStore } = window.preview.services;
      for (let index = 0; index < 401; index++) cloudStore.server.putRecord(`r${index}`, '');
      let pageCount = 0;
      // The third page never arrives, so the download stays in progress.
      cloudStore.interceptor = async (name, send) =>
        name === 'fetchChanges' && ++pageCount > 2 ? new Promise(() => undefined) : send();
      cloudStore.signIn();
    });
    await app.page.getByText(/^400 records so far/).waitFor();
  },
};
