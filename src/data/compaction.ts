import { millisecondsInWeek } from 'date-fns/constants';
import { compactFile } from '../storage/compactFile';
import { sql } from '../storage/sql';
import { getMetadata, setMetadata } from './metadata';
import type { Store } from './store';
import type { Transaction } from './transaction';

/** Holds the ISO instant of the first erasure since the last compaction. */
const REQUESTED_AT_KEY = 'compactionRequestedAt';

/** Compaction blocks every query, for a time that grows with the size of the file. */
export const MAX_FOREGROUND_FILE_BYTES = 20_000_000;
/** On a Mac the app can stay in the foreground indefinitely. */
export const MAX_DEFERRAL_MILLISECONDS = millisecondsInWeek;

export async function requestCompaction(transaction: Transaction): Promise<void> {
  if ((await getMetadata(transaction.sql, REQUESTED_AT_KEY)) === null)
    await setMetadata(transaction.sql, REQUESTED_AT_KEY, transaction.now.toISOString());
}

/** Rewrites the SQLite file if content was erased since the last compaction. */
export async function compactIfRequested(store: Store): Promise<void> {
  if ((await getMetadata(store.sql, REQUESTED_AT_KEY)) === null) return;
  if (await compactFile(store.sql)) await setMetadata(store.sql, REQUESTED_AT_KEY, null);
}

/** Like `compactIfRequested`, but leaves a large file for the background until it is overdue. */
export async function compactInForeground(store: Store): Promise<void> {
  const requestedAt = await getMetadata(store.sql, REQUESTED_AT_KEY);
  if (requestedAt === null) return;
  const [file] = await store.sql.query<{ byteCount: number }>(
    sql`SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size`,
  );
  const isSmall = (file?.byteCount ?? 0) <= MAX_FOREGROUND_FILE_BYTES;
  const deferralMilliseconds = store.clock.getNow().getTime() - Date.parse(requestedAt);
  if (isSmall || deferralMilliseconds >= MAX_DEFERRAL_MILLISECONDS) await compactIfRequested(store);
}
