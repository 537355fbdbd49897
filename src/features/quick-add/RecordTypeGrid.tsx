import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { getDefinition } from '../../domain/records';
import { useAddRecord } from '../../records/useAddRecord';
import { useIsEntityVisible } from '../../records/useIsEntityVisible';
import { AREA_INFO } from '../../routes/areas';
import { ENTITY_AREAS, type DetailType } from '../../routes/entityRoutes';
import { useNavigator } from '../../routes/NavigatorContext';
import { useServices } from '../../services/ServicesContext';
import { IconTile } from '../../ui/IconTile';
import { Group } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const OFFERED_TYPES: DetailType[] = [
  'contact',
  'organization',
  'history',
  'task',
  'opportunity',
  'case',
  'asset',
  'note',
  'glossaryTerm',
];

/** One tile per visible record type. Each replaces the sheet with that type's form. */
export function RecordTypeGrid({ title }: { title: string }) {
  const navigation = useNavigation();
  const { openScreen } = useNavigator();
  const { createId } = useServices();
  const addRecord = useAddRecord();
  const entityTypes = OFFERED_TYPES.filter(useIsEntityVisible());
  if (entityTypes.length === 0) return null;

  function openForm(entityType: DetailType) {
    navigation.goBack();
    if (entityType === 'note')
      openScreen('NoteDetail', { id: createId(), newNote: { folderId: null } });
    else if (entityType === 'glossaryTerm') openScreen('GlossaryTermForm', {});
    else void addRecord(entityType);
  }

  return (
    <Group title={title}>
      <View style={styles.grid}>
        {entityTypes.map((entityType) => {
          const { glyph, hue } = AREA_INFO[ENTITY_AREAS[entityType]];
          const { singularLabel } = getDefinition(entityType);
          return (
            <Touchable
              key={entityType}
              label={`New ${singularLabel}`}
              onPress={() => openForm(entityType)}
              style={styles.tile}
            >
              <IconTile glyph={glyph} hue={hue} size={36} />
              <Text variant="footnote" weight="medium" isCentered>
                {upperFirst(singularLabel)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Group>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minWidth: 86 * theme.fontScale,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 12,
    borderRadius: 16,
    backgroundColor: theme.colors.surface,
  },
}));
