import { createTombstone, findPurgeBatch, RETENTION_MILLISECONDS } from '../data/purge';
import type { Store } from '../data/store';
import { runTransaction } from '../data/transaction';
import { ENTITY_TYPES, type EntityType } from '../domain/entityTypes';
import type { AnyRecord } from '../domain/records';
import { buildFieldSql } from '../storage/compileQuery';
import { sql } from '../storage/sql';
import { applyCloudRecords } from './applyCloudRecords';
import { fetchCloudTime } from './cloudClock';
import { loadCloudRecordStates } from './cloudRecordTable';
import type { CloudSession } from './cloudSession';
import { buildSave } from './uploadBatch';

/** Returns deleted records that match the cloud's version, which was saved 30 days before `now`. */
function findExpiredRecords(store: Store, entityType: EntityType, now: number) {
  return findPurgeBatch(
    store,
    entityType,
    sql`${buildFieldSql('deletedAt')} IS NOT NULL
      AND id NOT IN (SELECT recordId FROM outbox)
      AND EXISTS (
        SELECT 1 FROM cloud_record WHERE recordId = id AND downloadError IS NULL
          AND modifiedAt <= ${now - RETENTION_MILLISECONDS}
      )`,
  );
}

/** Saves tombstones over `records` and erases those that the cloud accepts. Returns their count. */
async function saveTombstones(
  store: Store,
  cloud: CloudSession,
  entityType: EntityType,
  records: readonly AnyRecord[],
): Promise<number> {
  const ids = records.map((record) => record.id);
  const getState = await loadCloudRecordStates(store.sql, ids);
  const saves = records.map(
    (record) => buildSave(entityType, createTombstone(record), getState(record.id)).save,
  );
  // A record that changed in the cloud fails its change tag, and the next pull brings the change.
  const { items: versions } = await cloud.saveRecords(saves);
  const versionsById = new Map(versions.map((version) => [version.id, version]));
  const items = saves.flatMap(({ id, payload }) => {
    const version = versionsById.get(id);
    return version ? [{ ...version, payload }] : [];
  });
  await runTransaction(store, (transaction) =>
    applyCloudRecords(transaction, { items, failures: [] }),
  );
  return items.length;
}

/**
 * The purge of a device that syncs. The device clock only decides whether to ask for the cloud's
 * time, so a wrong one can delay a purge but never cause one.
 */
export async function purgeInCloud(store: Store, cloud: CloudSession): Promise<void> {
  let cloudTime: number | undefined;
  for (const entityType of ENTITY_TYPES) {
    const candidates = await findExpiredRecords(store, entityType, store.clock.getNow().getTime());
    if (candidates.length === 0) continue;
    cloudTime ??= await fetchCloudTime(cloud);
    for (;;) {
      const records = await findExpiredRecords(store, entityType, cloudTime);
      if (records.length === 0) break;
      if ((await saveTombstones(store, cloud, entityType, records)) < records.length) break;
    }
  }
}
