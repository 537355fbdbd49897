import { screen, waitFor } from '@testing-library/react-native';
import {
  chooseMenuItem,
  fillIn,
  openArea,
  performRowAction,
  press,
  renderApp,
  searchInHeader,
} from '../../../test/support/renderApp';

async function openNotes(options = { database: 'sample' }) {
  const app = await renderApp(options);
  await openArea('Notes');
  return app;
}

const findRow = (name) => screen.findByRole('button', { name });
const queryRow = (name) => screen.queryByRole('button', { name });

test('an empty tree explains itself', async () => {
  await openNotes({});

  expect(await screen.findByRole('heading', { name: 'No notes yet' })).toBeOnTheScreen();
});

test('collapsing a folder hides its notes and subfolders', async () => {
  await openNotes();
  await findRow(/^First call/);

  await press('Sales, folder, 2 notes');

  expect(queryRow(/^(First call|Call scripts|Territory plan)/)).not.toBeOnTheScreen();
});

test('a collapsed folder stays collapsed after a restart', async () => {
  const { restartApp } = await openNotes();
  await press(/^Sales, folder/);

  await restartApp();
  await openArea('Notes');

  expect(await findRow(/^Sales, folder/)).toBeCollapsed();
});

test('a search result shows its folder and the matching text', async () => {
  await openNotes();

  await searchInHeader('coast');

  expect(await findRow(/^Territory plan, Sales · …to the north coast/)).toBeOnTheScreen();
});

test('a new folder appears in the tree', async () => {
  await openNotes({});
  await press('New folder');

  await fillIn('Name', 'Pricing');
  await press('Save');

  expect(await findRow('Pricing, folder, 0 notes')).toBeOnTheScreen();
});

test('a folder needs a name', async () => {
  await openNotes({});
  await press('New folder');

  await press('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Name is required');
});

test('a folder can be renamed', async () => {
  await openNotes();
  await chooseMenuItem('Actions for Support', 'Rename…');

  await fillIn('Name', 'Service');
  await press('Save');

  expect(await findRow('Service, folder, 1 note')).toBeOnTheScreen();
});

test('a note can be moved to a folder', async () => {
  await openNotes();

  await performRowAction(/^Ideas/, 'Move');
  await press('Support', 'radio');

  expect(await findRow('Support, folder, 2 notes')).toBeOnTheScreen();
});

test('a folder can be moved into another', async () => {
  await openNotes();

  await chooseMenuItem('Actions for Support', 'Move…');
  await press('Call scripts', 'radio');

  expect(await findRow('Sales, folder, 3 notes')).toBeOnTheScreen();
});

test('a folder is not offered itself or its subfolders as a destination', async () => {
  await openNotes();

  await chooseMenuItem('Actions for Sales', 'Move…');

  await screen.findByRole('radio', { name: 'Support' });
  expect(screen.queryByRole('radio', { name: /Sales|Call scripts/ })).not.toBeOnTheScreen();
});

test('deleting a folder states what it holds', async () => {
  await openNotes();

  await chooseMenuItem('Actions for Sales', 'Delete folder');

  expect(await screen.findByText(/This also deletes 1 folder and 2 notes/)).toBeOnTheScreen();
});

test('deleting one folder of a cycle keeps the other', async () => {
  await openNotes({
    async arrange({ createRecord, updateRecord }) {
      const first = await createRecord('noteFolder', { name: 'First' });
      const second = await createRecord('noteFolder', { name: 'Second', parentId: first.id });
      await updateRecord('noteFolder', first.id, { parentId: second.id });
    },
  });

  await chooseMenuItem('Actions for First', 'Delete folder');
  await press('Delete');

  await waitFor(() => expect(queryRow(/^First, folder/)).not.toBeOnTheScreen());
  expect(await findRow(/^Second, folder/)).toBeOnTheScreen();
});
