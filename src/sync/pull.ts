import chunk from 'lodash/chunk';
import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import type { Store } from '../data/store';
import { runTransaction } from '../data/transaction';
import type { ChangePage } from '../services/cloudStore';
import { applyCloudRecords } from './applyCloudRecords';
import type { CloudSession } from './cloudSession';
import { getSyncState, updateSyncState } from './syncState';

const PAGE_SIZE = 200;
const MIN_RECORDS_PER_COMMIT = 1000;
/** Bounds the time for which a commit blocks queries. */
const MAX_RECORDS_PER_COMMIT = 5000;
const COMMIT_SIZE_FRACTION = 0.05;

/** A commit rewrites pages throughout the indexes, so its size grows with `storedCount`. */
function getRecordsPerCommit(storedCount: number): number {
  return clamp(storedCount * COMMIT_SIZE_FRACTION, MIN_RECORDS_PER_COMMIT, MAX_RECORDS_PER_COMMIT);
}

function countRecords(pages: readonly ChangePage[]): number {
  return sumBy(pages, (page) => page.items.length);
}

/** Merges `pages` in one transaction, together with the token of the last one. */
async function storePages(store: Store, pages: readonly ChangePage[]): Promise<void> {
  const lastPage = pages.at(-1);
  if (!lastPage) return;
  await runTransaction(store, async (transaction) => {
    for (const page of pages) await applyCloudRecords(transaction, page);
    await updateSyncState(transaction.sql, {
      changeToken: lastPage.changeToken,
      ...(!lastPage.hasMore && { hasCompletedDownload: true }),
    });
  });
}

/** Merges every change since the stored token. A failed request keeps the pages before it. */
export async function pullChanges(
  store: Store,
  cloud: CloudSession,
  onPage?: (recordCount: number) => void,
): Promise<void> {
  let { changeToken } = await getSyncState(store.sql);
  let hasMore = true;
  let storedCount = 0;
  while (hasMore) {
    const pages: ChangePage[] = [];
    try {
      while (hasMore && countRecords(pages) < getRecordsPerCommit(storedCount)) {
        const page = await cloud.fetchChanges(changeToken, PAGE_SIZE);
        pages.push(page);
        onPage?.(page.items.length);
        ({ changeToken, hasMore } = page);
      }
    } finally {
      await storePages(store, pages);
    }
    storedCount += countRecords(pages);
  }
}

/** Merges the cloud's current versions of `ids`. */
export async function pullRecords(
  store: Store,
  cloud: CloudSession,
  ids: readonly string[],
): Promise<void> {
  for (const pageIds of chunk(ids, PAGE_SIZE)) {
    const results = await cloud.fetchRecords(pageIds);
    await runTransaction(store, (transaction) => applyCloudRecords(transaction, results));
  }
}
