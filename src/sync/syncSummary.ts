import type { Reader } from '../data/transaction';
import { sql } from '../storage/sql';
import { getSyncState, type SyncState } from './syncState';
import { IS_SENDABLE_SQL } from './uploadBatch';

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
  const [counts] = await reader.sql.query<SyncCounts>(sql`
    SELECT count(*) AS unsentCount,
      count(*) FILTER (WHERE ${IS_SENDABLE_SQL}) AS sendableCount,
      count(errorCode) AS refusedCount,
      (SELECT count(*) FROM cloud_record WHERE downloadError = 'unreadable') AS unreadableCount
    FROM outbox
  `);
  return { ...EMPTY_SYNC_SUMMARY, ...counts, lastSyncedAt, isUploadDeclined, hasCompletedDownload };
}
