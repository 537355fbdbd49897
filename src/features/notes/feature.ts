import type { Feature } from '../../routes/screens';

export const notesFeature: Feature = {};
