import { combineLatest, map, of, type Observable } from 'rxjs';
import type { EntityType } from '../domain/entityTypes';
import { getDefinition } from '../domain/records';
import type { LinkedRecord } from './links';
import { observeLinkedRecords } from './liveQueries';
import type { RecordQuery } from './recordQuery';
import type { Store } from './store';

export interface WindowQuery<Type extends EntityType> extends RecordQuery<Type> {
  /**
   * Makes row 0 the first whose sort key is at least `anchorKey`, in an ascending sort. Earlier rows
   * have a negative `offset`. Reaching a key then costs one seek, however many rows precede it.
   */
  anchorKey?: string;
  offset: number;
}

/** Consecutive rows of a list. */
export interface RecordWindow<Type extends EntityType> {
  records: LinkedRecord<Type>[];
  /** The index of the first of `records`. */
  offset: number;
  /** Whether no row precedes `records`. */
  isAtStart: boolean;
}

function observeAnchoredWindow<Type extends EntityType>(
  store: Store,
  query: WindowQuery<Type>,
  anchorKey: string,
): Observable<RecordWindow<Type>> {
  const { fields } = query.sort ?? getDefinition(query.entityType).sorts[0];
  const [sortField = 'sortKey'] = fields;

  /** Observes the rows from `start` to `end`, counted away from the anchor in `direction`. */
  function observeSide(direction: 'asc' | 'desc', start: number, end: number) {
    if (end <= start) return of([]);
    const range = direction === 'asc' ? { $gte: anchorKey } : { $lt: anchorKey };
    return observeLinkedRecords(store, {
      ...query,
      selector: { ...query.selector, [sortField]: range },
      sort: { fields, direction },
      offset: start,
      limit: end - start,
    });
  }

  const endIndex = query.offset + query.limit;
  return combineLatest([
    observeSide('desc', Math.max(0, -endIndex), -query.offset),
    observeSide('asc', Math.max(0, query.offset), endIndex),
  ]).pipe(
    map(([earlierRecords, laterRecords]) => {
      const offset =
        query.offset < 0 ? Math.min(0, endIndex) - earlierRecords.length : query.offset;
      const records = [...earlierRecords].reverse().concat(laterRecords);
      return { records, offset, isAtStart: offset > query.offset };
    }),
  );
}

/** Emits the rows from `query.offset` to `query.offset + query.limit` that exist. */
export function observeRecordWindow<Type extends EntityType>(
  store: Store,
  query: WindowQuery<Type>,
): Observable<RecordWindow<Type>> {
  const { anchorKey, offset } = query;
  if (anchorKey !== undefined) return observeAnchoredWindow(store, query, anchorKey);
  return observeLinkedRecords(store, query).pipe(
    map((records) => ({ records, offset, isAtStart: offset === 0 })),
  );
}
