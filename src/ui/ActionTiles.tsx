import compact from 'lodash/compact';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { useIsLargeText } from './theme/useTheme';
import { Touchable } from './Touchable';

export interface TileAction {
  label: string;
  glyph: IconGlyph;
  onPress(): void;
}

/** The main actions of a detail screen. The first is emphasized. Falsy entries are left out. */
export function ActionTiles({ actions }: { actions: (TileAction | false | null)[] }) {
  const isLargeText = useIsLargeText();
  const tiles = compact(actions);
  if (tiles.length === 0) return null;
  const isSingle = tiles.length === 1;
  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, glyph, onPress }, index) => {
        const color = index === 0 ? 'onAccent' : 'accent';
        return (
          <Touchable
            key={label}
            label={label}
            onPress={() => onPress()}
            style={[
              styles.tile(index === 0),
              isLargeText && styles.largeTile,
              isSingle && styles.singleTile,
            ]}
          >
            <Icon glyph={glyph} color={color} size={22} />
            <Text variant={isSingle ? 'body' : 'footnote'} weight="medium" color={color} isCentered>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: (isPrimary: boolean) => ({
    flexGrow: 1,
    flexBasis: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: 16,
    backgroundColor: isPrimary ? theme.colors.accent : theme.colors.surface,
  }),
  singleTile: { flexDirection: 'row', gap: 8, paddingVertical: 14 },
  largeTile: { flexBasis: '45%' },
}));
