import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** True in a screen whose content extends under a translucent navigation bar. */
export const IsUnderBarContext = createContext(false);

/** Returns the height of the content that the navigation bar covers. It changes as a title collapses. */
export function useBarInset(): number {
  const { top } = useSafeAreaInsets();
  return use(IsUnderBarContext) ? top : 0;
}
