import sortBy from 'lodash/sortBy';
import { caseDefinition } from '../../domain/entities/case';
import { RecordListScreen } from '../../records/list/RecordListScreen';
import type { ListPreset } from '../../records/list/useListFilter';
import { CaseRow } from '../../records/rows/CaseRow';
import type { ScreenProps } from '../../routes/screens';

/** Priority orders the work that is left, so a list with finished cases starts with the newest. */
const SORTS_NEWEST_FIRST = sortBy(
  caseDefinition.sorts,
  ({ key }) => key !== 'newest',
) as ListPreset['sorts'];

const PRESETS: [ListPreset, ...ListPreset[]] = [
  { key: 'open', label: 'Open', selector: { isOpen: true } },
  { key: 'finished', label: 'Finished', selector: { isOpen: false }, sorts: SORTS_NEWEST_FIRST },
  { key: 'all', label: 'All', sorts: SORTS_NEWEST_FIRST },
];

export function CaseListScreen({ route }: ScreenProps<'CaseList'>) {
  return (
    <RecordListScreen
      entityType="case"
      parameters={route.params}
      Row={CaseRow}
      layout="grouped"
      presets={PRESETS}
      filterFields={['priority', 'status', 'organizationId', 'contactId', 'assetId']}
      emptyMessage="Follow each customer’s problem from the first report to the fix."
    />
  );
}
