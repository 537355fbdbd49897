import type { Observable } from 'rxjs';
import { useDatabaseId } from '../../../data/hooks/contexts';
import { useLiveQuery } from '../../../data/hooks/useLiveQuery';
import { observeRead } from '../../../data/liveQueries';
import { getStageTotals, sumTotals, type MoneyTotal } from '../../../data/opportunityTotals';
import type { Selector } from '../../../data/recordQuery';
import type { Store } from '../../../data/store';
import type { FilterValues } from '../../../records/list/useListFilter';
import { formatRecordCount } from '../../../records/formatRecordCount';
import { useNavigator } from '../../../routes/NavigatorContext';
import { useFormatter } from '../../../ui/format/FormatterContext';
import type { Hue } from '../../../ui/theme/theme';
import type { Period } from './periods';

function observeSelectorTotals(
  store: Store,
  databaseId: string,
  currency: string,
  selectors: Selector[],
): Observable<MoneyTotal[]> {
  async function getTotal(selector: Selector) {
    return sumTotals(
      await getStageTotals(store, { entityType: 'opportunity', databaseId, selector }),
      currency,
    );
  }
  return observeRead(store, ['opportunity'], () => Promise.all(selectors.map(getTotal)));
}

/** Subscribes to the total in `currency` of each of `selectors`. */
export function useSelectorTotals(currency: string, selectors: Selector[]) {
  return useLiveQuery(observeSelectorTotals, useDatabaseId(), currency, selectors);
}

export interface ChartScope {
  currency: string;
  /** The list filters that limit a bar's list to `currency`. Empty when it is the only one. */
  filters: FilterValues;
}

/** Subscribes to one bar per period, whose length is `measure`. A bar opens its opportunities. */
export function usePeriodBars(
  periods: Period[],
  { currency, filters }: ChartScope,
  measure: 'amount' | 'weightedAmount',
  hue: Hue,
) {
  const { openScreen } = useNavigator();
  const formatter = useFormatter();
  const { data, isCurrent, error, retry } = useSelectorTotals(
    currency,
    periods.map((period) => period.selector),
  );
  const totals = isCurrent && data ? data : [];

  const bars = periods.map(({ key, title, label }, index) => {
    const { count, [measure]: amount } = totals[index] ?? sumTotals([], currency);
    const valueText = formatter.formatMoney(amount, currency);
    return {
      title,
      count,
      hue,
      value: Number(amount),
      valueText,
      label: `${label}, ${formatRecordCount(formatter, 'opportunity', count)}, ${valueText}`,
      onPress: () => openScreen('OpportunityList', { preset: key, filters }),
    };
  });
  const totalText = formatter.formatMoney(sumTotals(totals, currency)[measure], currency);
  return { bars, totalText, isLoading: !isCurrent, error, retry };
}
