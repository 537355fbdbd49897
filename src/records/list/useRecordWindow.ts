import { useState } from 'react';
import { map } from 'rxjs';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import { observeLinkedRecords } from '../../data/liveQueries';
import type { RecordQuery } from '../../data/recordQuery';
import type { Store } from '../../data/store';
import type { EntityType } from '../../domain/entityTypes';

const PAGE_SIZE = 25;
/** The pages that stay loaded on each side of the page that holds the first visible row. */
const MARGIN_PAGE_COUNT = 2;
const FIRST_WINDOW = { offset: 0, limit: 2 * PAGE_SIZE };

function getWindow(pageIndex: number) {
  if (pageIndex === 0) return FIRST_WINDOW;
  const offset = Math.max(0, pageIndex - MARGIN_PAGE_COUNT) * PAGE_SIZE;
  return { offset, limit: (pageIndex + MARGIN_PAGE_COUNT + 1) * PAGE_SIZE - offset };
}

function observeWindow<Type extends EntityType>(store: Store, query: RecordQuery<Type>) {
  return observeLinkedRecords(store, query).pipe(
    map((records) => ({
      records,
      offset: query.offset ?? 0,
    })),
  );
}

/** Keeps a bounded window of a list's records loaded around the row passed to `moveWindow`. */
export function useRecordWindow<Type extends EntityType>(query: Omit<RecordQuery<Type>, 'limit'>) {
  const queryKey = JSON.stringify(query);
  const [position, setPosition] = useState({ queryKey, pageIndex: 0 });
  const pageIndex = position.queryKey === queryKey ? position.pageIndex : 0;
  const result = useLiveQuery(observeWindow<Type>, { ...query, ...getWindow(pageIndex) });

  function moveWindow(rowIndex: number) {
    const nextPageIndex = Math.floor(rowIndex / PAGE_SIZE);
    if (nextPageIndex !== pageIndex) setPosition({ queryKey, pageIndex: nextPageIndex });
  }

  return { ...result, moveWindow };
}
