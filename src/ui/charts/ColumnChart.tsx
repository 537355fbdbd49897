import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../Text';
import { TOUCH_TARGET } from '../theme/metrics';
import type { Hue } from '../theme/theme';
import { useTextScale } from '../theme/useTheme';
import { Touchable } from '../Touchable';
import { BarChart } from './BarChart';
import { estimateTextWidth, getBarPercentage, type Bar } from './bars';

const PLOT_HEIGHT = 120;
const VALUE_FONT_SIZE = 11;

/**
 * Columns for a series over time. It becomes a `BarChart` when the texts do not fit side by side,
 * and renders nothing when every value is zero.
 */
export function ColumnChart({ bars }: { bars: Bar[] }) {
  const [width, setWidth] = useState(Infinity);
  const fontSize = VALUE_FONT_SIZE * useTextScale();
  const textWidth = estimateTextWidth(
    bars.flatMap((bar) => [bar.title, bar.valueText]),
    fontSize,
  );
  const columnWidth = width / bars.length;

  if (bars.every((bar) => bar.value === 0)) return null;

  function renderColumn(bar: Bar) {
    return (
      <Touchable
        key={bar.title}
        label={bar.label}
        onPress={() => bar.onPress()}
        style={styles.column}
      >
        <Text weight="semibold" isCentered isTabular numberOfLines={1} style={styles.value}>
          {bar.value > 0 ? bar.valueText : ' '}
        </Text>
        <View style={styles.plot}>
          <View style={styles.fill(bar.hue, getBarPercentage(bar, bars))} />
        </View>
        <Text variant="footnote" color="secondaryText" isCentered numberOfLines={1}>
          {bar.title}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
      }
    >
      {columnWidth >= Math.max(textWidth, TOUCH_TARGET) ? (
        <View style={styles.columns}>{bars.map(renderColumn)}</View>
      ) : (
        <BarChart bars={bars} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  columns: { flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'flex-end', gap: 4 },
  value: {
    fontSize: VALUE_FONT_SIZE * theme.fontScale,
    lineHeight: (VALUE_FONT_SIZE + 3) * theme.fontScale,
  },
  plot: { alignItems: 'center', borderBottomWidth: 1, borderBottomColor: theme.colors.separator },
  fill: (hue: Hue, percentage: number) => ({
    width: '64%',
    maxWidth: 48,
    height: (PLOT_HEIGHT * percentage) / 100,
    borderTopLeftRadius: 8,
    borderTopRightRadius: 8,
    backgroundColor: theme.colors[hue],
  }),
}));
