import { openTestDatabase } from '../../test/support/testStore';
import { sql } from '../storage/sql';
import { listRowIdRanges, selectRowIds } from './rowIds';

async function openStoreWithTasks(taskCount) {
  const { store, createRecord } = await openTestDatabase();
  for (let index = 0; index < taskCount; index += 1) await createRecord('task', { title: 'Call' });
  return store;
}

test('row ids are in ascending numeric order, whatever the order of the source', async () => {
  const store = await openStoreWithTasks(10);
  const source = sql`FROM (SELECT rowId FROM task WHERE rowId > 7 ORDER BY rowId DESC)`;

  expect(await selectRowIds(store.sql, source)).toEqual([8, 9, 10]);
});

test.each([
  [0, []],
  [2, [[1, 2]]],
  [
    3,
    [
      [1, 2],
      [3, 3],
    ],
  ],
])('ranges of 2 cover each of %i rows once', async (taskCount, expectedBounds) => {
  const store = await openStoreWithTasks(taskCount);

  const ranges = await listRowIdRanges(store.sql, 'task', 2);

  expect(ranges.map(({ parameters }) => parameters)).toEqual(expectedBounds);
});
