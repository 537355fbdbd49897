import { buildValueList, sql } from '../storage/sql';
import type { SqlExecutor } from '../storage/sqlDatabase';
import { EMPTY_TEXT_HISTORY, type TextHistory } from './textHistory';

/** What this device last learned about the cloud's version of one record. */
export interface CloudRecordState {
  id: string;
  changeTag: string | null;
  modifiedAt: number | null;
  textHistory: TextHistory;
}

/** `fetchFailed` is retried in each cycle. `unreadable` needs a later release of the app. */
export type DownloadError = 'fetchFailed' | 'unreadable';

/** Returns a lookup of the states of `ids`. A record that was never exchanged has an empty one. */
export async function loadCloudRecordStates(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<(id: string) => CloudRecordState> {
  const rows = await executor.query<
    Omit<CloudRecordState, 'textHistory'> & { textHistory: string | null }
  >(sql`
    SELECT recordId AS id, changeTag, modifiedAt, textHistory FROM cloud_record
    WHERE recordId IN ${buildValueList(ids)}
  `);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return (id) => {
    const row = rowsById.get(id);
    return {
      id,
      changeTag: row?.changeTag ?? null,
      modifiedAt: row?.modifiedAt ?? null,
      textHistory: row?.textHistory
        ? (JSON.parse(row.textHistory) as TextHistory)
        : EMPTY_TEXT_HISTORY,
    };
  };
}

/** Replaces the rows of `states`, which also clears their download errors. */
export async function putCloudRecordStates(
  executor: SqlExecutor,
  states: readonly CloudRecordState[],
): Promise<void> {
  if (states.length === 0) return;
  await executor.query(sql`
    INSERT INTO cloud_record (recordId, changeTag, modifiedAt, textHistory)
    SELECT value ->> 'id', value ->> 'changeTag', value ->> 'modifiedAt', value ->> 'textHistory'
    FROM jsonb_each(${JSON.stringify(states)}) WHERE true
    ON CONFLICT (recordId) DO UPDATE SET changeTag = excluded.changeTag,
      modifiedAt = excluded.modifiedAt, textHistory = excluded.textHistory, downloadError = NULL
  `);
}

/** A record with a download error is not uploaded, so the cloud's version is never overwritten. */
export async function setDownloadErrors(
  executor: SqlExecutor,
  ids: readonly string[],
  downloadError: DownloadError | null,
): Promise<void> {
  if (ids.length === 0) return;
  await executor.query(sql`
    INSERT INTO cloud_record (recordId, downloadError)
    SELECT value, ${downloadError} FROM ${buildValueList(ids)} WHERE true
    ON CONFLICT (recordId) DO UPDATE SET downloadError = excluded.downloadError
  `);
}

export async function findDownloadErrorIds(
  executor: SqlExecutor,
  downloadError: DownloadError,
): Promise<string[]> {
  const rows = await executor.query<{ id: string }>(
    sql`SELECT recordId AS id FROM cloud_record WHERE downloadError = ${downloadError}`,
  );
  return rows.map((row) => row.id);
}
