import upperFirst from 'lodash/upperFirst';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useDatabaseId } from '../../data/hooks/contexts';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import { useStoredValue } from '../../data/hooks/useStoredValue';
import type { MergeableType } from '../../domain/duplicates';
import { getDefinition, getRecordTitle } from '../../domain/records';
import { joinParts } from '../../domain/text';
import { describeMatch } from '../../records/describeMatch';
import { RecordIcon } from '../../records/RecordIcon';
import { useIsEntityVisible } from '../../records/useIsEntityVisible';
import { useNavigator } from '../../routes/NavigatorContext';
import type { ScreenProps } from '../../routes/screens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { useFormatter } from '../../ui/format/FormatterContext';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { getPairKey, STORED_DISMISSED_PAIRS } from './dismissedPairs';
import { observeDuplicateScan, observeLoadedPairs, type LoadedPair } from './duplicateQueries';

const PAGE_SIZE = 30;
const TYPE_OPTIONS = [
  { value: 'contact', label: 'Contacts' },
  { value: 'organization', label: 'Organizations' },
] as const;

function PairRow({ entityType, pair }: { entityType: MergeableType; pair: LoadedPair }) {
  const { openScreen } = useNavigator();
  const [first, second] = pair.records;
  const title = getRecordTitle(entityType, first);
  const secondTitle = getRecordTitle(entityType, second);
  return (
    <Row
      title={title === secondTitle ? title : `${title} and ${secondTitle}`}
      subtitle={joinParts(
        upperFirst(describeMatch(pair.reasons)),
        (first.links.organization ?? second.links.organization)?.name,
      )}
      lineCount={2}
      leading={<RecordIcon entityType={entityType} id={first.id} title={title} />}
      hasChevron
      onPress={() => openScreen('MergeRecords', { entityType, ids: pair.ids })}
    />
  );
}

function DuplicateList({ entityType }: { entityType: MergeableType }) {
  const filter = { entityType, databaseId: useDatabaseId() };
  const { formatCount } = useFormatter();
  const dismissedKeys = new Set(useStoredValue(STORED_DISMISSED_PAIRS));
  const [limit, setLimit] = useState(PAGE_SIZE);
  const scan = useLiveQuery(observeDuplicateScan, filter);
  const pairs = scan.data?.pairs?.filter((pair) => !dismissedKeys.has(getPairKey(pair.ids))) ?? [];
  const page = useLiveQuery(observeLoadedPairs, filter, pairs.slice(0, limit));
  const laterCount = Math.max(0, pairs.length - limit);

  const failedQuery = [scan, page].find((query) => query.error);
  if (failedQuery) return <ErrorState onRetry={failedQuery.retry} />;
  if (!scan.data) return null;
  if (!scan.data.pairs) {
    return (
      <Group title="Looking for duplicates…">
        <ProgressBar label="Looking for duplicates" fraction={scan.data.fraction} />
      </Group>
    );
  }
  if (!page.data || (page.data.length === 0 && !page.isCurrent)) return null;
  if (page.data.length + laterCount === 0) {
    return (
      <EmptyState
        glyph={CircleCheck}
        hue="green"
        title="No duplicates to review"
        message={`Your ${getDefinition(entityType).pluralLabel} look tidy. Check again after you import more of them.`}
      />
    );
  }
  return (
    <Group
      title={formatCount(page.data.length + laterCount, 'likely pair')}
      footer="Merging keeps every value and every related record, and you can undo it."
    >
      <Card>
        {page.data.map((pair) => (
          <PairRow key={getPairKey(pair.ids)} entityType={entityType} pair={pair} />
        ))}
      </Card>
      {laterCount > 0 && (
        <Button
          label="Show more pairs"
          variant="plain"
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </Group>
  );
}

export function DuplicatesScreen({ route }: ScreenProps<'Duplicates'>) {
  const isEntityVisible = useIsEntityVisible();
  const [entityType, setEntityType] = useState<MergeableType>(
    route.params?.entityType ?? 'contact',
  );
  return (
    <Screen title="Duplicates">
      <ScrollContent>
        {TYPE_OPTIONS.every(({ value }) => isEntityVisible(value)) && (
          <SegmentedControl<MergeableType>
            label="Record type"
            options={TYPE_OPTIONS}
            value={entityType}
            onChange={setEntityType}
          />
        )}
        <DuplicateList key={entityType} entityType={entityType} />
      </ScrollContent>
    </Screen>
  );
}
