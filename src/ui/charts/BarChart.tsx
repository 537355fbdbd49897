import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../Text';
import type { Hue } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { Touchable } from '../Touchable';
import { estimateTextWidth, getBarPercentage, type Bar } from './bars';

/** With longer texts, a line has no room left for its bar. */
const MAX_INLINE_TEXT_WIDTH = 200;

/** Horizontal bars, each a button that shows its title and value as text. */
export function BarChart({ bars }: { bars: Bar[] }) {
  const fontSize = useTheme().text.secondary.fontSize * useWindowDimensions().fontScale;
  const titleWidth = estimateTextWidth(
    bars.map((bar) => bar.title + (bar.detail ?? '')),
    fontSize,
  );
  const valueWidth = estimateTextWidth(
    bars.map((bar) => bar.valueText),
    fontSize,
  );
  const isStacked = titleWidth + valueWidth > MAX_INLINE_TEXT_WIDTH;

  function renderBar(bar: Bar) {
    const track = (
      <View style={isStacked ? styles.stackedTrack : styles.inlineTrack}>
        <View style={styles.fill(bar.hue, getBarPercentage(bar, bars))} />
      </View>
    );
    return (
      <Touchable key={bar.title} label={bar.label} onPress={() => bar.onPress()} style={styles.bar}>
        <View style={[styles.line, isStacked && styles.wrappedLine]}>
          <Text variant="secondary" style={!isStacked && styles.title(titleWidth)}>
            {bar.title}
            {bar.detail !== undefined && (
              <Text variant="footnote" color="secondaryText">
                {` ${bar.detail}`}
              </Text>
            )}
          </Text>
          {!isStacked && track}
          <Text
            variant="secondary"
            color="secondaryText"
            isTabular
            style={!isStacked && styles.value(valueWidth)}
          >
            {bar.valueText}
          </Text>
        </View>
        {isStacked && track}
      </Touchable>
    );
  }

  return <View>{bars.map(renderBar)}</View>;
}

const BAR_HEIGHT = 10;

const styles = StyleSheet.create((theme) => {
  const track = {
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: theme.colors.fill,
  };
  return {
    bar: { justifyContent: 'center', gap: 4, paddingVertical: 6 },
    line: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: 10,
    },
    wrappedLine: { flexWrap: 'wrap' },
    title: (minWidth: number) => ({ minWidth }),
    value: (minWidth: number) => ({ minWidth, textAlign: 'right' }),
    inlineTrack: { ...track, flex: 1 },
    stackedTrack: track,
    fill: (hue: Hue, percentage: number) => ({
      ...track,
      width: `${percentage}%`,
      backgroundColor: theme.colors[hue],
    }),
  };
});
