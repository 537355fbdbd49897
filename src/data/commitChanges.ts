import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import { applyCreate, applyUpdate, getFieldValue } from '../domain/applyChange';
import type { Change, UpdateChange } from '../domain/changes';
import type { EntityType } from '../domain/entityTypes';
import type { AnyRecord } from '../domain/records';
import { getDocumentsById } from '../storage/documentTable';
import { enqueueLocalWrites } from './outbox';
import type { Store } from './store';
import { runTransaction, type RecordWrite, type Transaction } from './transaction';

/** The number of records that one SQL statement writes. */
const BATCH_SIZE = 1000;
const NOT_DELETED = { deletedAt: null };

export interface Commit {
  /** Committing these reverts each field that still holds the value that this commit wrote. */
  undoChanges: UpdateChange[];
}

export class RecordNotFoundError extends Error {
  constructor(entityType: EntityType, id: string) {
    super(`No ${entityType} has id ${id}`);
  }
}

function pickValues(record: AnyRecord, paths: string[]): Record<string, unknown> {
  return Object.fromEntries(paths.map((path) => [path, getFieldValue(record, path)]));
}

/** Returns the result of `change` and its inverse, or null if it has no effect. */
function applyChange(
  change: Change,
  current: AnyRecord | undefined,
  now: Date,
  undoDeletion: Record<string, string>,
) {
  const { entityType, id } = change;
  if (change.kind === 'create') {
    // Creating is idempotent, so a retried save or a derived id never overwrites a record.
    if (current) return null;
    const undoChange: UpdateChange = {
      kind: 'update',
      entityType,
      id,
      edit: undoDeletion,
      expectedValues: NOT_DELETED,
    };
    return { record: applyCreate(change, now), undoChange };
  }
  if (!current || current._deleted) {
    if (change.expectedValues) return null;
    throw new RecordNotFoundError(entityType, id);
  }
  const { record, changedPaths } = applyUpdate(current, change, now);
  if (changedPaths.length === 0) return null;
  const undoChange: UpdateChange = {
    kind: 'update',
    entityType,
    id,
    edit: pickValues(current, changedPaths),
    expectedValues: pickValues(record, changedPaths),
  };
  return { record, undoChange };
}

async function applyBatch(
  transaction: Transaction,
  entityType: EntityType,
  changes: Change[],
  undoDeletion: Record<string, string>,
): Promise<UpdateChange[]> {
  const storedRecords = await getDocumentsById<AnyRecord>(
    transaction.sql,
    entityType,
    changes.map((change) => change.id),
  );
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));
  const writesById = new Map<string, RecordWrite>();
  const undoChanges: UpdateChange[] = [];
  for (const change of changes) {
    const previous = storedById.get(change.id);
    const result = applyChange(
      change,
      writesById.get(change.id)?.record ?? previous,
      transaction.now,
      undoDeletion,
    );
    if (!result) continue;
    writesById.set(change.id, { record: result.record, previous: previous ?? null });
    undoChanges.push(result.undoChange);
  }
  const writes = [...writesById.values()];
  if (writes.length > 0) {
    await transaction.writeRecords(entityType, writes);
    await enqueueLocalWrites(transaction.sql, entityType, writes);
  }
  return undoChanges;
}

/**
 * Validates, stamps and stores `changes` with their search entries and outbox rows. For a command
 * that reads before it writes, or that writes in several steps.
 */
export async function applyChanges(
  transaction: Transaction,
  changes: readonly Change[],
): Promise<Commit> {
  const undoDeletion = {
    deletedAt: transaction.now.toISOString(),
    deletionBatchId: transaction.createId(),
  };
  const undoBatches: UpdateChange[][] = [];
  for (const [entityType, entityChanges] of Object.entries(
    groupBy(changes, (change) => change.entityType),
  )) {
    for (const batch of chunk(entityChanges, BATCH_SIZE)) {
      undoBatches.push(
        await applyBatch(transaction, entityType as EntityType, batch, undoDeletion),
      );
    }
  }
  return { undoChanges: undoBatches.flat().reverse() };
}

/** The write path: applies all of `changes` in one transaction, or none of them. */
export function commitChanges(store: Store, changes: readonly Change[]): Promise<Commit> {
  return runTransaction(store, (transaction) => applyChanges(transaction, changes));
}

/** Reverts `commit` as a newly stamped edit. The records that it created are soft-deleted. */
export function undoCommit(store: Store, commit: Commit): Promise<Commit> {
  return commitChanges(store, commit.undoChanges);
}
