import MessageCircle from 'lucide-react-native/icons/message-circle';
import { usePhoneActions } from '../usePhoneActions';
import type { ParentProps } from './relatedRecords';
import { ValueRow } from './ValueRow';

interface PhoneRowProps extends ParentProps {
  label: string;
  phone: string;
}

/** Calls `phone` on behalf of `parent`, and has a button to message it. */
export function PhoneRow({ parentType, parent, label, phone }: PhoneRowProps) {
  const { callNumber, messageNumber } = usePhoneActions(parentType, parent);
  return (
    <ValueRow
      label={label}
      value={phone}
      onPress={() => void callNumber(phone)}
      secondaryAction={{
        label: `Message ${phone}`,
        glyph: MessageCircle,
        onPress: () => void messageNumber(phone),
      }}
    />
  );
}
