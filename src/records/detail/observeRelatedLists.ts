import { catchError, combineLatest, defaultIfEmpty, map, of } from 'rxjs';
import type { LinkedRecord } from '../../data/links';
import { observeCount, observeLinkedRecords } from '../../data/liveQueries';
import type { Store } from '../../data/store';
import type { RelatedQuery, RelatedType } from './relatedRecords';

export const MAX_ROW_COUNT = 5;

export interface LoadedList<Type extends RelatedType = RelatedType> {
  query: RelatedQuery<Type>;
  count: number;
  /** The first records of `query`, or null if reading them failed. */
  records: LinkedRecord<Type>[] | null;
}

/** Emits once every one of `queries` has loaded, so that the sections appear in one render. */
export function observeRelatedLists(store: Store, queries: RelatedQuery[]) {
  const observeList = (query: RelatedQuery) =>
    combineLatest({
      count: observeCount(store, query),
      records: observeLinkedRecords(store, { ...query, limit: MAX_ROW_COUNT }).pipe(
        catchError(() => of(null)),
      ),
    }).pipe(map((result): LoadedList => ({ query, ...result })));
  return combineLatest(queries.map(observeList)).pipe(defaultIfEmpty([]));
}
