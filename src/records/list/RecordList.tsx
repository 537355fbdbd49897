import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { LinkedRecord } from '../../data/links';
import type { RecordFilter } from '../../data/recordQuery';
import type { SortOption } from '../../domain/entityDefinition';
import type { EntityType } from '../../domain/entityTypes';
import { getDefinition, type AnyRecord } from '../../domain/records';
import { getIndexLetter, NON_LETTER_SORT_PREFIX } from '../../domain/text';
import { ErrorState, NoResultsState } from '../../ui/EmptyState';
import { LETTER_INDEX_WIDTH, LetterIndex } from '../../ui/LetterIndex';
import { Text } from '../../ui/Text';
import { MAX_SEARCH_RESULT_COUNT, useRecordWindow } from './useRecordWindow';
import { VirtualRows, type RowGroup, type RowPresentation } from './VirtualRows';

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
  /** Replaces the default state of a search without matches. Null shows nothing. */
  noResultsState?: ReactElement | null;
  /** Heads the matches of a search. */
  searchGroup?: RowGroup;
}

type ListProps<Type extends EntityType> = RecordListProps<Type> & {
  searchText: string;
  recordWindow: ReturnType<typeof useRecordWindow<Type>>;
};

function getFooter<Type extends EntityType>(props: ListProps<Type>) {
  const { searchText, emptyState, noResultsState, footer } = props;
  const { data, error, retry } = props.recordWindow;
  if (error) return <ErrorState onRetry={retry} />;
  if (!data) return null;
  const rowCount = data.records.length;
  if (!searchText) return data.isAtStart && rowCount === 0 ? emptyState : footer;
  if (rowCount === 0)
    return noResultsState === undefined ? (
      <NoResultsState searchText={searchText} />
    ) : (
      noResultsState
    );
  if (rowCount < MAX_SEARCH_RESULT_COUNT) return null;
  return (
    <Text variant="footnote" color="secondaryText" isCentered>
      Showing the first {MAX_SEARCH_RESULT_COUNT} matches. Keep typing to narrow them.
    </Text>
  );
}

function List<Type extends EntityType>(props: ListProps<Type>) {
  const { filter, sort, searchText, searchGroup, isAlphabetical, recordWindow } = props;
  const { offset = 0, records = [], isAtStart = true } = recordWindow.data ?? {};
  const sortField = (sort ?? getDefinition(filter.entityType).sorts[0]).fields[0] ?? 'sortKey';
  const hasLetterIndex =
    isAlphabetical && !searchText && (!isAtStart || records.length >= MIN_INDEXED_ROW_COUNT);

  function jumpToLetter(letter: string, topInset: number) {
    const anchorKey = letter === '#' ? NON_LETTER_SORT_PREFIX : letter.toLowerCase();
    recordWindow.jumpToKey({ anchorKey, topInset });
  }

  function getGroup(record: LinkedRecord<Type>): RowGroup | null {
    if (searchText) return searchGroup ?? null;
    if (isAlphabetical) return { title: getIndexLetter(String((record as AnyRecord)[sortField])) };
    return props.getGroup?.(record) ?? null;
  }

  return (
    <View style={styles.container}>
      <VirtualRows
        key={recordWindow.listKey}
        Row={props.Row}
        canRecycleRows={props.canRecycleRows}
        layout={props.layout}
        getGroup={getGroup}
        records={records}
        offset={offset}
        isAtStart={isAtStart}
        initialTopInset={recordWindow.jump?.topInset}
        trailingInset={hasLetterIndex ? LETTER_INDEX_WIDTH : 0}
        header={props.header}
        footer={getFooter(props)}
        onFirstVisibleIndexChange={recordWindow.moveWindow}
      />
      {hasLetterIndex && <LetterIndex onSelect={jumpToLetter} />}
    </View>
  );
}

/** Skips renders while a query loads, which would draw the previous records with the new props. */
const SettledList = memo(List, (_previous, next) => !next.recordWindow.isCurrent) as typeof List;

/** A paged, live list of any size, with its loading, empty, no-results and error states. */
export function RecordList<Type extends EntityType>(props: RecordListProps<Type>) {
  const searchText = props.searchText?.trim() ? props.searchText : '';
  const recordWindow = useRecordWindow({ ...props.filter, sort: props.sort, searchText });
  return <SettledList {...props} searchText={searchText} recordWindow={recordWindow} />;
}

const styles = StyleSheet.create({ container: { flex: 1 } });
