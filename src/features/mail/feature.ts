import type { Feature } from '../../routes/screens';

export const mailFeature: Feature = {};
