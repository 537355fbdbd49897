import upperFirst from 'lodash/upperFirst';
import Plus from 'lucide-react-native/icons/plus';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { reorderCustomFields } from '../../data/customFieldCommands';
import { MAX_CUSTOM_FIELD_COUNT } from '../../data/customFields';
import { useStore } from '../../data/hooks/contexts';
import { useCustomFields } from '../../data/hooks/useRecords';
import { CUSTOM_FIELD_TYPE_LABELS } from '../../domain/entities/customField';
import { getDefinition, type RecordOf } from '../../domain/records';
import { joinParts } from '../../domain/text';
import { useRunCommand } from '../../records/useRunCommand';
import { useNavigator } from '../../routes/NavigatorContext';
import type { ScreenProps } from '../../routes/screens';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { HeaderButton } from '../../ui/HeaderButton';
import { IconTile } from '../../ui/IconTile';
import { ReorderableRows } from '../../ui/reorder/ReorderableRows';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { useIsLargeText } from '../../ui/theme/useTheme';
import { FIELD_TYPE_INFO } from './fieldTypes';

function CustomFieldRow({ customField }: { customField: RecordOf<'customField'> }) {
  const { openScreen } = useNavigator();
  const isLargeText = useIsLargeText();
  const { id, entityType, label, type, choices, required } = customField;
  const { glyph, hue } = FIELD_TYPE_INFO[type];
  const subtitle = joinParts(CUSTOM_FIELD_TYPE_LABELS[type], choices?.join(', '));
  return (
    <Row
      title={label}
      titleAccessory={required && <Badge text="Required" hue="amber" />}
      subtitle={subtitle}
      label={[label, required && 'Required', subtitle].filter(Boolean).join(', ')}
      {...(!isLargeText && { leading: <IconTile glyph={glyph} hue={hue} /> })}
      hasSeparator={false}
      onPress={() => openScreen('CustomFieldForm', { recordType: entityType, id })}
    />
  );
}

function getFooter(fieldCount: number): string | undefined {
  if (fieldCount >= MAX_CUSTOM_FIELD_COUNT)
    return `A record type can have ${MAX_CUSTOM_FIELD_COUNT} custom fields. To add another, delete one.`;
  if (fieldCount > 1)
    return 'Forms and details follow this order. Drag or tap a handle to change it.';
  return undefined;
}

export function CustomFieldListScreen({ route }: ScreenProps<'CustomFieldList'>) {
  const { recordType } = route.params;
  const { openScreen } = useNavigator();
  const store = useStore();
  const runCommand = useRunCommand();
  const { data: customFields, error, retry } = useCustomFields(recordType);
  const { singularLabel, pluralLabel } = getDefinition(recordType);
  const fieldCount = customFields?.length ?? 0;
  const openNewField = () => openScreen('CustomFieldForm', { recordType });

  return (
    <Screen
      title={`${upperFirst(singularLabel)} fields`}
      actions={
        <HeaderButton
          label="New field"
          glyph={Plus}
          isProminent
          isDisabled={fieldCount >= MAX_CUSTOM_FIELD_COUNT}
          onPress={openNewField}
        />
      }
    >
      <ScrollContent>
        {Boolean(error) && <ErrorState onRetry={retry} />}
        {customFields?.length === 0 && (
          <EmptyState
            glyph={TextCursorInput}
            hue="teal"
            title="No custom fields yet"
            message={`Add your own details to ${pluralLabel}, such as a region, a score or a renewal date.`}
          >
            <Button label="Add field" glyph={Plus} onPress={openNewField} />
          </EmptyState>
        )}
        {customFields && fieldCount > 0 && (
          <Group footer={getFooter(fieldCount)}>
            <Card>
              <ReorderableRows
                items={customFields}
                getKey={(customField) => customField.id}
                getLabel={(customField) => customField.label}
                renderItem={(customField) => <CustomFieldRow customField={customField} />}
                onReorder={(orderedFields) =>
                  runCommand(() =>
                    reorderCustomFields(
                      store,
                      orderedFields.map(({ id }) => id),
                    ),
                  )
                }
              />
            </Card>
          </Group>
        )}
      </ScrollContent>
    </Screen>
  );
}
