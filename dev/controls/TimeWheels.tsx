import { set } from 'date-fns/set';
import { StyleSheet, View } from 'react-native';
import type { DatePickerProps } from '../../src/services/controls';
import { Text } from '../../src/ui/Text';
import { useTheme } from '../../src/ui/theme/useTheme';
import { Touchable } from '../../src/ui/Touchable';

const VISIBLE_OFFSETS = [-2, -1, 0, 1, 2];
const ROW_HEIGHT = 36;
const MINUTE_STEP = 5;

interface WheelProps {
  unit: string;
  value: number;
  modulus: number;
  step: number;
  onChange(value: number): void;
}

/** A tap on a neighboring value turns the wheel to it. */
function Wheel({ unit, value, modulus, step, onChange }: WheelProps) {
  return (
    <View>
      {VISIBLE_OFFSETS.map((offset) => {
        const nearestStep = offset < 0 ? Math.ceil(value / step) : Math.floor(value / step);
        const option = offset === 0 ? value : ((nearestStep + offset) * step + modulus) % modulus;
        return (
          <Touchable
            key={offset}
            role="radio"
            label={`${option} ${unit}`}
            aria-checked={offset === 0}
            onPress={() => onChange(option)}
            style={styles.option}
          >
            <Text
              variant={offset === 0 ? 'section' : 'body'}
              weight="regular"
              color={offset === 0 ? 'text' : 'secondaryText'}
              maxScale={1}
              isTabular
            >
              {String(option).padStart(2, '0')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TimeWheels({ value, onChange }: DatePickerProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.wheels}>
      <View style={[styles.selection, { backgroundColor: colors.fill }]} />
      <Wheel
        unit="hours"
        value={value.getHours()}
        modulus={24}
        step={1}
        onChange={(hours) => onChange(set(value, { hours }))}
      />
      <Wheel
        unit="minutes"
        value={value.getMinutes()}
        modulus={60}
        step={MINUTE_STEP}
        onChange={(minutes) => onChange(set(value, { minutes }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', paddingHorizontal: 32 },
  selection: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 2 * ROW_HEIGHT,
    height: ROW_HEIGHT,
    borderRadius: 18,
  },
  option: { width: 72, minHeight: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
