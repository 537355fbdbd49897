import { screen } from '@testing-library/react-native';
import { openArea, press, renderApp } from '../../../test/support/renderApp';
import { commitChanges } from '../../data/commitChanges';
import { mergeDuplicates } from '../../data/mergeDuplicates';
import { saveMailDraft } from './mailDrafts';

/** Opens Mail after merging Bob, the recipient of a draft, into Robert. */
async function openMailAfterMerge({ isUndone = false } = {}) {
  await renderApp({
    async arrange({ store, databaseId, createRecord }, { keyValueStore }) {
      const kept = await createRecord('contact', { firstName: 'Robert', email: 'r@work.example' });
      const removed = await createRecord('contact', { firstName: 'Bob', email: 'b@home.example' });
      saveMailDraft(keyValueStore, {
        id: 'draft',
        databaseId,
        contactId: removed.id,
        address: null,
        subject: 'Quote',
        body: '',
        updatedAt: '2027-01-11T18:00:00.000Z',
      });
      const { undoChanges } = await mergeDuplicates(store, {
        entityType: 'contact',
        databaseId,
        keptId: kept.id,
        removedId: removed.id,
        removedChosenPaths: [],
      });
      if (isUndone) await commitChanges(store, undoChanges);
    },
  });
  await openArea('Mail');
}

test('a draft to a merged contact is listed under the kept one', async () => {
  await openMailAfterMerge();

  expect(await screen.findByRole('button', { name: /^Draft, Robert, Quote/ })).toBeOnTheScreen();
});

test('a draft to a merged contact keeps its address', async () => {
  await openMailAfterMerge();

  await press(/^Draft, Robert/);

  expect(await screen.findByRole('radio', { name: 'b@home.example' })).toBeChecked();
});

test('undoing a merge restores the recipient of a draft', async () => {
  await openMailAfterMerge({ isUndone: true });

  expect(await screen.findByRole('button', { name: /^Draft, Bob, Quote/ })).toBeOnTheScreen();
});
