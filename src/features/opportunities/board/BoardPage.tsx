import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { LinkedRecord } from '../../../data/links';
import { OPEN_STAGES, STAGE_LABELS, type Stage } from '../../../domain/entities/opportunity';
import { FilterChips } from '../../../records/list/FilterChips';
import { RecordList } from '../../../records/list/RecordList';
import { OpportunityRow } from '../../../records/rows/OpportunityRow';
import { STAGE_HUES } from '../../../records/stagePresentation';
import { useDeleteRecords } from '../../../records/useDeleteRecords';
import { Button } from '../../../ui/Button';
import { EmptyState, ErrorState } from '../../../ui/EmptyState';
import { useFormatter } from '../../../ui/format/FormatterContext';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SwipeActions } from '../../../ui/SwipeActions';
import { Text } from '../../../ui/Text';
import { MARGIN } from '../../../ui/theme/metrics';
import { OpportunityCard } from './OpportunityCard';
import { BOARD_FILTER_FIELDS, type BoardState } from './useBoard';
import { useIsSpaceLimited } from './useIsSpaceLimited';

const CLOSED_STAGES: Stage[] = ['won', 'lost'];
const CLOSED_OPTION = { value: 'won', label: 'Closed', detail: 'Won, lost' } as const;

interface StageSelectorProps {
  board: BoardState;
  stage: Stage;
  onStageChange(stage: Stage): void;
}

/** Won and lost share one segment to fit a single line, unless the segments wrap anyway. */
function StageSelector({ board, stage, onStageChange }: StageSelectorProps) {
  const { formatNumber } = useFormatter();
  const isSpaceLimited = useIsSpaceLimited();
  const isInClosedSegment = !isSpaceLimited && CLOSED_STAGES.includes(stage);

  function buildOption(value: Stage) {
    const { count, amounts } = board.getSummary(value);
    if (!board.totals.data) return { value, label: STAGE_LABELS[value], detail: ' ' };
    return {
      value,
      label: `${STAGE_LABELS[value]} ${formatNumber(count)}`,
      detail: amounts.join('\n'),
    };
  }

  return (
    <View style={styles.selector}>
      <SegmentedControl<Stage>
        label="Stage"
        options={[
          ...OPEN_STAGES.map(buildOption),
          ...(isSpaceLimited ? CLOSED_STAGES.map(buildOption) : [CLOSED_OPTION]),
        ]}
        value={isInClosedSegment ? CLOSED_OPTION.value : stage}
        onChange={onStageChange}
      />
      {isInClosedSegment && (
        <SegmentedControl
          label="Outcome"
          options={CLOSED_STAGES.map(buildOption)}
          value={stage}
          onChange={onStageChange}
        />
      )}
    </View>
  );
}

function SwipeableCard({ record }: { record: LinkedRecord<'opportunity'> }) {
  const deleteRecords = useDeleteRecords();
  const deleteRecord = () => void deleteRecords('opportunity', [record.id], record.name);
  return (
    <SwipeActions
      itemId={record.id}
      actions={[{ label: 'Delete', glyph: Trash, hue: 'red', onPress: deleteRecord }]}
    >
      <OpportunityCard opportunity={record} />
    </SwipeActions>
  );
}

/** The cards of one stage under a stage selector. A search lists the matches of every stage instead. */
export function BoardPage({
  hasFilterBar,
  ...selectorProps
}: StageSelectorProps & { hasFilterBar: boolean }) {
  const { board, stage } = selectorProps;
  const { listFilter, totals } = board;
  const stageLabel = STAGE_LABELS[stage];
  const filterBar = hasFilterBar ? (
    <FilterChips listFilter={listFilter} fieldNames={BOARD_FILTER_FIELDS} />
  ) : undefined;

  if (board.isSearching) {
    return (
      <RecordList
        filter={listFilter.filter}
        searchText={board.search.text}
        Row={OpportunityRow}
        layout="grouped"
        header={filterBar}
        emptyState={null}
      />
    );
  }

  const header = (
    <>
      {filterBar}
      {totals.error ? <ErrorState onRetry={totals.retry} /> : <StageSelector {...selectorProps} />}
    </>
  );
  const footer = (
    <Text variant="footnote" color="secondaryText" isCentered style={styles.footer}>
      {`${board.getSummary(stage).weightedAmounts.join(' · ')} weighted in ${stageLabel}`}
    </Text>
  );
  const emptyState = (
    <EmptyState
      glyph={TrendingUp}
      hue={STAGE_HUES[stage]}
      title={`Nothing in ${stageLabel}`}
      message={
        listFilter.isFiltered
          ? 'Nothing at this stage fits these filters.'
          : 'Move an opportunity here, or add one.'
      }
    >
      <Button label="Add opportunity" glyph={Plus} onPress={() => board.addOpportunity(stage)} />
    </EmptyState>
  );
  return (
    <RecordList
      {...board.getStageQuery(stage)}
      Row={SwipeableCard}
      canRecycleRows
      layout="separate"
      header={header}
      footer={totals.data && OPEN_STAGES.includes(stage) ? footer : undefined}
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  selector: { gap: 8, paddingHorizontal: MARGIN, paddingVertical: 4 },
  footer: { paddingHorizontal: MARGIN, paddingTop: 4 },
});
