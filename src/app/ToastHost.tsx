import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Toaster } from 'sonner-native';

/** Keeps toasts above the tab bar. */
const BOTTOM_OFFSET = 64;

/** Shows toasts above sheets. By default, the overlay would confine VoiceOver to the toast. */
function ToastOverlay({ children }: { children: ReactNode }) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function ToastHost() {
  return (
    <Toaster
      position="bottom-center"
      offset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
      ToasterOverlayWrapper={ToastOverlay}
      visibleToasts={1}
      swipeToDismissDirection="left"
    />
  );
}
