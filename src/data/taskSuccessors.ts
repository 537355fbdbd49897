import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { v5 as createNameBasedId } from 'uuid';
import { buildCreateChange, buildUpdateChange, type Change } from '../domain/changes';
import { formatIsoDate } from '../domain/dates';
import type { RecordOf } from '../domain/records';
import { getNextDueAt, type Recurrence } from '../domain/recurrence';
import { buildFieldSql } from '../storage/compileQuery';
import { getDocumentsById } from '../storage/documentTable';
import { sql } from '../storage/sql';
import { applyChanges } from './commitChanges';
import { buildScopeSql } from './recordQuery';
import type { Store } from './store';
import { runTransaction, type Reader, type Transaction } from './transaction';

type Task = RecordOf<'task'>;

/** Part of the sync format: every device and app version must derive the same successor ids. */
const SUCCESSOR_ID_NAMESPACE = '6f1c2a0e-8b7d-4c55-9e3a-51d0b7a4c9f2';

const INHERITED_FIELDS = [
  'title',
  'priority',
  'contactId',
  'organizationId',
  'opportunityId',
  'caseId',
  'notes',
  'recurrence',
  'tags',
] as const;

const RESTORATION = { deletedAt: null, deletionBatchId: null };

/** Returns the id of the task that follows `predecessorId`, and the stored task if there is one. */
export async function findSuccessor(
  reader: Reader,
  predecessorId: string,
): Promise<{ id: string; stored: Task | undefined }> {
  // A purged id can never hold a record again, so the next generation takes its place.
  for (let generation = 0; ; generation += 1) {
    const id = createNameBasedId(`${predecessorId}/${generation}`, SUCCESSOR_ID_NAMESPACE);
    const [stored] = await getDocumentsById<Task & { _deleted: boolean }>(reader.sql, 'task', [id]);
    if (!stored?._deleted) return { id, stored };
  }
}

/** Returns the change that creates or restores the successor of `task`, or null if it exists. */
export async function buildSuccessorChange(
  transaction: Transaction,
  task: Task,
  recurrence: Recurrence,
): Promise<Change | null> {
  const { id, stored } = await findSuccessor(transaction, task.id);
  const values = {
    ...pick(task, INHERITED_FIELDS),
    dueAt: getNextDueAt(recurrence, task.dueAt, formatIsoDate(transaction.now)),
  };
  if (!stored) {
    const createdAt = new Date(Date.parse(task.createdAt) + 1).toISOString();
    const identity = { id, databaseId: task.databaseId, createdAt };
    return buildCreateChange('task', identity, { ...values, custom: task.custom });
  }
  if (stored.deletedAt === null) return null;
  const uneditedValues = pickBy(values, (_value, name) => !(name in stored.fieldTimestamps));
  return buildUpdateChange('task', id, { ...uneditedValues, ...RESTORATION });
}

/**
 * Returns the edit that deletes a successor because its predecessor was reopened. Its
 * `deletionBatchId` is `predecessorId`, which distinguishes it from a deletion by the user.
 */
export function buildRetraction(predecessorId: string, now: Date) {
  return { deletedAt: now.toISOString(), deletionBatchId: predecessorId };
}

async function findOutdatedRetractionIds(reader: Reader, databaseId: string): Promise<string[]> {
  const rows = await reader.sql.query<{ id: string }>(sql`
    SELECT successor.id FROM task AS successor
    CROSS JOIN task AS predecessor
      ON predecessor.id = ${buildFieldSql('deletionBatchId', 'successor')}
    WHERE ${buildFieldSql('_deleted', 'successor')} = 0
      AND ${buildFieldSql('databaseId', 'successor')} = ${databaseId}
      AND ${buildFieldSql('deletedAt', 'successor')} IS NOT NULL
      AND ${buildScopeSql('predecessor', databaseId)}
      AND ${buildFieldSql('status', 'predecessor')} = 'done'
      AND ${buildFieldSql('fieldTimestamps.status', 'predecessor')}
        > ${buildFieldSql('fieldTimestamps.deletedAt', 'successor')}`);
  return rows.map((row) => row.id);
}

/**
 * Restores each retracted successor whose predecessor was completed later on another device. That
 * device had not seen the retraction, so the merge leaves the series without an open task.
 */
export async function restoreRetractedSuccessors(store: Store, databaseId: string): Promise<void> {
  if ((await findOutdatedRetractionIds(store, databaseId)).length === 0) return;
  await runTransaction(store, async (transaction) => {
    const ids = await findOutdatedRetractionIds(transaction, databaseId);
    await applyChanges(
      transaction,
      ids.map((id) => buildUpdateChange('task', id, RESTORATION)),
    );
  });
}
