import range from 'lodash/range';
import { type Ref } from 'react';
import { useWindowDimensions, View, type ViewInstance } from 'react-native';
import Animated from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { OPEN_STAGES, STAGE_LABELS, type Stage } from '../../../domain/entities/opportunity';
import { FilterChips } from '../../../records/list/FilterChips';
import { RecordList } from '../../../records/list/RecordList';
import { STAGE_HUES, STAGES } from '../../../records/stagePresentation';
import { formatRecordCount } from '../../../records/formatRecordCount';
import { ErrorState } from '../../../ui/EmptyState';
import { useFormatter } from '../../../ui/format/FormatterContext';
import { SearchField } from '../../../ui/SearchField';
import { Text } from '../../../ui/Text';
import { CARD_RADIUS, MARGIN, SPLIT_BREAKPOINT } from '../../../ui/theme/metrics';
import type { Hue } from '../../../ui/theme/theme';
import { DraggableCard } from './DraggableCard';
import { CardSummary } from './OpportunityCard';
import { BOARD_FILTER_FIELDS, type BoardState } from './useBoard';
import { DragHandlersContext, useCardDrag } from './useCardDrag';

const COLUMN_PADDING = 6;
const COLUMN_GAP = 8;
/** Translucent, so that a column is darker than its cards in both themes. */
const COLUMN_COLOR = 'rgba(120, 120, 140, 0.06)';
const NO_BREAK_SPACE = '\u00A0';
const PREVIEW_FRAME = {
  position: 'absolute',
  top: 0,
  left: 0,
  width: 212,
  pointerEvents: 'none',
} as const;

interface ColumnProps {
  board: BoardState;
  stage: Stage;
  isDropTarget: boolean;
  ref: Ref<ViewInstance>;
}

function Column({ board, stage, isDropTarget, ref }: ColumnProps) {
  const formatter = useFormatter();
  const { count, amounts, weightedAmounts } = board.getSummary(stage);
  const isLoaded = board.totals.data !== undefined;
  // Every header has as many lines as the tallest, so that the first cards line up.
  const lineCount = Math.max(...STAGES.map((other) => board.getSummary(other).amounts.length));
  const label = `${STAGE_LABELS[stage]}, ${formatRecordCount(formatter, 'opportunity', count)}, ${amounts.join(', ')}`;

  const footer = (
    <Text variant="footnote" color="secondaryText" isCentered style={styles.footer}>
      {`${weightedAmounts.join(' · ')} weighted`}
    </Text>
  );
  const emptyState = (
    <View style={styles.emptyState}>
      <Text variant="secondary" color="secondaryText" isCentered>
        {board.isSearching || board.listFilter.isFiltered
          ? 'No matches'
          : 'Drag an opportunity here'}
      </Text>
    </View>
  );

  return (
    <View
      ref={ref}
      collapsable={false}
      style={styles.column(isDropTarget ? STAGE_HUES[stage] : null)}
    >
      <View accessible role="heading" aria-label={label} style={styles.header}>
        <Text weight="semibold" color={STAGE_HUES[stage]}>
          {STAGE_LABELS[stage]}
          <Text color="secondaryText">{isLoaded && ` ${formatter.formatNumber(count)}`}</Text>
        </Text>
        {range(lineCount).map((index) => (
          <Text key={index} variant="secondary" color="secondaryText" isTabular>
            {(isLoaded && amounts[index]) || NO_BREAK_SPACE}
          </Text>
        ))}
      </View>
      <View style={styles.cards}>
        <RecordList
          {...board.getStageQuery(stage)}
          Row={DraggableCard}
          layout="separate"
          footer={isLoaded && OPEN_STAGES.includes(stage) ? footer : undefined}
          emptyState={emptyState}
        />
      </View>
    </View>
  );
}

/**
 * A column per stage. Won and lost share the last one, or a row below the others in a narrow or
 * portrait window. Dropping a card on a column moves it there.
 */
export function BoardColumns({ board }: { board: BoardState }) {
  const { boardRef, handlers, dragged, targetStage, previewStyle, registerColumn } = useCardDrag();
  const { width, height } = useWindowDimensions();
  const isClosedBelow = width < SPLIT_BREAKPOINT || width < height;
  if (board.totals.error) return <ErrorState onRetry={board.totals.retry} />;

  const renderColumn = (stage: Stage) => (
    <Column
      key={stage}
      ref={(view) => registerColumn(stage, view)}
      board={board}
      stage={stage}
      isDropTarget={stage === targetStage}
    />
  );

  return (
    <View ref={boardRef} collapsable={false} style={styles.board}>
      <View style={styles.toolbar}>
        <View style={styles.search}>
          <SearchField {...board.search} />
        </View>
        <View style={styles.filters}>
          <FilterChips listFilter={board.listFilter} fieldNames={BOARD_FILTER_FIELDS} />
        </View>
      </View>
      <DragHandlersContext value={handlers}>
        <View style={[styles.columns, !isClosedBelow && styles.row]}>
          <View style={[styles.openColumns(isClosedBelow), styles.row]}>
            {OPEN_STAGES.map(renderColumn)}
          </View>
          <View style={[styles.closedColumns, isClosedBelow && styles.row]}>
            {renderColumn('won')}
            {renderColumn('lost')}
          </View>
        </View>
      </DragHandlersContext>
      {dragged && (
        <Animated.View aria-hidden style={[PREVIEW_FRAME, previewStyle]}>
          <View style={styles.preview}>
            <CardSummary opportunity={dragged} isStacked />
          </View>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  board: { flex: 1, overflow: 'hidden' },
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingLeft: MARGIN, paddingVertical: 8 },
  search: { width: 260 },
  filters: { flex: 1 },
  columns: {
    flex: 1,
    gap: COLUMN_GAP,
    paddingHorizontal: MARGIN,
    paddingTop: 4,
    paddingBottom: MARGIN,
  },
  row: { flexDirection: 'row' },
  openColumns: (isClosedBelow: boolean) => ({
    flexGrow: isClosedBelow ? 2 : 3,
    flexBasis: 2 * COLUMN_GAP,
    gap: COLUMN_GAP,
  }),
  closedColumns: { flex: 1, gap: COLUMN_GAP },
  column: (dropHue: Hue | null) => ({
    flex: 1,
    overflow: 'hidden',
    borderRadius: CARD_RADIUS + COLUMN_PADDING,
    backgroundColor: dropHue ? theme.tints[dropHue] : COLUMN_COLOR,
  }),
  header: { paddingHorizontal: COLUMN_PADDING + 12, paddingTop: 14, paddingBottom: 2 },
  // A list insets its cards by the screen margin, which is too wide for a column.
  cards: { flex: 1, marginHorizontal: COLUMN_PADDING - MARGIN },
  footer: { paddingHorizontal: MARGIN },
  emptyState: { paddingHorizontal: 2 * MARGIN, paddingVertical: 32 },
  preview: {
    paddingBottom: 14,
    borderRadius: CARD_RADIUS,
    backgroundColor: theme.colors.surface,
    boxShadow: '0 10px 30px rgba(0, 0, 0, 0.25)',
  },
}));
