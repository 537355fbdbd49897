import type { Feature } from '../../routes/screens';

export const calendarFeature: Feature = {};
