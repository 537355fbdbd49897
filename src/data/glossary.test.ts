import { addDatabase, openTestDatabase } from '../../test/support/testStore';
import { findDuplicateTerm } from './glossary';

test.each([
  ['RMA', ' rma ', true],
  ['Émail', 'émail', true],
  ['Счёт', 'СЧЁТ', true],
  ['Straße', 'STRASSE', true],
  ['Résumé', 'Resume', false],
])('%p and %p are duplicates: %p', async (storedTerm, term, expectedResult) => {
  const { store, databaseId, createRecord } = await openTestDatabase();
  await createRecord('glossaryTerm', { term: storedTerm });

  const duplicate = await findDuplicateTerm(store, { databaseId, id: 'new', term });

  expect(duplicate !== undefined).toBe(expectedResult);
});

test('a term of another database is not a duplicate', async () => {
  const { store, databaseId } = await openTestDatabase();
  await (await addDatabase(store, 'Other')).createRecord('glossaryTerm', { term: 'RMA' });

  expect(await findDuplicateTerm(store, { databaseId, id: 'new', term: 'RMA' })).toBeUndefined();
});
