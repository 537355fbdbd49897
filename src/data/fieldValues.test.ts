import { addDatabase, openTestDatabase } from '../../test/support/testStore';
import { findFieldValues } from './fieldValues';

const findContactValues = ({ store, databaseId }, path) =>
  findFieldValues(store, { entityType: 'contact', databaseId }, path);

test('tags come back once each, unchanged and in alphabetical order', async () => {
  const database = await openTestDatabase();
  await database.createRecord('contact', { tags: ['VIP', '§65§ "Søren" 😀'] });
  await database.createRecord('contact', { tags: ['lead', 'VIP'] });

  expect(await findContactValues(database, 'tags')).toEqual(['lead', 'VIP', '§65§ "Søren" 😀']);
});

test('a tag is gone once no record has it', async () => {
  const database = await openTestDatabase();
  const edited = await database.createRecord('contact', { tags: ['old'] });
  const deleted = await database.createRecord('contact', { tags: ['deleted'] });

  await database.updateRecord('contact', edited.id, { tags: ['new'] });
  await database.updateRecord('contact', deleted.id, { deletedAt: '2027-01-12T00:00:00.000Z' });

  expect(await findContactValues(database, 'tags')).toEqual(['new']);
});

test('the tags of another database are left out', async () => {
  const database = await openTestDatabase();
  const otherDatabase = await addDatabase(database.store, 'Other');
  await otherDatabase.createRecord('contact', { tags: ['other'] });

  expect(await findContactValues(database, 'tags')).toEqual([]);
});

test('custom numbers come back in numeric order, without those of a longer key', async () => {
  const database = await openTestDatabase();
  await database.createRecord('contact', { custom: { seats: 10, seats_2: 1 } });
  await database.createRecord('contact', { custom: { seats: 9.5 } });

  expect(await findContactValues(database, 'custom.seats')).toEqual([9.5, 10]);
});

test('a standard field gives its distinct values without null', async () => {
  const database = await openTestDatabase();
  for (const title of ['Owner', null, 'buyer', 'Owner'])
    await database.createRecord('contact', { title });

  expect(await findContactValues(database, 'title')).toEqual(['buyer', 'Owner']);
});
