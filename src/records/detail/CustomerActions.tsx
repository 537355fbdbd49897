import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useNavigator } from '../../routes/NavigatorContext';
import { ActionTiles, type TileAction } from '../../ui/ActionTiles';
import { getLinkValues } from '../linkValues';
import { useIsEntityVisible } from '../useIsEntityVisible';
import { getContactPhone, usePhoneActions } from '../usePhoneActions';
import type { ParentProps } from './relatedRecords';

/** The tiles that reach the customer of an opportunity or case, and log the conversation. */
export function CustomerActions({ parentType, parent }: ParentProps) {
  const { openScreen } = useNavigator();
  const isEntityVisible = useIsEntityVisible();
  const { callNumber } = usePhoneActions(parentType, parent);
  const { contact, organization } = parent.links;
  const phone = getContactPhone(contact) ?? organization?.phone;
  const address = contact?.email ?? contact?.additionalEmails[0]?.value;
  const actions: TileAction[] = [];

  if (isEntityVisible('history')) {
    const initialValues = getLinkValues(parentType, parent);
    actions.push({
      label: 'Log history',
      glyph: SquarePen,
      onPress: () => openScreen('HistoryForm', { initialValues }),
    });
  }
  if (phone) actions.push({ label: 'Call', glyph: Phone, onPress: () => void callNumber(phone) });
  if (contact && address) {
    actions.push({
      label: 'Send email',
      glyph: Mail,
      onPress: () => openScreen('ComposeMail', { contactId: contact.id, address }),
    });
  }
  return actions.length > 0 && <ActionTiles actions={actions} />;
}
