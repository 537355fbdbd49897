import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import type { Hue } from './theme/theme';

type TileShape = 'circle' | 'square';

interface IconTileProps {
  glyph: IconGlyph;
  hue: Hue;
  size?: number;
  shape?: TileShape;
}

/** An icon on its hue's tint. */
export function IconTile({ glyph, hue, size = 40, shape = 'square' }: IconTileProps) {
  return (
    <View style={styles.tile(hue, size, shape)}>
      <Icon glyph={glyph} color={hue} size={Math.round(size / 2)} />
    </View>
  );
}

const AVATAR_HUES: Hue[] = ['blue', 'pink', 'amber', 'violet', 'green', 'teal'];

interface AvatarProps {
  /** Selects the hue, so that a record keeps its color. */
  id: string;
  initials: string;
  size?: number;
  /** People are round; organizations are rounded squares. */
  shape: TileShape;
}

export function Avatar({ id, initials, size = 40, shape }: AvatarProps) {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const hue = AVATAR_HUES[checksum % AVATAR_HUES.length] ?? 'blue';
  return (
    <View aria-hidden style={styles.tile(hue, size, shape)}>
      <Text color={hue} weight="semibold" allowFontScaling={false} style={styles.initials(size)}>
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (hue: Hue, size: number, shape: TileShape) => ({
    width: size,
    height: size,
    borderRadius: shape === 'circle' ? size / 2 : size * 0.28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.tints[hue],
  }),
  initials: (size: number) => ({ fontSize: size * 0.38, lineHeight: size * 0.5 }),
}));
