import type { Feature } from '../../routes/screens';

export const casesFeature: Feature = {};
