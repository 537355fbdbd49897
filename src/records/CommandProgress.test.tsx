import { act, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';
import { chooseMenuItem, openArea, press, renderApp } from '../../test/support/renderApp';
import { commitChanges } from '../data/commitChanges';
import { deleteRecords } from '../data/deletion';
import { countRecords } from '../data/readRecords';
import { buildCreateChange } from '../domain/changes';
import { MIN_DIALOG_CHANGE_COUNT } from './CommandProgress';

/** Adds an organization and its contacts, `recordCount` records in all. Each contact has a region. */
async function addCustomer({ store, databaseId, createRecord }, recordCount) {
  const { id: organizationId } = await createRecord('organization', { name: 'Northwind' });
  const values = { firstName: 'Maya', organizationId, custom: { region: 'West' } };
  await commitChanges(
    store,
    times(recordCount - 1, () =>
      buildCreateChange('contact', { id: store.createId(), databaseId }, values),
    ),
  );
  return organizationId;
}

function renderAppWithCustomer(recordCount = MIN_DIALOG_CHANGE_COUNT) {
  return renderApp({ arrange: (database) => addCustomer(database, recordCount) });
}

/** Calls `startWrite`, runs `inspect` while the write waits at its outbox rows, then lets it end. */
async function runDuringWrite(app, startWrite, inspect) {
  const { sql } = (await app.getDatabase()).store;
  const { runTransaction } = sql;
  let resumeWrite;
  const resumption = new Promise((resolve) => (resumeWrite = resolve));
  const pauseWrite = jest.fn(() => resumption);
  sql.runTransaction = (work) =>
    runTransaction((transaction) =>
      work({
        ...transaction,
        async query(statement) {
          if (statement.text.includes('INTO outbox')) await pauseWrite();
          return transaction.query(statement);
        },
      }),
    );
  try {
    await startWrite();
    await waitFor(() => expect(pauseWrite).toHaveBeenCalled());
    await inspect();
  } finally {
    resumeWrite();
    await act(() => sql.runExclusive(async () => undefined));
  }
}

async function deleteNorthwind() {
  await openArea('Organizations');
  await press(/^Northwind/);
  await chooseMenuItem('Record actions', 'Delete organization');
  await press('Delete with related records');
}

function expectProgressBar(name) {
  expect(screen.getByRole('progressbar', { name })).toBeOnTheScreen();
}

test('a large deletion shows its progress', async () => {
  const app = await renderAppWithCustomer();

  await runDuringWrite(app, deleteNorthwind, () => {
    expectProgressBar('Deleting…');
    expect(screen.getByText('0 of 500 records')).toBeOnTheScreen();
  });
});

test('a small deletion shows no dialog', async () => {
  const app = await renderAppWithCustomer(2);

  await runDuringWrite(app, deleteNorthwind, () =>
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen(),
  );
});

test('the dialog closes when the deletion is committed', async () => {
  await renderAppWithCustomer();

  await deleteNorthwind();

  await screen.findByText('Organization deleted');
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
});

test('Cancel keeps every record', async () => {
  const app = await renderAppWithCustomer();

  await runDuringWrite(app, deleteNorthwind, () => press('Cancel'));

  const { store, databaseId } = await app.getDatabase();
  const contactCount = await countRecords(store, { entityType: 'contact', databaseId });
  expect(contactCount).toBe(MIN_DIALOG_CHANGE_COUNT - 1);
});

test('Cancel closes the dialog without an error', async () => {
  const app = await renderAppWithCustomer();

  await runDuringWrite(app, deleteNorthwind, () => press('Cancel'));

  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  expect(screen.queryByText('Couldn’t save')).not.toBeOnTheScreen();
});

test('Undo of a large deletion shows its progress', async () => {
  const app = await renderAppWithCustomer();
  await deleteNorthwind();
  await screen.findByText('Organization deleted');

  await runDuringWrite(
    app,
    () => press('Undo'),
    () => expectProgressBar('Undoing…'),
  );
});

test('a large restore shows its progress', async () => {
  const app = await renderApp({
    async arrange(database) {
      const { store, databaseId } = database;
      const ids = [await addCustomer(database, MIN_DIALOG_CHANGE_COUNT)];
      await deleteRecords(store, {
        entityType: 'organization',
        databaseId,
        ids,
        includeRelated: true,
      });
    },
  });
  await openArea('Settings');
  await press('Recently Deleted');

  await runDuringWrite(
    app,
    () => press('Restore Northwind'),
    () => expectProgressBar('Restoring…'),
  );
});

test('deleting a custom field with many values shows its progress', async () => {
  const app = await renderApp({
    async arrange(database) {
      await addCustomer(database, MIN_DIALOG_CHANGE_COUNT);
      const values = { entityType: 'contact', key: 'region', label: 'Region', type: 'text' };
      await database.createRecord('customField', values);
    },
  });
  await openArea('Settings');
  await press('Custom fields');
  await press(/^Contacts/);
  await press(/^Region/);
  await press('Delete field');

  await runDuringWrite(
    app,
    () => press('Delete'),
    () => expectProgressBar('Deleting the field…'),
  );
});
