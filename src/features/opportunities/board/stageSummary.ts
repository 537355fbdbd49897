import sumBy from 'lodash/sumBy';
import { getCurrencies, sumTotals, type StageTotal } from '../../../data/opportunityTotals';
import type { Stage } from '../../../domain/entities/opportunity';
import type { Formatter } from '../../../ui/format/formatter';

export interface StageSummary {
  count: number;
  /** One formatted total per currency, or one zero for an empty stage. */
  amounts: string[];
  weightedAmounts: string[];
}

export function summarizeStage(
  formatter: Formatter,
  totals: StageTotal[],
  stage: Stage,
  preferredCurrency: string,
): StageSummary {
  const stageTotals = totals.filter((total) => total.stage === stage);
  const currencies =
    stageTotals.length > 0
      ? getCurrencies(stageTotals, preferredCurrency)
      : [getCurrencies(totals, preferredCurrency)[0] ?? preferredCurrency];
  const formatSums = (measure: 'amount' | 'weightedAmount') =>
    currencies.map((currency) =>
      formatter.formatMoney(sumTotals(stageTotals, currency)[measure], currency),
    );
  return {
    count: sumBy(stageTotals, 'count'),
    amounts: formatSums('amount'),
    weightedAmounts: formatSums('weightedAmount'),
  };
}
