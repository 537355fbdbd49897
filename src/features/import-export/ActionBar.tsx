import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../../ui/Text';
import { MARGIN, MAX_CONTENT_WIDTH } from '../../ui/theme/metrics';

/** The bar does not scroll, so its note grows only this much. */
const MAX_NOTE_SCALE = 1.5;

interface ActionBarProps {
  /** Says why the button is disabled. */
  note?: string;
  children: ReactNode;
}

/** Keeps a step's main button below the scrolling content and above the home bar. */
export function ActionBar({ note, children }: ActionBarProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.bar}>
      <View style={styles.content(insets.bottom)}>
        {note !== undefined && (
          <Text
            role="status"
            variant="footnote"
            weight="semibold"
            color="amber"
            maxScale={MAX_NOTE_SCALE}
            isCentered
          >
            {note}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { alignItems: 'center', borderTopWidth: 1, borderTopColor: theme.colors.separator },
  content: (bottomInset: number) => ({
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: 8,
    paddingHorizontal: MARGIN,
    paddingTop: 12,
    paddingBottom: Math.max(bottomInset, MARGIN),
  }),
}));
