import { screen } from '@testing-library/react-native';
import {
  chooseMenuItem,
  fillIn,
  openArea,
  press,
  renderApp,
} from '../../../test/support/renderApp';
import { countRecords } from '../../data/readRecords';

async function openNorthwind(arrangeMore = async (_database, _ids) => undefined) {
  const app = await renderApp({
    arrange: async (database) => {
      const { id: organizationId } = await database.createRecord('organization', {
        name: 'Northwind',
        website: 'northwind.example',
      });
      const { id: contactId } = await database.createRecord('contact', {
        firstName: 'Maya',
        organizationId,
      });
      await database.createRecord('history', { subject: 'Pricing call', contactId });
      await arrangeMore(database, { contactId });
    },
  });
  await openArea('Organizations');
  await press(/^Northwind/);
  return app;
}

async function countContacts(app) {
  return countRecords((await app.getDatabase()).store, {
    entityType: 'contact',
    databaseId: app.databaseId,
  });
}

test('a name is required', async () => {
  await renderApp();
  await openArea('Organizations');
  await press('Add organization');

  await press('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Name is required');
});

test("the timeline includes a contact's entry that has no organization", async () => {
  await openNorthwind();

  expect(await screen.findByRole('button', { name: /^Pricing call/ })).toBeOnTheScreen();
});

test('the timeline leaves out an entry from a former employer', async () => {
  await openNorthwind(async ({ createRecord }, { contactId }) => {
    const { id: organizationId } = await createRecord('organization', { name: 'Halden' });
    await createRecord('history', { subject: 'Old call', contactId, organizationId });
  });

  await screen.findByRole('button', { name: /^Pricing call/ });

  expect(screen.queryByRole('button', { name: /^Old call/ })).not.toBeOnTheScreen();
});

test('adding from a related list fills in the link', async () => {
  await openNorthwind();

  await press('Add contact');
  await fillIn('First name', 'Erin');
  await press('Save');

  expect(await screen.findByRole('button', { name: 'Erin' })).toBeOnTheScreen();
});

test('the website opens over https', async () => {
  const { services } = await openNorthwind();

  await press('Website');

  expect(services.linking.openedUrls).toEqual(['https://northwind.example']);
});

test('the delete question counts the related records', async () => {
  await openNorthwind();

  await chooseMenuItem('Record actions', 'Delete organization');

  expect(await screen.findByText(/linked to 1 contact and 1 history entry/)).toBeOnTheScreen();
});

test.each([
  ['Delete with related records', 0],
  ['Delete without them', 1],
])('"%s" leaves %i contacts', async (choice, expectedCount) => {
  const app = await openNorthwind();

  await chooseMenuItem('Record actions', 'Delete organization');
  await press(choice);

  await screen.findByText('Organization deleted');
  expect(await countContacts(app)).toBe(expectedCount);
});
