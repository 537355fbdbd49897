import { screen, waitFor, within } from '@testing-library/react-native';
import range from 'lodash/range';
import { press, renderApp, user } from '../../../test/support/renderApp';
import { addDatabase } from '../../../test/support/testStore';
import { deleteRecords } from '../../data/deletion';
import { addRecentRecord } from '../../data/recentRecords';
import { HUES } from '../../ui/theme/palette';

async function searchFor(searchText, options = { database: 'sample' }) {
  const app = await renderApp(options);
  await press('Search');
  await user.paste(await screen.findByRole('searchbox', { name: 'Search' }), searchText);
  return app;
}

const findResult = (name) => screen.findByRole('button', { name });
const getHeadings = () => screen.getAllByRole('heading').map((heading) => heading.props.children);

async function addContacts({ createRecord }) {
  for (const index of range(6))
    await createRecord('contact', { firstName: 'Sam', lastName: `Lee ${index}` });
}

test.each([
  ['a name without its accent', 'soren', 'Søren Olsen, Halden Marine'],
  ['a contact by organization', 'kestrel', 'Wei Chen, Kestrel Labs'],
  ['the end of a phone number', '0132', 'Maya Okafor, (415) 555-0132'],
  ['part of a serial', '88k2', 'CNC lathe L-40, NW-88K2041'],
  ['a word in a note', 'coast', /^Territory plan, …to the north coast, and visit/],
  ['a tag', 'decision mak', 'Maya Okafor, Tag: Decision maker'],
  ['a custom value', '205', 'Halden Marine, Employees: 205'],
])('a result for %s shows where it matches', async (_subject, searchText, expectedLabel) => {
  await searchFor(searchText);

  expect(await findResult(expectedLabel)).toBeOnTheScreen();
});

test('the match is highlighted in its original spelling', async () => {
  await searchFor('obrien');

  const row = await findResult('Fiona O’Brien, Fernhill School');

  expect(within(row).getByText('O’Brien')).toHaveStyle({ color: HUES.light.indigo });
});

test('a group with a name match comes before one without', async () => {
  await searchFor('lathe', {
    arrange: async ({ createRecord }) => {
      await createRecord('organization', { name: 'Northwind', notes: 'Wants a lathe' });
      await createRecord('asset', { name: 'Lathe' });
    },
  });

  await findResult('Lathe');

  expect(getHeadings()).toEqual(['Assets', 'Organizations']);
});

test('a hidden area is not searched', async () => {
  await searchFor('mtbf', { database: 'sample', preferences: { hiddenAreas: ['glossary'] } });

  expect(await screen.findByRole('heading', { name: 'No results' })).toBeOnTheScreen();
});

test('query syntax is only text', async () => {
  await searchFor('"*" AND %', { arrange: addContacts });

  expect(await screen.findByRole('heading', { name: 'No results' })).toBeOnTheScreen();
});

test('a long group opens with all its matches', async () => {
  await searchFor('sam', { arrange: addContacts });

  await press('More contacts');

  await waitFor(() => expect(screen.getAllByRole('button', { name: /^Sam Lee/ })).toHaveLength(6));
});

test('a result opens its record', async () => {
  await searchFor('okafor');

  await press('Maya Okafor, Northwind Tools');

  expect(await screen.findByRole('heading', { name: 'Maya Okafor' })).toBeOnTheScreen();
});

test('before typing, it lists the undeleted recent records of this database, latest first', async () => {
  await renderApp({
    arrange: async (database, { keyValueStore }) => {
      async function openNote({ createRecord }, title) {
        const { id, databaseId } = await createRecord('note', { title });
        addRecentRecord(keyValueStore, { entityType: 'note', databaseId, id });
        return id;
      }
      await openNote(database, 'Note one');
      await openNote(database, 'Note two');
      await openNote(await addDatabase(database.store, 'Support'), 'Note elsewhere');
      const ids = [await openNote(database, 'Note deleted')];
      await deleteRecords(database.store, {
        entityType: 'note',
        databaseId: database.databaseId,
        ids,
      });
    },
  });

  await press('Search');

  const rows = await screen.findAllByRole('button', { name: /^Note / });
  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual(['Note two', 'Note one']);
});

test('Cancel returns to the previous screen', async () => {
  await searchFor('maya');

  await press('Cancel');

  expect(await findResult('Search')).toBeOnTheScreen();
});
