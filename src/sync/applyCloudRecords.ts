import isEqual from 'lodash/isEqual';
import { applyChanges } from '../data/commitChanges';
import { clearChangeTags, dequeueRecords, enqueueRecords } from '../data/outbox';
import { createTombstone, writeRecordsOrTombstones } from '../data/purge';
import type { RecordWrite, Transaction } from '../data/transaction';
import type { CreateChange } from '../domain/changes';
import { ENTITY_TYPES, type EntityType } from '../domain/entityTypes';
import type { AnyRecord } from '../domain/records';
import type { CloudRecord, ItemResults } from '../services/cloudStore';
import { getDocumentsById } from '../storage/documentTable';
import { CLOCK_RECORD_ID } from './cloudClock';
import {
  loadCloudRecordStates,
  putCloudRecordStates,
  setDownloadErrors,
  type CloudRecordState,
} from './cloudRecordTable';
import { buildConflictedCopyChange } from './conflictedCopy';
import { mergeRecords, selectWinner } from './mergeRecords';
import { decodePayload, getSyncedFields, type Payload } from './payload';
import { addReceivedVersions, findConflictingFields, type TextHistory } from './textHistory';

interface ReceivedRecord extends Omit<CloudRecord, 'payload'> {
  payload: Payload;
}

interface Reconciliation {
  /** The version to store, or null if the stored one is current. */
  record: AnyRecord | null;
  /** Whether the device holds changes that the cloud's version lacks. */
  needsUpload: boolean;
  conflictedCopies: CreateChange[];
}

function reconcileRecord(
  stored: AnyRecord | undefined,
  textHistory: TextHistory,
  remote: Payload,
): Reconciliation {
  const { entityType } = remote;
  // A tombstone that the cloud accepted always wins.
  if (remote.isTombstone)
    return { record: createTombstone(remote.record), needsUpload: false, conflictedCopies: [] };
  if (!stored) return { record: remote.record, needsUpload: false, conflictedCopies: [] };

  // A local tombstone has only its deletion to merge, so the content returns as a deleted record.
  const local = getSyncedFields(entityType, stored);
  const merged = mergeRecords(entityType, local, remote.record);
  const conflictedCopies = findConflictingFields(local, textHistory, remote).flatMap(
    (fieldName) => {
      const isLocalWinner = selectWinner(local, remote.record, [fieldName]) === local;
      const loser = isLocalWinner ? remote.record : local;
      return buildConflictedCopyChange(entityType, loser, fieldName) ?? [];
    },
  );
  return {
    record: isEqual(merged, local) ? null : merged,
    needsUpload: !isEqual(merged, remote.record),
    conflictedCopies,
  };
}

/** Merges `receivedRecords`, all of `entityType`, and returns the conflicted copies to create. */
async function mergeReceivedRecords(
  transaction: Transaction,
  entityType: EntityType,
  receivedRecords: readonly ReceivedRecord[],
): Promise<CreateChange[]> {
  if (receivedRecords.length === 0) return [];
  const ids = receivedRecords.map(({ id }) => id);
  const storedRecords = await getDocumentsById<AnyRecord>(transaction.sql, entityType, ids);
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));
  const getState = await loadCloudRecordStates(transaction.sql, ids);

  const writes: RecordWrite[] = [];
  const states: CloudRecordState[] = [];
  const uploadIds: string[] = [];
  const copies: CreateChange[] = [];
  for (const { id, changeTag, modifiedAt, payload } of receivedRecords) {
    const stored = storedById.get(id);
    const { textHistory } = getState(id);
    const { record, needsUpload, conflictedCopies } = reconcileRecord(stored, textHistory, payload);
    if (record) writes.push({ record, previous: stored ?? null });
    if (needsUpload) uploadIds.push(id);
    copies.push(...conflictedCopies);
    states.push({
      id,
      changeTag,
      modifiedAt,
      textHistory: addReceivedVersions(textHistory, payload),
    });
  }
  await writeRecordsOrTombstones(transaction, entityType, writes);
  await putCloudRecordStates(transaction.sql, states);
  await dequeueRecords(transaction.sql, ids);
  await enqueueRecords(transaction.sql, entityType, uploadIds);
  return copies;
}

/**
 * Merges fetched records into the store. The id of each one that failed to download or decode is
 * stored for a retry, so that it blocks no other and the change token can advance.
 */
export async function applyCloudRecords(
  transaction: Transaction,
  { items, failures }: ItemResults<CloudRecord>,
): Promise<void> {
  const receivedById = new Map<string, ReceivedRecord>();
  const unreadableIds: string[] = [];
  for (const item of items.filter(({ id }) => id !== CLOCK_RECORD_ID)) {
    const payload = decodePayload(item.id, item.payload);
    if (payload) receivedById.set(item.id, { ...item, payload });
    else unreadableIds.push(item.id);
  }

  const copies: CreateChange[] = [];
  for (const entityType of ENTITY_TYPES) {
    const receivedRecords = [...receivedById.values()].filter(
      ({ payload }) => payload.entityType === entityType,
    );
    copies.push(...(await mergeReceivedRecords(transaction, entityType, receivedRecords)));
  }
  if (copies.length > 0) await applyChanges(transaction, copies);

  const absentIds: string[] = [];
  const failedIds: string[] = [];
  for (const { id, error } of failures.filter((failure) => failure.id !== CLOCK_RECORD_ID))
    (error.code === 'unknownItem' ? absentIds : failedIds).push(id);
  await setDownloadErrors(transaction.sql, unreadableIds, 'unreadable');
  await setDownloadErrors(transaction.sql, failedIds, 'fetchFailed');
  await setDownloadErrors(transaction.sql, absentIds, null);
  await clearChangeTags(transaction.sql, absentIds);
}
