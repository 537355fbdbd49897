import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import type { Observable } from 'rxjs';
import { buildUpdateChange, type Change } from '../domain/changes';
import { ENTITY_TYPES, type EntityType } from '../domain/entityTypes';
import { getRecordTitle, type RecordOf } from '../domain/records';
import {
  buildFieldSql,
  compilePage,
  compileSelector,
  type Selector,
} from '../storage/compileQuery';
import { buildTableSql, selectDocuments } from '../storage/documentTable';
import { sql, type SqlFragment } from '../storage/sql';
import { applyChangesInBatches, type ProgressListener } from './batchedChanges';
import type { Commit } from './commitChanges';
import { observeRead } from './liveQueries';
import { countRecords } from './readRecords';
import type { Store } from './store';
import { runTransaction, type Reader } from './transaction';

/**
 * The entity types that Recently Deleted shows, parents first. A custom field is left out, because
 * its deletion removed its values and only Undo can bring them back.
 */
const LISTED_TYPES = ENTITY_TYPES.filter(
  (entityType) => entityType !== 'database' && entityType !== 'customField',
);

/** Identifies the records that were deleted together. */
export interface DeletionBatchKey {
  databaseId: string;
  deletedAt: string;
  deletionBatchId: string | null;
}

export interface RecordCount {
  entityType: EntityType;
  count: number;
}

export interface DeletionBatch extends DeletionBatchKey {
  /** The record that names the batch, such as the organization of a cascade. */
  subject: { entityType: EntityType; id: string; title: string };
  /** The other records that a restore brings back. */
  otherCounts: RecordCount[];
}

function buildDeletedSourceSql(entityType: EntityType, selector: Selector): SqlFragment {
  const where = compileSelector({ _deleted: false, deletedAt: { $ne: null }, $and: [selector] });
  return sql`FROM ${buildTableSql(entityType)} WHERE ${where}`;
}

function buildBatchSourceSql(
  entityType: EntityType,
  { databaseId, deletedAt, deletionBatchId }: DeletionBatchKey,
): SqlFragment {
  return buildDeletedSourceSql(entityType, { databaseId, deletedAt, deletionBatchId });
}

/** Returns a text that is unique to `batch`, and sorts by the time of deletion. */
export function getBatchSortKey({ deletedAt, deletionBatchId }: DeletionBatchKey): string {
  return `${deletedAt} ${deletionBatchId ?? ''}`;
}

/** Returns the `limit` latest batches that hold records of `entityType`, with the count of those. */
function countByBatch(reader: Reader, entityType: EntityType, databaseId: string, limit: number) {
  const deletedAt = buildFieldSql('deletedAt');
  const deletionBatchId = buildFieldSql('deletionBatchId');
  return reader.sql.query<DeletionBatchKey & RecordCount>(sql`
    SELECT ${deletedAt} AS deletedAt, ${deletionBatchId} AS deletionBatchId,
      ${databaseId} AS databaseId, ${entityType} AS entityType, count(*) AS count
    ${buildDeletedSourceSql(entityType, { databaseId })}
    GROUP BY 1, 2 ORDER BY 1 DESC, 2 DESC LIMIT ${limit}`);
}

async function findSubject(reader: Reader, entityType: EntityType, key: DeletionBatchKey) {
  const source = buildBatchSourceSql(entityType, key);
  // Among nested folders, the subject is one whose parent is outside the batch.
  const order =
    entityType === 'noteFolder'
      ? sql`ORDER BY ${buildFieldSql('parentId')} IN (SELECT id ${source})`
      : sql``;
  const [record] = await selectDocuments<RecordOf<EntityType>>(
    reader.sql,
    sql`${source} ${order} LIMIT 1`,
  );
  return record && { entityType, id: record.id, title: getRecordTitle(entityType, record) };
}

