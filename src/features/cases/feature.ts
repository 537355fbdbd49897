import type { Feature } from '../../routes/screens';
import { CaseDetailScreen } from './CaseDetailScreen';
import { CaseFormScreen } from './CaseFormScreen';
import { CaseListScreen } from './CaseListScreen';

export const casesFeature: Feature = {
  screens: { CaseList: CaseListScreen, CaseDetail: CaseDetailScreen },
  sheets: { CaseForm: CaseFormScreen },
};
