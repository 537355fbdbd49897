import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from '../../data/hooks/contexts';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import type { LinkedRecord } from '../../data/links';
import { countRecords } from '../../data/readRecords';
import type { RecordFilter } from '../../data/recordQuery';
import { observeSearch } from '../../data/search';
import type { SortOption } from '../../domain/entityDefinition';
import type { EntityType } from '../../domain/entityTypes';
import { getDefinition, type AnyRecord } from '../../domain/records';
import { getIndexLetter, NON_LETTER_SORT_PREFIX } from '../../domain/text';
import { ErrorState, NoResultsState } from '../../ui/EmptyState';
import { LETTER_INDEX_WIDTH, LetterIndex } from '../../ui/LetterIndex';
import { Text } from '../../ui/Text';
import { useRecordWindow } from './useRecordWindow';
import { VirtualRows, type RowPresentation } from './VirtualRows';

const MAX_SEARCH_RESULT_COUNT = 100;
/** A shorter list is quicker to scroll than to index. */
const MIN_INDEXED_ROW_COUNT = 12;

export interface RecordListProps<Type extends EntityType> extends RowPresentation<Type> {
  filter: RecordFilter<Type>;
  sort?: SortOption;
  searchText?: string;
  /** Groups by first letter and shows the letter index. `sort` must be on a text sort key. */
  isAlphabetical?: boolean;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState: ReactElement | null;
  /** Replaces the default state of a search without matches. */
  noResultsState?: ReactElement;
}

function BrowsedList<Type extends EntityType>({
  filter,
  sort,
  isAlphabetical,
  emptyState,
  header,
  footer,
  ...rowsProps
}: RecordListProps<Type>) {
  const store = useStore();
  const listRef = useRef<FlashListRef<number>>(null);
  const { data, error, retry, isCurrent, moveWindow } = useRecordWindow({ ...filter, sort });
  const [jump, setJump] = useState<{ index: number; topInset: number } | null>(null);
  const sortField = (sort ?? getDefinition(filter.entityType).sorts[0]).fields[0] ?? 'sortKey';

  // A jump restarts the list at the target's window, and scrolling up extends it again. FlashList
  // estimates unmeasured rows, so it cannot scroll exactly across thousands of them.
  const [startIndex, setStartIndex] = useState(0);
  const { offset = 0, records = [] } = data ?? {};
  const endIndex = offset + records.length;
  if (offset < startIndex || (jump && offset > startIndex)) setStartIndex(offset);

  const scrollIndex = jump && isCurrent ? Math.min(jump.index, endIndex - 1) - startIndex : null;
  useEffect(() => {
    if (!jump || scrollIndex === null) return;
    void listRef.current
      ?.scrollToIndex({ index: scrollIndex, viewOffset: -jump.topInset })
      .then(() => setJump((latest) => (latest === jump ? null : latest)));
  }, [jump, scrollIndex]);

  // FlashList reports visible positions only when they change, but a new start changes their rows.
  useEffect(() => listRef.current?.recomputeViewableItems(), [startIndex]);

  async function jumpToLetter(letter: string, topInset: number) {
    const boundary = letter === '#' ? NON_LETTER_SORT_PREFIX : letter.toLowerCase();
    const index = await countRecords(store, {
      ...filter,
      selector: { ...filter.selector, [sortField]: { $lt: boundary } },
    });
    moveWindow(index);
    setJump({ index, topInset });
  }

  const getLetterGroup = (record: LinkedRecord<Type>) => ({
    title: getIndexLetter(String((record as AnyRecord)[sortField])),
  });
  const hasLetterIndex = isAlphabetical && endIndex >= MIN_INDEXED_ROW_COUNT;
  const loadedFooter = data && (endIndex === 0 ? emptyState : footer);
  return (
    <View style={styles.container}>
      <VirtualRows
        {...rowsProps}
        {...(isAlphabetical && { getGroup: getLetterGroup })}
        ref={listRef}
        startIndex={startIndex}
        records={records}
        offset={offset}
        trailingInset={hasLetterIndex ? LETTER_INDEX_WIDTH : 0}
        header={startIndex === 0 ? header : undefined}
        footer={error ? <ErrorState onRetry={retry} /> : loadedFooter}
        onFirstVisibleIndexChange={jump ? undefined : moveWindow}
      />
      {hasLetterIndex && (
        <LetterIndex onSelect={(letter, topInset) => void jumpToLetter(letter, topInset)} />
      )}
    </View>
  );
}

function SearchedList<Type extends EntityType>({
  filter,
  searchText = '',
  Row,
  layout,
  header,
  noResultsState,
}: RecordListProps<Type>) {
  const { data, error, retry } = useLiveQuery(observeSearch<Type>, {
    ...filter,
    searchText,
    limit: MAX_SEARCH_RESULT_COUNT,
  });

  function renderFooter() {
    if (error) return <ErrorState onRetry={retry} />;
    if (data?.length === 0) return noResultsState ?? <NoResultsState searchText={searchText} />;
    if (data?.length !== MAX_SEARCH_RESULT_COUNT) return null;
    return (
      <Text variant="footnote" color="secondaryText" isCentered>
        Showing the first {MAX_SEARCH_RESULT_COUNT} matches. Keep typing to narrow them.
      </Text>
    );
  }

  return (
    <VirtualRows
      Row={Row}
      layout={layout}
      header={header}
      records={data ?? []}
      footer={renderFooter()}
    />
  );
}

/** A paged, live list of any size, with its loading, empty, no-results and error states. */
export function RecordList<Type extends EntityType>(props: RecordListProps<Type>) {
  return props.searchText?.trim() ? (
    <SearchedList {...props} />
  ) : (
    <BrowsedList key={props.sort?.key} {...props} />
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
