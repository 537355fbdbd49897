import type { Feature } from '../../routes/screens';
import { SyncJob } from './SyncJob';
import { SyncProvider } from './SyncProvider';
import { SyncSettingsScreen } from './SyncSettingsScreen';

export const syncFeature: Feature = {
  screens: { SyncSettings: SyncSettingsScreen },
  appJobs: [SyncJob],
  Provider: SyncProvider,
};
