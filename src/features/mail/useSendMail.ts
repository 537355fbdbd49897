import { useCopyText } from '../../records/useCopyText';
import { useOpenUrl } from '../../records/useOpenUrl';
import type { ComposeResult, MailMessage } from '../../services/mailComposer';
import { useServices } from '../../services/ServicesContext';
import { buildMailtoUrl } from './mailtoUrl';

export const NO_ACCOUNT_TITLE = 'No account in Apple Mail';

/** Returns a function that hands a message to the system composer or to the default mail app. */
export function useSendMail(): (message: MailMessage) => Promise<ComposeResult> {
  const { mailComposer, dialogs } = useServices();
  const openUrl = useOpenUrl();
  const copyText = useCopyText();

  async function sendWithoutAccount(message: MailMessage): Promise<ComposeResult> {
    const choice = await dialogs.showAlert({
      title: NO_ACCOUNT_TITLE,
      message: `Send this from your default mail app, or copy ${message.address}.`,
      actions: [
        { value: 'open', label: 'Open default mail app' },
        { value: 'copy', label: 'Copy address' },
      ],
    });
    if (choice === 'copy') await copyText('Address', message.address);
    const isOpened = choice === 'open' && (await openUrl(buildMailtoUrl(message), message.address));
    return isOpened ? 'undetermined' : 'cancelled';
  }

  return async (message) => {
    try {
      if (!(await mailComposer.hasAccount())) return await sendWithoutAccount(message);
      return await mailComposer.compose(message);
    } catch {
      await dialogs.showAlert({
        title: 'The email wasn’t sent',
        message: 'Your draft is still here. Check your account in Mail, then try again.',
      });
      return 'cancelled';
    }
  };
}
