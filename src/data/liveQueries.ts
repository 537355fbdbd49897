import type { MangoQuery } from 'rxdb/plugins/core';
import { catchError, filter, map, Observable, switchMap } from 'rxjs';
import type { EntityType } from '../domain/entityTypes';
import type { AnyRecord, RecordOf } from '../domain/records';
import { attachLinks, getLinkedTypes, type LinkedRecord } from './links';
import { countRecords, findRecords, getRecord, type RecordReference } from './readRecords';
import {
  buildSelector,
  buildSort,
  getFilterDependencies,
  type RecordFilter,
  type RecordQuery,
} from './recordQuery';
import type { Store } from './store';

/** Emits after each commit that wrote one of `entityTypes`. */
export function observeCommits(
  store: Store,
  entityTypes: readonly EntityType[],
): Observable<unknown> {
  return store.commits.pipe(
    filter((writtenTypes) => entityTypes.some((entityType) => writtenTypes.has(entityType))),
  );
}

/**
 * Emits the result of `read` now and after each commit that wrote one of `entityTypes`. Commits
 * that arrive during a read cause one more read, not one each.
 */
export function observeRead<Result>(
  store: Store,
  entityTypes: readonly EntityType[],
  read: () => Promise<Result>,
): Observable<Result> {
  return new Observable((subscriber) => {
    let isReading = false;
    let isStale = false;

    async function refreshResult() {
      isStale = true;
      if (isReading) return;
      isReading = true;
      try {
        while (isStale && !subscriber.closed) {
          isStale = false;
          subscriber.next(await read());
        }
      } catch (error) {
        subscriber.error(error);
      }
      isReading = false;
    }

    void refreshResult();
    return observeCommits(store, entityTypes).subscribe(() => void refreshResult());
  });
}

/** Emits one page of records without their links. */
export function observeRecords<Type extends EntityType>(
  store: Store,
  query: RecordQuery<Type>,
): Observable<RecordOf<Type>[]> {
  const sqlResults = observeRead(store, getFilterDependencies(query), () =>
    findRecords(store, query),
  );
  // RxDB answers a selector on `id` from its document cache, which a bulk write does not refresh.
  if (query.conditions?.length || query.selector?.id) return sqlResults;

  const mangoQuery = {
    selector: buildSelector(query),
    sort: buildSort(query),
    skip: query.offset ?? 0,
    limit: query.limit,
  };
  return store.rxDatabase.collections[query.entityType]
    .find(mangoQuery as MangoQuery<AnyRecord>)
    .$.pipe(
      map((documents) =>
        documents.map((document) => document.toJSON(true) as AnyRecord as RecordOf<Type>),
      ),
      // RxDB caches a failed query with its error, so a retry has to read through SQL.
      catchError(() => sqlResults),
    );
}

/** Emits one page of records with the records that they link to. */
export function observeLinkedRecords<Type extends EntityType>(
  store: Store,
  query: RecordQuery<Type>,
): Observable<LinkedRecord<Type>[]> {
  return observeRecords(store, query).pipe(
    switchMap((records) =>
      observeRead(store, getLinkedTypes(query.entityType), () =>
        attachLinks(store, query.entityType, records),
      ),
    ),
  );
}

/** Emits null while the record is missing or deleted. */
export function observeRecord<Type extends EntityType>(
  store: Store,
  reference: RecordReference<Type>,
): Observable<LinkedRecord<Type> | null> {
  const { entityType } = reference;
  return observeRead(store, [entityType, ...getLinkedTypes(entityType)], async () => {
    const record = await getRecord(store, reference);
    const [linkedRecord] = await attachLinks(store, entityType, record ? [record] : []);
    return linkedRecord ?? null;
  });
}

export function observeCount(store: Store, recordFilter: RecordFilter): Observable<number> {
  return observeRead(store, getFilterDependencies(recordFilter), () =>
    countRecords(store, recordFilter),
  );
}
