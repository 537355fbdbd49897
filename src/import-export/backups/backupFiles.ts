import orderBy from 'lodash/orderBy';
import type { Files, ReadableFile } from '../../services/files';

interface BackupIdentity {
  databaseId: string;
  /** An ISO instant. */
  createdAt: string;
  /** The database's `getFingerprint` at that time. */
  fingerprint: number;
}

export interface Backup extends BackupIdentity {
  file: ReadableFile;
}

const BACKUP_NAME = /^([\w-]+)\.(\d+)\.(\d+)\.json$/;

/** The name holds all of a backup's metadata, so there is no catalog to keep consistent. */
export function formatBackupName({ databaseId, createdAt, fingerprint }: BackupIdentity): string {
  return `${databaseId}.${Date.parse(createdAt)}.${fingerprint}.json`;
}

/** Returns every complete backup, newest first. */
export async function listBackups(files: Files): Promise<Backup[]> {
  const backups = (await files.listFiles('backups')).flatMap((file) => {
    const [, databaseId, epochMilliseconds, fingerprint] = BACKUP_NAME.exec(file.name) ?? [];
    if (!databaseId) return [];
    const createdAt = new Date(Number(epochMilliseconds)).toISOString();
    return { databaseId, createdAt, fingerprint: Number(fingerprint), file };
  });
  return orderBy(backups, 'createdAt', 'desc');
}

export function deleteBackup(files: Files, { file }: Backup): Promise<void> {
  return files.deleteFile({ directory: 'backups', name: file.name });
}
