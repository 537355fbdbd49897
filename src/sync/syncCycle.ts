import { compactInForeground } from '../data/compaction';
import { purgeContentsOfCloudPurgedDatabases, purgeLocally } from '../data/purge';
import type { Store } from '../data/store';
import { CloudError, type CloudStore } from '../services/cloudStore';
import { purgeInCloud } from './cloudPurge';
import { findDownloadErrorIds } from './cloudRecordTable';
import { awaitWithTimeout, createCloudSession, type CloudSession } from './cloudSession';
import { pullChanges, pullRecords } from './pull';
import { pushChanges, retryRefusedUploads } from './push';
import { getErrorCondition, isLocalOnly, type SyncCondition } from './syncCondition';
import { getSyncState, resetCloudState, updateSyncState } from './syncState';

export interface CycleOptions {
  /** Also purges, and retries the records that the cloud refused or that were unreadable. */
  includesMaintenance: boolean;
  /** Called after each page of changes has arrived. */
  onPage?: (recordCount: number) => void;
}

export interface CycleResult {
  condition: SyncCondition;
  retryAfterSeconds: number | null;
}

async function exchangeRecords(store: Store, cloud: CloudSession, options: CycleOptions) {
  if (!(await getSyncState(store.sql)).isZoneCreated) {
    await cloud.createZone();
    await updateSyncState(store.sql, { isZoneCreated: true });
  }
  await pullChanges(store, cloud, options.onPage);
  await pullRecords(store, cloud, await findDownloadErrorIds(store.sql, 'fetchFailed'));
  if (options.includesMaintenance) {
    // Sync works without the subscription, and the next launch or foreground tries again.
    await cloud.createSubscription().catch(() => undefined);
    await pullRecords(store, cloud, await findDownloadErrorIds(store.sql, 'unreadable'));
    await retryRefusedUploads(store.sql);
    await purgeInCloud(store, cloud);
  }
  await purgeContentsOfCloudPurgedDatabases(store);
  await pushChanges(store, cloud);
}

/** Runs `exchangeRecords`, once more from the beginning if the zone or the token is gone. */
async function exchangeWithRecovery(store: Store, cloud: CloudSession, options: CycleOptions) {
  try {
    await exchangeRecords(store, cloud, options);
  } catch (error) {
    const code = error instanceof CloudError ? error.code : null;
    if (code === 'encryptedDataReset') await cloud.deleteZone();
    else if (code !== 'zoneNotFound' && code !== 'changeTokenExpired') throw error;
    await store.sql.runTransaction((transaction) => resetCloudState(transaction));
    await exchangeRecords(store, cloud, options);
  }
}

/** Binds the records to the first account that signs in. Returns whether `userId` is that one. */
async function verifyAccount(store: Store, userId: string): Promise<boolean> {
  const state = await getSyncState(store.sql);
  if (state.userId === null) {
    await updateSyncState(store.sql, { userId });
    return true;
  }
  const otherUserId = userId === state.userId ? null : userId;
  if (otherUserId !== state.otherUserId)
    await updateSyncState(store.sql, { otherUserId, isUploadDeclined: false });
  return otherUserId === null;
}

async function syncAccount(
  store: Store,
  cloudStore: CloudStore,
  options: CycleOptions,
): Promise<SyncCondition> {
  const userId = await awaitWithTimeout(cloudStore.getUserId());
  if (!(await verifyAccount(store, userId))) return 'accountChanged';
  if ((await getSyncState(store.sql)).isZoneDeleted) return 'zoneDeleted';
  try {
    await exchangeWithRecovery(store, createCloudSession(cloudStore, userId), options);
  } catch (error) {
    if (!(error instanceof CloudError) || error.code !== 'userDeletedZone') throw error;
    await updateSyncState(store.sql, { isZoneDeleted: true });
    return 'zoneDeleted';
  }
  const failedDownloadIds = await findDownloadErrorIds(store.sql, 'fetchFailed');
  if (failedDownloadIds.length > 0) return 'interrupted';
  await updateSyncState(store.sql, { lastSyncedAt: store.clock.getNow().toISOString() });
  return 'synced';
}

function createErrorResult(error: unknown): CycleResult {
  return {
    condition: getErrorCondition(error),
    retryAfterSeconds: error instanceof CloudError ? error.retryAfterSeconds : null,
  };
}

async function runLocalMaintenance(store: Store, condition: SyncCondition): Promise<void> {
  const { userId } = await getSyncState(store.sql);
  if (isLocalOnly(condition) || userId === null) await purgeLocally(store);
  await compactInForeground(store);
}

/** Runs one cycle: pull, purge, push. It never rejects. Cycles of one store must not overlap. */
export async function runSyncCycle(
  store: Store,
  cloudStore: CloudStore,
  options: CycleOptions,
): Promise<CycleResult> {
  const result = await syncAccount(store, cloudStore, options).then(
    (condition) => ({ condition, retryAfterSeconds: null }),
    createErrorResult,
  );
  if (!options.includesMaintenance) return result;
  return runLocalMaintenance(store, result.condition).then(() => result, createErrorResult);
}

/**
 * Stores the user's consent to upload every record after an account switch or a zone deletion. It
 * covers the account that the last cycle found, and no other.
 */
export function approveUpload(store: Store): Promise<void> {
  return store.sql.runTransaction(async (transaction) => {
    const { userId, otherUserId, isZoneDeleted } = await getSyncState(transaction);
    if (otherUserId === null && !isZoneDeleted) return;
    await resetCloudState(transaction, {
      userId: otherUserId ?? userId,
      otherUserId: null,
      isZoneDeleted: false,
      isUploadDeclined: false,
      hasCompletedDownload: false,
      lastSyncedAt: null,
    });
  });
}

export function declineUpload(store: Store): Promise<void> {
  return updateSyncState(store.sql, { isUploadDeclined: true });
}
