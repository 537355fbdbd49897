import { opportunityDefinition } from '../../domain/entities/opportunity';
import type { SortOption } from '../../domain/entityDefinition';

export const SORT_BY_CLOSED_AT: SortOption = {
  key: 'closedAt',
  label: 'Recently closed',
  fields: ['closedAt'],
  direction: 'desc',
};

/** The sorts of a list of won or lost opportunities. */
export const CLOSED_SORTS: [SortOption, ...SortOption[]] = [
  SORT_BY_CLOSED_AT,
  ...opportunityDefinition.sorts,
];
