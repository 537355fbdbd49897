import mapValues from 'lodash/mapValues';
import type { Observable } from 'rxjs';
import type { IsoDate } from '../domain/dates';
import { PRIORITY_RANKS, type CasePriority } from '../domain/entities/case';
import { observeRead } from './liveQueries';
import { getDueTaskRows, getOpenCaseRows } from './openCountsTable';
import { getStageTotals, type StageTotal } from './opportunityTotals';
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
  const rows = await getOpenCaseRows(reader.sql, databaseId);
  return mapValues(
    PRIORITY_RANKS,
    (rank) => rows.find((row) => row.priorityRank === rank)?.count ?? 0,
  );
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
  const [counts] = await getDueTaskRows(reader.sql, databaseId, today);
  return counts ?? { overdueCount: 0, todayCount: 0 };
}

export function observeDueTaskCounts(
  store: Store,
  databaseId: string,
  today: IsoDate,
): Observable<DueTaskCounts> {
  return observeRead(store, ['task'], () => getDueTaskCounts(store, databaseId, today));
}
