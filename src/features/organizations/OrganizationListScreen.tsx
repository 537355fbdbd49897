import { RecordListScreen } from '../../records/list/RecordListScreen';
import { OrganizationRow } from '../../records/rows/OrganizationRow';
import { useNavigator } from '../../routes/NavigatorContext';
import type { ScreenProps } from '../../routes/screens';

export function OrganizationListScreen({ route }: ScreenProps<'OrganizationList'>) {
  const { openScreen } = useNavigator();
  return (
    <RecordListScreen
      entityType="organization"
      parameters={route.params}
      Row={OrganizationRow}
      layout="plain"
      alphabeticalSorts={['name']}
      filterFields={['industry']}
      menuItems={[
        {
          label: 'Find duplicates',
          onSelect: () => openScreen('Duplicates', { entityType: 'organization' }),
        },
      ]}
      emptyMessage="Add the companies you work with, and see their people, deals and history together."
    />
  );
}
