import type { Feature } from '../../routes/screens';
import { GlossaryScreen } from './GlossaryScreen';
import { GlossaryTermDetailScreen } from './GlossaryTermDetailScreen';
import { GlossaryTermFormScreen } from './GlossaryTermFormScreen';

export const glossaryFeature: Feature = {
  screens: { Glossary: GlossaryScreen, GlossaryTermDetail: GlossaryTermDetailScreen },
  sheets: { GlossaryTermForm: GlossaryTermFormScreen },
};
