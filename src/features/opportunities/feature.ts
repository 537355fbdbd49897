import type { Feature } from '../../routes/screens';

export const opportunitiesFeature: Feature = {};
