import { openTestStore } from '../../test/support/testStore';
import { compactFile } from './compactFile';
import { sql } from './sql';

test('compaction is postponed while a temporary table exists, and keeps the table', async () => {
  const store = await openTestStore();
  await store.sql.query(sql`CREATE TEMP TABLE saved AS SELECT 1 AS value`);

  expect(await compactFile(store.sql)).toBe(false);
  expect(await store.sql.query(sql`SELECT value FROM saved`)).toEqual([{ value: 1 }]);
});
