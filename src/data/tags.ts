import { buildUpdateChange } from '../domain/changes';
import type { RecordType } from '../domain/entityTypes';
import { applyChangesInBatches, type ProgressListener } from './batchedChanges';
import type { Commit } from './commitChanges';
import { iterateRecords } from './readRecords';
import type { RecordFilter } from './recordQuery';
import type { Store } from './store';
import { runTransaction } from './transaction';

/** Adds `tag` to each record of `filter` that lacks it. */
export function addTag(
  store: Store,
  filter: RecordFilter<RecordType>,
  tag: string,
  onProgress?: ProgressListener,
): Promise<Commit> {
  return runTransaction(store, async (transaction) => {
    const changes = [];
    for await (const records of iterateRecords(transaction, filter)) {
      const untaggedRecords = records.filter(({ tags }) => !tags.includes(tag));
      changes.push(
        ...untaggedRecords.map(({ id, tags }) =>
          buildUpdateChange(filter.entityType, id, { tags: [...tags, tag] }),
        ),
      );
    }
    return applyChangesInBatches(transaction, changes, onProgress);
  });
}
