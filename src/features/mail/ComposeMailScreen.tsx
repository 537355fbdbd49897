import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState } from 'react';
import type { TextInputInstance } from 'react-native';
import { useRecord } from '../../data/hooks/useRecords';
import { getContactName } from '../../domain/entities/contact';
import { MAX_HISTORY_SUBJECT_LENGTH } from '../../domain/entities/history';
import { MAX_LONG_TEXT_LENGTH } from '../../domain/fields';
import { getLinkValues } from '../../records/linkValues';
import { useIsEntityVisible } from '../../records/useIsEntityVisible';
import { useCopyText } from '../../records/useOpenUrl';
import { useNavigator } from '../../routes/NavigatorContext';
import { requestScreenResult } from '../../routes/screenResults';
import type { ScreenProps } from '../../routes/screens';
import type { ComposeResult } from '../../services/mailComposer';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { ErrorState } from '../../ui/EmptyState';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { ActionRow } from '../../ui/SettingRows';
import { SheetScreen } from '../../ui/SheetScreen';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/Toast';
import { hasContent } from './mailDrafts';
import { getRecipientAddress, RecipientRows } from './RecipientRows';
import { useDeleteMailDraft } from './useDeleteMailDraft';
import { useMailDraft } from './useMailDraft';
import { NO_ACCOUNT_TITLE, useSendMail } from './useSendMail';

/** Is undefined until the system has answered. */
function useHasMailAccount(): boolean | undefined {
  const { mailComposer } = useServices();
  const [hasAccount, setHasAccount] = useState<boolean>();
  useEffect(() => {
    mailComposer.hasAccount().then(setHasAccount, () => setHasAccount(false));
  }, [mailComposer]);
  return hasAccount;
}

export function ComposeMailScreen({ route }: ScreenProps<'ComposeMail'>) {
  const navigation = useNavigation();
  const { openScreen } = useNavigator();
  const { dialogs } = useServices();
  const { draft, editDraft, hasWriteFailed, allowClosing } = useMailDraft(route.params);
  const contactQuery = useRecord('contact', draft.contactId);
  const hasAccount = useHasMailAccount();
  const sendMail = useSendMail();
  const deleteDraft = useDeleteMailDraft();
  const copyText = useCopyText();
  const canLog = useIsEntityVisible()('history');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isSendingRef = useRef(false);
  const bodyRef = useRef<TextInputInstance>(null);
  const contact = contactQuery.data ?? null;
  const address = getRecipientAddress(draft, contact);

  function closeSheet() {
    allowClosing();
    navigation.goBack();
  }

  const discardDraft = () => editDraft({ subject: '', body: '' });

  /** Opens the history form, where the subject stays editable. Resolves with the saved entry's id. */
  function openHistoryForm() {
    const subject = draft.subject.trim();
    const initialValues = {
      ...(contact && getLinkValues('contact', contact)),
      ...(subject && { subject }),
      type: 'email',
      body: draft.body.trim() || null,
    };
    return requestScreenResult((requestId) =>
      openScreen('HistoryForm', { initialValues, requestId }),
    );
  }

  function finishSending(shouldLog: boolean) {
    discardDraft();
    closeSheet();
    if (shouldLog) void openHistoryForm();
  }

  /** No mail app is known to have a copy, so the draft stays until the entry is saved. */
  async function logAsSent() {
    closeSheet();
    if (await openHistoryForm()) discardDraft();
  }

  async function handleResult(result: ComposeResult, recipientName: string) {
    const logAction = { value: 'log', label: 'Log email' };
    if (result === 'saved') showToast({ message: 'Saved to your drafts in Mail' });
    if (result === 'sent' && !canLog) {
      finishSending(false);
      showToast({ message: 'Email sent' });
    } else if (result === 'sent') {
      const choice = await dialogs.showAlert({
        title: 'Email sent',
        message: `Log it in the history of ${recipientName}?`,
        actions: [logAction],
        cancelLabel: 'Don’t log',
      });
      finishSending(choice === 'log');
    } else if (result === 'undetermined') {
      const choice = await dialogs.showAlert({
        title: 'Did you send the email?',
        message: 'Solo CRM can’t see what happens in another app.',
        actions: [...(canLog ? [logAction] : []), { value: 'close', label: 'Sent, don’t log' }],
        cancelLabel: 'Not yet',
      });
      if (choice) finishSending(choice === 'log');
    }
  }

  async function send() {
    setIsSubmitted(true);
    if (!contact || !address || !contactQuery.isCurrent || isSendingRef.current) return;
    isSendingRef.current = true;
    const result = await sendMail({ address, subject: draft.subject.trim(), body: draft.body });
    await handleResult(result, getContactName(contact));
    isSendingRef.current = false;
  }

  const isLoaded = contactQuery.data !== undefined && hasAccount !== undefined;
  return (
    <SheetScreen
      title="New email"
      closeLabel={hasContent(draft) ? 'Close' : 'Cancel'}
      confirm={{ label: 'Continue', onPress: () => void send() }}
    >
      <ScrollContent>
        {Boolean(contactQuery.error) && <ErrorState onRetry={contactQuery.retry} />}
        {hasAccount === false && (
          <Banner
            glyph={MailWarning}
            hue="amber"
            title={NO_ACCOUNT_TITLE}
            message="You can still write here, and send from your default mail app."
            action={
              address
                ? { label: 'Copy address', onPress: () => void copyText('Address', address) }
                : undefined
            }
          />
        )}
        {hasWriteFailed && (
          <Banner
            glyph={CircleAlert}
            hue="red"
            title="This draft couldn’t be saved"
            message="Send it now, or free up some storage and keep typing."
          />
        )}
        {isLoaded && (
          <>
            <Group title="To">
              <Card>
                <RecipientRows
                  draft={draft}
                  contact={contact}
                  isSubmitted={isSubmitted}
                  onEdit={editDraft}
                />
              </Card>
            </Group>
            <Group footer="Your draft is saved as you type. Continue opens it in your mail app, where you can attach files and send.">
              <Card>
                <TextField
                  label="Subject"
                  isLabelHidden
                  value={draft.subject}
                  onChangeText={(subject) => editDraft({ subject })}
                  maxLength={MAX_HISTORY_SUBJECT_LENGTH}
                  autoFocus={contact !== null && !hasContent(draft)}
                  enterKeyHint="next"
                  submitBehavior="submit"
                  onSubmitEditing={() => bodyRef.current?.focus()}
                />
                <TextField
                  ref={bodyRef}
                  label="Message"
                  isLabelHidden
                  value={draft.body}
                  onChangeText={(body) => editDraft({ body })}
                  maxLength={MAX_LONG_TEXT_LENGTH}
                  multiline
                  scrollEnabled={false}
                />
              </Card>
            </Group>
            {hasContent(draft) && (
              <Card>
                {canLog && contact && (
                  <ActionRow
                    title="Log as sent"
                    glyph={SquarePen}
                    onPress={() => void logAsSent()}
                  />
                )}
                <ActionRow
                  title="Delete draft"
                  glyph={Trash}
                  isDestructive
                  onPress={async () => (await deleteDraft(draft)) && closeSheet()}
                />
              </Card>
            )}
          </>
        )}
      </ScrollContent>
    </SheetScreen>
  );
}
