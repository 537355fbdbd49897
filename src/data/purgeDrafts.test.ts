import { createMemoryKeyValueStore } from '../../test/fakes/system';
import { openTestDatabase } from '../../test/support/testStore';
import { deleteRecords } from './deletion';
import { getFormDrafts, setFormDraft } from './formDrafts';
import { STORED_PENDING_CALL_LOG } from './pendingCallLog';
import { purgeLocally, RETENTION_MILLISECONDS } from './purge';
import { purgeDrafts } from './purgeDrafts';
import { getStoredValue, setStoredValue } from './storedValue';

/** Returns a database with the drafts of a stored contact and of a new one, and a pending call log. */
async function openDatabaseWithDrafts() {
  const { store, clock, databaseId, createRecord } = await openTestDatabase();
  const keyValueStore = createMemoryKeyValueStore();
  const { id: contactId } = await createRecord('contact', { firstName: 'Maya' });
  for (const recordId of [contactId, 'new-contact']) {
    const draft = { databaseId, entityType: 'contact', recordId, edits: { notes: 'Private' } };
    setFormDraft(keyValueStore, recordId, draft);
  }
  setStoredValue(keyValueStore, STORED_PENDING_CALL_LOG, {
    databaseId,
    draftId: 'new-entry',
    initialValues: { subject: 'Call with Maya' },
  });
  async function deleteAndPurge(entityType, id, elapsedMilliseconds = RETENTION_MILLISECONDS) {
    await deleteRecords(store, { entityType, databaseId, ids: [id] });
    clock.advance(elapsedMilliseconds);
    await purgeLocally(store);
    await purgeDrafts(store, keyValueStore);
  }
  return { keyValueStore, databaseId, contactId, deleteAndPurge };
}

test("a purged record's draft is removed, and no other", async () => {
  const { keyValueStore, contactId, deleteAndPurge } = await openDatabaseWithDrafts();

  await deleteAndPurge('contact', contactId);

  expect(getFormDrafts(keyValueStore)).toMatchObject([{ recordId: 'new-contact' }]);
});

test("a purged database's drafts and pending call log are removed", async () => {
  const { keyValueStore, databaseId, deleteAndPurge } = await openDatabaseWithDrafts();

  await deleteAndPurge('database', databaseId);

  expect(getFormDrafts(keyValueStore)).toEqual([]);
  expect(getStoredValue(keyValueStore, STORED_PENDING_CALL_LOG)).toBeNull();
});

test('a restorable database keeps its drafts', async () => {
  const { keyValueStore, databaseId, deleteAndPurge } = await openDatabaseWithDrafts();

  await deleteAndPurge('database', databaseId, RETENTION_MILLISECONDS - 1);

  expect(getFormDrafts(keyValueStore)).toHaveLength(2);
});
