import { useWindowDimensions } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { SIDEBAR_BREAKPOINT } from './metrics';
import type { Theme } from './theme';

const LARGE_TEXT_SCALE = 1.35;

/** For values that are passed as props. In a style, use `StyleSheet.create((theme) => ...)`. */
export function useTheme(): Theme {
  return useUnistyles().theme;
}

/** Returns the app's font scale multiplied by the system's. */
export function useTextScale(): number {
  return useTheme().fontScale * useWindowDimensions().fontScale;
}

/** Returns whether text is large enough that side-by-side content has to stack. */
export function useIsLargeText(): boolean {
  return useTextScale() >= LARGE_TEXT_SCALE;
}

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= SIDEBAR_BREAKPOINT;
}
