import { screen } from '@testing-library/react-native';
import { fillIn, press, renderApp } from '../../../test/support/renderApp';
import { findRecords } from '../../data/readRecords';

async function typeTask(text: string, arrange = async (_database) => {}) {
  let maya;
  const app = await renderApp({
    async arrange(database) {
      const { id } = await database.createRecord('organization', { name: 'Northwind' });
      const values = { firstName: 'Maya', lastName: 'Okafor', organizationId: id };
      maya = await database.createRecord('contact', values);
      await arrange(database);
    },
  });
  await press('Quick add');
  await fillIn('Task', text);

  async function saveTask() {
    await press('Save');
    await screen.findByText('Task added');
    const { store, databaseId } = await app.getDatabase();
    return findRecords(store, { entityType: 'task', databaseId, limit: 10 });
  }
  return { maya, saveTask, getDatabase: app.getDatabase };
}

test('the contact and the due time appear as chips', async () => {
  await typeTask('Call Maya fri 2pm');

  for (const name of ['Contact, Maya Okafor', 'Due date, Fri', /^Due time, 2:00\sPM/])
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('Save adds a task that links to the contact and their organization', async () => {
  const { maya, saveTask } = await typeTask('Call Maya fri 2pm');

  expect(await saveTask()).toMatchObject([
    {
      title: 'Call Maya',
      dueAt: '2027-01-15T22:00:00.000Z',
      contactId: maya.id,
      organizationId: maya.organizationId,
    },
  ]);
});

test('a cleared date stays in the title', async () => {
  const { saveTask } = await typeTask('Plan the Black Friday offer');

  await press('Clear Due');

  expect(await saveTask()).toMatchObject([{ title: 'Plan the Black Friday offer', dueAt: null }]);
});

test('a cleared contact is not linked', async () => {
  const { saveTask } = await typeTask('Call Maya');

  await press('Clear Contact');

  expect(await saveTask()).toMatchObject([{ contactId: null, organizationId: null }]);
});

test('an edited date replaces the typed one', async () => {
  const { saveTask } = await typeTask('Call Maya fri');

  await press('Due date, Fri');
  await fillIn('Due date picker', '2027-01-20T00:00');

  expect(await saveTask()).toMatchObject([{ title: 'Call Maya', dueAt: '2027-01-20' }]);
});

test('an ambiguous name offers each contact', async () => {
  const { maya, saveTask } = await typeTask('Call Maya', ({ createRecord }) =>
    createRecord('contact', { firstName: 'Maya', lastName: 'Lindqvist' }),
  );

  await press('Maya Okafor, Northwind');

  expect(await saveTask()).toMatchObject([{ contactId: maya.id }]);
});

test('a required custom field continues in the task form', async () => {
  const field = { entityType: 'task', key: 'code', label: 'Code', type: 'text', required: true };
  await typeTask('Call Maya fri', ({ createRecord }) => createRecord('customField', field));

  await press('Save');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Call Maya');
});

test('a failed read on save is reported', async () => {
  const { getDatabase } = await typeTask('Call Maya');
  await screen.findByRole('button', { name: 'Contact, Maya Okafor' });
  const { store } = await getDatabase();
  jest.spyOn(store.sql, 'query').mockRejectedValue(new Error('disk I/O error'));

  await press('Save');

  expect(await screen.findByRole('heading', { name: 'Couldn’t save' })).toBeOnTheScreen();
});

test('Cancel asks before it discards the text', async () => {
  await typeTask('Call Maya');

  await press('Cancel');

  expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});

test('a tile adds another type of record', async () => {
  await renderApp();
  await press('Quick add');

  await press('New organization');
  await fillIn('Name', 'Kestrel Labs');
  await press('Save');

  expect(await screen.findByRole('heading', { name: 'Kestrel Labs' })).toBeOnTheScreen();
});

test('the Note tile opens an empty note', async () => {
  await renderApp();
  await press('Quick add');

  await press('New note');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

test('hidden areas are not offered', async () => {
  await renderApp({ preferences: { hiddenAreas: ['tasks', 'cases'] } });

  await press('Quick add');

  await screen.findByRole('button', { name: 'New asset' });
  expect(screen.queryByRole('button', { name: 'New case' })).not.toBeOnTheScreen();
  expect(screen.queryByLabelText('Task')).not.toBeOnTheScreen();
});
