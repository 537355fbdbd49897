import { Slider } from '@expo/ui/community/slider';
import clamp from 'lodash/clamp';
import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { MAX_FONT_SCALE, MIN_FONT_SCALE } from '../../domain/preferences';
import { Separator } from '../../ui/Card';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MARGIN, TOUCH_TARGET } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';

const MIN_PERCENT = MIN_FONT_SCALE * 100;
const MAX_PERCENT = MAX_FONT_SCALE * 100;
const STEP_PERCENT = 10;
const SLIDER_STYLE = { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET };

function StepButton({
  label,
  glyph,
  isDisabled,
  onPress,
}: {
  label: string;
  glyph: IconGlyph;
  isDisabled: boolean;
  onPress(): void;
}) {
  return (
    <Touchable label={label} disabled={isDisabled} onPress={onPress} style={styles.stepButton}>
      <Icon glyph={glyph} size={24} color="accent" />
    </Touchable>
  );
}

/** A slider with step buttons. `value` is a font scale, where 1 is 100%. */
export function FontScaleControl({
  value,
  onChange,
}: {
  value: number;
  onChange(value: number): void;
}) {
  const { colors } = useTheme();
  const percent = Math.round(value * 100);
  const setPercent = (nextPercent: number) =>
    onChange(clamp(Math.round(nextPercent), MIN_PERCENT, MAX_PERCENT) / 100);
  return (
    <View style={styles.control}>
      <StepButton
        label="Smaller text"
        glyph={AArrowDown}
        isDisabled={percent <= MIN_PERCENT}
        onPress={() => setPercent(percent - STEP_PERCENT)}
      />
      <Slider
        accessibilityLabel="Text size"
        minimumValue={MIN_PERCENT}
        maximumValue={MAX_PERCENT}
        step={STEP_PERCENT}
        value={percent}
        onValueChange={setPercent}
        minimumTrackTintColor={colors.accent}
        style={SLIDER_STYLE}
      />
      <StepButton
        label="Larger text"
        glyph={AArrowUp}
        isDisabled={percent >= MAX_PERCENT}
        onPress={() => setPercent(percent + STEP_PERCENT)}
      />
      <Text
        role="status"
        variant="secondary"
        weight="semibold"
        maxScale={1}
        isTabular
        style={styles.percent}
      >
        {percent}%
      </Text>
      <Separator />
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 6,
    paddingLeft: 6,
    paddingRight: MARGIN,
  },
  stepButton: { alignItems: 'center', justifyContent: 'center' },
  // A fixed width keeps the slider still while the text scale changes.
  percent: { width: 46, textAlign: 'right' },
});
