import type { ReactNode } from 'react';
import { useCustomFields } from '../../data/hooks/useRecords';
import type { Links } from '../../data/links';
import { getFieldValue } from '../../domain/applyChange';
import { describeCustomField, getCustomPath } from '../../domain/customFields';
import type { EntityType, RecordType } from '../../domain/entityTypes';
import { buildWebsiteUrl } from '../../domain/externalUrls';
import type { FieldDescriptor, TextFormat } from '../../domain/fields';
import { getDefinition, getRecordTitle, type AnyRecord } from '../../domain/records';
import { isDetailType } from '../../routes/entityRoutes';
import { useNavigator } from '../../routes/NavigatorContext';
import { useFormatter } from '../../ui/format/FormatterContext';
import { formatFieldValue } from '../formatFieldValue';
import { RecordIcon } from '../RecordIcon';
import { useIsEntityVisible } from '../useIsEntityVisible';
import { useCopyText } from '../useCopyText';
import { useOpenUrl } from '../useOpenUrl';
import { PhoneRow } from './PhoneRow';
import { TagsRow, VALUE_ICON_SIZE, ValueCard, ValueRow } from './ValueRow';

type DisplayedRecord = AnyRecord & { links: Links };

interface FieldDisplayProps {
  entityType: RecordType;
  record: DisplayedRecord;
  field: FieldDescriptor;
  value: unknown;
}

function FieldDisplay({ entityType, record, field, value }: FieldDisplayProps) {
  const formatter = useFormatter();
  const { openRecord, openScreen } = useNavigator();
  const openUrl = useOpenUrl();
  const copyText = useCopyText();

  function renderText(key: number, label: string, text: string, format: TextFormat) {
    if (format === 'phone')
      return (
        <PhoneRow key={key} parentType={entityType} parent={record} label={label} phone={text} />
      );
    const actions: Partial<Record<TextFormat, () => void>> = {
      email: () => openScreen('ComposeMail', { contactId: record.id, address: text }),
      url: () => void openUrl(buildWebsiteUrl(text), text),
      serial: () => void copyText(label, text),
    };
    return <ValueRow key={key} label={label} value={text} onPress={actions[format]} />;
  }

  switch (field.type) {
    case 'text':
      return renderText(0, field.label, String(value), field.format);
    case 'labeledValues':
      return (value as { label: string; value: string }[]).map((entry, index) =>
        renderText(index, entry.label || 'Other', entry.value, field.format),
      );
    case 'tags':
      return <TagsRow label={field.label} tags={value as string[]} />;
    case 'link': {
      const linkedType = field.entityType;
      const linked = record.links[linkedType];
      if (!linked || !isDetailType(linkedType)) return null;
      const title = getRecordTitle<EntityType>(linkedType, linked);
      return (
        <ValueRow
          label={field.label}
          value={title}
          icon={
            <RecordIcon
              entityType={linkedType}
              id={linked.id}
              title={title}
              size={VALUE_ICON_SIZE}
            />
          }
          onPress={() => openRecord(linkedType, linked.id)}
        />
      );
    }
    default:
      return <ValueRow label={field.label} value={formatFieldValue(formatter, field, value)} />;
  }
}

interface FieldListProps {
  entityType: RecordType;
  record: DisplayedRecord;
  names: string[];
  /** Rows that the screen formats itself. They follow `names`. Pass a falsy value for none. */
  children?: ReactNode;
}

/** A card of the non-empty fields among `names`, then the custom fields and tags. */
export function FieldList({ entityType, record, names, children }: FieldListProps) {
  const isEntityVisible = useIsEntityVisible();
  const customFields = useCustomFields(entityType).data ?? [];
  const { fields } = getDefinition(entityType);

  function renderField(path: string, field = fields[path]) {
    const value = getFieldValue(record, path);
    if (!field || value === null || value === '' || (Array.isArray(value) && value.length === 0))
      return [];
    if (
      field.type === 'link' &&
      !(record.links[field.entityType] && isEntityVisible(field.entityType))
    )
      return [];
    return [
      <FieldDisplay
        key={path}
        entityType={entityType}
        record={record}
        field={field}
        value={value}
      />,
    ];
  }

  const standardRows = names.flatMap((name) => renderField(name));
  const trailingRows = [
    ...customFields.flatMap((customField) =>
      renderField(getCustomPath(customField.key), describeCustomField(customField)),
    ),
    ...renderField('tags'),
  ];
  if (standardRows.length + trailingRows.length === 0 && !children) return null;
  return (
    <ValueCard>
      {standardRows}
      {children}
      {trailingRows}
    </ValueCard>
  );
}
