import { millisecondsInDay as DAY } from 'date-fns/constants';
import { createSyncedDevices } from '../../test/support/syncDevices';
import { CloudError } from '../services/cloudStore';

async function createDeletedContact() {
  const account = await createSyncedDevices();
  const id = await account.createSharedRecord('contact', { firstName: 'Maya' });
  await account.phone.deleteRecord('contact', id);
  await account.phone.sync();
  return { ...account, id };
}

test('after 30 days the content is erased in the cloud and on every device', async () => {
  const { server, phone, tablet, syncAll, advanceTime, id } = await createDeletedContact();
  advanceTime(30 * DAY);

  await syncAll();

  expect(server.records.get(id).payload).not.toContain('Maya');
  expect(await phone.getRecord('contact', id)).toBeUndefined();
  expect(await tablet.getRecord('contact', id)).toBeUndefined();
});

test('a clock 60 days ahead purges nothing early', async () => {
  const { phone, getCloudPayload, id } = await createDeletedContact();
  phone.clock.advance(60 * DAY);

  await phone.sync();

  expect(getCloudPayload(id).record).toMatchObject({ firstName: 'Maya' });
  expect(await phone.getRecord('contact', id)).toMatchObject({ firstName: 'Maya' });
});

test('a clock 60 days ahead purges nothing while the cloud is unreachable', async () => {
  const { phone, id } = await createDeletedContact();
  phone.clock.advance(60 * DAY);
  phone.cloudStore.failNextRequest('fetchChanges', new CloudError('networkUnavailable'));

  await phone.sync();

  expect(await phone.getRecord('contact', id)).toMatchObject({ firstName: 'Maya' });
});

test('a record stays on the device until the cloud accepts its tombstone', async () => {
  const { server, phone, advanceTime, id } = await createDeletedContact();
  advanceTime(30 * DAY);
  server.saveErrors.set(id, 'serverRecordChanged');

  await phone.sync();

  expect(await phone.getRecord('contact', id)).toMatchObject({ firstName: 'Maya' });
});

test('a device that was offline for 35 days does not bring a purged record back', async () => {
  const { phone, tablet, advanceTime, getCloudPayload, id } = await createDeletedContact();
  advanceTime(35 * DAY);
  await phone.sync();
  await tablet.updateRecord('contact', id, { title: 'Buyer' });

  await tablet.sync();

  expect(getCloudPayload(id).isTombstone).toBe(true);
  expect(await tablet.getRecord('contact', id)).toBeUndefined();
});

test('a purged database takes its records with it in the cloud', async () => {
  const account = await createSyncedDevices();
  const id = await account.createSharedRecord('task', { title: 'Call' });
  await account.phone.deleteRecord('database', account.databaseId);
  await account.phone.sync();
  account.advanceTime(30 * DAY);

  await account.phone.sync();

  expect(account.getCloudPayload(id).isTombstone).toBe(true);
});

test('a signed-out device purges by its own clock', async () => {
  const { phone, id } = await createDeletedContact();
  phone.cloudStore.signOut();
  phone.clock.advance(30 * DAY);

  await phone.sync();

  expect(await phone.getRecord('contact', id)).toBeUndefined();
});

test('a purge made while signed out reaches the cloud as a restorable deletion', async () => {
  const { phone, getCloudPayload, createSharedRecord } = await createSyncedDevices();
  const id = await createSharedRecord('contact', { firstName: 'Maya' });
  phone.cloudStore.signOut();
  await phone.deleteRecord('contact', id);
  phone.clock.advance(60 * DAY);
  await phone.sync();
  phone.cloudStore.signIn();

  await phone.sync();

  const expected = { firstName: 'Maya', deletedAt: expect.any(String) };
  expect(getCloudPayload(id).record).toMatchObject(expected);
  expect(await phone.getRecord('contact', id)).toMatchObject(expected);
});

test('a database purged while signed out gets its records back from the cloud', async () => {
  const { phone, databaseId, createSharedRecord } = await createSyncedDevices();
  const id = await createSharedRecord('task', { title: 'Call' });
  phone.cloudStore.signOut();
  await phone.deleteRecord('database', databaseId);
  phone.clock.advance(60 * DAY);
  await phone.sync();
  phone.cloudStore.signIn();

  await phone.sync();

  expect(await phone.getRecord('task', id)).toMatchObject({ title: 'Call' });
});
