import type { Feature } from '../../routes/screens';

export const widgetFeature: Feature = {};
