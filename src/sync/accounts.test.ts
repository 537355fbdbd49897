import { createFakeCloudKeyValueStore } from '../../test/fakes/cloudKeyValueStore';
import { createMemoryKeyValueStore } from '../../test/fakes/system';
import { createSharedContact, createSyncedDevices } from '../../test/support/syncDevices';
import { STORED_PREFERENCES, updatePreferences } from '../data/preferences';
import { getStoredValue } from '../data/storedValue';
import { exchangePreferences } from './preferenceSync';
import { approveUpload } from './syncCycle';

describe('records', () => {
  test('signing out keeps local data', async () => {
    const { phone } = await createSharedContact();
    phone.cloudStore.signOut();

    expect(await phone.sync()).toBe('signedOut');
    expect(await phone.findRecords('contact')).toHaveLength(1);
  });

  test('nothing is uploaded after an account switch', async () => {
    const { phone } = await createSharedContact();
    phone.cloudStore.switchAccount('user-2');
    await phone.createRecord('task', { title: 'Call' });

    expect(await phone.sync()).toBe('accountChanged');
    expect(phone.cloudStore.server.saveRequestCount).toBe(0);
  });

  test('nothing is uploaded after an account switch in the middle of a cycle', async () => {
    const { phone } = await createSharedContact();
    await phone.createRecord('task', { title: 'Call' });
    phone.cloudStore.interceptor = async (_name, send) => {
      const result = send();
      phone.cloudStore.interceptor = null;
      phone.cloudStore.switchAccount('user-2');
      return result;
    };

    await phone.sync();

    expect(phone.cloudStore.server.saveRequestCount).toBe(0);
  });

  test('every record is uploaded to the new account once the user agrees', async () => {
    const { phone, id } = await createSharedContact();
    phone.cloudStore.switchAccount('user-2');
    await phone.sync();

    await approveUpload(await phone.getStore());
    await phone.sync();

    expect(phone.cloudStore.server.records.has(id)).toBe(true);
  });

  test('agreeing for one account does not cover another', async () => {
    const { phone } = await createSharedContact();
    phone.cloudStore.switchAccount('user-2');
    await phone.sync();
    phone.cloudStore.switchAccount('user-3');

    await approveUpload(await phone.getStore());

    expect(await phone.sync()).toBe('accountChanged');
  });

  test('sync resumes without a question when the first account returns', async () => {
    const { server, phone } = await createSharedContact();
    phone.cloudStore.switchAccount('user-2');
    await phone.sync();
    phone.cloudStore.server = server;

    expect(await phone.sync()).toBe('synced');
  });

  test("nothing is uploaded after the user deletes the app's iCloud data", async () => {
    const { server, phone } = await createSharedContact();
    server.deleteZone('userDeletedZone');
    await phone.sync();

    expect(await phone.sync()).toBe('zoneDeleted');
    expect(server.records.size).toBe(0);
  });

  test('a zone that one device recreated gets the records that only another has', async () => {
    const { server, phone, tablet } = await createSyncedDevices();
    await tablet.createRecord('task', { title: 'Call' });
    await tablet.sync();
    server.deleteZone('userDeletedZone');
    await phone.sync();
    await approveUpload(await phone.getStore());

    for (const device of [phone, tablet, phone]) await device.sync();

    expect(await phone.findRecords('task')).toHaveLength(1);
  });
});

describe('preferences', () => {
  async function createPreferenceSync() {
    const { phone } = await createSyncedDevices();
    const keyValueStore = createMemoryKeyValueStore();
    const cloudKeyValueStore = createFakeCloudKeyValueStore();
    const { cloudStore } = phone;
    const store = await phone.getStore();
    return {
      cloudStore,
      cloudKeyValueStore,
      exchange: () => exchangePreferences({ store, keyValueStore, cloudStore, cloudKeyValueStore }),
      edit: (edit) => updatePreferences(keyValueStore, edit),
      getPreferences: () => getStoredValue(keyValueStore, STORED_PREFERENCES),
    };
  }

  test('only the changed preference is uploaded', async () => {
    const { cloudKeyValueStore, exchange, edit } = await createPreferenceSync();
    edit({ theme: 'dark' });

    await exchange();

    expect(await cloudKeyValueStore.getValues()).toEqual({ 'preference.theme': '"dark"' });
  });

  test('a local and a remote change of different preferences both survive', async () => {
    const { cloudKeyValueStore, exchange, edit, getPreferences } = await createPreferenceSync();
    edit({ theme: 'dark' });
    cloudKeyValueStore.receiveValues({ 'preference.accent': '"teal"' });

    await exchange();

    expect(getPreferences()).toMatchObject({ theme: 'dark', accent: 'teal' });
  });

  test("a later release's value is not overwritten with the default", async () => {
    const { cloudKeyValueStore, exchange } = await createPreferenceSync();
    cloudKeyValueStore.receiveValues({ 'preference.accent': '"gold"' });

    await exchange();
    await exchange();

    expect(await cloudKeyValueStore.getValues()).toEqual({ 'preference.accent': '"gold"' });
  });

  test('no preference is uploaded after an account switch', async () => {
    const { cloudStore, cloudKeyValueStore, exchange, edit } = await createPreferenceSync();
    cloudStore.switchAccount('user-2');
    edit({ theme: 'dark' });

    await exchange();

    expect(await cloudKeyValueStore.getValues()).toEqual({});
  });
});
