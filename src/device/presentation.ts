import { Platform } from 'react-native';
import type { Controls } from '../services/controls';

/** From this version, iOS fades the content under a transparent navigation bar by itself. */
const SCROLL_EDGE_EFFECT_VERSION = 26;

const barOptions =
  parseInt(String(Platform.Version), 10) < SCROLL_EDGE_EFFECT_VERSION
    ? ({
        headerBlurEffect: 'systemChromeMaterial',
        headerLargeStyle: { backgroundColor: 'transparent' },
      } as const)
    : {};

export const NATIVE_PRESENTATIONS: Pick<Controls, 'stackPresentation' | 'sheetPresentation'> = {
  stackPresentation: { options: barOptions },
  // A page sheet on iPhone, and a centered sheet on iPad and Mac.
  sheetPresentation: { options: { ...barOptions, presentation: 'modal' } },
};
