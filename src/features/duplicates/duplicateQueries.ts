import { Observable } from 'rxjs';
import { findDuplicatePairs } from '../../data/duplicates';
import { attachLinks, type LinkedRecord } from '../../data/links';
import { observeRead } from '../../data/liveQueries';
import { countRecords, getRecords } from '../../data/readRecords';
import type { RecordFilter } from '../../data/recordQuery';
import type { Store } from '../../data/store';
import type { DuplicatePair, MergeableType } from '../../domain/duplicates';

export interface DuplicateScan {
  fraction: number;
  /** Set once the scan has finished. */
  pairs?: DuplicatePair[];
}

/** Scans once, and emits its progress. It yields to the screen after each page. */
export function observeDuplicateScan(
  store: Store,
  filter: RecordFilter<MergeableType>,
): Observable<DuplicateScan> {
  return new Observable((subscriber) => {
    async function scanRecords() {
      const totalCount = await countRecords(store, filter);
      const pairs = await findDuplicatePairs(store, filter, async (readCount) => {
        if (subscriber.closed) throw new Error('The duplicate scan was cancelled');
        if (readCount < totalCount) subscriber.next({ fraction: readCount / totalCount });
        await new Promise((resolve) => setTimeout(resolve));
      });
      subscriber.next({ fraction: 1, pairs });
    }
    scanRecords().catch((error: unknown) => subscriber.error(error));
  });
}

export interface LoadedPair extends DuplicatePair {
  records: [LinkedRecord<MergeableType>, LinkedRecord<MergeableType>];
}

/** Emits `pairs` with their records. A pair leaves when one of its records is deleted or merged. */
export function observeLoadedPairs(
  store: Store,
  { entityType, databaseId }: RecordFilter<MergeableType>,
  pairs: DuplicatePair[],
): Observable<LoadedPair[]> {
  return observeRead(store, [entityType], async () => {
    const records = await attachLinks(
      store,
      entityType,
      await getRecords(
        store,
        entityType,
        databaseId,
        pairs.flatMap((pair) => pair.ids),
      ),
    );
    const recordsById = new Map(records.map((record) => [record.id, record]));
    return pairs.flatMap((pair): LoadedPair[] => {
      const [first, second] = pair.ids.map((id) => recordsById.get(id));
      return first && second ? [{ ...pair, records: [first, second] }] : [];
    });
  });
}
