import partition from 'lodash/partition';
import { combineLatest, map, of, type Observable } from 'rxjs';
import { attachLinks, type LinkedRecord } from '../../data/links';
import { observeRead } from '../../data/liveQueries';
import { getRecords, type RecordReference } from '../../data/readRecords';
import { observeSearch } from '../../data/search';
import type { Store } from '../../data/store';
import { getRecordTitle } from '../../domain/records';
import { getUnmatchedTokens } from '../../domain/searchHighlight';
import { tokenizeQuery } from '../../domain/searchTokens';
import { isDetailType, type DetailType } from '../../routes/entityRoutes';

/** The order of the groups, among those that match in the same way. */
export const SEARCHED_TYPES: DetailType[] = [
  'organization',
  'contact',
  'opportunity',
  'case',
  'asset',
  'task',
  'history',
  'note',
  'glossaryTerm',
];

const GROUP_SIZE = 4;
const RECENT_RECORD_COUNT = 10;

export interface SearchGroup {
  entityType: DetailType;
  /** The text that `records` match. The search field may already hold a later one. */
  searchText: string;
  records: LinkedRecord<DetailType>[];
  hasMore: boolean;
}

function hasTitleMatch({ entityType, searchText, records }: SearchGroup): boolean {
  const tokens = tokenizeQuery(searchText);
  return records.some(
    (record) => getUnmatchedTokens(getRecordTitle(entityType, record), tokens).length === 0,
  );
}

/** Emits the first matches of each of `entityTypes`. Groups with a title match come first. */
export function observeSearchGroups(
  store: Store,
  databaseId: string,
  entityTypes: DetailType[],
  searchText: string,
): Observable<SearchGroup[]> {
  if (entityTypes.length === 0) return of([]);
  const groupObservables = entityTypes.map((entityType) =>
    observeSearch(store, { entityType, databaseId, searchText, limit: GROUP_SIZE + 1 }).pipe(
      map((records) => ({
        entityType,
        searchText,
        records: records.slice(0, GROUP_SIZE),
        hasMore: records.length > GROUP_SIZE,
      })),
    ),
  );
  return combineLatest(groupObservables).pipe(
    map((groups) =>
      partition(
        groups.filter(({ records }) => records.length > 0),
        hasTitleMatch,
      ).flat(),
    ),
  );
}

export interface RecentRecord {
  entityType: DetailType;
  record: LinkedRecord<DetailType>;
}

/** Emits the first undeleted records of `references`, in that order. */
export function observeRecentRecords(
  store: Store,
  references: RecordReference[],
): Observable<RecentRecord[]> {
  return observeRead(store, SEARCHED_TYPES, async () => {
    const recentRecords: RecentRecord[] = [];
    for (const { entityType, databaseId, id } of references) {
      if (recentRecords.length === RECENT_RECORD_COUNT) break;
      if (!isDetailType(entityType)) continue;
      const [record] = await attachLinks(
        store,
        entityType,
        await getRecords(store, entityType, databaseId, [id]),
      );
      if (record) recentRecords.push({ entityType, record });
    }
    return recentRecords;
  });
}
