import { addDatabase, openTestDatabase } from '../../test/support/testStore';
import { deleteRecords } from './deletion';
import { buildIdCondition } from './idCondition';
import { countRecords } from './readRecords';

function countSelection({ store, databaseId }, ids) {
  const filter = { entityType: 'contact', databaseId };
  return countRecords(store, { ...filter, conditions: [buildIdCondition(filter, ids)] });
}

test('a selection does not count a deleted record', async () => {
  const database = await openTestDatabase();
  const { store, databaseId, createRecord } = database;
  const maya = await createRecord('contact', { firstName: 'Maya' });
  const ada = await createRecord('contact', { firstName: 'Ada' });
  await deleteRecords(store, { entityType: 'contact', databaseId, ids: [ada.id] });

  expect(await countSelection(database, [maya.id, ada.id])).toBe(1);
});

test('a selection does not count a record of another database', async () => {
  const database = await openTestDatabase();
  const otherDatabase = await addDatabase(database.store, 'Support');
  const maya = await otherDatabase.createRecord('contact', { firstName: 'Maya' });

  expect(await countSelection(database, [maya.id])).toBe(0);
});
