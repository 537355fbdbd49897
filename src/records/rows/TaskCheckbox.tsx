import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion, ZoomIn } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import type { LinkedRecord } from '../../data/links';
import { useServices } from '../../services/ServicesContext';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { useTaskActions } from '../useTaskActions';

export const CHECKBOX_SIZE = 24;

/** The checkmark shows for this long before the task leaves its list. */
const ANIMATION_DURATION_MS = 280;

/** Positioned over the leading edge of a task's row. */
export function TaskCheckbox({ task }: { task: LinkedRecord<'task'> }) {
  const { haptics } = useServices();
  const { toggleTask } = useTaskActions();
  const isMotionReduced = useReducedMotion();
  const [isToggling, setIsToggling] = useState(false);
  const isChecked = (task.status === 'done') !== isToggling;

  function handlePress() {
    if (isToggling) return;
    setIsToggling(true);
    haptics.signalSuccess();
    setTimeout(
      () => void toggleTask(task).finally(() => setIsToggling(false)),
      isMotionReduced ? 0 : ANIMATION_DURATION_MS,
    );
  }

  return (
    <Touchable
      role="checkbox"
      label={`Complete ${task.title}`}
      aria-checked={isChecked}
      onPress={handlePress}
      style={styles.target}
    >
      {isChecked ? (
        <Animated.View
          entering={isToggling ? ZoomIn.duration(ANIMATION_DURATION_MS / 2) : undefined}
        >
          <View style={[styles.circle, styles.checked]}>
            <Icon glyph={Check} size={15} color="onAccent" strokeWidth={3} />
          </View>
        </Animated.View>
      ) : (
        <View style={styles.circle} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 52,
    paddingLeft: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CHECKBOX_SIZE / 2,
    borderWidth: 1.5,
    borderColor: theme.colors.secondaryText,
  },
  checked: { borderColor: theme.colors.green, backgroundColor: theme.colors.green },
}));
