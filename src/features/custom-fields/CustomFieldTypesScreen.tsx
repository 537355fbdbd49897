import { useCustomFields } from '../../data/hooks/useRecords';
import { RECORD_TYPES, type RecordType } from '../../domain/entityTypes';
import { AREA_INFO } from '../../routes/areas';
import { ENTITY_AREAS } from '../../routes/entityRoutes';
import { useNavigator } from '../../routes/NavigatorContext';
import { Card } from '../../ui/Card';
import { useFormatter } from '../../ui/format/FormatterContext';
import { NavigationRow } from '../../ui/NavigationRow';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';

function RecordTypeRow({ recordType }: { recordType: RecordType }) {
  const { openScreen } = useNavigator();
  const { formatCount } = useFormatter();
  const fieldCount = useCustomFields(recordType).data?.length;
  const { label, glyph, hue } = AREA_INFO[ENTITY_AREAS[recordType]];
  return (
    <NavigationRow
      title={label}
      glyph={glyph}
      hue={hue}
      trailing={fieldCount ? formatCount(fieldCount, 'field') : undefined}
      onPress={() => openScreen('CustomFieldList', { recordType })}
    />
  );
}

export function CustomFieldTypesScreen() {
  return (
    <Screen title="Custom fields">
      <ScrollContent>
        <Group
          title="Record type"
          footer="Your fields appear in forms, details, filters and search, in this database only."
        >
          <Card>
            {RECORD_TYPES.map((recordType) => (
              <RecordTypeRow key={recordType} recordType={recordType} />
            ))}
          </Card>
        </Group>
      </ScrollContent>
    </Screen>
  );
}
