import type { MangoQuery } from 'rxdb/plugins/core';
import {
  catchError,
  combineLatest,
  defer,
  filter,
  map,
  Observable,
  startWith,
  switchAll,
  switchMap,
  take,
} from 'rxjs';
import type { EntityType } from '../domain/entityTypes';
import { getLinkFields, type AnyRecord, type RecordOf } from '../domain/records';
import { splitFacets } from './facets';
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

/**
 * Emits one page of records without their links. The first result is read directly, and an RxDB
 * query takes over at the first change, so launching and scrolling fill no query cache.
 */
export function observeRecords<Type extends EntityType>(
  store: Store,
  query: RecordQuery<Type>,
): Observable<RecordOf<Type>[]> {
  const sqlResults = observeRead(store, getFilterDependencies(query), () =>
    findRecords(store, query),
  );
  // RxDB answers a selector on `id` from its document cache, which a bulk write does not refresh.
  if (query.selector?.id) return sqlResults;
  if (query.conditions?.length || splitFacets(query).facetMatches) return sqlResults;

  const mangoQuery = {
    selector: buildSelector(query),
    sort: buildSort(query),
    skip: query.offset ?? 0,
    limit: query.limit,
  };
  const rxResults = defer(() => store.collections.getCollection(query.entityType)).pipe(
    switchMap((collection) => collection.find(mangoQuery as MangoQuery<AnyRecord>).$),
    map((documents) =>
      documents.map((document) => document.toJSON(true) as AnyRecord as RecordOf<Type>),
    ),
    // RxDB caches a failed query with its error, so a retry has to read through SQL.
    catchError(() => sqlResults),
  );
  return observeCommits(store, [query.entityType]).pipe(
    take(1),
    map(() => rxResults),
    startWith(defer(() => findRecords(store, query))),
    switchAll(),
  );
}

/** Returns an `attachLinks` that reuses the unchanged records and links of its previous result. */
function createLinker<Type extends EntityType>(store: Store, entityType: Type) {
  const linkNames = getLinkFields(entityType).map((link) => link.fieldName);
  const hasSameLinks = (left: AnyRecord, right: AnyRecord) =>
    linkNames.every((name) => left[name] === right[name]);
  const hasSameRevision = (left: AnyRecord, right: AnyRecord) => left._rev === right._rev;
  let previousById = new Map<string, LinkedRecord<Type>>();

  return async (records: RecordOf<Type>[]) => {
    const linkedById = new Map<string, LinkedRecord<Type>>();
    for (const record of records) {
      const previous = previousById.get(record.id);
      if (!previous) continue;
      if (hasSameRevision(previous, record)) linkedById.set(record.id, previous);
      else if (hasSameLinks(previous, record))
        linkedById.set(record.id, Object.assign({}, record, { links: previous.links }));
    }
    const unlinkedRecords = records.filter((record) => !linkedById.has(record.id));
    for (const record of await attachLinks(store, entityType, unlinkedRecords))
      linkedById.set(record.id, record);
    previousById = linkedById;
    return records.flatMap((record) => linkedById.get(record.id) ?? []);
  };
}

/**
 * Emits one page of records with the records that they link to. Until a linked type changes, an
 * unchanged record keeps its identity, so its row does not re-render.
 */
export function observeLinkedRecords<Type extends EntityType>(
  store: Store,
  query: RecordQuery<Type>,
): Observable<LinkedRecord<Type>[]> {
  const linkers = observeCommits(store, getLinkedTypes(query.entityType)).pipe(
    startWith(null),
    map(() => createLinker(store, query.entityType)),
  );
  return combineLatest([observeRecords(store, query), linkers]).pipe(
    switchMap(([records, linkRecords]) => linkRecords(records)),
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
