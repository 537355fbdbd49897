import { RecordListScreen } from '../../records/list/RecordListScreen';
import { ContactRow } from '../../records/rows/ContactRow';
import { useNavigator } from '../../routes/NavigatorContext';
import type { ScreenProps } from '../../routes/screens';

export function ContactListScreen({ route }: ScreenProps<'ContactList'>) {
  const { openScreen } = useNavigator();
  return (
    <RecordListScreen
      entityType="contact"
      parameters={route.params}
      Row={ContactRow}
      layout="plain"
      alphabeticalSorts={['lastName', 'firstName']}
      filterFields={['organizationId']}
      menuItems={[{ label: 'Find duplicates', onSelect: () => openScreen('Duplicates') }]}
      emptyMessage="Add the people you work with, and keep every call and follow-up with them."
    />
  );
}
