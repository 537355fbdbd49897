import type { Reader } from '../data/transaction';
import type { EntityType } from '../domain/entityTypes';
import { getUntypedDefinition, type AnyRecord } from '../domain/records';
import { getDocumentsById } from '../storage/documentTable';
import { sql } from '../storage/sql';
import { getSyncState, type SyncState } from './syncState';

interface SyncCounts {
  /** The records with changes that the cloud lacks, refused ones included. */
  unsentCount: number;
  /** The unsent records that the next push will try. */
  sendableCount: number;
  refusedCount: number;
  unreadableCount: number;
}

export type SyncSummary = SyncCounts &
  Pick<SyncState, 'lastSyncedAt' | 'isUploadDeclined' | 'hasCompletedDownload'>;

export const EMPTY_SYNC_SUMMARY: SyncSummary = {
  unsentCount: 0,
  sendableCount: 0,
  refusedCount: 0,
  unreadableCount: 0,
  lastSyncedAt: null,
  isUploadDeclined: false,
  hasCompletedDownload: false,
};

export async function getSyncSummary(reader: Reader): Promise<SyncSummary> {
  const { lastSyncedAt, isUploadDeclined, hasCompletedDownload } = await getSyncState(reader.sql);
  // It runs after every commit, so no count tests each row of a long outbox.
  const [counts] = await reader.sql.query<SyncCounts>(sql`
    WITH total AS MATERIALIZED (
      SELECT (SELECT count(*) FROM outbox) AS unsentCount,
        (SELECT count(*) FROM outbox WHERE errorCode IS NOT NULL) AS refusedCount,
        (SELECT count(*) FROM cloud_record CROSS JOIN outbox USING (recordId)
          WHERE downloadError IS NOT NULL AND errorCode IS NULL) AS blockedCount
    )
    SELECT unsentCount, refusedCount, unsentCount - refusedCount - blockedCount AS sendableCount,
      (SELECT count(*) FROM cloud_record WHERE downloadError = 'unreadable') AS unreadableCount
    FROM total
  `);
  return { ...EMPTY_SYNC_SUMMARY, ...counts, lastSyncedAt, isUploadDeclined, hasCompletedDownload };
}

export interface RefusedRecord {
  id: string;
  entityType: EntityType;
  title: string;
}

/** Returns up to `limit` of the records that the cloud refused, without tombstones. */
export async function findRefusedRecords(reader: Reader, limit: number): Promise<RefusedRecord[]> {
  const rows = await reader.sql.query<Omit<RefusedRecord, 'title'>>(sql`
    SELECT recordId AS id, entityType FROM outbox WHERE errorCode IS NOT NULL
    ORDER BY sequence LIMIT ${limit}
  `);
  const refusedRecords: RefusedRecord[] = [];
  for (const { id, entityType } of rows) {
    const [record] = await getDocumentsById<AnyRecord>(reader.sql, entityType, [id]);
    if (!record || record._deleted) continue;
    refusedRecords.push({
      id,
      entityType,
      title: getUntypedDefinition(entityType).getTitle(record),
    });
  }
  return refusedRecords;
}
