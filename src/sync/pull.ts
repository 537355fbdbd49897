import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import type { Store } from '../data/store';
import { runTransaction } from '../data/transaction';
import type { ChangePage } from '../services/cloudStore';
import { applyCloudRecords } from './applyCloudRecords';
import type { CloudSession } from './cloudSession';
import { getSyncState, updateSyncState } from './syncState';

const PAGE_SIZE = 200;
/** A commit rewrites about as many index pages for one page of records as for several. */
const RECORDS_PER_COMMIT = 1000;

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
  while (hasMore) {
    const pages: ChangePage[] = [];
    try {
      while (hasMore && countRecords(pages) < RECORDS_PER_COMMIT) {
        const page = await cloud.fetchChanges(changeToken, PAGE_SIZE);
        pages.push(page);
        onPage?.(page.items.length);
        ({ changeToken, hasMore } = page);
      }
    } finally {
      await storePages(store, pages);
    }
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
