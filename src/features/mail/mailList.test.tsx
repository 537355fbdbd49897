import { screen } from '@testing-library/react-native';
import {
  openArea,
  performRowAction,
  press,
  renderApp,
  searchInHeader,
} from '../../../test/support/renderApp';
import { addDatabase } from '../../../test/support/testStore';
import { saveMailDraft } from './mailDrafts';

const DRAFT = {
  id: 'draft',
  contactId: null,
  address: null,
  subject: 'Quote',
  body: '',
  updatedAt: '2027-01-11T18:00:00.000Z',
};

const renderWithDraft = () =>
  renderApp({
    arrange: ({ databaseId }, { keyValueStore }) =>
      saveMailDraft(keyValueStore, { ...DRAFT, databaseId }),
  });

test('lists logged emails and no other history', async () => {
  await renderApp({ database: 'sample' });

  await openArea('Mail');

  await screen.findByRole('button', { name: /^Maya Okafor, Proposal sent/ });
  expect(screen.queryByRole('button', { name: /Pricing call/ })).not.toBeOnTheScreen();
});

test('omits the drafts of another database', async () => {
  await renderApp({
    async arrange({ store }, { keyValueStore }) {
      const { databaseId } = await addDatabase(store, 'Support');
      saveMailDraft(keyValueStore, { ...DRAFT, databaseId });
    },
  });

  await openArea('Mail');

  expect(await screen.findByRole('heading', { name: 'No emails yet' })).toBeOnTheScreen();
});

test('Undo restores a deleted draft', async () => {
  await renderWithDraft();
  await openArea('Mail');
  await performRowAction(/^Draft, /, 'Delete');
  await press('Delete');
  await screen.findByRole('heading', { name: 'No emails yet' });

  await press('Undo');

  expect(await screen.findByRole('button', { name: /^Draft, / })).toBeOnTheScreen();
});

describe('search', () => {
  async function addTwoDrafts({ createRecord, databaseId }, { keyValueStore }) {
    const { id: organizationId } = await createRecord('organization', { name: 'Halden Marine' });
    const { id: contactId } = await createRecord('contact', { firstName: 'Søren', organizationId });
    saveMailDraft(keyValueStore, { ...DRAFT, databaseId, contactId, body: 'The service plan' });
    saveMailDraft(keyValueStore, { ...DRAFT, databaseId, id: 'other', subject: 'Invoice' });
  }

  async function searchMail(searchText, preferences = {}) {
    await renderApp({ arrange: addTwoDrafts, preferences });
    await openArea('Mail');
    await screen.findAllByRole('button', { name: /^Draft, / });
    await searchInHeader(searchText);
  }

  const getDraftLabels = () =>
    screen.getAllByRole('button', { name: /^Draft, / }).map((row) => row.props.accessibilityLabel);

  test.each([
    ['subject', 'quo'],
    ['body', 'service'],
    ['recipient', 'soren'],
    ['organization', 'halden'],
  ])('finds a draft by its %s', async (_field, searchText) => {
    await searchMail(searchText);

    expect(getDraftLabels()).toEqual([expect.stringMatching(/^Draft, Søren, Quote/)]);
  });

  test('finds a draft with History hidden', async () => {
    await searchMail('invoice', { hiddenAreas: ['history'] });

    expect(getDraftLabels()).toEqual([expect.stringMatching(/^Draft, No recipient, Invoice/)]);
  });

  test('says when neither a draft nor a logged email matches', async () => {
    await searchMail('zebra');

    expect(await screen.findByRole('heading', { name: 'No results' })).toBeOnTheScreen();
  });
});
