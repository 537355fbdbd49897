import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { joinLabelParts } from './joinLabelParts';
import { Text } from './Text';
import { useIsLargeText } from './theme/useTheme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          label={joinLabelParts(option.label, option.detail)}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.target, isLargeText && styles.largeTarget]}
        >
          <View style={[styles.segment, option.value === value && styles.selected]}>
            <Text
              variant="secondary"
              weight={option.value === value ? 'semibold' : 'medium'}
              isCentered
            >
              {option.label}
            </Text>
            {option.detail !== undefined && (
              <Text
                variant="footnote"
                color={option.value === value ? 'text' : 'secondaryText'}
                isCentered
                isTabular
              >
                {option.detail}
              </Text>
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: 16,
    backgroundColor: theme.colors.fill,
  },
  target: { flexGrow: 1, padding: 3 },
  largeTarget: { minWidth: '50%' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
    paddingVertical: 6,
    borderRadius: 13,
  },
  selected: { backgroundColor: theme.colors.raised, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
}));
