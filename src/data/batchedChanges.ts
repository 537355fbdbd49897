import type { Change, UpdateChange } from '../domain/changes';
import { applyChanges, type Commit } from './commitChanges';
import type { Store } from './store';
import { runTransaction, type Transaction } from './transaction';

/** The number of changes between two progress reports. */
export const CHANGE_BATCH_SIZE = 250;

export interface WriteProgress {
  completedCount: number;
  totalCount: number;
}

/** Awaited before each batch, inside the transaction. A rejection rolls the transaction back. */
export type ProgressListener = (progress: WriteProgress) => Promise<void>;

/** Yields the commit of each batch of `changes`, for a caller that need not keep them. */
export async function* iterateBatchCommits(
  transaction: Transaction,
  changes: readonly Change[],
  onProgress?: ProgressListener,
): AsyncGenerator<Commit> {
  // Undo deletes the records that every batch created under one id, so they are restored together.
  const deletionBatchId = transaction.createId();
  const batchTransaction = { ...transaction, createId: () => deletionBatchId };
  for (let start = 0; start < changes.length; start += CHANGE_BATCH_SIZE) {
    await onProgress?.({ completedCount: start, totalCount: changes.length });
    yield applyChanges(batchTransaction, changes.slice(start, start + CHANGE_BATCH_SIZE));
  }
}

/** Like `applyChanges`, for any number of `changes`. */
export async function applyChangesInBatches(
  transaction: Transaction,
  changes: readonly Change[],
  onProgress?: ProgressListener,
): Promise<Commit> {
  const undoBatches: UpdateChange[][] = [];
  for await (const commit of iterateBatchCommits(transaction, changes, onProgress))
    undoBatches.push(commit.undoChanges);
  return { undoChanges: undoBatches.reverse().flat() };
}

/** Like `commitChanges`, for any number of `changes`. The batches share one transaction. */
export function commitChangesInBatches(
  store: Store,
  changes: readonly Change[],
  onProgress?: ProgressListener,
): Promise<Commit> {
  return runTransaction(store, (transaction) =>
    applyChangesInBatches(transaction, changes, onProgress),
  );
}
