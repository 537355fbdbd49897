import chunk from 'lodash/chunk';
import { clearChangeTags } from '../data/outbox';
import type { Store } from '../data/store';
import {
  CloudError,
  type CloudErrorCode,
  type CloudVersion,
  type ItemFailure,
  type ItemResults,
} from '../services/cloudStore';
import { buildValueList, sql } from '../storage/sql';
import type { SqlExecutor } from '../storage/sqlDatabase';
import { putCloudRecordStates } from './cloudRecordTable';
import type { CloudSession } from './cloudSession';
import { pullRecords } from './pull';
import { IS_SENDABLE_SQL, prepareUploadBatch, type Upload } from './uploadBatch';

/** Bounds a push that keeps meeting conflicts. The scheduler retries it later. */
const MAX_PASS_COUNT = 5;

type FailureAction = 'merge' | 'reinsert' | 'resend' | 'refuse' | 'abort';

function getFailureAction(code: CloudErrorCode, upload: Upload): FailureAction {
  switch (code) {
    case 'serverRecordChanged':
      return 'merge';
    case 'serverRejectedRequest':
      // CloudKit can report an insert of an existing record this way.
      return upload.save.changeTag === null ? 'merge' : 'refuse';
    case 'unknownItem':
      return 'reinsert';
    case 'batchRequestFailed':
      return 'resend';
    case 'limitExceeded':
    case 'invalidArguments':
    case 'permissionFailure':
    case 'unknown':
      return 'refuse';
    default:
      return 'abort';
  }
}

/** Saves `uploads`, halving the request while the cloud finds it too large. */
async function saveUploads(
  cloud: CloudSession,
  uploads: readonly Upload[],
): Promise<ItemResults<CloudVersion>> {
  try {
    return await cloud.saveRecords(uploads.map((upload) => upload.save));
  } catch (error) {
    if (!(error instanceof CloudError) || error.code !== 'limitExceeded') throw error;
    if (uploads.length === 1)
      return { items: [], failures: uploads.map(({ save }) => ({ id: save.id, error })) };
    const results: ItemResults<CloudVersion> = { items: [], failures: [] };
    for (const half of chunk(uploads, Math.ceil(uploads.length / 2))) {
      const { items, failures } = await saveUploads(cloud, half);
      results.items.push(...items);
      results.failures.push(...failures);
    }
    return results;
  }
}

/** Dequeues only the sequences that were sent, so an edit made during the request stays queued. */
async function acknowledgeUploads(
  transaction: SqlExecutor,
  uploads: readonly Upload[],
  savedVersions: readonly CloudVersion[],
): Promise<void> {
  const versionsById = new Map(savedVersions.map((version) => [version.id, version]));
  const savedUploads = uploads.flatMap((upload) => {
    const version = versionsById.get(upload.save.id);
    return version ? [{ ...upload, version }] : [];
  });
  await putCloudRecordStates(
    transaction,
    savedUploads.map((upload) => ({ ...upload.version, textHistory: upload.savedTextHistory })),
  );
  const sequences = savedUploads.map((upload) => upload.sequence);
  await transaction.query(sql`DELETE FROM outbox WHERE sequence IN ${buildValueList(sequences)}`);
}

/** Takes the record of `upload` out of the push until it is edited or `retryRefusedUploads` runs. */
async function refuseUpload(executor: SqlExecutor, upload: Upload, code: CloudErrorCode) {
  await executor.query(
    sql`UPDATE outbox SET errorCode = ${code} WHERE sequence = ${upload.sequence}`,
  );
}

export async function retryRefusedUploads(executor: SqlExecutor): Promise<void> {
  await executor.query(sql`UPDATE outbox SET errorCode = NULL WHERE errorCode IS NOT NULL`);
}

/** Sends one batch. Returns whether any of its records has to be sent again. */
async function pushBatch(store: Store, cloud: CloudSession, uploads: readonly Upload[]) {
  const results = await saveUploads(cloud, uploads);
  const errorsById = new Map(results.failures.map(({ id, error }) => [id, error]));
  const failures = uploads.flatMap((upload) => {
    const { id } = upload.save;
    const error = errorsById.get(id);
    return error ? [{ id, error, upload, action: getFailureAction(error.code, upload) }] : [];
  });
  const getFailures = (action: FailureAction) =>
    failures.filter((failure) => failure.action === action);
  const getId = (failure: ItemFailure) => failure.id;

  await store.sql.runTransaction(async (transaction) => {
    await acknowledgeUploads(transaction, uploads, results.items);
    await clearChangeTags(transaction, getFailures('reinsert').map(getId));
    for (const { upload, error } of getFailures('refuse'))
      await refuseUpload(transaction, upload, error.code);
  });
  const [abortingFailure] = getFailures('abort');
  if (abortingFailure) throw abortingFailure.error;

  // The error's own copy of the cloud record can be absent or lack its asset, so fetch it.
  await pullRecords(store, cloud, getFailures('merge').map(getId));
  for (const { upload, error } of getFailures('merge')) {
    // A merge gives the outbox row a new sequence, so this refuses only a record the cloud lacks.
    if (error.code === 'serverRejectedRequest') await refuseUpload(store.sql, upload, error.code);
  }
  return failures.length > getFailures('refuse').length;
}

/** Sends the rows that the outbox holds at the start. Returns whether another pass is needed. */
async function pushOutbox(store: Store, cloud: CloudSession): Promise<boolean> {
  const [row] = await store.sql.query<{ lastSequence: number | null }>(
    sql`SELECT max(sequence) AS lastSequence FROM outbox WHERE ${IS_SENDABLE_SQL}`,
  );
  const range = { afterSequence: 0, lastSequence: row?.lastSequence ?? 0 };
  let needsAnotherPass = false;
  while (range.afterSequence < range.lastSequence) {
    const uploads = await store.sql.runTransaction((transaction) =>
      prepareUploadBatch(transaction, range),
    );
    const lastUpload = uploads.at(-1);
    if (!lastUpload) break;
    if (await pushBatch(store, cloud, uploads)) needsAnotherPass = true;
    range.afterSequence = lastUpload.sequence;
  }
  return needsAnotherPass;
}

/** Uploads the outbox one batch at a time, and merges and resends the records that conflict. */
export async function pushChanges(store: Store, cloud: CloudSession): Promise<void> {
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    if (!(await pushOutbox(store, cloud))) return;
  }
  throw new CloudError('zoneBusy');
}
