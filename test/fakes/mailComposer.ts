import type { ComposeResult, MailComposer, MailMessage } from '../../src/services/mailComposer';

export function createFakeMailComposer() {
  const composer = {
    isAccountConfigured: true,
    /** How the user closes the composer. `failed` rejects, as on the device. */
    result: 'sent' as ComposeResult | 'failed',
    messages: [] as MailMessage[],
    hasAccount: async () => composer.isAccountConfigured,
    async compose(message: MailMessage): Promise<ComposeResult> {
      if (!composer.isAccountConfigured) throw new Error('Mail services are not available');
      composer.messages.push(message);
      if (composer.result === 'failed') throw new Error('Sending the mail failed');
      return composer.result;
    },
  };
  return composer satisfies MailComposer;
}
