import { StyleSheet } from 'react-native-unistyles';
import type { IconGlyph } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';
import type { ColorName } from './theme/theme';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'fill' },
  destructive: { foreground: 'onAccent', background: 'red' },
  plain: { foreground: 'accent', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

const DISABLED_COLORS = { foreground: 'text', background: 'separator' } as const;

interface ButtonProps {
  label: string;
  glyph?: IconGlyph;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  onPress(): void;
}

export function Button({ label, glyph, variant = 'primary', isDisabled, onPress }: ButtonProps) {
  const { foreground, background } =
    isDisabled && variant !== 'plain' ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button(background)}
    >
      {glyph && <InlineIcon glyph={glyph} size={20} color={foreground} />}
      <Text
        color={foreground}
        weight={background ? 'semibold' : 'medium'}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (background: ColorName | null) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: background ? 15 : 8,
    borderRadius: 26,
    backgroundColor: background ? theme.colors[background] : 'transparent',
  }),
  label: { flexShrink: 1 },
}));
