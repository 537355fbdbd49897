import Big from 'big.js';
import sortBy from 'lodash/sortBy';
import type { Observable } from 'rxjs';
import { addDaysToDate, type IsoDate } from '../domain/dates';
import { PRIORITY_RANKS, type CasePriority } from '../domain/entities/case';
import { STAGE_LABELS, type Stage } from '../domain/entities/opportunity';
import { getFractionDigits } from '../domain/money';
import { sql } from '../storage/sql';
import { observeRead } from './liveQueries';
import { countRecords } from './readRecords';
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

/** Minor units are summed as a quotient and a remainder of this, so no sum exceeds 2^53. */
const SPLIT_BASE = 100_000_000;

interface PipelineRow extends Pick<PipelineTotal, 'stage' | 'currency' | 'count'> {
  amountHigh: number;
  amountLow: number;
  weightedHigh: number;
  weightedLow: number;
}

function formatSplitSum(high: number, low: number, fractionDigits: number): string {
  return new Big(high).times(SPLIT_BASE).plus(low).times(`1e-${fractionDigits}`).toFixed();
}

/** Returns one total per stage and currency that has an opportunity, in stage order. */
export async function getPipelineTotals(
  reader: Reader,
  databaseId: string,
): Promise<PipelineTotal[]> {
  const rows = await reader.sql.query<PipelineRow>(sql`
    SELECT stage, currency, count(*) AS count, sum(high) AS amountHigh, sum(low) AS amountLow,
      sum(high * probability) AS weightedHigh, sum(low * probability) AS weightedLow
    FROM (
      SELECT data ->> '$.stage' AS stage, data ->> '$.currency' AS currency,
        data ->> '$.probability' AS probability,
        (data ->> '$.amountMinorUnits') / CAST(${SPLIT_BASE} AS INTEGER) AS high,
        (data ->> '$.amountMinorUnits') % ${SPLIT_BASE} AS low
      ${buildSourceSql({ entityType: 'opportunity', databaseId })}
    ) GROUP BY stage, currency`);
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
  return sortBy(totals, (total) => stages.indexOf(total.stage), 'currency');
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
  const countCases = (priority: CasePriority) =>
    countRecords(reader, {
      entityType: 'case',
      databaseId,
      selector: { isOpen: true, priorityRank: PRIORITY_RANKS[priority] },
    });
  return {
    urgent: await countCases('urgent'),
    high: await countCases('high'),
    normal: await countCases('normal'),
    low: await countCases('low'),
  };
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
  const countTasks = (dueSortKey: { $gte?: IsoDate; $lt: IsoDate }) =>
    countRecords(reader, {
      entityType: 'task',
      databaseId,
      selector: { status: 'open', dueSortKey },
    });
  return {
    overdueCount: await countTasks({ $lt: today }),
    todayCount: await countTasks({ $gte: today, $lt: addDaysToDate(today, 1) }),
  };
}

export function observeDueTaskCounts(
  store: Store,
  databaseId: string,
  today: IsoDate,
): Observable<DueTaskCounts> {
  return observeRead(store, ['task'], () => getDueTaskCounts(store, databaseId, today));
}
