import { useRef } from 'react';
import type { LinkedRecord } from '../../data/links';
import { getContactName } from '../../domain/entities/contact';
import { getLinkValues } from '../../records/linkValues';
import { useIsEntityVisible } from '../../records/useIsEntityVisible';
import { useNavigator } from '../../routes/NavigatorContext';
import { requestScreenResult } from '../../routes/screenResults';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../ui/Toast';
import type { MailDraft } from './mailDrafts';
import { useSendMail } from './useSendMail';

type Contact = LinkedRecord<'contact'>;

const LOG_ACTION = { value: 'log', label: 'Log email' };

interface SubmitOptions {
  draft: MailDraft;
  discardDraft(): void;
  closeSheet(): void;
}

/** Returns the commands that finish `draft`: sending it, or logging it as already sent. */
export function useSubmitMailDraft({ draft, discardDraft, closeSheet }: SubmitOptions) {
  const { openScreen } = useNavigator();
  const { dialogs } = useServices();
  const sendMail = useSendMail();
  const canLog = useIsEntityVisible()('history');
  const isSendingRef = useRef(false);
  const subject = draft.subject.trim();

  /** Opens the history form, where the subject stays editable. Resolves with the saved entry's id. */
  function openHistoryForm(contact: Contact) {
    const initialValues = {
      ...getLinkValues('contact', contact),
      ...(subject && { subject }),
      type: 'email',
      body: draft.body.trim() || null,
    };
    return requestScreenResult((requestId) =>
      openScreen('HistoryForm', { initialValues, requestId }),
    );
  }

  function finishSending(contact: Contact, shouldLog: boolean) {
    discardDraft();
    closeSheet();
    if (shouldLog) void openHistoryForm(contact);
  }

  async function handleSentEmail(contact: Contact) {
    if (!canLog) {
      finishSending(contact, false);
      showToast({ message: 'Email sent' });
      return;
    }
    const choice = await dialogs.showAlert({
      title: 'Email sent',
      message: `Log it in the history of ${getContactName(contact)}?`,
      actions: [LOG_ACTION],
      cancelLabel: 'Don’t log',
    });
    finishSending(contact, choice === LOG_ACTION.value);
  }

  async function askWhetherSent(contact: Contact) {
    const choice = await dialogs.showAlert({
      title: 'Did you send the email?',
      message: 'Solo CRM can’t see what happens in another app.',
      actions: canLog
        ? [LOG_ACTION, { value: 'close', label: 'Sent, don’t log' }]
        : [{ value: 'close', label: 'Sent' }],
      cancelLabel: 'Not yet',
    });
    if (choice) finishSending(contact, choice === LOG_ACTION.value);
  }

  /** Does nothing while an earlier call is pending, so a double tap opens one composer. */
  async function sendDraft(contact: Contact, address: string) {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    const result = await sendMail({ address, subject, body: draft.body });
    if (result === 'saved') showToast({ message: 'Saved to your drafts in Mail' });
    else if (result === 'sent') await handleSentEmail(contact);
    else if (result === 'undetermined') await askWhetherSent(contact);
    isSendingRef.current = false;
  }

  /** No mail app is known to have a copy, so the draft stays until the entry is saved. */
  async function logAsSent(contact: Contact) {
    closeSheet();
    if (await openHistoryForm(contact)) discardDraft();
  }

  return { canLog, sendDraft, logAsSent };
}
