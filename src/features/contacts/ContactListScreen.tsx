import { buildNoNextStepCondition } from '../../data/followUp';
import { useDatabaseId } from '../../data/hooks/contexts';
import { RecordListScreen } from '../../records/list/RecordListScreen';
import type { ListPreset } from '../../records/list/useListFilter';
import { ContactRow } from '../../records/rows/ContactRow';
import { useIsEntityVisible } from '../../records/useIsEntityVisible';
import { useNavigator } from '../../routes/NavigatorContext';
import type { ScreenProps } from '../../routes/screens';

function buildPresets(databaseId: string): [ListPreset, ...ListPreset[]] {
  return [
    { key: 'all', label: 'All' },
    {
      key: 'noNextStep',
      label: 'No next step',
      conditions: [buildNoNextStepCondition(databaseId, 'contactId')],
    },
  ];
}

export function ContactListScreen({ route }: ScreenProps<'ContactList'>) {
  const { openScreen } = useNavigator();
  const databaseId = useDatabaseId();
  const isEntityVisible = useIsEntityVisible();
  return (
    <RecordListScreen
      entityType="contact"
      parameters={route.params}
      Row={ContactRow}
      layout="plain"
      presets={isEntityVisible('task') ? buildPresets(databaseId) : undefined}
      alphabeticalSorts={['lastName', 'firstName']}
      filterFields={['organizationId']}
      menuItems={[{ label: 'Find duplicates', onSelect: () => openScreen('Duplicates') }]}
      emptyMessage="Add the people you work with, and keep every call and follow-up with them."
    />
  );
}
