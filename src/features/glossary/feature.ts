import type { Feature } from '../../routes/screens';

export const glossaryFeature: Feature = {};
