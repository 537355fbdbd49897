import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../../ui/Text';

const STEP_LABELS = ['File', 'Columns', 'Preview', 'Done'] as const;
/** Four labels share one line, so they grow only this much. */
const MAX_LABEL_SCALE = 1.25;

interface StepIndicatorProps {
  currentLabel: (typeof STEP_LABELS)[number];
  /** False for a JSON file, which has no columns to map. */
  hasColumnsStep?: boolean;
}

export function StepIndicator({ currentLabel, hasColumnsStep = true }: StepIndicatorProps) {
  const labels = STEP_LABELS.filter((label) => hasColumnsStep || label !== 'Columns');
  const currentIndex = labels.indexOf(currentLabel);
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${currentIndex + 1} of ${labels.length}: ${currentLabel}`}
      style={styles.steps}
    >
      {labels.map((label, index) => (
        <View key={label} style={styles.step}>
          <View style={styles.bar(index <= currentIndex)} />
          <Text
            variant="footnote"
            color={index === currentIndex ? 'text' : 'secondaryText'}
            weight={index === currentIndex ? 'semibold' : 'regular'}
            maxScale={MAX_LABEL_SCALE}
            numberOfLines={1}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  steps: { flexDirection: 'row', gap: 6, paddingHorizontal: 4 },
  step: { flex: 1, gap: 6 },
  bar: (isReached: boolean) => ({
    height: 4,
    borderRadius: 2,
    backgroundColor: isReached ? theme.colors.accent : theme.colors.separator,
  }),
}));
