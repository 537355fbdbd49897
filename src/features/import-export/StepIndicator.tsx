import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../../ui/Text';

const STEP_LABELS = ['File', 'Columns', 'Preview', 'Done'] as const;
/** Four labels share one line, so they grow only this much. */
const MAX_LABEL_SCALE = 1.25;

export function StepIndicator({ currentLabel }: { currentLabel: (typeof STEP_LABELS)[number] }) {
  const currentIndex = STEP_LABELS.indexOf(currentLabel);
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${currentIndex + 1} of ${STEP_LABELS.length}: ${currentLabel}`}
      style={styles.steps}
    >
      {STEP_LABELS.map((label, index) => (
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
