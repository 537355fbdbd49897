import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  chooseMenuItem,
  fillIn,
  openArea,
  press,
  renderApp,
  searchInHeader,
} from '../../../test/support/renderApp';
import { findRecords } from '../../data/readRecords';
import { sql } from '../../storage/sql';

async function openNewContactForm(options = {}) {
  const app = await renderApp(options);
  await openArea('Contacts');
  await press('New contact');
  return app;
}

async function openEditForm(values = {}) {
  let contact;
  const app = await renderApp({
    arrange: async (database) =>
      (contact = await database.createRecord('contact', { firstName: 'Maya', ...values })),
  });
  await openArea('Contacts');
  await press(/^Maya/);
  await press('Edit');
  await screen.findByLabelText('Job title');
  return { app, id: contact.id, database: await app.getDatabase() };
}

async function saveAndFindRecords(app, entityType = 'contact') {
  await press('Save');
  await screen.findByText(/ saved$/);
  return findRecords((await app.getDatabase()).store, {
    entityType,
    databaseId: app.databaseId,
    limit: 10,
  });
}

test('saving shows each error beside its field', async () => {
  await openNewContactForm();

  await fillIn('Email', 'erin@northwind');
  await press('Save');

  expect(
    await screen.findByRole('alert', { name: 'A first or last name is required' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('alert', { name: 'Enter an address like name@example.com' }),
  ).toBeOnTheScreen();
});

test('a double tap on Save creates one record', async () => {
  const app = await openNewContactForm();
  await fillIn('First name', 'Maya');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(() =>
    Promise.all([
      saveButton.props.onClick({ nativeEvent: {} }),
      saveButton.props.onClick({ nativeEvent: {} }),
    ]),
  );

  await screen.findByText('Contact saved');
  expect(
    await findRecords((await app.getDatabase()).store, {
      entityType: 'contact',
      databaseId: app.databaseId,
      limit: 10,
    }),
  ).toHaveLength(1);
});

test('a full disk shows an error and keeps what was typed', async () => {
  const app = await openNewContactForm();
  const notes = 'Long notes. '.repeat(5000);
  await fillIn('First name', 'Maya');
  await press('More fields');
  await fillIn('Notes', notes);
  await (await app.getDatabase()).store.sql.query(sql`PRAGMA max_page_count = 1`);

  await press('Save');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  await press('OK');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue(notes);
});

test('a half-written form reopens after the app is killed', async () => {
  const app = await openNewContactForm();
  await fillIn('First name', 'Maya');

  await app.restartApp();

  expect(await screen.findByLabelText('First name')).toHaveDisplayValue('Maya');
});

test('leaving with changes asks first', async () => {
  await openNewContactForm();
  await fillIn('First name', 'Maya');

  await press('Cancel');
  await press('Keep editing');

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Maya');
});

test('a discarded form leaves no draft', async () => {
  const app = await openNewContactForm();
  await fillIn('First name', 'Maya');

  await press('Cancel');
  await press('Discard');

  await waitFor(() => expect(screen.queryByLabelText('First name')).not.toBeOnTheScreen());
  expect(app.services.keyValueStore.getItem('formDrafts')).toBe('[]');
});

test('an open form keeps a change that synced in to another field', async () => {
  const { app, id, database } = await openEditForm({ phone: '111' });
  await fillIn('Job title', 'Owner');

  await act(() => database.updateRecord('contact', id, { phone: '222' }));

  expect(await saveAndFindRecords(app)).toMatchObject([{ title: 'Owner', phone: '222' }]);
});

test('a restored draft keeps long text that synced in as a conflicted copy', async () => {
  const { app, id, database } = await openEditForm({ notes: 'Original' });
  await fillIn('Notes', 'Typed');
  await act(() => database.updateRecord('contact', id, { notes: 'Synced in' }));

  await app.restartApp();

  expect(await saveAndFindRecords(app, 'note')).toMatchObject([
    { title: 'Conflicted copy of Maya (Notes)', contentHtml: '<p>Synced in</p>' },
  ]);
});

test('adding to an existing contact keeps notes that synced in during the question', async () => {
  let contact;
  const app = await openNewContactForm({
    arrange: async ({ createRecord }) =>
      (contact = await createRecord('contact', { firstName: 'Maya' })),
  });
  await fillIn('First name', 'Maya');
  await press('Save');
  await screen.findByText('You may already have this contact');
  const { updateRecord, getStoredRecord } = await app.getDatabase();
  await act(() => updateRecord('contact', contact.id, { notes: 'Synced in' }));

  await press('Add to existing contact');

  await screen.findByText('Contact saved');
  expect(await getStoredRecord('contact', contact.id)).toMatchObject({ notes: 'Synced in' });
});

test('saving restores a record that was deleted while its form was open', async () => {
  const { app, id, database } = await openEditForm();
  await fillIn('Job title', 'Owner');

  await act(() => database.updateRecord('contact', id, { deletedAt: '2027-01-12T00:00:00.000Z' }));

  await screen.findByText('Saving brings it back.');
  expect(await saveAndFindRecords(app)).toMatchObject([{ title: 'Owner' }]);
});

test('clearing a field stores null', async () => {
  const { app } = await openEditForm({ email: 'maya@northwind.example' });

  await fillIn('Email', ' ');

  expect(await saveAndFindRecords(app)).toMatchObject([{ email: null }]);
});

test('a relation picker creates the missing record', async () => {
  await openNewContactForm();

  await press('Organization, None');
  await screen.findByRole('button', { name: 'New organization' });
  await searchInHeader('Northwind Tools');
  await press('Create “Northwind Tools”');

  expect(
    await screen.findByRole('button', { name: 'Organization, Northwind Tools' }),
  ).toBeOnTheScreen();
});

test('choosing a contact fills in their organization', async () => {
  await renderApp({ database: 'sample' });
  await openArea('Tasks');
  await press('New task');

  await press('Contact, None');
  await press(/^Priya Anand/, 'radio');

  expect(
    await screen.findByRole('button', { name: 'Organization, Brightwater' }),
  ).toBeOnTheScreen();
});

test('an additional phone is saved with its label', async () => {
  const { app } = await openEditForm();

  await chooseMenuItem('Add email or phone', 'Add phone');
  await fillIn('Mobile phone', '555-0101');

  expect(await saveAndFindRecords(app)).toMatchObject([
    { additionalPhones: [{ label: 'Mobile', value: '555-0101' }] },
  ]);
});

test('a new tag is saved', async () => {
  const { app } = await openEditForm();

  await press('More fields');
  await press('Add tag');
  await screen.findByText('Nothing to choose yet');
  await searchInHeader('VIP');
  await press('Create “VIP”');

  await screen.findByRole('button', { name: 'Remove tag VIP' });
  expect(await saveAndFindRecords(app)).toMatchObject([{ tags: ['VIP'] }]);
});

test('a due date chosen in the picker is stored as a date without a time', async () => {
  const app = await renderApp();
  await openArea('Tasks');
  await press('New task');
  await fillIn('Title', 'Call');

  await press('Due, add date');
  await fireEvent.changeText(screen.getByLabelText('Due date picker'), '2027-01-29T00:00');

  expect(await saveAndFindRecords(app, 'task')).toMatchObject([{ dueAt: '2027-01-29' }]);
});

test('a relation picker offers the existing record instead of creating its duplicate', async () => {
  await openNewContactForm({ database: 'sample' });
  await press('Organization, None');
  await screen.findByRole('button', { name: 'New organization' });
  await searchInHeader('brightwater');

  await press('Create “brightwater”');
  await screen.findByLabelText('Industry');
  await press('Save');

  expect(await screen.findByText('“Brightwater” has the same name.')).toBeOnTheScreen();
});

test('Save works again after the duplicate check failed', async () => {
  const app = await openNewContactForm();
  const { store } = await app.getDatabase();
  await fillIn('First name', 'Maya');
  await store.sql.query(sql`ALTER TABLE contact RENAME TO unavailable`);
  await press('Save');
  await press('OK');

  await store.sql.query(sql`ALTER TABLE unavailable RENAME TO contact`);

  expect(await saveAndFindRecords(app)).toMatchObject([{ firstName: 'Maya' }]);
});

test("About links a history entry to one of the customer's open opportunities", async () => {
  await renderApp({ database: 'sample' });
  await openArea('Contacts');
  await press(/^Jonas Albrecht/);
  await press('Log history');

  await chooseMenuItem('About, None', 'Fleet service renewal');
  await press('Save');

  await press(/^Call with Jonas Albrecht/);
  expect(
    await screen.findByRole('button', { name: 'Opportunity, Fleet service renewal' }),
  ).toBeOnTheScreen();
});
