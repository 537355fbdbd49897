import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

/** Keeps toasts above the tab bar. */
const BOTTOM_OFFSET = 64;

export function ToastHost() {
  return (
    <Toaster
      position="bottom-center"
      offset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
      visibleToasts={1}
      swipeToDismissDirection="left"
    />
  );
}
