import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import { buildUpdateChange, type Change } from '../domain/changes';
import type { IsoDate } from '../domain/dates';
import type { RecordOf } from '../domain/records';
import { moveToDate } from '../domain/recurrence';
import { applyChangesInBatches, type ProgressListener } from './batchedChanges';
import { applyChanges, type Commit } from './commitChanges';
import { getRecords } from './readRecords';
import type { Store } from './store';
import { buildRetraction, buildSuccessorChange, findSuccessor } from './taskSuccessors';
import { runTransaction } from './transaction';

/** Completes the open tasks among `ids`, and adds the successor of each one that repeats. */
export function completeTasks(
  store: Store,
  databaseId: string,
  ids: readonly string[],
  onProgress?: ProgressListener,
): Promise<Commit> {
  return runTransaction(store, async (transaction) => {
    const tasks = await getRecords(transaction, 'task', databaseId, ids);
    const changes: Change[] = [];
    const predecessorIdsBySuccessorId = new Map<string, string>();
    for (const task of tasks.filter(({ status }) => status === 'open')) {
      changes.push(buildUpdateChange('task', task.id, { status: 'done' }));
      const successorChange =
        task.recurrence && (await buildSuccessorChange(transaction, task, task.recurrence));
      if (!successorChange) continue;
      changes.push(successorChange);
      predecessorIdsBySuccessorId.set(successorChange.id, task.id);
    }

    const commit = await applyChangesInBatches(transaction, changes, onProgress);
    const undoChanges = commit.undoChanges.map((change) => {
      const predecessorId = predecessorIdsBySuccessorId.get(change.id);
      if (!predecessorId) return change;
      return { ...change, edit: buildRetraction(predecessorId, transaction.now) };
    });
    return { undoChanges };
  });
}

function isUnedited(task: RecordOf<'task'>): boolean {
  return isEmpty(omit(task.fieldTimestamps, 'deletedAt', 'deletionBatchId'));
}

/** Reopens a done task, and deletes its successor unless the user has edited or completed that. */
export function reopenTask(store: Store, id: string): Promise<Commit> {
  return runTransaction(store, async (transaction) => {
    const changes = [buildUpdateChange('task', id, { status: 'open' })];
    const { stored: successor } = await findSuccessor(transaction, id);
    if (successor?.deletedAt === null && isUnedited(successor))
      changes.push(buildUpdateChange('task', successor.id, buildRetraction(id, transaction.now)));
    return applyChanges(transaction, changes);
  });
}

/** Moves the tasks with `ids` to `date`. A timed task keeps its time, and a series its anchor. */
export function snoozeTasks(
  store: Store,
  databaseId: string,
  ids: readonly string[],
  date: IsoDate,
): Promise<Commit> {
  return runTransaction(store, async (transaction) => {
    const tasks = await getRecords(transaction, 'task', databaseId, ids);
    return applyChanges(
      transaction,
      tasks.map(({ id, dueAt }) =>
        buildUpdateChange('task', id, { dueAt: moveToDate(dueAt, date) }),
      ),
    );
  });
}
