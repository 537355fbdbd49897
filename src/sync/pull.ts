import chunk from 'lodash/chunk';
import type { Store } from '../data/store';
import { runTransaction } from '../data/transaction';
import { applyCloudRecords } from './applyCloudRecords';
import type { CloudSession } from './cloudSession';
import { getSyncState, updateSyncState } from './syncState';

const PAGE_SIZE = 200;

/** Merges every change since the stored token. A page commits together with its token. */
export async function pullChanges(
  store: Store,
  cloud: CloudSession,
  onPage?: (recordCount: number) => void,
): Promise<void> {
  let { changeToken } = await getSyncState(store.sql);
  for (;;) {
    const page = await cloud.fetchChanges(changeToken, PAGE_SIZE);
    await runTransaction(store, async (transaction) => {
      await applyCloudRecords(transaction, page);
      await updateSyncState(transaction.sql, {
        changeToken: page.changeToken,
        ...(!page.hasMore && { hasCompletedDownload: true }),
      });
    });
    onPage?.(page.items.length);
    if (!page.hasMore) return;
    changeToken = page.changeToken;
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
