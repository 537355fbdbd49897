import { importFile, listRecords, planFile } from '../../../test/support/importing';
import { openTestDatabase } from '../../../test/support/testStore';

const JSON_TEXT = JSON.stringify({
  formatVersion: 1,
  database: { name: 'Other' },
  organizations: [],
  customFields: [{ entityType: 'contact', key: 'seats', label: 'Seats', type: 'number' }],
  contacts: [{ firstName: 'Kim', custom: { seats: 12 } }],
});

async function importBesideTextField() {
  const database = await openTestDatabase();
  await importFile(database, 'Name,Seats\nSam,a few');
  await importFile(database, JSON_TEXT);
  return database;
}

test('a field whose key a stored field of another type has is imported as a separate field', async () => {
  const database = await importBesideTextField();

  expect(await listRecords(database, 'customField')).toMatchObject([
    { key: 'seats', type: 'text' },
    { key: 'seats_2', type: 'number' },
  ]);
  expect((await listRecords(database, 'contact')).map(({ custom }) => custom)).toEqual([
    { seats: 'a few' },
    { seats_2: 12 },
  ]);
});

test('a second import finds the renamed field', async () => {
  const database = await importBesideTextField();

  expect((await planFile(database, JSON_TEXT)).changes).toEqual([]);
});
