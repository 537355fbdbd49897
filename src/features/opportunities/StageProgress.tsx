import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { STAGE_LABELS, type Stage } from '../../domain/entities/opportunity';
import { STAGE_HUES, STAGES } from '../../records/stagePresentation';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';

/** A lost opportunity fills only its own step, because the stage that it reached is not stored. */
function isStepFilled(step: Stage, stage: Stage): boolean {
  return stage === 'lost' ? step === 'lost' : STAGES.indexOf(step) <= STAGES.indexOf(stage);
}

/** The stages as a progress bar. Pressing a step selects its stage. */
export function StageProgress({ stage, onChange }: { stage: Stage; onChange(stage: Stage): void }) {
  return (
    <View role="radiogroup" aria-label="Stage" style={styles.steps}>
      {STAGES.map((step) => (
        <Touchable
          key={step}
          role="radio"
          label={STAGE_LABELS[step]}
          aria-checked={step === stage}
          onPress={() => onChange(step)}
          style={styles.step}
        >
          <View style={styles.bar(isStepFilled(step, stage) ? STAGE_HUES[stage] : 'fill')} />
          <Text
            variant="footnote"
            weight={step === stage ? 'bold' : 'medium'}
            color={step === stage ? STAGE_HUES[stage] : 'secondaryText'}
            isCentered
          >
            {STAGE_LABELS[step]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  steps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.fontScale > 1.5 ? 12 : 4,
    marginBottom: -6,
  },
  // Five steps of the default minimum width would wrap in a 320 pt window.
  step: { flexGrow: 1, minWidth: 32, justifyContent: 'center', gap: 6, paddingVertical: 6 },
  bar: (color: ColorName) => ({ height: 8, borderRadius: 4, backgroundColor: theme.colors[color] }),
}));
