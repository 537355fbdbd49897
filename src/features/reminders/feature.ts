import type { Feature } from '../../routes/screens';
import { NeedsAttentionScreen } from './NeedsAttentionScreen';
import { NotificationPermissionProvider } from './NotificationPermissionProvider';
import { ReminderScheduleJob, ReminderTapJob } from './reminderJobs';
import { ReminderSettingsScreen } from './ReminderSettingsScreen';

export const remindersFeature: Feature = {
  screens: { ReminderSettings: ReminderSettingsScreen, NeedsAttention: NeedsAttentionScreen },
  Provider: NotificationPermissionProvider,
  appJobs: [ReminderScheduleJob],
  databaseJobs: [ReminderTapJob],
};
