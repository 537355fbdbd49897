import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import range from 'lodash/range';
import { openArea, press, renderApp } from '../../../test/support/renderApp';
import { addDatabase } from '../../../test/support/testStore';
import { deleteRecords } from '../../data/deletion';

async function openRecentlyDeleted(arrange) {
  const app = await renderApp({ arrange });
  await openArea('Settings');
  await press('Recently Deleted');
  return app;
}

async function addDeletedCustomer({ store, databaseId, createRecord }) {
  const { id: organizationId } = await createRecord('organization', { name: 'Northwind' });
  await createRecord('contact', { firstName: 'Maya', organizationId });
  await createRecord('contact', { firstName: 'Erin', organizationId });
  await createRecord('task', { title: 'Quote', organizationId });
  await deleteRecords(store, {
    entityType: 'organization',
    databaseId,
    ids: [organizationId],
    includeRelated: true,
  });
}

function deleteDatabase({ store, databaseId }) {
  return deleteRecords(store, { entityType: 'database', databaseId, ids: [databaseId] });
}

test('a row says what its batch holds', async () => {
  await openRecentlyDeleted(addDeletedCustomer);

  expect(await screen.findByText('Organization with 2 contacts and 1 task')).toBeOnTheScreen();
});

test('a batch of more than two record types shows their sum', async () => {
  await renderApp({
    arrange: async (database) => {
      await database.createRecord('contact', { firstName: 'Maya' });
      await database.createRecord('task', { title: 'Quote' });
      await database.createRecord('note', { title: 'Plan' });
      await database.createRecord('glossaryTerm', { term: 'RMA' });
      await deleteDatabase(database);
    },
  });

  await press('Restore a deleted database');

  expect(await screen.findByText('Database with 4 records')).toBeOnTheScreen();
});

test.each([
  [0, '30 days left'],
  [29.5, '1 day left'],
  [-5, '30 days left'],
])('%d days after a deletion, its heading is "%s"', async (elapsedDayCount, name) => {
  await openRecentlyDeleted(async (database, { clock }) => {
    await addDeletedCustomer(database);
    clock.advance(elapsedDayCount * millisecondsInDay);
  });

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test('a restored batch returns to its lists', async () => {
  await openRecentlyDeleted(addDeletedCustomer);

  await press('Restore Northwind');
  await screen.findByRole('heading', { name: 'Nothing deleted' });
  await openArea('Contacts');

  expect(await screen.findByRole('button', { name: 'Maya, Northwind' })).toBeOnTheScreen();
});

test('Undo of a restore lists the batch again', async () => {
  await openRecentlyDeleted(addDeletedCustomer);
  await press('Restore Northwind');
  await screen.findByRole('heading', { name: 'Nothing deleted' });

  await press('Undo');

  expect(await screen.findByText('Organization with 2 contacts and 1 task')).toBeOnTheScreen();
});

test('older batches load one page at a time', async () => {
  await openRecentlyDeleted(async ({ store, databaseId, createRecord }, { clock }) => {
    for (const index of range(26)) {
      clock.advance(1000);
      const { id } = await createRecord('task', { title: `Task ${index}` });
      await deleteRecords(store, { entityType: 'task', databaseId, ids: [id] });
    }
  });
  expect(await screen.findAllByRole('button', { name: /^Restore/ })).toHaveLength(25);

  await press('Show older');

  expect(await screen.findByRole('button', { name: 'Restore Task 0' })).toBeOnTheScreen();
});

test('a deleted database is restored from inside another one', async () => {
  await openRecentlyDeleted(async ({ store }) =>
    deleteDatabase(await addDatabase(store, 'Support')),
  );

  await press('Restore Support');
  await screen.findByRole('heading', { name: 'Nothing deleted' });
  await openArea('Dashboard');
  await press('Sales, switch database');

  expect(await screen.findByRole('button', { name: /^Support/ })).toBeOnTheScreen();
});

test('the only database is restored from the welcome screen, and opens', async () => {
  await renderApp({ arrange: deleteDatabase });

  await press('Restore a deleted database');
  await press('Restore Sales');

  expect(await screen.findByRole('button', { name: 'Sales, switch database' })).toBeOnTheScreen();
});

test('the database picker offers no restore while no database is deleted', async () => {
  await renderApp();

  await press('Sales, switch database');

  await screen.findByRole('button', { name: 'New database' });
  expect(
    screen.queryByRole('button', { name: 'Restore a deleted database' }),
  ).not.toBeOnTheScreen();
});
