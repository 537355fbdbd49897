import { millisecondsInDay } from 'date-fns/constants';
import chunk from 'lodash/chunk';
import pick from 'lodash/pick';
import { ENTITY_TYPES, type EntityType } from '../domain/entityTypes';
import type { AnyRecord } from '../domain/records';
import { buildFieldSql, compileSelector } from '../storage/compileQuery';
import { buildTableSql, getDocumentsById, selectDocuments } from '../storage/documentTable';
import { buildValueList, sql, type SqlFragment } from '../storage/sql';
import { requestCompaction } from './compaction';
import { clearChangeTags, enqueueRecords } from './outbox';
import { selectRowIds } from './rowIds';
import type { Store } from './store';
import { runTransaction, type Reader, type RecordWrite, type Transaction } from './transaction';

/** How long a deleted record can be restored. */
export const RETENTION_DAYS = 30;
export const RETENTION_MILLISECONDS = RETENTION_DAYS * millisecondsInDay;

const BATCH_SIZE = 200;
/**
 * Each commit rewrites pages throughout a table's indexes. A fixed number of records per transaction
 * would make the total superlinear in the size of the table; a fixed number of transactions does not.
 */
const MAX_TRANSACTIONS_PER_TABLE = 40;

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

function buildUnpurgedSourceSql(entityType: EntityType, condition: SqlFragment): SqlFragment {
  return sql`FROM ${buildTableSql(entityType)} WHERE ${buildFieldSql('_deleted')} = 0 AND ${condition}`;
}

/** Returns one batch of the records that match `condition` and are not tombstones. */
export function findPurgeBatch(
  reader: Reader,
  entityType: EntityType,
  condition: SqlFragment,
): Promise<AnyRecord[]> {
  return selectDocuments(
    reader.sql,
    sql`${buildUnpurgedSourceSql(entityType, condition)} LIMIT ${BATCH_SIZE}`,
  );
}

interface EraseOptions {
  canReplaceCloudRecords: boolean;
}

/** Replaces the records with `rowIds` with tombstones, and queues those for upload. */
async function eraseRows(
  transaction: Transaction,
  entityType: EntityType,
  rowIds: readonly number[],
  { canReplaceCloudRecords }: EraseOptions,
): Promise<void> {
  for (const batch of chunk(rowIds, BATCH_SIZE)) {
    const isInBatch = sql`rowId IN ${buildValueList(batch)}`;
    const records = await findPurgeBatch(transaction, entityType, isInBatch);
    const ids = records.map((record) => record.id);
    const writes = records.map((previous) => ({ record: createTombstone(previous), previous }));
    await writeRecordsOrTombstones(transaction, entityType, writes);
    await enqueueRecords(transaction.sql, entityType, ids);
    if (!canReplaceCloudRecords) await clearChangeTags(transaction.sql, ids);
  }
}

/**
 * Erases the records of the purged databases that match `databaseCondition`. It takes many
 * transactions, so other queries run in between, and the next call resumes an interrupted one.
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
      const rowIds = await selectRowIds(store.sql, buildUnpurgedSourceSql(entityType, condition));
      const groupSize = Math.max(BATCH_SIZE, Math.ceil(rowIds.length / MAX_TRANSACTIONS_PER_TABLE));
      for (const group of chunk(rowIds, groupSize))
        await runTransaction(store, (transaction) =>
          eraseRows(transaction, entityType, group, options),
        );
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
      const source = buildUnpurgedSourceSql(entityType, isExpired);
      await eraseRows(
        transaction,
        entityType,
        await selectRowIds(transaction.sql, source),
        options,
      );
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
