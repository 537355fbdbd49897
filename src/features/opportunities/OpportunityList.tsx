import Kanban from 'lucide-react-native/icons/square-kanban';
import { OPEN_STAGES } from '../../domain/entities/opportunity';
import { RecordListScreen } from '../../records/list/RecordListScreen';
import type { ListPreset } from '../../records/list/useListFilter';
import { OpportunityRow } from '../../records/rows/OpportunityRow';
import { useNavigator } from '../../routes/NavigatorContext';
import type { ListParameters } from '../../routes/recordParameters';
import { useFormatter } from '../../ui/format/FormatterContext';
import { HeaderButton } from '../../ui/HeaderButton';
import { buildPeriodPresets } from './charts/periods';
import { useSelectView } from './opportunityView';
import { CLOSED_SORTS } from './sorts';

const PRESETS: [ListPreset, ...ListPreset[]] = [
  {
    key: 'open',
    label: 'Open',
    selector: { stage: { $in: OPEN_STAGES } },
    emptyMessage: 'Every deal is won or lost.',
  },
  { key: 'won', label: 'Won', selector: { stage: 'won' }, sorts: CLOSED_SORTS },
  { key: 'lost', label: 'Lost', selector: { stage: 'lost' }, sorts: CLOSED_SORTS },
  { key: 'all', label: 'All' },
];

export function OpportunityList({ parameters }: { parameters: ListParameters }) {
  const { openScreen } = useNavigator();
  const selectView = useSelectView(parameters);
  return (
    <RecordListScreen
      entityType="opportunity"
      parameters={parameters}
      Row={OpportunityRow}
      layout="grouped"
      presets={[...PRESETS, ...buildPeriodPresets(useFormatter())]}
      filterFields={['stage', 'organizationId', 'contactId', 'currency']}
      menuItems={[{ label: 'Charts', onSelect: () => openScreen('PipelineCharts') }]}
      viewButton={
        <HeaderButton label="Show as board" glyph={Kanban} onPress={() => selectView('board')} />
      }
      emptyMessage="Follow each deal from first contact to won, and see what your pipeline is worth."
    />
  );
}
