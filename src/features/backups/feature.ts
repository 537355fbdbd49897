import type { Feature } from '../../routes/screens';

export const backupsFeature: Feature = {};
