import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { MARGIN, MAX_CONTENT_WIDTH } from '../../ui/theme/metrics';

/** Keeps a step's main button below the scrolling content and above the home bar. */
export function ActionBar({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return <View style={styles.bar(insets.bottom)}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: (bottomInset: number) => ({
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 4,
    paddingHorizontal: MARGIN,
    paddingTop: 8,
    paddingBottom: Math.max(bottomInset, MARGIN),
  }),
});
