import type { Feature } from '../../routes/screens';
import { DashboardScreen } from './DashboardScreen';

export const dashboardFeature: Feature = { screens: { Dashboard: DashboardScreen } };
