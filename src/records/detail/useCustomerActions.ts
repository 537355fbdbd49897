import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { Links } from '../../data/links';
import { useNavigator } from '../../routes/NavigatorContext';
import type { TileAction } from '../../ui/ActionTiles';
import { getLinkValues } from '../linkValues';
import { useIsEntityVisible } from '../useIsEntityVisible';
import { getContactPhone, usePhoneActions } from '../usePhoneActions';
import type { ParentProps } from './relatedRecords';

type Customer = Pick<Links, 'contact' | 'organization'>;

/** Returns the phone number of the contact, or else of the organization. */
export function getCustomerPhone({ contact, organization }: Customer): string | null {
  return getContactPhone(contact) ?? organization?.phone ?? null;
}

/**
 * Returns the tiles that reach `customer` and log the conversation with `parent`. A tile that does
 * not apply is false.
 */
export function useCustomerActions(
  { parentType, parent }: ParentProps,
  customer: Customer = parent.links,
): Record<'logHistory' | 'call' | 'sendEmail', TileAction | false> {
  const { openScreen } = useNavigator();
  const isEntityVisible = useIsEntityVisible();
  const { callNumber } = usePhoneActions(parentType, parent);
  const { contact } = customer;
  const phone = getCustomerPhone(customer);
  return {
    logHistory: isEntityVisible('history') && {
      label: 'Log history',
      glyph: SquarePen,
      onPress: () =>
        openScreen('HistoryForm', { initialValues: getLinkValues(parentType, parent) }),
    },
    call: phone !== null && { label: 'Call', glyph: Phone, onPress: () => void callNumber(phone) },
    sendEmail: contact !== undefined &&
      (contact.email !== null || contact.additionalEmails.length > 0) && {
        label: 'Send email',
        glyph: Mail,
        onPress: () => openScreen('ComposeMail', { contactId: contact.id }),
      },
  };
}
