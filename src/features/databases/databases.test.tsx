import { screen } from '@testing-library/react-native';
import { chooseMenuItem, fillIn, press, renderApp } from '../../../test/support/renderApp';
import { addDatabase } from '../../../test/support/testStore';

async function openDeleteSheet(options = {}) {
  await renderApp(options);
  await press('Sales, switch database');
  await chooseMenuItem('Actions for Sales', 'Delete database');
}

test('creating the first database opens its first steps', async () => {
  await renderApp({ database: 'none' });

  await press('Create your first database');
  await fillIn('Name', 'Support');
  await press('Create');

  expect(await screen.findByRole('heading', { name: 'First steps' })).toBeOnTheScreen();
});

test('a database needs a name', async () => {
  await renderApp({ database: 'none' });

  await press('Create your first database');
  await press('Create');

  expect(await screen.findByRole('alert')).toHaveTextContent('Name is required');
});

test('sample data goes into a separate database', async () => {
  await renderApp();
  await press('Sales, switch database');

  await press('Try it with sample data');

  await press('Sample, switch database');
  expect(await screen.findAllByRole('button', { name: /Last opened today/ })).toHaveLength(2);
});

test('a database can be renamed', async () => {
  await renderApp();
  await press('Sales, switch database');

  await chooseMenuItem('Actions for Sales', 'Rename or recolor');
  await fillIn('Name', 'Wholesale');
  await press('Save');

  expect(await screen.findByRole('button', { name: /^Wholesale, Last opened/ })).toBeOnTheScreen();
});

test('Delete stays disabled until the whole name is typed', async () => {
  await openDeleteSheet();

  await fillIn('Database name', 'Sale');

  expect(screen.getByRole('button', { name: 'Delete database' })).toBeDisabled();
});

test('deleting the only database returns to the first screen', async () => {
  await openDeleteSheet();

  await fillIn('Database name', 'Sales');
  await press('Delete database');

  expect(
    await screen.findByRole('button', { name: 'Create your first database' }),
  ).toBeOnTheScreen();
});

test('deleting the open database lists the others', async () => {
  await openDeleteSheet({ arrange: ({ store }) => addDatabase(store, 'Support') });

  await fillIn('Database name', 'Sales');
  await press('Delete database');

  expect(
    await screen.findByRole('button', { name: 'Restore a deleted database' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Support, Not opened yet' })).toBeOnTheScreen();
});

test('the row of the open database says that it is open', async () => {
  await renderApp();

  await press('Sales, switch database');

  expect(await screen.findByRole('button', { name: /^Sales, .*, Open$/ })).toBeOnTheScreen();
});

test('launch reopens the last opened database', async () => {
  const app = await renderApp({ arrange: ({ store }) => addDatabase(store, 'Support') });
  await press('Sales, switch database');
  await press(/^Support, Not opened yet/);
  await screen.findByRole('button', { name: 'Support, switch database' });

  await app.restartApp();

  expect(await screen.findByRole('button', { name: 'Support, switch database' })).toBeOnTheScreen();
});
