import type { Controls } from '../services/controls';

export const NATIVE_PRESENTATIONS: Pick<Controls, 'stackPresentation' | 'sheetPresentation'> = {
  stackPresentation: { options: {} },
  // A page sheet on iPhone, and a centered sheet on iPad and Mac.
  sheetPresentation: { options: { presentation: 'modal' } },
};
