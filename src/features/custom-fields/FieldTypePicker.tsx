import { View } from 'react-native';
import { CUSTOM_FIELD_TYPE_LABELS } from '../../domain/entities/customField';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Group } from '../../ui/Section';
import { RadioRow } from '../../ui/SettingRows';
import { StaticRow } from '../../ui/StaticRow';
import { FIELD_TYPE_INFO, type CustomFieldType } from './fieldTypes';

const FIELD_TYPES = Object.keys(FIELD_TYPE_INFO) as CustomFieldType[];
const ICON_SIZE = 32;

interface FieldTypePickerProps {
  value: CustomFieldType;
  /** Stored values have the type of their definition, so a saved definition keeps it. */
  isFixed: boolean;
  onChange(value: CustomFieldType): void;
}

export function FieldTypePicker({ value, isFixed, onChange }: FieldTypePickerProps) {
  function getRowProps(type: CustomFieldType) {
    const { glyph, hue } = FIELD_TYPE_INFO[type];
    return {
      title: CUSTOM_FIELD_TYPE_LABELS[type],
      leading: <IconTile glyph={glyph} hue={hue} size={ICON_SIZE} />,
      leadingWidth: ICON_SIZE,
    };
  }

  return (
    <Group
      title="Type"
      footer={isFixed ? 'A field keeps the type it was created with.' : undefined}
    >
      <Card>
        {isFixed ? (
          <StaticRow {...getRowProps(value)} />
        ) : (
          <View role="radiogroup" aria-label="Type">
            {FIELD_TYPES.map((type) => (
              <RadioRow
                key={type}
                {...getRowProps(type)}
                isSelected={type === value}
                onPress={() => onChange(type)}
              />
            ))}
          </View>
        )}
      </Card>
    </Group>
  );
}
