import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { CARD_RADIUS, MARGIN } from './theme/metrics';

interface CardProps {
  /** For free-form content. Rows bring their own padding. */
  isPadded?: boolean;
  /** Set to false for a slice of a card in a virtualized list. */
  hasTopEdge?: boolean;
  hasBottomEdge?: boolean;
  children: ReactNode;
}

/** A rounded surface. Each row draws a separator below itself, and the card clips the last one. */
export function Card({ isPadded, hasTopEdge = true, hasBottomEdge = true, children }: CardProps) {
  return (
    <View style={[styles.card, hasTopEdge && styles.topEdge, hasBottomEdge && styles.bottomEdge]}>
      <View style={[hasBottomEdge && styles.clipped, isPadded && styles.padded]}>{children}</View>
    </View>
  );
}

/** The line at the bottom of a row, from `inset` to the trailing edge. */
export function Separator({ inset = MARGIN }: { inset?: number }) {
  return <View style={styles.separator(inset)} />;
}

const styles = StyleSheet.create((theme) => ({
  card: { overflow: 'hidden', backgroundColor: theme.colors.surface },
  topEdge: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  bottomEdge: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
  clipped: { marginBottom: -1 },
  padded: { padding: MARGIN, gap: 12 },
  separator: (inset: number) => ({
    position: 'absolute',
    left: inset,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: theme.colors.separator,
  }),
}));
