import sortBy from 'lodash/sortBy';
import { CASE_PRIORITY_LABELS, caseDefinition } from '../../domain/entities/case';
import type { RecordOf } from '../../domain/records';
import { CASE_PRIORITY_HUES, isHighPriority } from '../../records/casePresentation';
import { RecordListScreen } from '../../records/list/RecordListScreen';
import type { ListPreset } from '../../records/list/useListFilter';
import type { RowGroup } from '../../records/list/VirtualRows';
import type { EntityRowProps } from '../../records/RecordRow';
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

function getPriorityGroup({ priority }: RecordOf<'case'>): RowGroup {
  const title = CASE_PRIORITY_LABELS[priority];
  return isHighPriority(priority) ? { title, color: CASE_PRIORITY_HUES[priority] } : { title };
}

function GroupedCaseRow({ record }: EntityRowProps<'case'>) {
  return <CaseRow record={record} isPriorityImplied />;
}

export function CaseListScreen({ route }: ScreenProps<'CaseList'>) {
  return (
    <RecordListScreen
      entityType="case"
      parameters={route.params}
      Row={CaseRow}
      layout="grouped"
      presets={PRESETS}
      grouping={{ sortKey: 'priority', getGroup: getPriorityGroup, Row: GroupedCaseRow }}
      filterFields={['priority', 'status', 'organizationId', 'contactId', 'assetId']}
      emptyMessage="Follow each customer’s problem from the first report to the fix."
    />
  );
}
