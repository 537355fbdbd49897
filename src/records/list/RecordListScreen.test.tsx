import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  chooseMenuItem,
  openArea,
  performRowAction,
  press,
  renderApp,
  searchInHeader,
  setWindow,
  TABLET_WINDOW,
} from '../../../test/support/renderApp';
import { countRecords } from '../../data/readRecords';
import { sql } from '../../storage/sql';

async function openSampleList(area) {
  const app = await renderApp({ database: 'sample' });
  await openArea(area);
  return app;
}

function expectRowToLeave(name) {
  return waitFor(() => expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen());
}

async function selectTwoContacts() {
  const app = await openSampleList('Contacts');
  await chooseMenuItem('More actions', 'Select contacts');
  await press(/^Jonas Albrecht/, 'checkbox');
  await press(/^Priya Anand/, 'checkbox');
  const { store, databaseId } = await app.getDatabase();
  return (selector = {}) => countRecords(store, { entityType: 'contact', databaseId, selector });
}

test('an empty list says so and offers Add', async () => {
  await renderApp();

  await openArea('Organizations');

  expect(await screen.findByRole('heading', { name: 'No organizations yet' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add organization' })).toBeOnTheScreen();
});

test('a search without a match says so', async () => {
  await openSampleList('Organizations');

  await searchInHeader('zebra');

  expect(await screen.findByRole('heading', { name: 'No results' })).toBeOnTheScreen();
});

test('sorting by first name changes the first row', async () => {
  await openSampleList('Contacts');

  await chooseMenuItem('Sort', 'First name');

  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: / · / })[0]).toHaveAccessibleName(
      /^Chloé Bertrand/,
    ),
  );
});

test('a filter narrows the list', async () => {
  await openSampleList('Contacts');

  await press('Filter by Organization');
  await press(/^Kestrel Labs/, 'radio');

  await expectRowToLeave(/^Jonas Albrecht/);
  expect(screen.getByRole('button', { name: /^Wei Chen/ })).toBeOnTheScreen();
});

test('removing a tag filter restores the list', async () => {
  await openSampleList('Contacts');
  await press('Filter by Tags');
  await press('Decision maker', 'radio');
  await expectRowToLeave(/^Priya Anand/);

  await press('Remove filter Tags: Decision maker');

  expect(await screen.findByRole('button', { name: /^Priya Anand/ })).toBeOnTheScreen();
});

test('the letter index loads the rows of a distant letter', async () => {
  await renderApp({
    arrange: async ({ createRecord }) => {
      for (let index = 0; index < 120; index += 1)
        await createRecord('contact', { lastName: `Adams ${index}` });
      await createRecord('contact', { lastName: 'Baker' });
    },
  });
  await openArea('Contacts');

  await fireEvent(
    await screen.findByRole('slider', { name: 'Letter index' }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'increment' } },
  );

  expect(await screen.findByRole('button', { name: 'Baker' })).toBeOnTheScreen();
});

test('Retry loads a list whose query failed', async () => {
  const app = await renderApp({ database: 'sample' });
  const { store } = await app.getDatabase();
  await screen.findAllByRole('tab');
  await store.sql.query(sql`ALTER TABLE organization RENAME TO unavailable`);
  await openArea('Organizations');
  await screen.findByRole('heading', { name: 'This couldn’t be loaded' });
  await act(() => store.sql.query(sql`ALTER TABLE unavailable RENAME TO organization`));

  await press('Retry');

  expect(await screen.findByRole('button', { name: /^Brightwater/ })).toBeOnTheScreen();
});

test('deleting a contact states its history entries', async () => {
  await openSampleList('Contacts');

  await performRowAction(/^Jonas Albrecht/, 'Delete');

  expect(await screen.findByText(/^This also deletes 1 history entry\./)).toBeOnTheScreen();
});

test('Undo brings back a deleted row', async () => {
  await openSampleList('Contacts');
  await performRowAction(/^Jonas Albrecht/, 'Delete');
  await press('Delete');
  await expectRowToLeave(/^Jonas Albrecht/);

  await press('Undo');

  expect(await screen.findByRole('button', { name: /^Jonas Albrecht/ })).toBeOnTheScreen();
});

test('a selection is tagged together', async () => {
  const countContacts = await selectTwoContacts();

  await press('Tag selected');
  await screen.findByRole('radio', { name: 'Decision maker' });
  await searchInHeader('Expo');
  await press('Create “Expo”');

  await screen.findByText('2 contacts tagged “Expo”');
  expect(await countContacts({ tags: { $elemMatch: { $eq: 'Expo' } } })).toBe(2);
});

test('one Undo restores a deleted selection', async () => {
  const countContacts = await selectTwoContacts();
  const initialCount = await countContacts();
  await press('Delete selected');
  await press('Delete');
  await screen.findByText('2 contacts deleted');

  await press('Undo');

  await waitFor(async () => expect(await countContacts()).toBe(initialCount));
});

test('Select all covers the whole filter', async () => {
  await openSampleList('Tasks');
  await chooseMenuItem('More actions', 'Select tasks');

  await press('Select all');
  await screen.findByText('10 selected');
  await press('Complete selected');

  expect(await screen.findByText('10 tasks completed')).toBeOnTheScreen();
  await expectRowToLeave(/^Send revised quote/);
});

test('a search lists a match that the filters exclude', async () => {
  await openSampleList('Cases');

  await searchInHeader('blade guard');

  await screen.findByRole('heading', { name: 'Found outside these filters' });
  expect(screen.getByRole('button', { name: /^Blade guard sticks, Resolved/ })).toBeOnTheScreen();
});

test('a selection survives a resize to the split view', async () => {
  await selectTwoContacts();

  await act(() => setWindow(TABLET_WINDOW));

  expect(await screen.findByRole('heading', { name: '2 contacts selected' })).toBeOnTheScreen();
});
