import type { ComposeResult, MailComposer } from '../../src/services/mailComposer';
import { PreviewMailComposer } from '../controls/PreviewMailComposer';
import { presentSystemSheet } from '../controls/SystemSheet';

const ACCOUNT_KEY = 'preview.hasMailAccount';

export function createPreviewMailComposer() {
  const composer: MailComposer = {
    hasAccount: async () => localStorage.getItem(ACCOUNT_KEY) !== 'false',
    async compose(message) {
      const result = await presentSystemSheet<ComposeResult | 'failed'>((close) => (
        <PreviewMailComposer message={message} onClose={close} />
      ));
      if (result === 'failed') throw new Error('Sending the mail failed');
      return result;
    },
  };
  return {
    ...composer,
    setHasAccount: (hasAccount: boolean) => localStorage.setItem(ACCOUNT_KEY, String(hasAccount)),
  };
}
