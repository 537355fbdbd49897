import groupBy from 'lodash/groupBy';
import isEmpty from 'lodash/isEmpty';
import type { EntityType } from '../domain/entityTypes';
import type { AnyRecord } from '../domain/records';
import type { CloudSave } from '../services/cloudStore';
import { buildTableSql, getDocumentsById } from '../storage/documentTable';
import { buildValueList, sql } from '../storage/sql';
import type { SqlExecutor } from '../storage/sqlDatabase';
import {
  loadCloudRecordStates,
  putCloudRecordStates,
  type CloudRecordState,
} from './cloudRecordTable';
import { encodePayload, getSyncedFields } from './payload';
import { EMPTY_TEXT_HISTORY, getVersionsToSend, type TextHistory } from './textHistory';

/** Half of CloudKit's limits of about 400 items and 2 MB per request. */
const MAX_BATCH_RECORD_COUNT = 200;
const MAX_BATCH_BYTES = 1_000_000;
/** CloudKit limits a record to 1 MB, assets excluded. */
const MAX_INLINE_PAYLOAD_BYTES = 700_000;

/** Selects the outbox rows that a push may send. */
export const IS_SENDABLE_SQL = sql`errorCode IS NULL
  AND recordId NOT IN (SELECT recordId FROM cloud_record WHERE downloadError IS NOT NULL)`;

interface OutboxRow {
  sequence: number;
  entityType: EntityType;
  recordId: string;
}

export interface Upload {
  sequence: number;
  save: CloudSave;
  /** The record's text history once the cloud has accepted `save`. */
  savedTextHistory: TextHistory;
}

function groupIdsByType(rows: readonly OutboxRow[]): [EntityType, string[]][] {
  return Object.entries(groupBy(rows, 'entityType')).map(([entityType, typeRows]) => [
    entityType as EntityType,
    typeRows.map((row) => row.recordId),
  ]);
}

/** Returns the first of `rows`, and those that follow it within `MAX_BATCH_BYTES`. */
async function limitBatchBytes(executor: SqlExecutor, rows: OutboxRow[]): Promise<OutboxRow[]> {
  const byteCountsById = new Map<string, number>();
  for (const [entityType, ids] of groupIdsByType(rows)) {
    const sizes = await executor.query<{ id: string; byteCount: number }>(sql`
      SELECT id, length(data) AS byteCount FROM ${buildTableSql(entityType)}
      WHERE id IN ${buildValueList(ids)}
    `);
    for (const { id, byteCount } of sizes) byteCountsById.set(id, byteCount);
  }
  let totalByteCount = 0;
  return rows.filter((row, index) => {
    totalByteCount += byteCountsById.get(row.recordId) ?? 0;
    return index === 0 || totalByteCount <= MAX_BATCH_BYTES;
  });
}

function isAssetPayload(payload: string): boolean {
  const maxBytesPerCodeUnit = 3;
  if (payload.length * maxBytesPerCodeUnit <= MAX_INLINE_PAYLOAD_BYTES) return false;
  return new TextEncoder().encode(payload).length > MAX_INLINE_PAYLOAD_BYTES;
}

/** Returns the save of a stored record or tombstone, and its text history if that save succeeds. */
export function buildSave(entityType: EntityType, stored: AnyRecord, state: CloudRecordState) {
  const isTombstone = stored._deleted === true;
  const record = getSyncedFields(entityType, stored);
  const { knownVersions, currentVersions } = getVersionsToSend(
    entityType,
    record,
    isTombstone ? EMPTY_TEXT_HISTORY : state.textHistory,
  );
  const payload = encodePayload({ entityType, isTombstone, record, textVersions: knownVersions });
  return {
    save: { id: record.id, payload, changeTag: state.changeTag, isAsset: isAssetPayload(payload) },
    savedTextHistory: { knownVersions, cloudVersions: currentVersions },
  };
}

/**
 * Returns the next uploads whose sequence is in (`afterSequence`, `lastSequence`]. It stores their
 * text versions as known first: if the response is lost, their echo must not look like a conflict.
 */
export async function prepareUploadBatch(
  transaction: SqlExecutor,
  { afterSequence, lastSequence }: { afterSequence: number; lastSequence: number },
): Promise<Upload[]> {
  const rows = await limitBatchBytes(
    transaction,
    await transaction.query<OutboxRow>(sql`
      SELECT sequence, entityType, recordId FROM outbox
      WHERE sequence > ${afterSequence} AND sequence <= ${lastSequence} AND ${IS_SENDABLE_SQL}
      ORDER BY sequence LIMIT ${MAX_BATCH_RECORD_COUNT}
    `),
  );
  const recordsById = new Map<string, AnyRecord>();
  for (const [entityType, ids] of groupIdsByType(rows)) {
    for (const record of await getDocumentsById<AnyRecord>(transaction, entityType, ids))
      recordsById.set(record.id, record);
  }
  const getState = await loadCloudRecordStates(transaction, [...recordsById.keys()]);

  const uploads: Upload[] = [];
  const sentStates: CloudRecordState[] = [];
  for (const { sequence, entityType, recordId } of rows) {
    const record = recordsById.get(recordId);
    if (!record) throw new Error(`The outbox refers to a missing ${entityType} (id: ${recordId})`);
    const state = getState(recordId);
    const upload = { sequence, ...buildSave(entityType, record, state) };
    uploads.push(upload);
    const { knownVersions } = upload.savedTextHistory;
    if (!isEmpty(knownVersions))
      sentStates.push({ ...state, textHistory: { ...state.textHistory, knownVersions } });
  }
  await putCloudRecordStates(transaction, sentStates);
  return uploads;
}
