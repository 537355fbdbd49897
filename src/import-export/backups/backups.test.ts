import { millisecondsInDay } from 'date-fns/constants';
import { createFakeFiles } from '../../../test/fakes/files';
import { listRecords } from '../../../test/support/importing';
import { createDatabaseFixture, openTestDatabase } from '../../../test/support/testStore';
import { markDatabaseOpened } from '../../data/databases';
import { deleteRecords } from '../../data/deletion';
import { purgeLocally } from '../../data/purge';
import { listBackups } from './backupFiles';
import { makeDailyBackups } from './makeBackups';
import { restoreBackup } from './restoreBackup';

/** Returns a database with one contact and one backup. */
async function openBackedUpDatabase() {
  const database = await openTestDatabase();
  const files = createFakeFiles();
  const contact = await database.createRecord('contact', { firstName: 'Sam' });
  await makeDailyBackups(database.store, files);
  return {
    ...database,
    files,
    contactId: contact.id,
    editContact: (title) => database.updateRecord('contact', contact.id, { title }),
    deleteDatabase: () =>
      deleteRecords(database.store, {
        entityType: 'database',
        databaseId: database.databaseId,
        ids: [database.databaseId],
      }),
  };
}

test('a day gets one backup', async () => {
  const { store, files, editContact } = await openBackedUpDatabase();
  await editContact('Buyer');

  await makeDailyBackups(store, files);

  expect(await listBackups(files)).toHaveLength(1);
});

test('a database that was only opened gets no new backup', async () => {
  const { store, files, clock, databaseId } = await openBackedUpDatabase();
  clock.advance(millisecondsInDay);
  await markDatabaseOpened(store, databaseId);

  await makeDailyBackups(store, files);

  expect(await listBackups(files)).toHaveLength(1);
});

test('the last 7 daily backups are kept', async () => {
  const { store, files, clock, editContact } = await openBackedUpDatabase();

  for (let day = 13; day <= 20; day += 1) {
    clock.advance(millisecondsInDay);
    await editContact(`Day ${day}`);
    await makeDailyBackups(store, files);
  }

  expect((await listBackups(files)).map(({ createdAt }) => new Date(createdAt).getDate())).toEqual([
    20, 19, 18, 17, 16, 15, 14,
  ]);
});

test('a backup that runs out of space leaves only the earlier backups', async () => {
  const { store, files, clock, editContact } = await openBackedUpDatabase();
  const [{ file }] = await listBackups(files);
  clock.advance(millisecondsInDay);
  await editContact('Buyer');
  files.setDiskFull(true);

  await expect(makeDailyBackups(store, files)).rejects.toThrow('No space');

  expect(await files.listFiles('backups')).toMatchObject([{ name: file.name }]);
});

test('a backup restores as a new database with the earlier values', async () => {
  const { store, files, editContact } = await openBackedUpDatabase();
  await editContact('Buyer');

  const databaseId = await restoreBackup(store, (await listBackups(files))[0], ' (restored)');

  expect(await listRecords(createDatabaseFixture(store, databaseId), 'contact')).toMatchObject([
    { firstName: 'Sam', title: null },
  ]);
});

test('a deleted database keeps its backups', async () => {
  const { store, files, deleteDatabase } = await openBackedUpDatabase();
  await deleteDatabase();

  await makeDailyBackups(store, files);

  expect(await listBackups(files)).toHaveLength(1);
});

test('a purged database’s backups go with it', async () => {
  const { store, files, clock, deleteDatabase } = await openBackedUpDatabase();
  await deleteDatabase();
  clock.advance(31 * millisecondsInDay);
  await purgeLocally(store);

  await makeDailyBackups(store, files);

  expect(await files.listFiles('backups')).toEqual([]);
});

test('a backup that holds a purged record is deleted', async () => {
  const { store, files, clock, databaseId, contactId } = await openBackedUpDatabase();
  await deleteRecords(store, { entityType: 'contact', databaseId, ids: [contactId] });
  clock.advance(31 * millisecondsInDay);
  await purgeLocally(store);

  await makeDailyBackups(store, files);

  expect(await listBackups(files)).toMatchObject([{ createdAt: clock.getNow().toISOString() }]);
});

test('an old backup stays if no record was purged', async () => {
  const { store, files, clock, editContact } = await openBackedUpDatabase();
  clock.advance(31 * millisecondsInDay);
  await editContact('Buyer');

  await makeDailyBackups(store, files);

  expect(await listBackups(files)).toHaveLength(2);
});
