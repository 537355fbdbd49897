import Big from 'big.js';
import mapValues from 'lodash/mapValues';
import type { Observable } from 'rxjs';
import { addDaysToDate, type IsoDate } from '../domain/dates';
import { PRIORITY_RANKS, type CasePriority } from '../domain/entities/case';
import { STAGE_LABELS, type Stage } from '../domain/entities/opportunity';
import { getFractionDigits } from '../domain/money';
import { sql } from '../storage/sql';
import { observeRead } from './liveQueries';
import { getPipelineRows, SPLIT_BASE } from './pipelineTotalsTable';
import { buildSourceSql } from './recordQuery';
import type { Store } from './store';
import type { Reader } from './transaction';

export interface PipelineTotal {
  stage: Stage;
  currency: string;
  count: number;
  /** An exact decimal string. */
  amount: string;
  /** The sum of amount × probability / 100, as an exact, unrounded decimal string. */
  weightedAmount: string;
}

export type OpenCaseCounts = Record<CasePriority, number>;

export interface DueTaskCounts {
  overdueCount: number;
  todayCount: number;
}

function formatSplitSum(high: number, low: number, fractionDigits: number): string {
  const minorUnits = BigInt(high) * BigInt(SPLIT_BASE) + BigInt(low);
  return new Big(`${minorUnits}e-${fractionDigits}`).toFixed();
}

/** Returns one total per stage and currency that has an opportunity, in stage order. */
export async function getPipelineTotals(
  reader: Reader,
  databaseId: string,
): Promise<PipelineTotal[]> {
  const rows = await getPipelineRows(reader.sql, databaseId);
  const totals = rows.map((row) => {
    const fractionDigits = getFractionDigits(row.currency);
    return {
      stage: row.stage,
      currency: row.currency,
      count: row.count,
      amount: formatSplitSum(row.amountHigh, row.amountLow, fractionDigits),
      weightedAmount: formatSplitSum(row.weightedHigh, row.weightedLow, fractionDigits + 2),
    };
  });
  const stages = Object.keys(STAGE_LABELS);
  return totals.sort((left, right) => stages.indexOf(left.stage) - stages.indexOf(right.stage));
}

export function observePipelineTotals(
  store: Store,
  databaseId: string,
): Observable<PipelineTotal[]> {
  return observeRead(store, ['opportunity'], () => getPipelineTotals(store, databaseId));
}

/** Returns the number of new and working cases of each priority. */
export async function getOpenCaseCounts(
  reader: Reader,
  databaseId: string,
): Promise<OpenCaseCounts> {
  const rows = await reader.sql.query<{ rank: number; count: number }>(sql`
    SELECT data ->> '$.priorityRank' AS rank, count(*) AS count
    ${buildSourceSql({ entityType: 'case', databaseId, selector: { isOpen: true } })} GROUP BY rank`);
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
  const selector = { status: 'open', dueSortKey: { $lt: addDaysToDate(today, 1) } };
  const [counts] = await reader.sql.query<DueTaskCounts>(sql`
    SELECT count(*) FILTER (WHERE data ->> '$.dueSortKey' < ${today}) AS overdueCount,
      count(*) FILTER (WHERE data ->> '$.dueSortKey' >= ${today}) AS todayCount
    ${buildSourceSql({ entityType: 'task', databaseId, selector })}`);
  return counts ?? { overdueCount: 0, todayCount: 0 };
}

export function observeDueTaskCounts(
  store: Store,
  databaseId: string,
  today: IsoDate,
): Observable<DueTaskCounts> {
  return observeRead(store, ['task'], () => getDueTaskCounts(store, databaseId, today));
}
