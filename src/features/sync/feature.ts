import type { Feature } from '../../routes/screens';

export const syncFeature: Feature = {};
