import Save from 'lucide-react-native/icons/save';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComposeResult, MailMessage } from '../../src/services/mailComposer';
import { Card } from '../../src/ui/Card';
import { Group } from '../../src/ui/Section';
import { ActionRow } from '../../src/ui/SettingRows';
import { TextField } from '../../src/ui/TextField';
import { SystemSheet } from './SystemSheet';

/** Stands in for Apple Mail's composer. As there, edits never reach the app. */
export function PreviewMailComposer({
  message,
  onClose,
}: {
  message: MailMessage;
  onClose(result: ComposeResult | 'failed'): void;
}) {
  return (
    <SystemSheet
      title="Apple Mail"
      closeLabel="Cancel"
      action={{ label: 'Send', onPress: () => onClose('sent') }}
      onClose={() => onClose('cancelled')}
    >
      <Card>
        <TextField label="To" placeholder="Email address" defaultValue={message.address} />
        <TextField label="Subject" placeholder="No subject" defaultValue={message.subject} />
        <TextField label="Message" isLabelHidden defaultValue={message.body} multiline />
      </Card>
      <Group footer="This stands in for the system’s composer. No email leaves the browser.">
        <Card>
          <ActionRow title="Save draft" glyph={Save} onPress={() => onClose('saved')} />
          <ActionRow title="Fail to send" glyph={WifiOff} onPress={() => onClose('failed')} />
        </Card>
      </Group>
    </SystemSheet>
  );
}
