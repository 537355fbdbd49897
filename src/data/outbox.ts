import type { EntityType } from '../domain/entityTypes';
import type { AnyRecord } from '../domain/records';
import { buildValueList, sql } from '../storage/sql';
import type { SqlExecutor } from '../storage/sqlDatabase';

/**
 * `outbox` has one row per record with unsent changes. Each write gives the row a new `sequence`
 * and clears `errorCode`, the reason for which the cloud refused the record.
 *
 * `cloud_record` holds what this device last learned about the cloud's version of each record.
 */
export const OUTBOX_DDL = `
  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    entityType TEXT NOT NULL,
    recordId TEXT NOT NULL UNIQUE,
    errorCode TEXT
  );
  CREATE INDEX "outbox:errorCode" ON outbox (errorCode) WHERE errorCode IS NOT NULL;
  CREATE TABLE cloud_record (
    recordId TEXT PRIMARY KEY,
    changeTag TEXT,
    modifiedAt INTEGER,
    textHistory TEXT,
    downloadError TEXT
  );
  CREATE INDEX "cloud_record:downloadError" ON cloud_record (downloadError)
    WHERE downloadError IS NOT NULL;
`;

export async function enqueueRecords(
  executor: SqlExecutor,
  entityType: EntityType,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await executor.query(
    sql`INSERT OR REPLACE INTO outbox (entityType, recordId) SELECT ${entityType}, value FROM ${buildValueList(ids)}`,
  );
}

export function enqueueLocalWrites(
  executor: SqlExecutor,
  entityType: EntityType,
  writes: readonly { record: AnyRecord }[],
): Promise<void> {
  return enqueueRecords(
    executor,
    entityType,
    writes.map(({ record }) => record.id),
  );
}

export async function dequeueRecords(executor: SqlExecutor, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await executor.query(sql`DELETE FROM outbox WHERE recordId IN ${buildValueList(ids)}`);
}

/** Makes the next save of each of `ids` an insert, which fails if the cloud holds the record. */
export async function clearChangeTags(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await executor.query(
    sql`UPDATE cloud_record SET changeTag = NULL WHERE recordId IN ${buildValueList(ids)}`,
  );
}
