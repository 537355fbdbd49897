import { openTestDatabase } from '../../test/support/testStore';
import { sql } from '../storage/sql';
import {
  compactIfRequested,
  compactInForeground,
  MAX_DEFERRAL_MILLISECONDS,
  MAX_FOREGROUND_FILE_BYTES,
  requestCompaction,
} from './compaction';
import { runTransaction } from './transaction';

/** Returns a store that has a requested compaction and `freeByteCount` bytes in free pages. */
async function openUncompactedStore(freeByteCount) {
  const { store, clock } = await openTestDatabase();
  await store.sql.query(sql`CREATE TABLE filler AS SELECT zeroblob(${freeByteCount}) AS bytes`);
  await store.sql.query(sql`DROP TABLE filler`);
  await runTransaction(store, requestCompaction);
  const isCompacted = async () =>
    (await store.sql.query(sql`PRAGMA freelist_count`))[0].freelist_count === 0;
  return { store, clock, isCompacted };
}

test('a small file is compacted in the foreground', async () => {
  const { store, isCompacted } = await openUncompactedStore(100_000);

  await compactInForeground(store);

  expect(await isCompacted()).toBe(true);
});

test('a large file is not compacted in the foreground', async () => {
  const { store, isCompacted } = await openUncompactedStore(MAX_FOREGROUND_FILE_BYTES);

  await compactInForeground(store);

  expect(await isCompacted()).toBe(false);
});

test('a large file is compacted on request', async () => {
  const { store, isCompacted } = await openUncompactedStore(MAX_FOREGROUND_FILE_BYTES);

  await compactIfRequested(store);

  expect(await isCompacted()).toBe(true);
});

test('later requests do not extend the deferral of a large file', async () => {
  const { store, clock, isCompacted } = await openUncompactedStore(MAX_FOREGROUND_FILE_BYTES);
  clock.advance(MAX_DEFERRAL_MILLISECONDS);
  await runTransaction(store, requestCompaction);

  await compactInForeground(store);

  expect(await isCompacted()).toBe(true);
});
