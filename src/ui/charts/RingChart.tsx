import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../Text';
import type { Hue } from '../theme/theme';
import { useTheme } from '../theme/useTheme';

const SIZE = 124;
const STROKE_WIDTH = 12;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** A ring that is filled clockwise from the top to `percentage`, which it also shows as text. */
export function RingChart({
  label,
  percentage,
  hue,
}: {
  label: string;
  percentage: number;
  hue: Hue;
}) {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={`${label}, ${percentage}%`} style={styles.chart}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.fill} />
          {percentage > 0 && (
            <Circle
              {...RING}
              stroke={colors[hue]}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * percentage) / 100, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text variant="title" maxScale={1.5} isTabular>{`${percentage}%`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
