import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { findFieldValues } from '../../data/fieldValues';
import { useStore } from '../../data/hooks/contexts';
import { useCustomFields, useRecord } from '../../data/hooks/useRecords';
import { describeCustomField, getCustomPath } from '../../domain/customFields';
import type { FieldDescriptor } from '../../domain/fields';
import { getDefinition, getRecordTitle } from '../../domain/records';
import { Chip, ChipBar, MenuChip } from '../../ui/Chip';
import { useFormatter } from '../../ui/format/FormatterContext';
import { formatFieldValue } from '../formatFieldValue';
import { useIsEntityVisible } from '../useIsEntityVisible';
import { usePickers } from '../usePickers';
import type { FilterValues, ListFilter } from './useListFilter';

interface FieldChipProps {
  listFilter: ListFilter;
  path: string;
  field: FieldDescriptor;
}

function ActiveFilterChip({ listFilter, path, field }: FieldChipProps) {
  const formatter = useFormatter();
  const value = listFilter.values[path];
  const linkedType = field.type === 'link' ? field.entityType : null;
  const linkedRecord = useRecord(linkedType ?? 'database', linkedType && String(value)).data;
  const linkedTitle =
    linkedType && (linkedRecord ? getRecordTitle(linkedType, linkedRecord) : field.label);
  const text = linkedTitle ?? `${field.label}: ${formatFieldValue(formatter, field, value)}`;
  return (
    <Chip
      text={text}
      label={`Remove filter ${text}`}
      isSelected
      trailingGlyph={X}
      onPress={() => listFilter.setFilterValue(path, null)}
    />
  );
}

function FilterPickerChip({ listFilter, path, field }: FieldChipProps) {
  const store = useStore();
  const formatter = useFormatter();
  const { pickRecord, pickOption } = usePickers();
  const label = `Filter by ${field.label}`;
  const buildItem = (value: FilterValues[string]) => ({
    label: formatFieldValue(formatter, field, value),
    onSelect: () => listFilter.setFilterValue(path, value),
  });

  if (field.type === 'choice')
    return (
      <MenuChip
        text={field.label}
        label={label}
        items={field.options.map((option) => buildItem(option.value))}
      />
    );
  if (field.type === 'boolean')
    return <MenuChip text={field.label} label={label} items={[true, false].map(buildItem)} />;

  async function pickValue() {
    if (field.type === 'link') return pickRecord({ entityType: field.entityType });
    const { entityType, databaseId } = listFilter.filter;
    const values = await findFieldValues(store, { entityType, databaseId }, path);
    const options = values.map((value) => ({
      value: String(value),
      label: formatFieldValue(formatter, field, value),
    }));
    const choice = await pickOption({ title: field.label, options });
    return values.find((value) => String(value) === choice);
  }

  return (
    <Chip
      text={field.label}
      label={label}
      trailingGlyph={ChevronDown}
      onPress={async () => listFilter.setFilterValue(path, (await pickValue()) ?? null)}
    />
  );
}

/** The presets, the active filters, and a chip for each of `fieldNames`, tags and custom fields. */
export function FilterChips({
  listFilter,
  fieldNames,
}: {
  listFilter: ListFilter;
  fieldNames: string[];
}) {
  const { filter, presets, preset: activePreset, values, selectPreset } = listFilter;
  const isEntityVisible = useIsEntityVisible();
  const customFields = useCustomFields(filter.entityType).data ?? [];
  const fields: Record<string, FieldDescriptor> = {
    ...getDefinition(filter.entityType).fields,
    ...Object.fromEntries(
      customFields.map((customField) => [
        getCustomPath(customField.key),
        describeCustomField(customField),
      ]),
    ),
  };
  const offeredPaths = [
    ...fieldNames,
    'tags',
    ...customFields.map(({ key }) => getCustomPath(key)),
  ].filter((path) => !(path in values));

  return (
    <ChipBar>
      {activePreset.isTransient && (
        <Chip
          text={activePreset.label}
          label={`Remove filter ${activePreset.label}`}
          isSelected
          trailingGlyph={X}
          onPress={() => selectPreset(presets[0].key)}
        />
      )}
      {Object.keys(values).map(
        (path) =>
          fields[path] && (
            <ActiveFilterChip key={path} listFilter={listFilter} path={path} field={fields[path]} />
          ),
      )}
      {presets.length > 1 &&
        presets
          .filter((preset) => !preset.isTransient)
          .map((preset) => (
            <Chip
              key={preset.key}
              role="radio"
              text={preset.label}
              isSelected={preset === activePreset}
              onPress={() => selectPreset(preset.key)}
            />
          ))}
      {offeredPaths.map((path) => {
        const field = fields[path];
        const isOffered = field && (field.type !== 'link' || isEntityVisible(field.entityType));
        return (
          isOffered && (
            <FilterPickerChip key={path} listFilter={listFilter} path={path} field={field} />
          )
        );
      })}
    </ChipBar>
  );
}
