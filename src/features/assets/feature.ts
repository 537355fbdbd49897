import type { Feature } from '../../routes/screens';

export const assetsFeature: Feature = {};
