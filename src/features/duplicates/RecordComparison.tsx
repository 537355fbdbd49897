import partition from 'lodash/partition';
import without from 'lodash/without';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCustomFields } from '../../data/hooks/useRecords';
import type { LinkedRecord } from '../../data/links';
import { getFieldValue } from '../../domain/applyChange';
import { getSingleValuePaths, isEmptyValue } from '../../domain/combineValues';
import { describeCustomField, getCustomPath } from '../../domain/customFields';
import type { MergeableType } from '../../domain/duplicates';
import type { FieldDescriptor } from '../../domain/fields';
import { getDefinition, getRecordTitle } from '../../domain/records';
import { getSearchableTexts } from '../../domain/searchDocument';
import { formatFieldValue } from '../../records/formatFieldValue';
import { formatInlineDay } from '../../records/inlineDates';
import { formatInterval } from '../../records/keepInTouch';
import { RecordIcon } from '../../records/RecordIcon';
import { Card } from '../../ui/Card';
import type { Formatter } from '../../ui/format/formatter';
import { useFormatter } from '../../ui/format/FormatterContext';
import { Group } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { CombinedRow, ConflictRow } from './ComparisonRows';

type MergeableRecord = LinkedRecord<MergeableType>;

function formatValue(
  formatter: Formatter,
  record: MergeableRecord,
  path: string,
  field: FieldDescriptor,
): string {
  const value = getFieldValue(record, path);
  if (isEmptyValue(value)) return '';
  if (path === 'followUpIntervalDays') return formatInterval(Number(value));
  if (field.type === 'link') return record.links.organization?.name ?? '';
  return Array.isArray(value)
    ? getSearchableTexts(field, value).join(', ')
    : formatFieldValue(formatter, field, value);
}

interface RecordComparisonProps {
  entityType: MergeableType;
  records: [MergeableRecord, MergeableRecord];
  secondChosenPaths: string[];
  onChange(paths: string[]): void;
}

/** Both records field by field. The fields that need a choice come first. */
export function RecordComparison({
  entityType,
  records,
  secondChosenPaths,
  onChange,
}: RecordComparisonProps) {
  const formatter = useFormatter();
  const customFields = useCustomFields(entityType).data ?? [];
  const singleValuePaths = getSingleValuePaths(entityType, ...records);
  const fields = [
    ...Object.entries(getDefinition(entityType).fields).filter(
      ([, field]) => field.type !== 'internal',
    ),
    ...customFields.map(
      (customField) => [getCustomPath(customField.key), describeCustomField(customField)] as const,
    ),
  ];

  const rows = fields
    .map(([path, field]) => ({
      path,
      label: field.label,
      texts: records.map((record) => formatValue(formatter, record, path, field)),
    }))
    .filter(({ texts }) => texts.some(Boolean));
  const [conflicts, combinedRows] = partition(
    rows,
    ({ path, texts }) =>
      singleValuePaths.includes(path) && texts.every(Boolean) && texts[0] !== texts[1],
  );

  function chooseValue(path: string, recordIndex: number) {
    const otherPaths = without(secondChosenPaths, path);
    onChange(recordIndex === 1 ? [...otherPaths, path] : otherPaths);
  }

  return (
    <>
      <View style={styles.headers}>
        {records.map((record) => (
          <View key={record.id} accessible style={styles.header}>
            <RecordIcon
              entityType={entityType}
              id={record.id}
              title={getRecordTitle(entityType, record)}
              size={56}
            />
            <Text weight="semibold" isCentered>
              {getRecordTitle(entityType, record)}
            </Text>
            <Text variant="footnote" color="secondaryText" isCentered>
              Added {formatInlineDay(formatter, record.createdAt)}
            </Text>
          </View>
        ))}
      </View>
      {conflicts.length > 0 && (
        <Group
          title="Choose the main value"
          footer="The other is kept as an extra email or phone, or in the notes."
        >
          <Card>
            {conflicts.map(({ path, label, texts }) => (
              <ConflictRow
                key={path}
                label={label}
                texts={texts}
                chosenIndex={secondChosenPaths.includes(path) ? 1 : 0}
                onChoose={(index) => chooseValue(path, index)}
              />
            ))}
          </Card>
        </Group>
      )}
      {combinedRows.length > 0 && (
        <Group title="Combined for you">
          <Card>
            {combinedRows.map(({ path, label, texts }) => (
              <CombinedRow key={path} label={label} texts={texts} />
            ))}
          </Card>
        </Group>
      )}
      <Text variant="footnote" color="secondaryText" isCentered>
        All related records move to the merged one.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  headers: { flexDirection: 'row', gap: 8, paddingTop: 8 },
  header: { flex: 1, alignItems: 'center', gap: 4 },
});
