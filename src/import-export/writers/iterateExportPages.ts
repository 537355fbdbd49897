import { attachLinks, type LinkedRecord } from '../../data/links';
import { countRecords, iterateRecords } from '../../data/readRecords';
import type { RecordFilter } from '../../data/recordQuery';
import type { Store } from '../../data/store';
import type { RecordType } from '../../domain/entityTypes';
import { JOB_BATCH_SIZE, yieldToEventLoop, type JobControl } from '../job';

/** Yields the records of `filter` with their links, and yields to the event loop between pages. */
export async function* iterateExportPages<Type extends RecordType>(
  store: Store,
  filter: RecordFilter<Type>,
  control: JobControl,
): AsyncGenerator<LinkedRecord<Type>[]> {
  const totalCount = await countRecords(store, filter);
  let writtenCount = 0;
  for await (const records of iterateRecords(store, filter, JOB_BATCH_SIZE)) {
    yield attachLinks(store, filter.entityType, records);
    writtenCount += records.length;
    await yieldToEventLoop(control, Math.min(1, writtenCount / totalCount));
  }
}
