import { millisecondsInDay } from 'date-fns/constants';
import { createSharedContact, createSyncedDevices } from '../../test/support/syncDevices';
import { commitChanges } from '../data/commitChanges';
import { buildCreateChange } from '../domain/changes';
import { CloudError } from '../services/cloudStore';
import { REQUEST_TIMEOUT_MILLISECONDS } from './cloudSession';

async function createContacts(device, databaseId, count) {
  const store = await device.getStore();
  const changes = Array.from({ length: count }, (_, index) =>
    buildCreateChange('contact', { id: store.createId(), databaseId }, { firstName: `C${index}` }),
  );
  await commitChanges(store, changes);
}

function rewritePayload(server, id, update) {
  const payload = JSON.parse(server.records.get(id).payload);
  update(payload);
  server.putRecord(id, JSON.stringify(payload));
}

afterEach(() => jest.useRealTimers());

describe('merging', () => {
  test('a phone number edited on one device and a title on another both survive', async () => {
    const { phone, tablet, syncAll, id } = await createSharedContact();
    await phone.updateRecord('contact', id, { phone: '555 0132' });
    await tablet.updateRecord('contact', id, { title: 'Buyer' });

    await syncAll();

    const expected = { phone: '555 0132', title: 'Buyer' };
    expect(await phone.getRecord('contact', id)).toMatchObject(expected);
    expect(await tablet.getRecord('contact', id)).toMatchObject(expected);
  });

  test('an edit does not undo a concurrent deletion', async () => {
    const { phone, tablet, syncAll, advanceTime, id } = await createSharedContact();
    await phone.deleteRecord('contact', id);
    advanceTime(1000);
    await tablet.updateRecord('contact', id, { title: 'Buyer' });

    await syncAll();

    expect(await tablet.findRecords('contact')).toEqual([]);
  });

  test('an edit on a device whose clock is behind wins over the version it saw', async () => {
    const { phone, tablet, syncAll, id } = await createSharedContact();
    await phone.updateRecord('contact', id, { title: 'Buyer' });
    await syncAll();
    tablet.clock.advance(-365 * millisecondsInDay);
    await tablet.updateRecord('contact', id, { title: 'Director' });

    await syncAll();

    expect(await phone.getRecord('contact', id)).toMatchObject({ title: 'Director' });
  });

  test("a later release's field survives an edit by this release", async () => {
    const { server, tablet, getCloudPayload, id } = await createSharedContact();
    rewritePayload(server, id, (payload) => (payload.record.birthday = '1990-04-01'));
    await tablet.sync();
    await tablet.updateRecord('contact', id, { title: 'Buyer' });

    await tablet.sync();

    expect(getCloudPayload(id).record).toMatchObject({ birthday: '1990-04-01', title: 'Buyer' });
  });

  test('derived and storage fields are not uploaded', async () => {
    const { server, id } = await createSharedContact();

    expect(server.records.get(id).payload).not.toMatch(/sortKey|"_/i);
  });
});

describe('uploading', () => {
  test('an edit made during a save request stays unsent', async () => {
    const { phone, id } = await createSharedContact();
    await phone.updateRecord('contact', id, { title: 'Buyer' });
    phone.cloudStore.interceptor = async (name, send) => {
      if (name === 'saveRecords') await phone.updateRecord('contact', id, { title: 'Director' });
      return send();
    };

    await phone.sync();

    expect(await phone.getSummary()).toMatchObject({ unsentCount: 1 });
  });

  test('a save that conflicts is merged and sent again in the same cycle', async () => {
    const { server, phone, getCloudPayload, id } = await createSharedContact();
    await phone.updateRecord('contact', id, { phone: '555 0132' });
    phone.cloudStore.interceptor = async (name, send) => {
      if (name !== 'saveRecords') return send();
      phone.cloudStore.interceptor = null;
      rewritePayload(server, id, (payload) => (payload.record.title = 'Buyer'));
      return send();
    };

    await phone.sync();

    expect(getCloudPayload(id).record).toMatchObject({ phone: '555 0132', title: 'Buyer' });
  });

  test('a 2 MB note syncs', async () => {
    const { tablet, createSharedRecord } = await createSyncedDevices();
    const contentHtml = `<p>${'é'.repeat(1_000_000)}</p>`;

    const id = await createSharedRecord('note', { contentHtml });

    expect((await tablet.getRecord('note', id)).contentHtml === contentHtml).toBe(true);
  });

  test('a request carries 200 records', async () => {
    const { server, phone, databaseId } = await createSyncedDevices();
    await createContacts(phone, databaseId, 600);
    server.saveRequestCount = 0;

    await phone.sync();

    expect(server.saveRequestCount).toBe(3);
  });

  test('a request that the cloud finds too large is split', async () => {
    const { server, phone, databaseId } = await createSyncedDevices();
    await createContacts(phone, databaseId, 50);
    server.maxRequestItemCount = 7;

    await phone.sync();

    expect(await phone.getSummary()).toMatchObject({ unsentCount: 0 });
  });

  test('a record that the cloud no longer has is inserted again', async () => {
    const { server, phone, getCloudPayload, id } = await createSharedContact();
    server.records.delete(id);
    await phone.updateRecord('contact', id, { title: 'Buyer' });

    await phone.sync();

    expect(getCloudPayload(id).record).toMatchObject({ title: 'Buyer' });
  });

  test('changes are downloaded while the quota is full', async () => {
    const { server, phone, tablet, id } = await createSharedContact();
    await phone.updateRecord('contact', id, { title: 'Buyer' });
    await phone.sync();
    server.isQuotaFull = true;
    await tablet.createRecord('task', { title: 'Call' });

    expect(await tablet.sync()).toBe('quotaFull');
    expect(await tablet.getRecord('contact', id)).toMatchObject({ title: 'Buyer' });
  });
});

test('a failed download keeps the pages that arrived before it', async () => {
  const { phone, tablet, databaseId } = await createSyncedDevices();
  await createContacts(phone, databaseId, 300);
  await phone.sync();
  tablet.cloudStore.interceptor = async (name, send) => {
    if (name === 'fetchChanges')
      tablet.cloudStore.interceptor = () => Promise.reject(new CloudError('networkFailure'));
    return send();
  };

  await tablet.sync();

  expect(await tablet.findRecords('contact')).not.toHaveLength(0);
});

describe('one bad record', () => {
  test.each(['invalidArguments', 'serverRejectedRequest'])(
    'a record refused with %s is reported and blocks no other',
    async (code) => {
      const { server, phone } = await createSyncedDevices();
      const refused = await phone.createRecord('task', { title: 'Refused' });
      const accepted = await phone.createRecord('task', { title: 'Accepted' });
      server.saveErrors.set(refused.id, code);

      expect(await phone.sync()).toBe('synced');
      expect(server.records.has(accepted.id)).toBe(true);
      expect(await phone.getSummary()).toMatchObject({ unsentCount: 1, refusedCount: 1 });
    },
  );

  test('a refused record is tried again with the next maintenance', async () => {
    const { server, phone } = await createSyncedDevices();
    const { id } = await phone.createRecord('task', { title: 'Refused' });
    server.saveErrors.set(id, 'invalidArguments');
    await phone.sync();
    server.saveErrors.clear();

    await phone.sync();

    expect(server.records.has(id)).toBe(true);
  });

  test.each([
    ['a later payload version', (payload) => (payload.version = 2)],
    ['an unknown entity type', (payload) => (payload.entityType = 'invoice')],
    ['an invalid value', (payload) => (payload.record.firstName = 7)],
  ])('a record with %s is reported and blocks no other', async (_description, update) => {
    const { server, phone, tablet, id } = await createSharedContact();
    await phone.createRecord('task', { title: 'Call' });
    await phone.sync();
    rewritePayload(server, id, update);

    await tablet.sync();

    expect(await tablet.findRecords('task')).toHaveLength(1);
    expect(await tablet.getSummary()).toMatchObject({ unreadableCount: 1 });
  });

  test('an unreadable record is never overwritten', async () => {
    const { server, tablet, id } = await createSharedContact();
    server.putRecord(id, 'not JSON');
    await tablet.updateRecord('contact', id, { title: 'Buyer' });

    await tablet.sync();

    expect(server.records.get(id).payload).toBe('not JSON');
  });

  test('a record that failed to download arrives in a later cycle', async () => {
    const { server, phone, tablet } = await createSyncedDevices();
    const { id } = await phone.createRecord('task', { title: 'Call' });
    await phone.sync();
    server.fetchErrors.set(id, 'networkFailure');
    await tablet.sync();
    server.fetchErrors.clear();

    await tablet.sync({ includesMaintenance: false });

    expect(await tablet.getRecord('task', id)).toMatchObject({ title: 'Call' });
  });
});

describe('failures', () => {
  test.each([
    ['networkUnavailable', 'offline'],
    ['zoneBusy', 'interrupted'],
    ['notAuthenticated', 'signedOut'],
    ['accountTemporarilyUnavailable', 'accountUnavailable'],
    ['missingEntitlement', 'misconfigured'],
  ])('%s ends the cycle as %s and keeps the change', async (code, expectedCondition) => {
    const { phone } = await createSyncedDevices();
    await phone.createRecord('task', { title: 'Call' });
    phone.cloudStore.failNextRequest('saveRecords', new CloudError(code));

    expect(await phone.sync()).toBe(expectedCondition);
    expect(await phone.getSummary()).toMatchObject({ sendableCount: 1 });
  });

  test('a request that never returns times out', async () => {
    const { phone } = await createSyncedDevices();
    jest.useFakeTimers();
    phone.cloudStore.interceptor = () => new Promise(() => undefined);

    const cycle = phone.sync();
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MILLISECONDS);

    expect(await cycle).toBe('interrupted');
  });

  test('after a token expires, nothing that the cloud holds is uploaded again', async () => {
    const { server, tablet } = await createSharedContact();
    server.expireTokens();
    server.saveRequestCount = 0;

    expect(await tablet.sync()).toBe('synced');
    expect(server.saveRequestCount).toBe(0);
  });

  test.each(['zoneNotFound', 'encryptedDataReset'])(
    'after %s, every record is uploaded to a new zone',
    async (zoneError) => {
      const { server, phone, id } = await createSharedContact();
      server.deleteZone(zoneError);

      await phone.sync();

      expect(server.records.has(id)).toBe(true);
    },
  );
});
