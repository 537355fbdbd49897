import type { Feature } from '../../routes/screens';
import { DuplicatesScreen } from './DuplicatesScreen';
import { MergeRecordsScreen } from './MergeRecordsScreen';

export const duplicatesFeature: Feature = {
  screens: { Duplicates: DuplicatesScreen },
  sheets: { MergeRecords: MergeRecordsScreen },
};
