import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { useEffect, useState } from 'react';
import { useStore } from '../../data/hooks/contexts';
import { getStoredRecords } from '../../data/readRecords';
import type { Store } from '../../data/store';
import { listBackups, type Backup } from '../../import-export/backups/backupFiles';
import { makeDailyBackups } from '../../import-export/backups/makeBackups';
import type { Files } from '../../services/files';
import { useServices } from '../../services/ServicesContext';

export interface BackupGroup {
  databaseId: string;
  databaseName: string;
  isDeleted: boolean;
  backups: Backup[];
}

interface BackupState {
  groups?: BackupGroup[];
  status: 'running' | 'complete' | 'failed';
}

async function listBackupGroups(store: Store, files: Files): Promise<BackupGroup[]> {
  const backupsById = groupBy(await listBackups(files), 'databaseId');
  const databases = await getStoredRecords(store, 'database', Object.keys(backupsById));
  const groups = Object.entries(backupsById).map(([databaseId, backups]) => {
    const database = databases.find(({ id }) => id === databaseId);
    return {
      databaseId,
      backups,
      databaseName: database?.name ?? 'Earlier database',
      isDeleted: Boolean(database?.deletedAt),
    };
  });
  return sortBy(groups, 'isDeleted', ({ databaseName }) => databaseName.toLowerCase());
}

/** Lists the backups by database, then makes any that are due and lists them again. */
export function useBackupGroups() {
  const store = useStore();
  const { files } = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState<BackupState>({ status: 'running' });

  useEffect(() => {
    async function refreshGroups() {
      setState({ groups: await listBackupGroups(store, files), status: 'running' });
      await makeDailyBackups(store, files);
      setState({ groups: await listBackupGroups(store, files), status: 'complete' });
    }
    refreshGroups().catch(() => setState(({ groups }) => ({ groups, status: 'failed' })));
  }, [store, files, attemptCount]);

  return { ...state, retry: () => setAttemptCount(attemptCount + 1) };
}
