import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { IconGlyph } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';
import type { Hue } from './theme/theme';

const NO_BREAK_SPACE = '\u00A0';

export interface BadgeProps {
  text: string;
  /** Follows `text`, and is never truncated on one line or broken across lines. */
  detail?: string;
  hue: Hue;
  glyph?: IconGlyph;
  /** Fills the width and wraps. */
  isMultiline?: boolean;
}

/** A short status on its hue's tint. */
export function Badge({ text, detail, hue, glyph, isMultiline = false }: BadgeProps) {
  const textProps = { variant: 'footnote', weight: 'semibold', color: hue } as const;
  return (
    <View style={[styles.badge(hue), isMultiline && styles.multiline]}>
      {glyph && <InlineIcon glyph={glyph} color={hue} size={13} />}
      <Text {...textProps} numberOfLines={isMultiline ? 3 : 1} style={styles.text}>
        {text}
        {isMultiline &&
          detail !== undefined &&
          `${NO_BREAK_SPACE}· ${detail.replaceAll(' ', NO_BREAK_SPACE)}`}
      </Text>
      {!isMultiline && detail !== undefined && <Text {...textProps}>· {detail}</Text>}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: (hue: Hue) => ({
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 8,
    backgroundColor: theme.tints[hue],
  }),
  multiline: { alignSelf: 'stretch', gap: 6, paddingVertical: 5 },
  text: { flexShrink: 1 },
}));
