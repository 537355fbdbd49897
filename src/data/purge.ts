import { millisecondsInDay } from 'date-fns/constants';
import pick from 'lodash/pick';
import { ENTITY_TYPES, type EntityType } from '../domain/entityTypes';
import type { AnyRecord } from '../domain/records';
import { buildFieldSql, compileSelector } from '../storage/compileQuery';
import { buildTableSql, getDocumentsById, selectDocuments } from '../storage/documentTable';
import { sql, type SqlFragment } from '../storage/sql';
import { requestCompaction } from './compaction';
import { clearChangeTags, enqueueRecords } from './outbox';
import type { Store } from './store';
import { runTransaction, type Reader, type RecordWrite, type Transaction } from './transaction';

/** How long a deleted record can be restored. */
export const RETENTION_DAYS = 30;
export const RETENTION_MILLISECONDS = RETENTION_DAYS * millisecondsInDay;

const BATCH_SIZE = 200;

/** Returns `record` without its content. The deletion keeps its timestamp, so it still merges. */
export function createTombstone(record: AnyRecord): AnyRecord {
  return {
    id: record.id,
    databaseId: record.databaseId,
    createdAt: record.createdAt,
    updatedAt: record.updatedAt,
    deletedAt: record.deletedAt,
    deletionBatchId: record.deletionBatchId,
    fieldTimestamps: pick(record.fieldTimestamps, 'deletedAt', 'deletionBatchId'),
    _deleted: true,
  };
}

export async function isPurged(
  reader: Reader,
  entityType: EntityType,
  id: string,
): Promise<boolean> {
  const [record] = await getDocumentsById<AnyRecord>(reader.sql, entityType, [id]);
  return record?._deleted === true;
}

/** Returns the latest `deletedAt` among the tombstones of `databaseId`. It scans every table. */
export async function findLastPurgedDeletionTime(
  reader: Reader,
  databaseId: string,
): Promise<string | null> {
  let lastDeletedAt: string | null = null;
  for (const entityType of ENTITY_TYPES) {
    const [row] = await reader.sql.query<{ deletedAt: string | null }>(sql`
      SELECT max(${buildFieldSql('deletedAt')}) AS deletedAt FROM ${buildTableSql(entityType)}
      WHERE ${compileSelector({ _deleted: true, databaseId })}`);
    if (row?.deletedAt && row.deletedAt > (lastDeletedAt ?? '')) lastDeletedAt = row.deletedAt;
  }
  return lastDeletedAt;
}

/** Stores `writes`, and requests a compaction if a tombstone among them replaces content. */
export async function writeRecordsOrTombstones(
  transaction: Transaction,
  entityType: EntityType,
  writes: readonly RecordWrite[],
): Promise<void> {
  await transaction.writeRecords(entityType, writes);
  if (writes.some(({ record, previous }) => record._deleted && previous && !previous._deleted))
    await requestCompaction(transaction);
}

/** Returns one batch of the records that match `condition` and are not tombstones. */
export function findPurgeBatch(
  reader: Reader,
  entityType: EntityType,
  condition: SqlFragment,
): Promise<AnyRecord[]> {
  return selectDocuments(
    reader.sql,
    sql`FROM ${buildTableSql(entityType)}
      WHERE ${buildFieldSql('_deleted')} = 0 AND ${condition} LIMIT ${BATCH_SIZE}`,
  );
}

interface EraseOptions {
  canReplaceCloudRecords: boolean;
}

/**
 * Replaces one batch of the records that match `condition` with tombstones, and queues those for
 * upload. Returns whether more records can match.
 */
async function eraseBatch(
  transaction: Transaction,
  entityType: EntityType,
  condition: SqlFragment,
  { canReplaceCloudRecords }: EraseOptions,
): Promise<boolean> {
  const records = await findPurgeBatch(transaction, entityType, condition);
  const ids = records.map((record) => record.id);
  const writes = records.map((previous) => ({ record: createTombstone(previous), previous }));
  await writeRecordsOrTombstones(transaction, entityType, writes);
  await enqueueRecords(transaction.sql, entityType, ids);
  if (!canReplaceCloudRecords) await clearChangeTags(transaction.sql, ids);
  return records.length === BATCH_SIZE;
}

/**
 * Erases the records of the purged databases that match `databaseCondition`. Each batch is its own
 * transaction, so other queries run in between, and the next call resumes an interrupted one.
 */
async function eraseDatabaseContents(
  store: Store,
  databaseCondition: SqlFragment,
  options: EraseOptions,
): Promise<void> {
  const databases = await store.sql.query<{ id: string }>(
    sql`SELECT id FROM "database" WHERE ${buildFieldSql('_deleted')} = 1 AND ${databaseCondition}`,
  );
  if (databases.length === 0) return;
  // Undeleted and soft-deleted records have separate indexes, so each needs its own query.
  const conditions = [null, { $ne: null }].map((deletedAt) =>
    compileSelector({ databaseId: { $in: databases.map(({ id }) => id) }, deletedAt }),
  );
  for (const entityType of ENTITY_TYPES) {
    for (const condition of conditions) {
      let hasMore = true;
      while (hasMore) {
        hasMore = await runTransaction(store, (transaction) =>
          eraseBatch(transaction, entityType, condition, options),
        );
      }
    }
  }
}

/**
 * The purge of a device that does not sync. It measures age by the device clock, which can be
 * wrong, so its tombstones never replace a cloud record.
 */
export async function purgeLocally(store: Store): Promise<void> {
  const options = { canReplaceCloudRecords: false };
  // One transaction, so that a restore never finds a part of a cascade.
  await runTransaction(store, async (transaction) => {
    const cutoff = new Date(transaction.now.getTime() - RETENTION_MILLISECONDS).toISOString();
    const isExpired = sql`${buildFieldSql('deletedAt')} <= ${cutoff}`;
    for (const entityType of ENTITY_TYPES) {
      let hasMore = true;
      while (hasMore) hasMore = await eraseBatch(transaction, entityType, isExpired, options);
    }
  });
  await eraseDatabaseContents(store, sql`true`, options);
}

/** Erases the records of each database whose tombstone the cloud holds. */
export function purgeContentsOfCloudPurgedDatabases(store: Store): Promise<void> {
  return eraseDatabaseContents(store, sql`id NOT IN (SELECT recordId FROM outbox)`, {
    canReplaceCloudRecords: true,
  });
}
