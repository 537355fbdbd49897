import { useLiveQuery } from '../../../data/hooks/useLiveQuery';
import { observeStageTotals } from '../../../data/opportunityTotals';
import { buildSearchCondition } from '../../../data/search';
import { OPEN_STAGES, type Stage } from '../../../domain/entities/opportunity';
import { useListFilter } from '../../../records/list/useListFilter';
import { useAddRecord } from '../../../records/useAddRecord';
import type { ListParameters } from '../../../routes/recordParameters';
import { useRouteState } from '../../../routes/routeState';
import { useServices } from '../../../services/ServicesContext';
import { useFormatter } from '../../../ui/format/FormatterContext';
import { SORT_BY_CLOSED_AT } from '../sorts';
import { summarizeStage } from './stageSummary';

/** Holds what both layouts of the board share: the filters, the search and each stage's totals. */
export function useBoard(parameters: ListParameters) {
  const formatter = useFormatter();
  const { locale } = useServices();
  const addRecord = useAddRecord();
  const listFilter = useListFilter({ entityType: 'opportunity', parameters });
  const [searchText, setSearchText] = useRouteState('searchText', '');
  const isSearching = searchText.trim() !== '';
  const { conditions = [] } = listFilter.filter;
  const filter = {
    ...listFilter.filter,
    conditions: isSearching
      ? [...conditions, buildSearchCondition(listFilter.filter, searchText)]
      : conditions,
  };
  const totals = useLiveQuery(observeStageTotals, filter);

  return {
    listFilter,
    totals,
    isSearching,
    search: { placeholder: 'Search', text: searchText, onChangeText: setSearchText },
    getSummary: (stage: Stage) =>
      summarizeStage(formatter, totals.data ?? [], stage, locale.currencyCode),
    /** Returns the `filter` and `sort` of the cards of `stage`. */
    getStageQuery: (stage: Stage) => ({
      filter: { ...filter, selector: { ...filter.selector, stage } },
      sort: OPEN_STAGES.includes(stage) ? listFilter.sort : SORT_BY_CLOSED_AT,
    }),
    /** Opens the form for an opportunity at `stage` that has the customer of the filters. */
    addOpportunity(stage: Stage) {
      const { organizationId = null, contactId = null } = listFilter.values;
      void addRecord('opportunity', { stage, organizationId, contactId });
    },
  };
}

export type BoardState = ReturnType<typeof useBoard>;

export const BOARD_FILTER_FIELDS = ['organizationId', 'contactId', 'currency'];
