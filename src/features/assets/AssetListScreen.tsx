import { RecordListScreen } from '../../records/list/RecordListScreen';
import type { ListPreset } from '../../records/list/useListFilter';
import { AssetRow } from '../../records/rows/AssetRow';
import type { ScreenProps } from '../../routes/screens';

const PRESETS: [ListPreset, ...ListPreset[]] = [
  {
    key: 'active',
    label: 'Active',
    selector: { status: 'active' },
    emptyMessage: 'Every asset is retired.',
  },
  { key: 'retired', label: 'Retired', selector: { status: 'retired' } },
  { key: 'all', label: 'All' },
];

export function AssetListScreen({ route }: ScreenProps<'AssetList'>) {
  return (
    <RecordListScreen
      entityType="asset"
      parameters={route.params}
      Row={AssetRow}
      layout="plain"
      presets={PRESETS}
      alphabeticalSorts={['name']}
      filterFields={['organizationId', 'contactId']}
      emptyMessage="Keep track of what each customer owns, with serial numbers and purchase dates."
    />
  );
}
