import { addDatabase, openTestDatabase } from '../../test/support/testStore';
import { undoCommit } from './commitChanges';
import { createCustomField, deleteCustomField, updateCustomField } from './customFieldCommands';
import { deleteRecords } from './deletion';

const REGION = { label: 'Region', type: 'choice', choices: ['East', 'West'], required: false };

async function addRegionField({ store, databaseId, getStoredRecord }) {
  const id = store.createId();
  await createCustomField(store, { id, databaseId, recordType: 'contact' }, REGION);
  return getStoredRecord('customField', id);
}

async function createDatabaseWithRegion() {
  const database = await openTestDatabase();
  const regionField = await addRegionField(database);
  const contact = await database.createRecord('contact', {
    firstName: 'Maya',
    custom: { region: 'West', vip: true },
  });
  const getCustomValues = async (id = contact.id) =>
    (await database.getStoredRecord('contact', id)).custom;
  return { ...database, regionField, contact, getCustomValues };
}

test('deleting a definition removes only its own value', async () => {
  const { store, regionField, getCustomValues } = await createDatabaseWithRegion();

  await deleteCustomField(store, regionField);

  expect(await getCustomValues()).toEqual({ vip: true });
});

test('deleting a definition removes its value from soft-deleted records', async () => {
  const { store, databaseId, regionField, contact, getCustomValues } =
    await createDatabaseWithRegion();
  await deleteRecords(store, { entityType: 'contact', databaseId, ids: [contact.id] });

  await deleteCustomField(store, regionField);

  expect(await getCustomValues()).toEqual({ vip: true });
});

test('deleting a definition leaves the same key in another database', async () => {
  const { store, regionField, getCustomValues } = await createDatabaseWithRegion();
  const otherDatabase = await addDatabase(store, 'Support');
  const otherContact = await otherDatabase.createRecord('contact', {
    firstName: 'Wei',
    custom: { region: 'East' },
  });

  await deleteCustomField(store, regionField);

  expect(await getCustomValues(otherContact.id)).toEqual({ region: 'East' });
});

test('deleting one of two definitions with the same key keeps the values', async () => {
  const { store, regionField, createRecord, getCustomValues } = await createDatabaseWithRegion();
  await createRecord('customField', { ...REGION, entityType: 'contact', key: 'region' });

  await deleteCustomField(store, regionField);

  expect(await getCustomValues()).toMatchObject({ region: 'West' });
});

test('Undo restores the values of a deleted definition', async () => {
  const { store, regionField, getCustomValues } = await createDatabaseWithRegion();

  await undoCommit(store, await deleteCustomField(store, regionField));

  expect(await getCustomValues()).toMatchObject({ region: 'West' });
});

test('a new definition does not reuse the key of a deleted one', async () => {
  const database = await createDatabaseWithRegion();
  await deleteCustomField(database.store, database.regionField);

  expect((await addRegionField(database)).key).toBe('region_2');
});

test('swapping the names of two choices renames each stored value once', async () => {
  const { store, regionField, getCustomValues } = await createDatabaseWithRegion();
  const renamedChoices = new Map([
    ['West', 'East'],
    ['East', 'West'],
  ]);

  await updateCustomField(store, regionField, { choices: ['West', 'East'] }, renamedChoices);

  expect(await getCustomValues()).toMatchObject({ region: 'East' });
});
