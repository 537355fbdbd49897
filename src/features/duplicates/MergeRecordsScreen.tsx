import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import without from 'lodash/without';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useDatabaseId, useStore } from '../../data/hooks/contexts';
import { useCustomFields, useRecord } from '../../data/hooks/useRecords';
import type { LinkedRecord } from '../../data/links';
import { mergeDuplicates } from '../../data/mergeDuplicates';
import { getStoredValue, trySetStoredValue } from '../../data/storedValue';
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
import { useRunCommand } from '../../records/useRunCommand';
import type { ScreenProps } from '../../routes/screens';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorState } from '../../ui/EmptyState';
import type { Formatter } from '../../ui/format/formatter';
import { useFormatter } from '../../ui/format/FormatterContext';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { SheetScreen } from '../../ui/SheetScreen';
import { Text } from '../../ui/Text';
import { ComparisonRow } from './ComparisonRow';
import { getPairKey, STORED_DISMISSED_PAIRS } from './dismissedPairs';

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

interface ComparisonProps {
  entityType: MergeableType;
  records: [MergeableRecord, MergeableRecord];
  secondChosenPaths: string[];
  onChange(paths: string[]): void;
}

function Comparison({ entityType, records, secondChosenPaths, onChange }: ComparisonProps) {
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

  function renderRow([path, field]: (typeof fields)[number]) {
    const texts = records.map((record) => formatValue(formatter, record, path, field));
    if (!texts.some(Boolean)) return null;
    const isConflict =
      singleValuePaths.includes(path) && texts.every(Boolean) && texts[0] !== texts[1];
    const choice = {
      index: Number(secondChosenPaths.includes(path)),
      onChange: (index: number) =>
        onChange(without(secondChosenPaths, path).concat(index === 1 ? path : [])),
    };
    return (
      <ComparisonRow
        key={path}
        label={field.label}
        texts={texts}
        choice={isConflict ? choice : undefined}
      />
    );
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
      <Group footer="Choose the main value where the two differ. The other is kept as an extra email or phone, or in the notes. All related records move to the merged one.">
        <Card>{fields.map(renderRow)}</Card>
      </Group>
    </>
  );
}

export function MergeRecordsScreen({ route }: ScreenProps<'MergeRecords'>) {
  const { entityType, ids } = route.params;
  const [keptId, removedId] = ids;
  const navigation = useNavigation();
  const store = useStore();
  const databaseId = useDatabaseId();
  const { keyValueStore } = useServices();
  const runCommand = useRunCommand();
  const kept = useRecord(entityType, keptId);
  const removed = useRecord(entityType, removedId);
  const [removedChosenPaths, setRemovedChosenPaths] = useState<string[]>([]);
  const [isMerging, setIsMerging] = useState(false);
  const { pluralLabel } = getDefinition(entityType);
  const isUnavailable =
    !isMerging && [kept, removed].some(({ data, error }) => data === null || error);

  async function mergePair() {
    setIsMerging(true);
    const commit = await runCommand(
      () =>
        mergeDuplicates(store, { entityType, databaseId, keptId, removedId, removedChosenPaths }),
      `${upperFirst(pluralLabel)} merged`,
    );
    if (commit) navigation.goBack();
    else setIsMerging(false);
  }

  function dismissPair() {
    trySetStoredValue(keyValueStore, STORED_DISMISSED_PAIRS, [
      ...getStoredValue(keyValueStore, STORED_DISMISSED_PAIRS),
      getPairKey(ids),
    ]);
    navigation.goBack();
  }

  return (
    <SheetScreen
      title={`Merge ${pluralLabel}`}
      confirm={{
        label: 'Merge',
        isDisabled: isMerging || isUnavailable,
        onPress: () => void mergePair(),
      }}
    >
      <ScrollContent>
        {isUnavailable && (
          <ErrorState
            title="These can’t be compared"
            message="One of them may have been deleted or merged."
            onRetry={() => [kept, removed].forEach((query) => query.retry())}
          />
        )}
        {kept.data && removed.data && (
          <>
            <Comparison
              entityType={entityType}
              records={[kept.data, removed.data]}
              secondChosenPaths={removedChosenPaths}
              onChange={setRemovedChosenPaths}
            />
            <Button label="These aren’t duplicates" variant="plain" onPress={dismissPair} />
          </>
        )}
      </ScrollContent>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  headers: { flexDirection: 'row', gap: 8, paddingTop: 8 },
  header: { flex: 1, alignItems: 'center', gap: 4 },
});
