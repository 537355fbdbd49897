import { firstValueFrom, skip } from 'rxjs';
import { openTestDatabase } from '../../test/support/testStore';
import { buildCreateChange, buildUpdateChange } from '../domain/changes';
import { sql } from '../storage/sql';
import { isDiskFullError } from '../storage/sqlDatabase';
import { commitChanges, undoCommit } from './commitChanges';
import { observeRecords } from './liveQueries';
import { countRecords } from './readRecords';

test('an update stamps only the changed fields', async () => {
  const { createRecord, updateRecord, getStoredRecord, clock } = await openTestDatabase();
  const { id } = await createRecord('contact', { firstName: 'Maya', title: 'Buyer' });
  clock.advance(1000);

  await updateRecord('contact', id, { firstName: 'Maya', title: 'Owner', 'custom.region': 'West' });

  const timestamp = clock.getNow().getTime();
  expect((await getStoredRecord('contact', id)).fieldTimestamps).toEqual({
    title: timestamp,
    'custom.region': timestamp,
  });
});

test('an update is stamped after the previous version when the clock has gone backward', async () => {
  const { createRecord, updateRecord, getStoredRecord, clock } = await openTestDatabase();
  const { id, updatedAt } = await createRecord('contact', { firstName: 'Maya' });
  clock.advance(-60_000);

  await updateRecord('contact', id, { title: 'Owner' });

  expect((await getStoredRecord('contact', id)).fieldTimestamps.title).toBe(
    Date.parse(updatedAt) + 1,
  );
});

test('coupled fields get one timestamp', async () => {
  const { createRecord, updateRecord, getStoredRecord } = await openTestDatabase();
  const { id } = await createRecord('opportunity', { name: 'Refit', currency: 'USD' });

  await updateRecord('opportunity', id, { probability: 45 });

  expect(Object.keys((await getStoredRecord('opportunity', id)).fieldTimestamps)).toEqual([
    'stage',
    'probability',
    'closedAt',
  ]);
});

test('an invalid change rolls back the changes to other collections', async () => {
  const { store, databaseId } = await openTestDatabase();
  const changes = [
    buildCreateChange('organization', { id: 'a', databaseId }, { name: 'Northwind' }),
    buildCreateChange('task', { id: 'b', databaseId }, { title: '' }),
  ];

  await expect(commitChanges(store, changes)).rejects.toThrow('Title is required');

  expect(await countRecords(store, { entityType: 'organization', databaseId })).toBe(0);
});

test('a write to a full disk rejects with a disk-full error', async () => {
  const { store, createRecord } = await openTestDatabase();
  await store.sql.query(sql`PRAGMA max_page_count = 1`);

  const error = await createRecord('contact', {
    firstName: 'Maya',
    notes: 'x'.repeat(50_000),
  }).catch((reason) => reason);

  expect(isDiskFullError(error)).toBe(true);
});

test('creating an existing id keeps the stored record', async () => {
  const { store, databaseId, createRecord, getStoredRecord } = await openTestDatabase();
  const { id } = await createRecord('task', { title: 'First' });

  await commitChanges(store, [buildCreateChange('task', { id, databaseId }, { title: 'Second' })]);

  expect((await getStoredRecord('task', id)).title).toBe('First');
});

test('Undo reverts only the fields that still hold the written value', async () => {
  const { store, createRecord, updateRecord, getStoredRecord } = await openTestDatabase();
  const { id } = await createRecord('contact', { firstName: 'Maya', title: 'Buyer', phone: '1' });
  const commit = await updateRecord('contact', id, { title: 'Owner', phone: '2' });
  await updateRecord('contact', id, { phone: '3' });

  await undoCommit(store, commit);

  expect(await getStoredRecord('contact', id)).toMatchObject({ title: 'Buyer', phone: '3' });
});

test('Undo of a creation soft-deletes the record', async () => {
  const { store, databaseId, getStoredRecord } = await openTestDatabase();
  const commit = await commitChanges(store, [
    buildCreateChange('task', { id: 'a', databaseId }, { title: 'Call' }),
  ]);

  await undoCommit(store, commit);

  expect((await getStoredRecord('task', 'a')).deletedAt).not.toBeNull();
});

test('a live query shows a change from the start of a bulk commit', async () => {
  const { store, databaseId, createRecord } = await openTestDatabase();
  const { id } = await createRecord('organization', { name: 'Acme' });
  const firstPage = observeRecords(store, { entityType: 'organization', databaseId, limit: 1 });
  await firstValueFrom(firstPage);
  const nextResult = firstValueFrom(firstPage.pipe(skip(1)));
  const creations = Array.from({ length: 300 }, (_, index) =>
    buildCreateChange(
      'organization',
      { id: `id${index}`, databaseId },
      { name: `Zenith ${index}` },
    ),
  );

  await commitChanges(store, [
    buildUpdateChange('organization', id, { name: 'Abacus' }),
    ...creations,
  ]);

  expect(await nextResult).toMatchObject([{ name: 'Abacus' }]);
});
