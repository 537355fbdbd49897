import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import type { MailComposer } from '../services/mailComposer';

export const deviceMailComposer: MailComposer = {
  hasAccount: () => isAvailableAsync(),
  async compose({ address, subject, body }) {
    const { status } = await composeAsync({ recipients: [address], subject, body, isHtml: false });
    return status;
  },
};
