import { FlashList, type FlashListRef } from '@shopify/flash-list';
import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import {
  memo,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { LinkedRecord } from '../../data/links';
import type { EntityType } from '../../domain/entityTypes';
import { Card } from '../../ui/Card';
import { useRefreshControl } from '../../ui/ScrollContent';
import { GroupHeading } from '../../ui/Section';
import { MARGIN } from '../../ui/theme/metrics';
import type { ColorName } from '../../ui/theme/theme';
import { useIsRecordSelected } from './Selection';

export interface RowGroup {
  title: string;
  color?: ColorName;
}

/** How a list draws its records. */
export interface RowPresentation<Type extends EntityType> {
  /** Must be a module-level component, so that unchanged rows do not render again. */
  Row: ComponentType<{ record: LinkedRecord<Type> }>;
  /** Lets a mounted `Row` show another record. It must then hold no state or query of its own. */
  canRecycleRows?: boolean;
  /** `plain` rows run from edge to edge; `grouped` rows share a card; `separate` rows get one each. */
  layout: 'plain' | 'grouped' | 'separate';
  /** Consecutive records with the same group title share a heading. */
  getGroup?(record: LinkedRecord<Type>): RowGroup | null;
}

interface ItemProps<Type extends EntityType> extends Omit<RowPresentation<Type>, 'getGroup'> {
  record: LinkedRecord<Type>;
  trailingInset: number;
  heading: RowGroup | null;
  isFirst: boolean;
  isLast: boolean;
}

interface PlainRowFrameProps {
  id: string;
  trailingInset: number;
  children: ReactElement;
}

/** Extends the tint of a selected row through `trailingInset`. */
function PlainRowFrame({ id, trailingInset, children }: PlainRowFrameProps) {
  const isSelected = useIsRecordSelected(id);
  return <View style={styles.plainRow(trailingInset, isSelected)}>{children}</View>;
}

function Item<Type extends EntityType>({
  Row,
  canRecycleRows,
  layout,
  record,
  trailingInset,
  heading,
  isFirst,
  isLast,
}: ItemProps<Type>) {
  const row = <Row key={canRecycleRows ? undefined : record.id} record={record} />;
  const isSeparate = layout === 'separate';
  return (
    <View style={(isLast || isSeparate) && styles.lastItem}>
      {heading && (
        <View style={styles.inset}>
          <GroupHeading {...heading} />
        </View>
      )}
      {layout === 'plain' ? (
        <PlainRowFrame id={record.id} trailingInset={trailingInset}>
          <View style={isLast && styles.lastRow}>{row}</View>
        </PlainRowFrame>
      ) : (
        <View style={styles.inset}>
          <Card hasTopEdge={isFirst || isSeparate} hasBottomEdge={isLast || isSeparate}>
            {row}
          </Card>
        </View>
      )}
    </View>
  );
}

const MemoizedItem = memo(Item, isEqual) as typeof Item;

const VIEWABILITY_CONFIG = { minimumViewTime: 0 };
/** FlashList's default of 2 takes a render and a layout for every two rows of the first screen. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 8 };
/** A list that was never scrolled keeps about one spare row, so a new query renders few rows. */
const RESTING_DRAW_DISTANCE = 30;
const SCROLLED_DRAW_DISTANCE = 250;
const CONTENT_STYLE = { paddingBottom: 24 };

interface VirtualRowsProps<Type extends EntityType> extends RowPresentation<Type> {
  /** Makes the list mount with row 0 at the top, below a bar of this height. */
  initialTopInset?: number;
  /** The loaded records, which start at row `offset` and end the list. */
  records: LinkedRecord<Type>[];
  offset: number;
  /** Whether no row precedes `records`. */
  isAtStart: boolean;
  /** Keeps the rows clear of a control along the trailing edge. */
  trailingInset: number;
  header?: ReactElement;
  /** Follows the rows. It is where an empty list explains itself. */
  footer?: ReactElement | null;
  onFirstVisibleIndexChange(index: number): void;
}

/** Mounts only the rows near the viewport. */
export function VirtualRows<Type extends EntityType>({
  Row,
  canRecycleRows,
  layout,
  getGroup,
  initialTopInset,
  records,
  offset,
  isAtStart,
  trailingInset,
  header,
  footer,
  onFirstVisibleIndexChange,
}: VirtualRowsProps<Type>) {
  const listRef = useRef<FlashListRef<number>>(null);
  // The list starts at the lowest `offset` since it mounted, because FlashList estimates unmeasured
  // rows and cannot scroll exactly across thousands. The rows from there to `offset` are blanks.
  const [start, setStart] = useState({ index: offset, hasHeader: isAtStart });
  const startIndex = start.index;
  if (offset < startIndex || (isAtStart && (offset > startIndex || !start.hasHeader)))
    setStart({ index: offset, hasHeader: isAtStart });
  const [wasScrolled, setWasScrolled] = useState(false);
  const endIndex = offset + records.length;
  const rowIndexes = useMemo(() => range(startIndex, endIndex, 1), [startIndex, endIndex]);

  // FlashList reports visible positions only when they change, but a new start changes their rows.
  useEffect(() => listRef.current?.recomputeViewableItems(), [startIndex]);

  function handleFirstVisibleIndex(index: number) {
    // A mouse wheel and VoiceOver scroll without a drag.
    if (Math.abs(index) > 1) setWasScrolled(true);
    onFirstVisibleIndexChange(index);
  }

  function renderItem({ item: index }: { item: number }) {
    const record = records[index - offset];
    if (!record) return <View style={styles.placeholder} />;
    const group = getGroup?.(record) ?? null;
    const isInGroup = (neighbor: LinkedRecord<Type> | undefined) =>
      neighbor !== undefined && getGroup?.(neighbor)?.title === group?.title;
    const isFirst = !isInGroup(records[index - offset - 1]);
    return (
      <MemoizedItem
        Row={Row}
        canRecycleRows={canRecycleRows}
        layout={layout}
        trailingInset={trailingInset}
        record={record}
        heading={isFirst ? group : null}
        isFirst={isFirst}
        isLast={!isInGroup(records[index - offset + 1])}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rowIndexes}
      keyExtractor={String}
      renderItem={renderItem}
      {...(initialTopInset !== undefined && {
        initialScrollIndex: Math.min(0, endIndex - 1) - startIndex,
        initialScrollIndexParams: { viewOffset: -initialTopInset },
      })}
      overrideProps={OVERRIDE_PROPS}
      drawDistance={wasScrolled ? SCROLLED_DRAW_DISTANCE : RESTING_DRAW_DISTANCE}
      onScrollBeginDrag={() => setWasScrolled(true)}
      ListHeaderComponent={<View style={styles.header}>{start.hasHeader && header}</View>}
      ListFooterComponent={footer}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems: [firstItem] }) =>
        firstItem && handleFirstVisibleIndex(firstItem.item)
      }
      refreshControl={useRefreshControl()}
      contentContainerStyle={CONTENT_STYLE}
      contentInsetAdjustmentBehavior="automatic"
      automaticallyAdjustKeyboardInsets
      // Otherwise iOS clamps the offset to 0, which is under the translucent navigation bar.
      scrollToOverflowEnabled
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { paddingBottom: 8 },
  lastItem: { paddingBottom: 12 },
  inset: { paddingHorizontal: MARGIN },
  plainRow: (trailingInset: number, isSelected: boolean) => ({
    overflow: 'hidden',
    paddingRight: trailingInset,
    backgroundColor: isSelected ? theme.tints.accent : 'transparent',
  }),
  lastRow: { marginBottom: -1 },
  placeholder: { height: 63 },
}));
