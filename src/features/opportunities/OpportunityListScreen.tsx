import { OPEN_STAGES } from '../../domain/entities/opportunity';
import { RecordListScreen } from '../../records/list/RecordListScreen';
import type { ListPreset } from '../../records/list/useListFilter';
import { OpportunityRow } from '../../records/rows/OpportunityRow';
import type { ScreenProps } from '../../routes/screens';
import { CLOSED_SORTS } from './sorts';

const PRESETS: [ListPreset, ...ListPreset[]] = [
  { key: 'open', label: 'Open', selector: { stage: { $in: OPEN_STAGES } } },
  { key: 'won', label: 'Won', selector: { stage: 'won' }, sorts: CLOSED_SORTS },
  { key: 'lost', label: 'Lost', selector: { stage: 'lost' }, sorts: CLOSED_SORTS },
  { key: 'all', label: 'All' },
];

export function OpportunityListScreen({ route }: ScreenProps<'OpportunityList'>) {
  return (
    <RecordListScreen
      entityType="opportunity"
      parameters={route.params}
      Row={OpportunityRow}
      layout="grouped"
      presets={PRESETS}
      filterFields={['stage', 'organizationId', 'contactId', 'currency']}
      emptyMessage="Follow each deal from first contact to won, and see what your pipeline is worth."
    />
  );
}
