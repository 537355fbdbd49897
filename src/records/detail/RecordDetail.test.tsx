import { act, screen } from '@testing-library/react-native';
import { firstValueFrom, Subject } from 'rxjs';
import { fillIn, openArea, press, renderApp } from '../../../test/support/renderApp';

async function openContact({ hiddenAreas = [], arrangeMore = async (_database, _ids) => {} } = {}) {
  await renderApp({
    preferences: { hiddenAreas },
    arrange: async (database) => {
      const { id: organizationId } = await database.createRecord('organization', {
        name: 'Northwind',
      });
      const { id: contactId } = await database.createRecord('contact', {
        firstName: 'Maya',
        organizationId,
      });
      await arrangeMore(database, { contactId, organizationId });
    },
  });
  await openArea('Contacts');
  await press(/^Maya/);
  await screen.findByRole('button', { name: 'Add task' });
}

test('an empty related list has an Add chip instead of a section', async () => {
  await openContact();

  expect(screen.getByRole('button', { name: 'Add case' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Cases' })).not.toBeOnTheScreen();
});

test('the first record of a related list gives it a section', async () => {
  await openContact();

  await press('Add case');
  await fillIn('Subject', 'Leak');
  await press('Save');

  expect(await screen.findByRole('heading', { name: 'Cases' })).toBeOnTheScreen();
});

test('a hidden area has no Add chip', async () => {
  await openContact({ hiddenAreas: ['cases'] });

  expect(screen.queryByRole('button', { name: 'Add case' })).not.toBeOnTheScreen();
});

test('the header does not link to an organization while Organizations is hidden', async () => {
  await openContact({ hiddenAreas: ['organizations'] });

  expect(screen.queryByRole('link', { name: 'Northwind' })).not.toBeOnTheScreen();
});

test('a related list of more than five records opens in full', async () => {
  await openContact({
    arrangeMore: async ({ createRecord }, ids) => {
      for (let index = 0; index < 6; index += 1)
        await createRecord('case', { subject: `Leak ${index}`, ...ids });
    },
  });

  await press('All 6 cases');

  expect(await screen.findByRole('button', { name: 'Remove filter Maya' })).toBeOnTheScreen();
});

test("an organization's timeline names the contact and quotes the entry", async () => {
  await openContact({
    arrangeMore: ({ createRecord }, ids) =>
      createRecord('history', { subject: 'Pricing', body: 'Wants a quote.', ...ids }),
  });

  await press('Northwind', 'link');

  expect(
    await screen.findByRole('button', { name: /^Pricing, Call, Maya · Wants a quote\./ }),
  ).toBeOnTheScreen();
});

test('a detail that a row opens shows its record while a transaction is running', async () => {
  const app = await renderApp({
    arrange: ({ createRecord }) => createRecord('contact', { firstName: 'Maya' }),
  });
  const { store } = await app.getDatabase();
  await openArea('Contacts');
  await screen.findByRole('button', { name: /^Maya/ });
  const commitSignal = new Subject<void>();
  const transaction = store.sql.runTransaction(() => firstValueFrom(commitSignal));

  await press(/^Maya/);
  const heading = screen.queryByRole('heading', { name: 'Maya' });
  commitSignal.next();
  await act(() => transaction);

  expect(heading).toBeOnTheScreen();
});

test('a lower section stays mounted when a save fills the section above it', async () => {
  await openContact({
    arrangeMore: async ({ createRecord }, ids) => {
      for (let index = 0; index < 4; index += 1)
        await createRecord('task', { title: `Call ${index}`, ...ids });
      await createRecord('case', { subject: 'Leak', ...ids });
    },
  });
  const casesHeading = await screen.findByRole('heading', { name: 'Cases' });

  await press('Add task');
  await fillIn('Title', 'Send quote');
  await press('Save');
  await screen.findByRole('button', { name: /^Send quote/ });

  expect(casesHeading).toBeOnTheScreen();
});
