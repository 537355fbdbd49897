import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { map } from 'rxjs';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import { observeLinkedRecords } from '../../data/liveQueries';
import type { RecordQuery } from '../../data/recordQuery';
import { observeSearch } from '../../data/search';
import type { Store } from '../../data/store';
import type { EntityType } from '../../domain/entityTypes';
import type { InitialRow } from './VirtualRows';

export const MAX_SEARCH_RESULT_COUNT = 100;
const PAGE_SIZE = 25;
/** The pages that stay loaded on each side of the page that holds the first visible row. */
const MARGIN_PAGE_COUNT = 2;
const FIRST_WINDOW = { offset: 0, limit: 2 * PAGE_SIZE };
const SEARCH_WINDOW = { offset: 0, limit: MAX_SEARCH_RESULT_COUNT };

/** A `searchText` other than '' selects the best matches, and `sort` then has no effect. */
type ListQuery<Type extends EntityType> = Omit<RecordQuery<Type>, 'limit'> & { searchText: string };

interface Position {
  queryKey: string;
  /** Changes when the rows must mount again, at `initialRow` or else at the first row. */
  listKey: number;
  initialRow?: InitialRow;
  pageIndex: number;
  isScrolled: boolean;
}

function locateRow(rowIndex: number) {
  return { pageIndex: Math.floor(rowIndex / PAGE_SIZE), isScrolled: rowIndex > 0 };
}

function getWindow(pageIndex: number) {
  if (pageIndex === 0) return FIRST_WINDOW;
  const offset = Math.max(0, pageIndex - MARGIN_PAGE_COUNT) * PAGE_SIZE;
  return { offset, limit: (pageIndex + MARGIN_PAGE_COUNT + 1) * PAGE_SIZE - offset };
}

function observeWindow<Type extends EntityType>(
  store: Store,
  { searchText, ...query }: ListQuery<Type> & { offset: number; limit: number },
) {
  const results = searchText
    ? observeSearch(store, { ...query, searchText })
    : observeLinkedRecords(store, query);
  return results.pipe(map((records) => ({ records, offset: query.offset })));
}

/** Keeps a bounded window of a list's records loaded around its first visible row. */
export function useRecordWindow<Type extends EntityType>(query: ListQuery<Type>) {
  const queryKey = JSON.stringify(query);
  const [position, setPosition] = useState<Position>({ queryKey, listKey: 0, ...locateRow(0) });
  const { listKey, initialRow, pageIndex, isScrolled } = position;
  if (position.queryKey !== queryKey)
    setPosition({ queryKey, listKey: isScrolled ? listKey + 1 : listKey, ...locateRow(0) });
  const bounds = query.searchText ? SEARCH_WINDOW : getWindow(pageIndex);
  const result = useLiveQuery(observeWindow<Type>, { ...query, ...bounds });

  /** Follows the first visible row. It ignores the rows that an earlier query or jump left mounted. */
  function moveWindow(rowIndex: number) {
    setPosition((latest) => {
      if (latest.queryKey !== queryKey || latest.listKey !== listKey) return latest;
      const next = { ...latest, ...locateRow(rowIndex) };
      return isEqual(next, latest) ? latest : next;
    });
  }

  function jumpToRow(row: InitialRow) {
    setPosition((latest) =>
      latest.queryKey === queryKey
        ? { queryKey, listKey: latest.listKey + 1, initialRow: row, ...locateRow(row.index) }
        : latest,
    );
  }

  return { ...result, listKey, initialRow, moveWindow, jumpToRow };
}
