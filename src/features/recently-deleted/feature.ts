import type { Feature } from '../../routes/screens';

export const recentlyDeletedFeature: Feature = {};
