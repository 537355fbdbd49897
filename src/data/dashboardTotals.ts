import mapValues from 'lodash/mapValues';
import type { Observable } from 'rxjs';
import { addDaysToDate, type IsoDate } from '../domain/dates';
import { PRIORITY_RANKS, type CasePriority } from '../domain/entities/case';
import { buildFieldSql } from '../storage/compileQuery';
import { buildValueList, sql } from '../storage/sql';
import { observeRead } from './liveQueries';
import { getStageTotals, type StageTotal } from './opportunityTotals';
import { buildScopeSql } from './recordQuery';
import type { Store } from './store';
import type { Reader } from './transaction';

export type OpenCaseCounts = Record<CasePriority, number>;

export interface DueTaskCounts {
  overdueCount: number;
  todayCount: number;
}

/** Returns one total per stage and currency that has an opportunity, in stage order. */
export function getPipelineTotals(reader: Reader, databaseId: string): Promise<StageTotal[]> {
  return getStageTotals(reader, { entityType: 'opportunity', databaseId });
}

/** Returns the number of new and working cases of each priority. */
export async function getOpenCaseCounts(
  reader: Reader,
  databaseId: string,
): Promise<OpenCaseCounts> {
  // Counting a range per priority is faster than GROUP BY, which reads each entry's priority.
  const rows = await reader.sql.query<{ rank: number; count: number }>(sql`
    SELECT value AS rank, (
      SELECT count(*) FROM "case" AS record WHERE ${buildScopeSql('record', databaseId)}
        AND data ->> '$.isOpen' = 1 AND data ->> '$.priorityRank' = +value
    ) AS count FROM ${buildValueList(Object.values(PRIORITY_RANKS))}`);
  return mapValues(PRIORITY_RANKS, (rank) => rows.find((row) => row.rank === rank)?.count ?? 0);
}

export function observeOpenCaseCounts(
  store: Store,
  databaseId: string,
): Observable<OpenCaseCounts> {
  return observeRead(store, ['case'], () => getOpenCaseCounts(store, databaseId));
}

/** Returns the number of open tasks that are due before and on the local day `today`. */
export async function getDueTaskCounts(
  reader: Reader,
  databaseId: string,
  today: IsoDate,
): Promise<DueTaskCounts> {
  const dueSortKey = buildFieldSql('dueSortKey');
  const countOpenTasks = sql`SELECT count(*) FROM task
    WHERE ${buildScopeSql('task', databaseId)} AND data ->> '$.status' = 'open'`;
  const [counts] = await reader.sql.query<DueTaskCounts>(sql`
    SELECT (${countOpenTasks} AND ${dueSortKey} < ${today}) AS overdueCount,
      (${countOpenTasks} AND ${dueSortKey} >= ${today} AND ${dueSortKey} < ${addDaysToDate(today, 1)}) AS todayCount`);
  return counts ?? { overdueCount: 0, todayCount: 0 };
}

export function observeDueTaskCounts(
  store: Store,
  databaseId: string,
  today: IsoDate,
): Observable<DueTaskCounts> {
  return observeRead(store, ['task'], () => getDueTaskCounts(store, databaseId, today));
}
