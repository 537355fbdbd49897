import {
  commitChangesInBatches,
  iterateBatchCommits,
  type ProgressListener,
} from '../data/batchedChanges';
import { applyChanges } from '../data/commitChanges';
import { buildDatabaseChange } from '../data/databases';
import { deleteRecords } from '../data/deletion';
import type { Store } from '../data/store';
import { runTransaction, type Transaction } from '../data/transaction';
import type { Change } from '../domain/changes';
import { buildOverwrittenTextCopies } from '../sync/commitEdit';
import { yieldToEventLoop, type JobControl } from './job';
import type { ImportDestination, ImportPlan } from './planning/importPlan';

export interface CompletedImport {
  destination: ImportDestination;
  /** Empty for an import into a new database, whose Undo deletes that database. */
  undoChanges: Change[];
}

function createProgressListener(control: JobControl): ProgressListener {
  return ({ completedCount, totalCount }) => yieldToEventLoop(control, completedCount / totalCount);
}

/** Long text that synced in after the plan was made, and that the plan replaces, becomes a conflicted copy. */
async function keepSyncedText(transaction: Transaction, plan: ImportPlan): Promise<void> {
  const copies: Change[] = [];
  for (const change of plan.changes) {
    const baseValues = plan.baseValuesById.get(change.id);
    if (change.kind === 'update' && baseValues)
      copies.push(...(await buildOverwrittenTextCopies(transaction, change, baseValues)));
  }
  await applyChanges(transaction, copies);
}

/** Writes all of `plan` in one transaction. A cancellation, error or crash writes none of it. */
export function runImport(
  store: Store,
  plan: ImportPlan,
  control: JobControl = {},
): Promise<CompletedImport> {
  const { destination } = plan;
  return runTransaction(store, async (transaction) => {
    if (destination.newDatabase)
      await applyChanges(transaction, [
        buildDatabaseChange(destination.databaseId, destination.newDatabase),
      ]);
    await keepSyncedText(transaction, plan);
    const undoBatches: Change[][] = [];
    const commits = iterateBatchCommits(transaction, plan.changes, createProgressListener(control));
    for await (const { undoChanges } of commits)
      if (!destination.newDatabase) undoBatches.push(undoChanges);
    return { destination, undoChanges: undoBatches.reverse().flat() };
  });
}

/** Deletes what the import created, and reverts each field that still holds the imported value. */
export async function undoImport(
  store: Store,
  { destination: { databaseId, newDatabase }, undoChanges }: CompletedImport,
  control: JobControl = {},
): Promise<void> {
  if (newDatabase) {
    await deleteRecords(store, { entityType: 'database', databaseId, ids: [databaseId] });
    return;
  }
  await commitChangesInBatches(store, undoChanges, createProgressListener(control));
}