/** Returns the `limit` latest deletion batches of the records in `databaseId`, newest first. */
export async function findRecordBatches(
  reader: Reader,
  databaseId: string,
  limit: number,
): Promise<DeletionBatch[]> {
  const countsByType = await Promise.all(
    LISTED_TYPES.map((entityType) => countByBatch(reader, entityType, databaseId, limit)),
  );
  const countsByBatch = groupBy(countsByType.flat(), getBatchSortKey);
  const batches: DeletionBatch[] = [];
  for (const sortKey of Object.keys(countsByBatch).sort().reverse().slice(0, limit)) {
    const [subjectCount, ...childCounts] = countsByBatch[sortKey] ?? [];
    if (!subjectCount) continue;
    const { entityType, count, ...key } = subjectCount;
    const subject = await findSubject(reader, entityType, key);
    const otherCounts = [{ entityType, count: count - 1 }, ...childCounts];
    if (subject) batches.push({ ...key, subject, otherCounts: getNonZeroCounts(otherCounts) });
  }
  return batches;
}

function getNonZeroCounts(counts: RecordCount[]): RecordCount[] {
  return counts.flatMap(({ entityType, count }) => (count > 0 ? { entityType, count } : []));
}

/** Counts the undeleted records of a deleted database, and those that were deleted along with it. */
async function countDatabaseRecords(
  reader: Reader,
  entityType: EntityType,
  key: DeletionBatchKey,
): Promise<RecordCount> {
  const undeletedCount = await countRecords(reader, { entityType, databaseId: key.databaseId });
  const [row] = await reader.sql.query<{ count: number }>(
    sql`SELECT count(*) AS count ${buildBatchSourceSql(entityType, key)}`,
  );
  return { entityType, count: undeletedCount + (row?.count ?? 0) };
}

/** Returns one batch for each deleted database, newest first. */
export async function findDatabaseBatches(reader: Reader): Promise<DeletionBatch[]> {
  const databases = await selectDocuments<RecordOf<'database'> & DeletionBatchKey>(
    reader.sql,
    sql`${buildDeletedSourceSql('database', {})} ${compilePage([{ deletedAt: 'desc' }])}`,
  );
  return Promise.all(
    databases.map(async ({ id, name, deletedAt, deletionBatchId }) => {
      const key = { databaseId: id, deletedAt, deletionBatchId };
      const counts = await Promise.all(
        LISTED_TYPES.map((entityType) => countDatabaseRecords(reader, entityType, key)),
      );
      return {
        ...key,
        subject: { entityType: 'database', id, title: name },
        otherCounts: getNonZeroCounts(counts),
      };
    }),
  );
}

export function observeDatabaseBatches(store: Store): Observable<DeletionBatch[]> {
  return observeRead(store, ['database'], () => findDatabaseBatches(store));
}

/** Emits the `limit` latest batches among deleted databases and the records of `databaseId`. */
export function observeDeletionBatches(
  store: Store,
  databaseId: string,
  limit: number,
): Observable<DeletionBatch[]> {
  return observeRead(store, ENTITY_TYPES, async () => {
    const batches = [
      ...(await findDatabaseBatches(store)),
      ...(await findRecordBatches(store, databaseId, limit)),
    ];
    return orderBy(batches, getBatchSortKey, 'desc').slice(0, limit);
  });
}

/** Restores every record of the batch `key` in one transaction. */
export function restoreBatch(
  store: Store,
  key: DeletionBatchKey,
  onProgress?: ProgressListener,
): Promise<Commit> {
  return runTransaction(store, async (transaction) => {
    const changesByType: Change[][] = [];
    for (const entityType of ENTITY_TYPES) {
      const rows = await transaction.sql.query<{ id: string }>(
        sql`SELECT id ${buildBatchSourceSql(entityType, key)}`,
      );
      changesByType.push(
        rows.map(({ id }) =>
          buildUpdateChange(entityType, id, { deletedAt: null, deletionBatchId: null }),
        ),
      );
    }
    return applyChangesInBatches(transaction, changesByType.flat(), onProgress);
  });
}
