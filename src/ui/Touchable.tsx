import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { TOUCH_TARGET } from './theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The accessibility label. */
  label: string;
  /** `highlight` suits a full-width row; `dim` suits everything else. */
  feedback?: 'dim' | 'highlight';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a labelled 44 pt target with a pressed state. Its role defaults to button. */
export function Touchable({
  label,
  feedback = 'dim',
  role = 'button',
  style,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles[feedback],
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, cursor: 'pointer' },
  dim: { opacity: 0.55 },
  highlight: { backgroundColor: theme.colors.fill },
  disabled: { opacity: 0.4 },
}));
