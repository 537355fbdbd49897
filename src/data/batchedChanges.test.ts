import times from 'lodash/times';
import { openTestDatabase } from '../../test/support/testStore';
import { buildCreateChange, buildUpdateChange } from '../domain/changes';
import { CHANGE_BATCH_SIZE, commitChangesInBatches } from './batchedChanges';
import { findRecordBatches } from './deletionBatches';
import { countRecords } from './readRecords';

const TOTAL_COUNT = CHANGE_BATCH_SIZE + 1;

function buildTaskChanges({ store, databaseId }) {
  return times(TOTAL_COUNT, () =>
    buildCreateChange('task', { id: store.createId(), databaseId }, { title: 'Call' }),
  );
}

test('progress is reported before each batch', async () => {
  const database = await openTestDatabase();
  const onProgress = jest.fn();

  await commitChangesInBatches(database.store, buildTaskChanges(database), onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([
    { completedCount: 0, totalCount: TOTAL_COUNT },
    { completedCount: CHANGE_BATCH_SIZE, totalCount: TOTAL_COUNT },
  ]);
});

test('a listener that rejects rolls back the earlier batches', async () => {
  const database = await openTestDatabase();
  const { store, databaseId } = database;
  const onProgress = jest
    .fn()
    .mockResolvedValueOnce(undefined)
    .mockRejectedValue(new Error('Stop'));

  const commit = commitChangesInBatches(store, buildTaskChanges(database), onProgress);

  await expect(commit).rejects.toThrow('Stop');
  expect(await countRecords(store, { entityType: 'task', databaseId })).toBe(0);
});

test('Undo deletes the records that several batches created as one deletion batch', async () => {
  const database = await openTestDatabase();
  const { store, databaseId } = database;
  const { undoChanges } = await commitChangesInBatches(store, buildTaskChanges(database));

  await commitChangesInBatches(store, undoChanges);

  expect(await findRecordBatches(store, databaseId, 10)).toHaveLength(1);
});

test('Undo reverts a field that several batches changed', async () => {
  const { store, createRecord, getStoredRecord } = await openTestDatabase();
  const { id } = await createRecord('task', { title: 'Original' });
  const changes = times(TOTAL_COUNT, (index) =>
    buildUpdateChange('task', id, { title: `Edit ${index}` }),
  );
  const { undoChanges } = await commitChangesInBatches(store, changes);

  await commitChangesInBatches(store, undoChanges);

  expect(await getStoredRecord('task', id)).toMatchObject({ title: 'Original' });
});
