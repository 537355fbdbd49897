import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useDatabaseSelection } from '../data/hooks/contexts';
import { ACCENTS, type Accent } from '../domain/preferences';
import { useNavigator } from '../routes/NavigatorContext';
import { HeaderCapsule, MAX_BAR_TEXT_SCALE } from '../ui/HeaderButton';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A color that this version does not know reads as the default. */
export function getDatabaseHue(database: { color: string }): Accent {
  return ACCENTS.find((accent) => accent === database.color) ?? ACCENTS[0];
}

/** Names the open database, and opens the database picker. */
export function DatabaseSwitcher() {
  const { database } = useDatabaseSelection();
  const { openScreen } = useNavigator();
  if (!database) return null;
  return (
    <Touchable
      label={`${database.name}, switch database`}
      onPress={() => openScreen('DatabasePicker')}
      style={styles.button}
    >
      <HeaderCapsule>
        <View style={styles.dot(getDatabaseHue(database))} />
        <Text weight="medium" numberOfLines={1} maxScale={MAX_BAR_TEXT_SCALE} style={styles.name}>
          {database.name}
        </Text>
        <Icon glyph={ChevronDown} size={16} color="secondaryText" />
      </HeaderCapsule>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: { maxWidth: 184, flexShrink: 1 },
  dot: (hue: Accent) => ({
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: theme.colors[hue],
  }),
  name: { flexShrink: 1 },
}));
