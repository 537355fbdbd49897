import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconGlyph } from '../../ui/Icon';
import type { RowContentProps } from '../../ui/Row';
import type { ColorName } from '../../ui/theme/theme';

const ICON_SIZE = 22;
const INDENT_WIDTH = 20;
/** Deeper rows share this indent, so that their titles keep room in a narrow window. */
const MAX_INDENT_DEPTH = 5;

/** Returns the props that start a row with `glyph`, indented for `depth`. */
export function getTreeIconProps(
  glyph: IconGlyph,
  color: ColorName,
  depth: number,
): Pick<RowContentProps, 'leading' | 'leadingWidth'> {
  return {
    leadingWidth: Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH + ICON_SIZE,
    leading: (
      <View style={styles.icon}>
        <Icon glyph={glyph} color={color} size={ICON_SIZE} strokeWidth={1.8} />
      </View>
    ),
  };
}

const styles = StyleSheet.create({ icon: { alignSelf: 'flex-end' } });
