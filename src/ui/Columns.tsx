import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { MAX_CONTENT_WIDTH, SPLIT_BREAKPOINT } from './theme/metrics';
import { useIsLargeText } from './theme/useTheme';

const MAX_TWO_COLUMN_WIDTH = 1200;

/** Returns whether `Columns` are side by side, and the `maxWidth` for their `ScrollContent`. */
export function useColumnLayout() {
  const isLargeText = useIsLargeText();
  const hasTwoColumns = useWindowDimensions().width >= SPLIT_BREAKPOINT && !isLargeText;
  return { hasTwoColumns, maxWidth: hasTwoColumns ? MAX_TWO_COLUMN_WIDTH : MAX_CONTENT_WIDTH };
}

interface ColumnsProps {
  leading: ReactNode;
  trailing: ReactNode;
  /** The width of `trailing` as a multiple of the width of `leading`. */
  trailingRatio?: number;
}

/** Two stacks of blocks: side by side in a wide window, and otherwise one above the other. */
export function Columns({ leading, trailing, trailingRatio = 1 }: ColumnsProps) {
  const { hasTwoColumns } = useColumnLayout();
  return (
    <View style={[styles.stack, hasTwoColumns && styles.row]}>
      <View style={[styles.stack, hasTwoColumns && styles.column(1)]}>{leading}</View>
      <View style={[styles.stack, hasTwoColumns && styles.column(trailingRatio)]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 16 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 20 },
  column: (flex: number) => ({ flex }),
});
