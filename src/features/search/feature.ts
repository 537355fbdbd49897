import type { Feature } from '../../routes/screens';

export const searchFeature: Feature = {};
