import times from 'lodash/times';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFileSqlDriver } from '../../test/fakes/sqlDriver';
import { addDatabase, closeTestStores, openTestDatabase } from '../../test/support/testStore';
import { buildCreateChange } from '../domain/changes';
import { getDocumentsById } from '../storage/documentTable';
import { commitChanges } from './commitChanges';
import { compactIfRequested } from './compaction';
import { deleteRecords } from './deletion';
import { purgeLocally, RETENTION_MILLISECONDS } from './purge';
import { countRecords } from './readRecords';

async function createDeletedContact(overrides = {}) {
  const database = await openTestDatabase(overrides);
  const { store, databaseId } = database;
  const { id } = await database.createRecord('contact', { firstName: 'Zyxwvu', notes: 'qponmlk' });
  await database.createRecord('contact', { firstName: 'Maya' });
  await deleteRecords(store, { entityType: 'contact', databaseId, ids: [id] });
  return { ...database, id };
}

function readDirectoryText(directory) {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(directory, entry.name), 'latin1'))
    .join('');
}

test('a deleted record is kept until 30 days have passed', async () => {
  const { store, clock, id, getStoredRecord } = await createDeletedContact();
  clock.advance(RETENTION_MILLISECONDS - 1);

  await purgeLocally(store);

  expect(await getStoredRecord('contact', id)).toMatchObject({ firstName: 'Zyxwvu' });
});

test('after 30 days a deleted record is a tombstone without content', async () => {
  const { store, clock, id } = await createDeletedContact();
  clock.advance(RETENTION_MILLISECONDS);

  await purgeLocally(store);

  const [tombstone] = await getDocumentsById(store.sql, 'contact', [id]);
  expect(tombstone).toMatchObject({ id, _deleted: true });
  expect(JSON.stringify(tombstone)).not.toMatch(/zyxwvu|qponmlk/i);
});

test("a purged database takes its records with it, and no other database's", async () => {
  const { store, clock, databaseId, createRecord, getStoredRecord } = await openTestDatabase();
  const note = await createRecord('note', { title: 'Pricing' });
  const otherNote = await (await addDatabase(store)).createRecord('note', { title: 'Manual' });
  await deleteRecords(store, { entityType: 'database', databaseId, ids: [databaseId] });
  clock.advance(RETENTION_MILLISECONDS);

  await purgeLocally(store);

  expect(await getStoredRecord('note', note.id)).toBeUndefined();
  expect(await getStoredRecord('note', otherNote.id)).toMatchObject({ title: 'Manual' });
});

test('purged text is in none of the SQLite files after compaction', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'solo-crm-purge-'));
  const { store, clock } = await createDeletedContact({
    sqlDriver: createFileSqlDriver(directory),
  });
  clock.advance(RETENTION_MILLISECONDS);
  await purgeLocally(store);

  await compactIfRequested(store);

  const fileText = readDirectoryText(directory);
  await closeTestStores();
  rmSync(directory, { recursive: true });
  expect(fileText.includes('Maya')).toBe(true);
  expect(/xwvu|nmlk/i.test(fileText)).toBe(false);
});

async function createExpiredDatabase(taskCount) {
  const { store, clock, databaseId } = await openTestDatabase();
  const changes = times(taskCount, () =>
    buildCreateChange('task', { id: store.createId(), databaseId }, { title: 'Call' }),
  );
  await commitChanges(store, changes);
  await deleteRecords(store, { entityType: 'database', databaseId, ids: [databaseId] });
  clock.advance(RETENTION_MILLISECONDS);
  return { store, countTasks: () => countRecords(store, { entityType: 'task', databaseId }) };
}

test('a purged database with more records than one batch is erased whole', async () => {
  const { store, countTasks } = await createExpiredDatabase(401);

  await purgeLocally(store);

  expect(await countTasks()).toBe(0);
});

test('the next purge resumes one that failed between two transactions', async () => {
  const { store, countTasks } = await createExpiredDatabase(401);
  const { runTransaction } = store.sql;
  jest
    .spyOn(store.sql, 'runTransaction')
    .mockImplementationOnce(runTransaction)
    .mockImplementationOnce(runTransaction)
    .mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(purgeLocally(store)).rejects.toThrow('disk is full');
  expect(await countTasks()).toBe(201);

  await purgeLocally(store);

  expect(await countTasks()).toBe(0);
});
