import { screen, waitFor } from '@testing-library/react-native';
import {
  chooseMenuItem,
  fillIn,
  openArea,
  press,
  renderApp,
} from '../../../test/support/renderApp';
import { findRecords } from '../../data/readRecords';

const MAYA = {
  firstName: 'Maya',
  lastName: 'Okafor',
  email: 'maya@northwind.example',
  phone: '(415) 555-0132',
  title: 'Buyer',
};

async function openContacts(contacts) {
  const app = await renderApp({
    arrange: async ({ createRecord }) => {
      for (const values of contacts) await createRecord('contact', values);
    },
  });
  await openArea('Contacts');
  const { store, databaseId } = await app.getDatabase();
  return () => findRecords(store, { entityType: 'contact', databaseId, limit: 10 });
}

async function saveNewContact(valuesByLabel) {
  await press('New contact');
  for (const [label, text] of Object.entries(valuesByLabel)) await fillIn(label, text);
  await press('Save');
}

async function openPair() {
  const findContacts = await openContacts([MAYA, { ...MAYA, title: 'Director' }]);
  await chooseMenuItem('More actions', 'Find duplicates');
  await press(/^Maya Okafor, Same email, phone and name/);
  return findContacts;
}

test.each([
  ['email', { 'First name': 'M', Email: 'MAYA@northwind.example' }],
  ['phone', { 'First name': 'M', Phone: '+1 415 555 0132' }],
  ['name', { 'First name': 'maya', 'Last name': 'OKAFOR' }],
])('saving a contact with the same %s offers the existing one', async (reason, valuesByLabel) => {
  await openContacts([MAYA]);

  await saveNewContact(valuesByLabel);

  expect(await screen.findByText(`“Maya Okafor” has the same ${reason}.`)).toBeOnTheScreen();
});

test('adding to the existing contact keeps what was typed', async () => {
  const findContacts = await openContacts([MAYA]);
  await saveNewContact({ 'First name': 'Maya', 'Last name': 'Okafor', Phone: '555-0199' });

  await press('Add to existing contact');

  await screen.findByText('Contact saved');
  expect(await findContacts()).toMatchObject([
    { phone: MAYA.phone, additionalPhones: [{ value: '555-0199' }] },
  ]);
});

test('"Keep both" saves a second contact', async () => {
  const findContacts = await openContacts([MAYA]);
  await saveNewContact({ 'First name': 'Maya', 'Last name': 'Okafor' });

  await press('Keep both');

  await screen.findByText('Contact saved');
  expect(await findContacts()).toHaveLength(2);
});

test('merging uses the chosen value and keeps the other in the notes', async () => {
  const findContacts = await openPair();

  await press('Job title, Director', 'radio');
  await press('Merge');

  await screen.findByRole('heading', { name: 'No duplicates to review' });
  expect(await findContacts()).toMatchObject([{ title: 'Director', notes: 'Job title: Buyer' }]);
});

test('a dismissed pair leaves the review list', async () => {
  await openPair();

  await press('These aren’t duplicates');

  expect(await screen.findByRole('heading', { name: 'No duplicates to review' })).toBeOnTheScreen();
});

test('showing more pairs keeps the earlier ones', async () => {
  const contacts = Array.from({ length: 31 }, (_item, index) => ({
    lastName: `Adams ${index}`,
    email: `adams${index}@northwind.example`,
  }));
  await openContacts([...contacts, ...contacts]);
  await chooseMenuItem('More actions', 'Find duplicates');

  await press('Show more pairs');

  await waitFor(() => expect(screen.getAllByText(/^Same email/)).toHaveLength(31));
});

test('the review does not offer Organizations while that area is hidden', async () => {
  await renderApp({ database: 'sample', preferences: { hiddenAreas: ['organizations'] } });
  await openArea('Contacts');

  await chooseMenuItem('More actions', 'Find duplicates');

  await screen.findByRole('heading', { name: 'No duplicates to review' });
  expect(screen.queryByRole('radio', { name: 'Organizations' })).not.toBeOnTheScreen();
});

test('the comparison names a keep-in-touch interval', async () => {
  await openContacts([MAYA, { ...MAYA, followUpIntervalDays: 30 }]);
  await chooseMenuItem('More actions', 'Find duplicates');

  await press(/^Maya Okafor, Same/);

  expect(await screen.findByText('Every month')).toBeOnTheScreen();
});
