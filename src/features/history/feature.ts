import type { Feature } from '../../routes/screens';
import { HistoryDetailScreen } from './HistoryDetailScreen';
import { HistoryFormScreen } from './HistoryFormScreen';
import { HistoryListScreen } from './HistoryListScreen';
import { PendingCallLogJob } from './PendingCallLogJob';

export const historyFeature: Feature = {
  screens: { HistoryList: HistoryListScreen, HistoryDetail: HistoryDetailScreen },
  sheets: { HistoryForm: HistoryFormScreen },
  databaseJobs: [PendingCallLogJob],
};
