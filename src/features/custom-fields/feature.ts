import type { Feature } from '../../routes/screens';

export const customFieldsFeature: Feature = {};
