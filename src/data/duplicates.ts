import {
  createDuplicateFinder,
  getMatchKeys,
  getSharedReasons,
  type DuplicatePair,
  type MatchKey,
  type MatchReason,
  type MergeableType,
} from '../domain/duplicates';
import type { RecordOf } from '../domain/records';
import { iterateRecords, type RecordReference } from './readRecords';
import type { RecordFilter } from './recordQuery';
import { searchOwnFields } from './search';
import type { Reader } from './transaction';

const MAX_CANDIDATES_PER_KEY = 100;

export interface ExistingMatch {
  record: RecordOf<MergeableType>;
  reasons: MatchReason[];
}

/** Returns a record other than `reference` that has one of `keys`. It looks in the search index. */
export async function findExistingMatch(
  reader: Reader,
  { entityType, databaseId, id }: RecordReference<MergeableType>,
  keys: MatchKey[],
): Promise<ExistingMatch | null> {
  for (const key of keys) {
    const candidates = await searchOwnFields(reader, {
      entityType,
      databaseId,
      searchText: key.value,
      limit: MAX_CANDIDATES_PER_KEY,
    });
    for (const record of candidates) {
      const reasons = getSharedReasons(keys, getMatchKeys(record));
      if (record.id !== id && reasons.length > 0) return { record, reasons };
    }
  }
  return null;
}

/**
 * Returns the likely duplicates among the records of `filter`, strongest first, with the older
 * record of each pair first. It awaits `onPage` with the number of records read so far.
 */
export async function findDuplicatePairs(
  reader: Reader,
  filter: RecordFilter<MergeableType>,
  onPage?: (readCount: number) => Promise<void>,
): Promise<DuplicatePair[]> {
  const finder = createDuplicateFinder();
  let readCount = 0;
  for await (const records of iterateRecords(reader, filter)) {
    for (const record of records) {
      finder.addProfile({
        id: record.id,
        keys: getMatchKeys(record),
        organizationId: 'organizationId' in record ? record.organizationId : null,
      });
    }
    readCount += records.length;
    await onPage?.(readCount);
  }
  return finder.pairs.sort((left, right) => right.reasons.length - left.reasons.length);
}
