import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconGlyph } from '../Icon';
import { Touchable } from '../Touchable';

export interface ToolbarButtonProps {
  label: string;
  glyph: IconGlyph;
  /** Makes the button a switch. Leave it undefined for a one-time action. */
  isActive?: boolean;
  isDisabled?: boolean;
  isProminent?: boolean;
  onPress(): void;
}

export function ToolbarButton({
  label,
  glyph,
  isActive,
  isDisabled,
  isProminent,
  onPress,
}: ToolbarButtonProps) {
  const color = isActive ? 'accent' : 'text';
  return (
    <Touchable
      label={label}
      role={isActive === undefined ? 'button' : 'switch'}
      aria-checked={isActive}
      disabled={isDisabled}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.face, isActive && styles.active, isProminent && styles.prominent]}>
        <Icon glyph={glyph} color={isProminent ? 'onAccent' : color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  // At this width a phone shows part of the next button, which hints that the toolbar scrolls.
  button: { width: 48, alignItems: 'center', justifyContent: 'center' },
  face: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 18 },
  active: { backgroundColor: theme.tints.accent },
  prominent: { backgroundColor: theme.colors.accent },
}));
