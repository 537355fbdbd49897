import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from '../../../ui/theme/useTheme';

const MIN_REGULAR_WIDTH = 360;

/** Returns whether the window is too narrow, or the text too large, for side-by-side content. */
export function useIsSpaceLimited(): boolean {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().width < MIN_REGULAR_WIDTH || isLargeText;
}
