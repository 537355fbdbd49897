import type { Feature } from '../../routes/screens';
import { OrganizationDetailScreen } from './OrganizationDetailScreen';
import { OrganizationFormScreen } from './OrganizationFormScreen';
import { OrganizationListScreen } from './OrganizationListScreen';

export const organizationsFeature: Feature = {
  screens: {
    OrganizationList: OrganizationListScreen,
    OrganizationDetail: OrganizationDetailScreen,
  },
  sheets: { OrganizationForm: OrganizationFormScreen },
};
