import { getDueSortKey } from '../domain/entities/task';
import type { RecordOf } from '../domain/records';
import { selectDocuments } from '../storage/documentTable';
import { sql } from '../storage/sql';
import { getMetadata, setMetadata } from './metadata';
import type { Store } from './store';
import { runTransaction } from './transaction';

const TIME_ZONE_KEY = 'timeZone';

/**
 * Recomputes `dueSortKey`, which is in local time, for timed tasks if the device's time zone has
 * changed since the last call. It edits no field, so nothing syncs.
 */
export async function applyTimeZone(store: Store): Promise<void> {
  const timeZone = store.clock.getTimeZone();
  if (timeZone === (await getMetadata(store.sql, TIME_ZONE_KEY))) return;
  await runTransaction(store, async (transaction) => {
    const timedTasks = await selectDocuments<RecordOf<'task'>>(
      transaction.sql,
      sql`FROM task WHERE data ->> '$.dueAt' LIKE '%T%'`,
    );
    const staleTasks = timedTasks.filter((task) => task.dueSortKey !== getDueSortKey(task.dueAt));
    await transaction.writeRecords(
      'task',
      staleTasks.map((task) => ({ record: task, previous: task })),
    );
    await setMetadata(transaction.sql, TIME_ZONE_KEY, timeZone);
  });
}
