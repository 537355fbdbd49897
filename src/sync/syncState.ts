import { getMetadata, setMetadata } from '../data/metadata';
import { ENTITY_TYPES } from '../domain/entityTypes';
import { buildTableSql } from '../storage/documentTable';
import { sql } from '../storage/sql';
import type { SqlExecutor } from '../storage/sqlDatabase';

const SYNC_STATE_KEY = 'syncState';

/** Stored in the same file as the records, so that a device backup restores both together. */
export interface SyncState {
  /** The iCloud account that the records belong to. Null until the first sign-in. */
  userId: string | null;
  /** The signed-in account, while it differs from `userId`. */
  otherUserId: string | null;
  /** The user deleted the app's data in iCloud settings. */
  isZoneDeleted: boolean;
  /** The user chose not to upload after an account switch or a zone deletion. */
  isUploadDeclined: boolean;
  isZoneCreated: boolean;
  changeToken: string | null;
  hasCompletedDownload: boolean;
  lastSyncedAt: string | null;
}

const INITIAL_SYNC_STATE: SyncState = {
  userId: null,
  otherUserId: null,
  isZoneDeleted: false,
  isUploadDeclined: false,
  isZoneCreated: false,
  changeToken: null,
  hasCompletedDownload: false,
  lastSyncedAt: null,
};

export async function getSyncState(executor: SqlExecutor): Promise<SyncState> {
  const json = await getMetadata(executor, SYNC_STATE_KEY);
  return { ...INITIAL_SYNC_STATE, ...(JSON.parse(json ?? '{}') as Partial<SyncState>) };
}

export async function updateSyncState(
  executor: SqlExecutor,
  update: Partial<SyncState>,
): Promise<void> {
  const state = await getSyncState(executor);
  await setMetadata(executor, SYNC_STATE_KEY, JSON.stringify({ ...state, ...update }));
}

/**
 * Discards every assumption about what the cloud holds, and queues every record. The next pull
 * starts from the beginning and dequeues the records that the cloud turns out to have.
 */
export async function resetCloudState(
  transaction: SqlExecutor,
  update: Partial<SyncState> = {},
): Promise<void> {
  await transaction.query(
    sql`UPDATE cloud_record SET changeTag = NULL, modifiedAt = NULL, downloadError = NULL`,
  );
  for (const entityType of ENTITY_TYPES) {
    await transaction.query(sql`
      INSERT OR REPLACE INTO outbox (entityType, recordId)
      SELECT ${entityType}, id FROM ${buildTableSql(entityType)}
    `);
  }
  await updateSyncState(transaction, { ...update, changeToken: null, isZoneCreated: false });
}
