import type { Feature } from '../../routes/screens';

export const settingsFeature: Feature = {};
