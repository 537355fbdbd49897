import type { Feature } from '../../routes/screens';

export const importExportFeature: Feature = {};
