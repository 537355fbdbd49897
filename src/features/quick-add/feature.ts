import type { Feature } from '../../routes/screens';

export const quickAddFeature: Feature = {};
