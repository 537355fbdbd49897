import type { Feature } from '../../routes/screens';
import { PipelineChartsScreen } from './charts/PipelineChartsScreen';
import { OpportunitiesScreen } from './OpportunitiesScreen';
import { OpportunityDetailScreen } from './OpportunityDetailScreen';
import { OpportunityFormScreen } from './OpportunityFormScreen';

export const opportunitiesFeature: Feature = {
  screens: {
    OpportunityList: OpportunitiesScreen,
    OpportunityDetail: OpportunityDetailScreen,
    PipelineCharts: PipelineChartsScreen,
  },
  sheets: { OpportunityForm: OpportunityFormScreen },
};
