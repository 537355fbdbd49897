import Big from 'big.js';
import isEmpty from 'lodash/isEmpty';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import type { Observable } from 'rxjs';
import { STAGE_LABELS, type Stage } from '../domain/entities/opportunity';
import { getFractionDigits } from '../domain/money';
import { sql } from '../storage/sql';
import { observeRead } from './liveQueries';
import { getPipelineRows, SPLIT_BASE, type PipelineRow } from './pipelineTotalsTable';
import { buildSourceSql, getFilterDependencies, type RecordFilter } from './recordQuery';
import type { Store } from './store';
import type { Reader } from './transaction';

/** The sum of opportunities that share a currency. */
export interface MoneyTotal {
  currency: string;
  count: number;
  /** An exact decimal string. */
  amount: string;
  /** The sum of amount × probability / 100, as an exact, unrounded decimal string. */
  weightedAmount: string;
}

export interface StageTotal extends MoneyTotal {
  stage: Stage;
}

const STAGES = Object.keys(STAGE_LABELS);

function formatSplitSum(high: number, low: number, fractionDigits: number): string {
  const sum = BigInt(high) * BigInt(SPLIT_BASE) + BigInt(low);
  return new Big(`${sum}e-${fractionDigits}`).toFixed();
}

function aggregateRows(reader: Reader, filter: RecordFilter): Promise<PipelineRow[]> {
  return reader.sql.query(sql`
    SELECT stage, currency, count(*) AS count, sum(high) AS amountHigh, sum(low) AS amountLow,
      sum(high * probability) AS weightedHigh, sum(low * probability) AS weightedLow
    FROM (
      SELECT data ->> '$.stage' AS stage, data ->> '$.currency' AS currency,
        data ->> '$.probability' AS probability,
        (data ->> '$.amountMinorUnits') / CAST(${SPLIT_BASE} AS INTEGER) AS high,
        (data ->> '$.amountMinorUnits') % ${SPLIT_BASE} AS low
      ${buildSourceSql(filter)}
    ) GROUP BY stage, currency ORDER BY stage, currency`);
}

/**
 * Returns one total per stage and currency among the opportunities of `filter`, in stage order.
 * Without a selector or condition it reads the maintained totals, and no opportunity.
 */
export async function getStageTotals(
  reader: Reader,
  filter: RecordFilter<'opportunity'>,
): Promise<StageTotal[]> {
  const isWholeDatabase = isEmpty(filter.selector) && isEmpty(filter.conditions);
  const rows = await (isWholeDatabase
    ? getPipelineRows(reader.sql, filter.databaseId)
    : aggregateRows(reader, filter));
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
  return totals.sort((left, right) => STAGES.indexOf(left.stage) - STAGES.indexOf(right.stage));
}

export function observeStageTotals(
  store: Store,
  filter: RecordFilter<'opportunity'>,
): Observable<StageTotal[]> {
  return observeRead(store, getFilterDependencies(filter), () => getStageTotals(store, filter));
}

/** Adds up those of `totals` that are in `currency`. */
export function sumTotals(totals: readonly MoneyTotal[], currency: string): MoneyTotal {
  const addends = totals.filter((total) => total.currency === currency);
  const sumField = (name: 'amount' | 'weightedAmount') =>
    addends.reduce((sum, total) => sum.plus(total[name]), new Big(0)).toFixed();
  return {
    currency,
    count: sumBy(addends, 'count'),
    amount: sumField('amount'),
    weightedAmount: sumField('weightedAmount'),
  };
}

/** Returns the currencies of `totals`: `preferredCurrency` first, then alphabetically. */
export function getCurrencies(totals: readonly MoneyTotal[], preferredCurrency: string): string[] {
  const currencies = uniq(totals.map((total) => total.currency)).sort();
  return sortBy(currencies, (currency) => currency !== preferredCurrency);
}
