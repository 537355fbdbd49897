import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import type { Hue } from './theme/theme';

/** A short status on its hue's tint. */
export function Badge({ text, hue, glyph }: { text: string; hue: Hue; glyph?: IconGlyph }) {
  return (
    <View style={styles.badge(hue)}>
      {glyph && <Icon glyph={glyph} color={hue} size={13} />}
      <Text variant="footnote" weight="semibold" color={hue} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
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
  text: { flexShrink: 1 },
}));
