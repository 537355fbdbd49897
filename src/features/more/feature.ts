import type { Feature } from '../../routes/screens';
import { MoreScreen } from './MoreScreen';

export const moreFeature: Feature = { screens: { More: MoreScreen } };
