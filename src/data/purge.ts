import { millisecondsInDay } from 'date-fns/constants';
import pick from 'lodash/pick';
import { ENTITY_TYPES, type EntityType } from '../domain/entityTypes';
import type { AnyRecord } from '../domain/records';
import { compactFile } from '../storage/compactFile';
import { buildFieldSql, compileSelector } from '../storage/compileQuery';
import { buildTableSql, selectDocuments } from '../storage/documentTable';
import { sql, type SqlFragment } from '../storage/sql';
import { getMetadata, setMetadata } from './metadata';
import { clearChangeTags, enqueueRecords } from './outbox';
import type { Store } from './store';
import { runTransaction, type Reader, type RecordWrite, type Transaction } from './transaction';

/** How long a deleted record can be restored. */
export const RETENTION_DAYS = 30;
export const RETENTION_MILLISECONDS = RETENTION_DAYS * millisecondsInDay;

const BATCH_SIZE = 200;
const NEEDS_COMPACTION_KEY = 'needsCompaction';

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

/** Stores `writes`, and schedules `compactAfterPurge` if a tombstone among them replaces content. */
export async function writeRecordsOrTombstones(
  transaction: Transaction,
  entityType: EntityType,
  writes: readonly RecordWrite[],
): Promise<void> {
  await transaction.writeRecords(entityType, writes);
  if (writes.some(({ record, previous }) => record._deleted && previous && !previous._deleted))
    await setMetadata(transaction.sql, NEEDS_COMPACTION_KEY, 'true');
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

/** Replaces the records that match `condition` with tombstones, and queues those for upload. */
async function eraseRecords(
  transaction: Transaction,
  entityType: EntityType,
  condition: SqlFragment,
  { canReplaceCloudRecords }: { canReplaceCloudRecords: boolean },
): Promise<void> {
  for (;;) {
    const records = await findPurgeBatch(transaction, entityType, condition);
    if (records.length === 0) return;
    const ids = records.map((record) => record.id);
    const writes = records.map((previous) => ({ record: createTombstone(previous), previous }));
    await writeRecordsOrTombstones(transaction, entityType, writes);
    await enqueueRecords(transaction.sql, entityType, ids);
    if (!canReplaceCloudRecords) await clearChangeTags(transaction.sql, ids);
  }
}

async function findPurgedDatabaseIds(reader: Reader, condition: SqlFragment): Promise<string[]> {
  const rows = await reader.sql.query<{ id: string }>(
    sql`SELECT id FROM "database" WHERE ${buildFieldSql('_deleted')} = 1 AND ${condition}`,
  );
  return rows.map((row) => row.id);
}

async function eraseDatabaseContents(
  transaction: Transaction,
  databaseIds: readonly string[],
  options: { canReplaceCloudRecords: boolean },
): Promise<void> {
  if (databaseIds.length === 0) return;
  // Undeleted and soft-deleted records have separate indexes, so each needs its own query.
  const conditions = [null, { $ne: null }].map((deletedAt) =>
    compileSelector({ databaseId: { $in: databaseIds }, deletedAt }),
  );
  for (const entityType of ENTITY_TYPES) {
    for (const condition of conditions)
      await eraseRecords(transaction, entityType, condition, options);
  }
}

/**
 * The purge of a device that does not sync. It measures age by the device clock, which can be
 * wrong, so its tombstones never replace a cloud record.
 */
export function purgeLocally(store: Store): Promise<void> {
  return runTransaction(store, async (transaction) => {
    const cutoff = new Date(transaction.now.getTime() - RETENTION_MILLISECONDS).toISOString();
    const isExpired = sql`${buildFieldSql('deletedAt')} <= ${cutoff}`;
    const options = { canReplaceCloudRecords: false };
    for (const entityType of ENTITY_TYPES)
      await eraseRecords(transaction, entityType, isExpired, options);
    const databaseIds = await findPurgedDatabaseIds(transaction, sql`true`);
    await eraseDatabaseContents(transaction, databaseIds, options);
  });
}

/** Erases the records of each database whose tombstone the cloud holds. */
export async function purgeContentsOfCloudPurgedDatabases(store: Store): Promise<void> {
  const databaseIds = await findPurgedDatabaseIds(
    store,
    sql`id NOT IN (SELECT recordId FROM outbox)`,
  );
  if (databaseIds.length === 0) return;
  await runTransaction(store, (transaction) =>
    eraseDatabaseContents(transaction, databaseIds, { canReplaceCloudRecords: true }),
  );
}

/** Rewrites the SQLite file if content was erased since the last call. */
export async function compactAfterPurge(store: Store): Promise<void> {
  if ((await getMetadata(store.sql, NEEDS_COMPACTION_KEY)) === null) return;
  if (await compactFile(store.sql)) await setMetadata(store.sql, NEEDS_COMPACTION_KEY, null);
}
