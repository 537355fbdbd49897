import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useVisibleAreas } from '../../data/hooks/usePreferences';
import type { LinkedRecord } from '../../data/links';
import { getContactName } from '../../domain/entities/contact';
import { DETAIL_ICON_SIZE, DetailHeader } from '../../records/detail/DetailHeader';
import { FieldList } from '../../records/detail/FieldList';
import { RecordDetail } from '../../records/detail/RecordDetail';
import { RelatedLists } from '../../records/detail/RelatedLists';
import { useCustomerActions } from '../../records/detail/useCustomerActions';
import { ValueRow } from '../../records/detail/ValueRow';
import { formatInterval, useLastContactText } from '../../records/keepInTouch';
import { RecordIcon } from '../../records/RecordIcon';
import { useNavigator } from '../../routes/NavigatorContext';
import type { ScreenProps } from '../../routes/screens';
import { ActionTiles } from '../../ui/ActionTiles';

function ContactHeader({ contact }: { contact: LinkedRecord<'contact'> }) {
  const lastContactText = useLastContactText(contact.id) ?? undefined;
  const isHistoryVisible = useVisibleAreas().includes('history');
  return (
    <DetailHeader
      icon={
        <RecordIcon
          entityType="contact"
          id={contact.id}
          title={getContactName(contact)}
          size={DETAIL_ICON_SIZE}
        />
      }
      title={getContactName(contact)}
      subtitle={contact.title}
      organization={contact.links.organization}
      note={isHistoryVisible ? lastContactText : undefined}
    />
  );
}

function ContactActions({ contact }: { contact: LinkedRecord<'contact'> }) {
  const { openScreen } = useNavigator();
  const visibleAreas = useVisibleAreas();
  const { logHistory, call, sendEmail } = useCustomerActions(
    { parentType: 'contact', parent: contact },
    { contact },
  );
  return (
    <ActionTiles
      actions={[
        logHistory,
        call,
        sendEmail,
        visibleAreas.includes('calendar') && {
          label: 'Schedule',
          glyph: CalendarPlus,
          onPress: () => openScreen('Schedule', { contactId: contact.id }),
        },
      ]}
    />
  );
}

export function ContactDetailScreen({ route }: ScreenProps<'ContactDetail'>) {
  return (
    <RecordDetail entityType="contact" id={route.params.id}>
      {(contact) => (
        <>
          <ContactHeader contact={contact} />
          <ContactActions contact={contact} />
          <FieldList
            entityType="contact"
            record={contact}
            names={['phone', 'additionalPhones', 'email', 'additionalEmails', 'address', 'notes']}
          >
            {contact.followUpIntervalDays !== null && (
              <ValueRow
                label="Keep in touch"
                value={formatInterval(contact.followUpIntervalDays)}
              />
            )}
          </FieldList>
          <RelatedLists
            parentType="contact"
            parent={contact}
            entityTypes={['task', 'history', 'opportunity', 'case', 'asset']}
          />
        </>
      )}
    </RecordDetail>
  );
}
