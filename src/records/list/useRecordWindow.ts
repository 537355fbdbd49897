import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { map } from 'rxjs';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import type { RecordQuery } from '../../data/recordQuery';
import { observeRecordWindow, type WindowQuery } from '../../data/recordWindow';
import { observeSearch } from '../../data/search';
import type { Store } from '../../data/store';
import type { EntityType } from '../../domain/entityTypes';

export const MAX_SEARCH_RESULT_COUNT = 100;
const PAGE_SIZE = 25;
/** The pages that stay loaded on each side of the page that holds the first visible row. */
const MARGIN_PAGE_COUNT = 2;
const FIRST_WINDOW = { offset: 0, limit: 2 * PAGE_SIZE };
const SEARCH_WINDOW = { offset: 0, limit: MAX_SEARCH_RESULT_COUNT };

/** A `searchText` other than '' selects the best matches, and `sort` then has no effect. */
type ListQuery<Type extends EntityType> = Omit<RecordQuery<Type>, 'limit'> & { searchText: string };

/** Makes the first row at or after `anchorKey` row 0, and shows it below a bar of `topInset`. */
interface Jump {
  anchorKey: string;
  topInset: number;
}

interface Position {
  queryKey: string;
  /** Changes when the rows must mount again, at row 0. */
  listKey: number;
  jump?: Jump;
  pageIndex: number;
  isScrolled: boolean;
}

/** Page 0 extends to both sides of row 0, so the rows under the bar after a jump load no page. */
function locateRow(rowIndex: number) {
  return { pageIndex: Math.trunc(rowIndex / PAGE_SIZE), isScrolled: rowIndex > 0 };
}

function getWindow({ pageIndex, jump }: Position) {
  if (pageIndex === 0 && !jump) return FIRST_WINDOW;
  const firstPageIndex = pageIndex - MARGIN_PAGE_COUNT;
  const offset = (jump ? firstPageIndex : Math.max(0, firstPageIndex)) * PAGE_SIZE;
  const limit = (pageIndex + MARGIN_PAGE_COUNT + 1) * PAGE_SIZE - offset;
  return { anchorKey: jump?.anchorKey, offset, limit };
}

function observeWindow<Type extends EntityType>(
  store: Store,
  { searchText, ...query }: ListQuery<Type> & WindowQuery<Type>,
) {
  if (!searchText) return observeRecordWindow(store, query);
  return observeSearch(store, { ...query, searchText }).pipe(
    map((records) => ({ records, offset: 0, isAtStart: true })),
  );
}

/** Keeps a bounded window of a list's records loaded around its first visible row. */
export function useRecordWindow<Type extends EntityType>(query: ListQuery<Type>) {
  const queryKey = JSON.stringify(query);
  const [position, setPosition] = useState<Position>({ queryKey, listKey: 0, ...locateRow(0) });
  const { listKey, jump, isScrolled } = position;
  const bounds = query.searchText ? SEARCH_WINDOW : getWindow(position);
  const result = useLiveQuery(observeWindow<Type>, { ...query, ...bounds });

  // Deletions can leave no row near the anchor, and then nothing to scroll.
  const isAnchorLost = jump && result.isCurrent && result.data?.records.length === 0;
  if (position.queryKey !== queryKey || isAnchorLost)
    setPosition({ queryKey, listKey: isScrolled || jump ? listKey + 1 : listKey, ...locateRow(0) });

  /** Follows the first visible row. It ignores the rows that an earlier query or jump left mounted. */
  function moveWindow(rowIndex: number) {
    setPosition((latest) => {
      if (latest.queryKey !== queryKey || latest.listKey !== listKey) return latest;
      const next = { ...latest, ...locateRow(rowIndex) };
      return isEqual(next, latest) ? latest : next;
    });
  }

  function jumpToKey(nextJump: Jump) {
    setPosition((latest) => ({
      queryKey,
      listKey: latest.listKey + 1,
      jump: nextJump,
      ...locateRow(0),
    }));
  }

  return { ...result, listKey, jump, moveWindow, jumpToKey };
}
