import type { Feature } from '../../routes/screens';
import { OpportunityDetailScreen } from './OpportunityDetailScreen';
import { OpportunityFormScreen } from './OpportunityFormScreen';
import { OpportunityListScreen } from './OpportunityListScreen';

export const opportunitiesFeature: Feature = {
  screens: { OpportunityList: OpportunityListScreen, OpportunityDetail: OpportunityDetailScreen },
  sheets: { OpportunityForm: OpportunityFormScreen },
};
