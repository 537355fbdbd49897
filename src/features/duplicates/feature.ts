import type { Feature } from '../../routes/screens';

export const duplicatesFeature: Feature = {};
