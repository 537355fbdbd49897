import { randomUUID } from 'node:crypto';
import { commitChanges } from '../../src/data/commitChanges';
import { buildDatabaseChange } from '../../src/data/databases';
import { deleteRecords } from '../../src/data/deletion';
import { findRecords } from '../../src/data/readRecords';
import type { EntityType } from '../../src/domain/entityTypes';
import { decodePayload } from '../../src/sync/payload';
import { runSyncCycle } from '../../src/sync/syncCycle';
import { getSyncSummary } from '../../src/sync/syncSummary';
import { createFakeClock } from '../fakes/clock';
import { FakeCloudServer } from '../fakes/cloudServer';
import { createFakeCloudStore } from '../fakes/cloudStore';
import { createMemorySqlDriver } from '../fakes/sqlDriver';
import { createDatabaseFixture, openTestStore } from './testStore';

/**
 * Returns an iCloud account with two devices that have synced one database. RxDB allows one open
 * store, so each call on a device closes the other's.
 */
export async function createSyncedDevices() {
  const cloudClock = createFakeClock();
  const server = new FakeCloudServer('user-1', { clock: cloudClock });
  const clocks = [cloudClock];
  const databaseId = randomUUID();
  let openDevice;

  function addDevice() {
    const clock = createFakeClock();
    const sqlDriver = createMemorySqlDriver();
    const cloudStore = createFakeCloudStore({ server, clock: cloudClock });
    clock.setNow(cloudClock.getNow());
    clocks.push(clock);
    let store;
    async function getStore() {
      if (openDevice !== device) store = await openTestStore({ sqlDriver, clock });
      openDevice = device;
      return store;
    }
    const getFixture = async () => createDatabaseFixture(await getStore(), databaseId);
    const device = {
      clock,
      cloudStore,
      getStore,
      sync: async ({ includesMaintenance = true } = {}) =>
        (await runSyncCycle(await getStore(), cloudStore, { includesMaintenance })).condition,
      getSummary: async () => getSyncSummary(await getStore()),
      createRecord: async (entityType: EntityType, values) =>
        (await getFixture()).createRecord(entityType, values),
      updateRecord: async (entityType: EntityType, id: string, edit) =>
        (await getFixture()).updateRecord(entityType, id, edit),
      deleteRecord: async (entityType: EntityType, id: string) =>
        deleteRecords(await getStore(), { entityType, databaseId, ids: [id] }),
      /** Returns undefined for a record that is missing or purged. */
      getRecord: async (entityType: EntityType, id: string) =>
        (await getFixture()).getStoredRecord(entityType, id),
      findRecords: async (entityType: EntityType) =>
        findRecords(await getStore(), { entityType, databaseId, limit: 1000 }),
    };
    return device;
  }

  const phone = addDevice();
  const tablet = addDevice();
  async function syncAll() {
    for (const device of [phone, tablet, phone]) await device.sync();
  }
  await commitChanges(await phone.getStore(), [buildDatabaseChange(databaseId, { name: 'Sales' })]);
  await syncAll();

  return {
    server,
    databaseId,
    phone,
    tablet,
    addDevice,
    syncAll,
    /** Moves the clocks of the cloud and of every device. */
    advanceTime: (milliseconds: number) => clocks.forEach((clock) => clock.advance(milliseconds)),
    getCloudPayload: (id: string) => decodePayload(id, server.records.get(id).payload),
    /** Creates a record that both devices have, and returns its id. */
    async createSharedRecord(entityType: EntityType, values) {
      const { id } = await phone.createRecord(entityType, values);
      await syncAll();
      return id;
    },
  };
}

/** Like `createSyncedDevices`, with the `id` of a contact that both devices have. */
export async function createSharedContact() {
  const account = await createSyncedDevices();
  return { ...account, id: await account.createSharedRecord('contact', { firstName: 'Maya' }) };
}
