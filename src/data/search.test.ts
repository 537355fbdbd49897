import { addDatabase, openTestDatabase } from '../../test/support/testStore';
import { getRecordTitle } from '../domain/records';
import { deleteRecords } from './deletion';
import { countRecords } from './readRecords';
import { buildSearchCondition, searchRecords } from './search';

async function searchTitles({ store, databaseId }, entityType, searchText) {
  const records = await searchRecords(store, { entityType, databaseId, searchText, limit: 10 });
  return records.map((record) => getRecordTitle(entityType, record));
}

test.each([
  ['soren', { firstName: 'Søren' }],
  ['lukasz', { firstName: 'Łukasz' }],
  ['strasse', { firstName: 'Ada', address: 'Lange Straße 4' }],
  ['obrien', { lastName: "O'Brien" }],
  ['brien', { lastName: 'O’Brien' }],
  ['0132', { firstName: 'Ada', phone: '(415) 555-0132' }],
  ['415 555', { firstName: 'Ada', phone: '(415) 555-0132' }],
  ['0199', { firstName: 'Ada', additionalPhones: [{ label: 'Home', value: '555-0199' }] }],
  ['王伟', { firstName: '伟', lastName: '王' }],
  ['ada@north', { lastName: 'King', email: 'ada@northwind.example' }],
  ['west', { firstName: 'Ada', custom: { region: 'West' } }],
  ['AND', { lastName: 'Anderson' }],
  ['"ada*', { firstName: 'Ada' }],
])('%s finds the contact %j', async (searchText, values) => {
  const database = await openTestDatabase();
  await database.createRecord('contact', { firstName: 'Other' });
  const contact = await database.createRecord('contact', values);

  expect(await searchTitles(database, 'contact', searchText)).toEqual([
    getRecordTitle('contact', contact),
  ]);
});

test.each(['*', '%', '"', 'maya OR ada', 'NOT'])('%s is not query syntax', async (searchText) => {
  const database = await openTestDatabase();
  await database.createRecord('contact', { firstName: 'Maya' });

  expect(await searchTitles(database, 'contact', searchText)).toEqual([]);
});

test('part of a serial finds the asset', async () => {
  const database = await openTestDatabase();
  await database.createRecord('asset', { name: 'Lathe', serial: 'NW-88K2041' });

  expect(await searchTitles(database, 'asset', 'k204')).toEqual(['Lathe']);
});

test('name matches come before other fields and linked names', async () => {
  const database = await openTestDatabase();
  const { id: organizationId } = await database.createRecord('organization', { name: 'Northwind' });
  await database.createRecord('contact', { lastName: 'North' });
  await database.createRecord('contact', { lastName: 'Baker', notes: 'Moved north' });
  await database.createRecord('contact', { lastName: 'Adams', organizationId });

  expect(await searchTitles(database, 'contact', 'north')).toEqual(['North', 'Baker', 'Adams']);
});

test('a name followed by an organization finds the contact', async () => {
  const database = await openTestDatabase();
  const { id: organizationId } = await database.createRecord('organization', { name: 'Northwind' });
  await database.createRecord('contact', { firstName: 'Maya', lastName: 'Okafor', organizationId });
  await database.createRecord('contact', { firstName: 'Maya', lastName: 'Lind' });

  expect(await searchTitles(database, 'contact', 'maya north')).toEqual(['Maya Okafor']);
});

test('a renamed record is not found by its old name', async () => {
  const database = await openTestDatabase();
  const { id } = await database.createRecord('organization', { name: 'Northwind' });

  await database.updateRecord('organization', id, { name: 'Halden' });

  expect(await searchTitles(database, 'organization', 'north')).toEqual([]);
});

test('a contact is not found by a deleted organization', async () => {
  const database = await openTestDatabase();
  const { id: organizationId } = await database.createRecord('organization', { name: 'Northwind' });
  await database.createRecord('contact', { firstName: 'Maya', organizationId });

  await deleteRecords(database.store, {
    entityType: 'organization',
    databaseId: database.databaseId,
    ids: [organizationId],
  });

  expect(await searchTitles(database, 'contact', 'north')).toEqual([]);
});

test('a record of another database is not found', async () => {
  const database = await openTestDatabase();
  await (
    await addDatabase(database.store, 'Support')
  ).createRecord('contact', { firstName: 'Maya' });

  expect(await searchTitles(database, 'contact', 'maya')).toEqual([]);
});

test('a search condition counts each match once', async () => {
  const { store, databaseId, createRecord } = await openTestDatabase();
  await createRecord('contact', { firstName: 'Maya', notes: 'Maya prefers email' });
  await createRecord('contact', { firstName: 'Ada' });
  const filter = { entityType: 'contact', databaseId };

  expect(
    await countRecords(store, { ...filter, conditions: [buildSearchCondition(filter, 'maya')] }),
  ).toBe(1);
});

test.each(['t', 'b', 's'])('the token marker %s matches no record', async (searchText) => {
  const database = await openTestDatabase();
  await database.createRecord('contact', { firstName: 'Maya', notes: 'Owner' });

  expect(await searchTitles(database, 'contact', searchText)).toEqual([]);
});

test('history matches are ordered as the history list is, newest first', async () => {
  const database = await openTestDatabase();
  await database.createRecord('history', {
    subject: 'Quote B',
    occurredAt: '2026-12-01T10:00:00Z',
  });
  await database.createRecord('history', {
    subject: 'Quote A',
    occurredAt: '2026-11-01T10:00:00Z',
  });

  expect(await searchTitles(database, 'history', 'quote')).toEqual(['Quote B', 'Quote A']);
});
