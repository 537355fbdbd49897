import type { Feature } from '../../routes/screens';
import { BackupJob } from './BackupJob';
import { BackupsScreen } from './BackupsScreen';

export const backupsFeature: Feature = {
  screens: { Backups: BackupsScreen },
  appJobs: [BackupJob],
};
