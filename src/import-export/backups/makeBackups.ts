import { Mutex } from 'async-mutex';
import { findDatabases } from '../../data/databases';
import { getFingerprint } from '../../data/fingerprint';
import { findLastPurgedDeletionTime, RETENTION_MILLISECONDS } from '../../data/purge';
import type { Store } from '../../data/store';
import { formatIsoDate, getLocalDate } from '../../domain/dates';
import type { FileLocation, Files } from '../../services/files';
import { getDocumentsById } from '../../storage/documentTable';
import type { JobControl } from '../job';
import { CONTENT_TYPES } from '../json/format';
import { writeJson } from '../json/writeJson';
import { deleteBackup, formatBackupName, listBackups, type Backup } from './backupFiles';

export const KEPT_BACKUP_COUNT = 7;

const TEMPORARY_FILE: FileLocation = { directory: 'backups', name: 'incomplete.tmp' };

/** Runs share `TEMPORARY_FILE`, so they are serialized. */
const mutex = new Mutex();

/**
 * Deletes those of `backups`, all of one database, that predate the deletion of a purged record and
 * so can hold its text. A purge changes the fingerprint, so a new backup and this call follow it.
 */
async function deleteBackupsWithPurgedRecords(store: Store, files: Files, backups: Backup[]) {
  const cutoff = store.clock.getNow().getTime() - RETENTION_MILLISECONDS;
  const oldBackups = backups.filter(({ createdAt }) => Date.parse(createdAt) <= cutoff);
  if (!oldBackups[0]) return;
  const deletedAt = await findLastPurgedDeletionTime(store, oldBackups[0].databaseId);
  for (const backup of oldBackups)
    if (deletedAt && backup.createdAt <= deletedAt) await deleteBackup(files, backup);
}

async function backUpDatabase(
  store: Store,
  files: Files,
  databaseId: string,
  control: JobControl,
): Promise<void> {
  const now = store.clock.getNow();
  const backups = (await listBackups(files)).filter((backup) => backup.databaseId === databaseId);
  if (backups.some(({ createdAt }) => getLocalDate(createdAt) === formatIsoDate(now))) return;
  const fingerprint = await getFingerprint(store, databaseId, CONTENT_TYPES);
  if (fingerprint === 0 || backups.some((backup) => backup.fingerprint === fingerprint)) return;

  try {
    await files.writeFile(TEMPORARY_FILE, writeJson(store, databaseId, control));
    await files.renameFile(
      TEMPORARY_FILE,
      formatBackupName({ databaseId, createdAt: now.toISOString(), fingerprint }),
    );
  } finally {
    await files.deleteFile(TEMPORARY_FILE);
  }
  for (const backup of backups.slice(KEPT_BACKUP_COUNT - 1)) await deleteBackup(files, backup);
  await deleteBackupsWithPurgedRecords(store, files, backups.slice(0, KEPT_BACKUP_COUNT - 1));
}

/** Deletes the backups of each database that has a tombstone. Those of an unknown database stay. */
export async function deletePurgedBackups(store: Store, files: Files): Promise<void> {
  const backups = await listBackups(files);
  const databases = await getDocumentsById<{ id: string; _deleted: boolean }>(
    store.sql,
    'database',
    backups.map(({ databaseId }) => databaseId),
  );
  const purgedIds = databases.filter((database) => database._deleted).map(({ id }) => id);
  for (const backup of backups)
    if (purgedIds.includes(backup.databaseId)) await deleteBackup(files, backup);
}

/** Backs up each database that has no backup from today and has changed since its last one. */
export function makeDailyBackups(
  store: Store,
  files: Files,
  control: JobControl = {},
): Promise<void> {
  return mutex.runExclusive(async () => {
    // A run that was killed leaves its partial file.
    await files.deleteFile(TEMPORARY_FILE);
    await deletePurgedBackups(store, files);
    const errors: unknown[] = [];
    for (const { id } of await findDatabases(store))
      await backUpDatabase(store, files, id, control).catch((error: unknown) => errors.push(error));
    if (errors.length > 0) throw errors[0];
  });
}
