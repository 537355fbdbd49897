import { createMemorySqlDriver } from '../../test/fakes/sqlDriver';
import { openTestDatabase, openTestStore } from '../../test/support/testStore';
import { sql } from '../storage/sql';
import { findRecords } from './readRecords';
import { NewerFormatError } from './schema';
import { applyTimeZone } from './timeZone';

test('records are there after the store is reopened', async () => {
  const sqlDriver = createMemorySqlDriver();
  const { databaseId, createRecord } = await openTestDatabase({ sqlDriver });
  await createRecord('contact', { firstName: 'Maya' });

  const store = await openTestStore({ sqlDriver });

  expect(await findRecords(store, { entityType: 'contact', databaseId, limit: 10 })).toMatchObject([
    { firstName: 'Maya' },
  ]);
});

test('a file from a later release is refused', async () => {
  const sqlDriver = createMemorySqlDriver();
  const store = await openTestStore({ sqlDriver });
  await store.sql.query(sql`PRAGMA user_version = 99`);

  await expect(openTestStore({ sqlDriver })).rejects.toThrow(NewerFormatError);
});

test('a timed task moves to its local day after a time-zone change', async () => {
  const { store, createRecord, getStoredRecord } = await openTestDatabase();
  await applyTimeZone(store);
  const { id } = await createRecord('task', { title: 'Call', dueAt: '2027-01-13T01:00:00Z' });
  setTimeZone('Asia/Tokyo');

  await applyTimeZone(store);

  expect((await getStoredRecord('task', id)).dueSortKey).toBe('2027-01-13 10:00');
});
