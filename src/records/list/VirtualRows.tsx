import { FlashList, type FlashListRef } from '@shopify/flash-list';
import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import { memo, useMemo, type ComponentType, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { LinkedRecord } from '../../data/links';
import type { EntityType } from '../../domain/entityTypes';
import { Card } from '../../ui/Card';
import { useRefreshControl } from '../../ui/ScrollContent';
import { GroupHeading } from '../../ui/Section';
import { MARGIN, MAX_CONTENT_WIDTH } from '../../ui/theme/metrics';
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
  /** `plain` rows run from edge to edge; `grouped` rows share a card; `separate` rows get one each. */
  layout: 'plain' | 'grouped' | 'separate';
  /** Consecutive records with the same group title share a heading. */
  getGroup?(record: LinkedRecord<Type>): RowGroup | null;
}

interface ItemProps<Type extends EntityType> extends Pick<RowPresentation<Type>, 'Row' | 'layout'> {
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
  layout,
  record,
  trailingInset,
  heading,
  isFirst,
  isLast,
}: ItemProps<Type>) {
  const row = <Row key={record.id} record={record} />;
  const isSeparate = layout === 'separate';
  return (
    <View style={[styles.item, (isLast || isSeparate) && styles.lastItem]}>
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
const CONTENT_STYLE = { paddingBottom: 24 };

interface VirtualRowsProps<Type extends EntityType> extends RowPresentation<Type> {
  /** The index of the first row. The rows from here to `offset` are blanks of typical height. */
  startIndex?: number;
  /** The loaded records, which start at row `offset` and end the list. */
  records: LinkedRecord<Type>[];
  offset?: number;
  /** Keeps the rows clear of a control along the trailing edge. */
  trailingInset?: number;
  header?: ReactElement;
  /** Follows the rows. It is where an empty list explains itself. */
  footer?: ReactElement | null;
  onFirstVisibleIndexChange?(index: number): void;
  ref?: Ref<FlashListRef<number>>;
}

/** Mounts only the rows near the viewport. */
export function VirtualRows<Type extends EntityType>({
  Row,
  layout,
  getGroup,
  startIndex = 0,
  records,
  offset = 0,
  trailingInset = 0,
  header,
  footer,
  onFirstVisibleIndexChange,
  ref,
}: VirtualRowsProps<Type>) {
  const endIndex = offset + records.length;
  const rowIndexes = useMemo(() => range(startIndex, endIndex, 1), [startIndex, endIndex]);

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
      ref={ref}
      data={rowIndexes}
      keyExtractor={String}
      renderItem={renderItem}
      ListHeaderComponent={<View style={[styles.item, styles.header]}>{header}</View>}
      ListFooterComponent={footer}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems: [firstItem] }) =>
        firstItem && onFirstVisibleIndexChange?.(firstItem.item)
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
  item: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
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
