import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from './theme/useTheme';

const MIN_WIDTH_WITH_ICON = 375;

/** Returns whether a row with a wide trailing control can also show a leading icon. */
export function useHasRoomForIcon(): boolean {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().width >= MIN_WIDTH_WITH_ICON && !isLargeText;
}
