import { act, screen, waitFor } from '@testing-library/react-native';
import { openArea, renderApp } from '../../../test/support/renderApp';
import { deleteRecords } from '../../data/deletion';
import { purgeLocally, RETENTION_MILLISECONDS } from '../../data/purge';
import { getMailDrafts, saveMailDraft } from './mailDrafts';

const DRAFT = {
  id: 'draft',
  address: 'maya@northwind.example',
  subject: 'Quote',
  body: '',
  updatedAt: '2027-01-11T18:00:00.000Z',
};

const renderWithDeletedRecipient = () =>
  renderApp({
    async arrange({ store, databaseId, createRecord }, { keyValueStore }) {
      const { id } = await createRecord('contact', { firstName: 'Maya', email: DRAFT.address });
      saveMailDraft(keyValueStore, { ...DRAFT, databaseId, contactId: id });
      await deleteRecords(store, { entityType: 'contact', databaseId, ids: [id] });
    },
  });

test('the drafts of a purged database are erased', async () => {
  const { services } = await renderApp({
    arrange: (_database, { keyValueStore }) =>
      saveMailDraft(keyValueStore, { ...DRAFT, databaseId: 'purged', contactId: null }),
  });

  await waitFor(() => expect(getMailDrafts(services.keyValueStore)).toEqual([]));
});

test('a draft to a purged contact keeps its text and loses the address', async () => {
  const { services, getDatabase } = await renderWithDeletedRecipient();
  const { store } = await getDatabase();

  services.clock.advance(RETENTION_MILLISECONDS);
  await act(() => purgeLocally(store));

  await waitFor(() =>
    expect(getMailDrafts(services.keyValueStore)).toMatchObject([
      { subject: 'Quote', contactId: null, address: null },
    ]),
  );
});

test('a draft to a restorable contact keeps the address', async () => {
  const { services } = await renderWithDeletedRecipient();

  await openArea('Mail');

  await screen.findByRole('button', { name: /^Draft, No recipient/ });
  expect(getMailDrafts(services.keyValueStore)).toMatchObject([{ address: DRAFT.address }]);
});
