import type { Feature } from '../../routes/screens';

export const remindersFeature: Feature = {};
