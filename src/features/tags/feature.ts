import type { Feature } from '../../routes/screens';

export const tagsFeature: Feature = {};
