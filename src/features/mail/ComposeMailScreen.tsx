import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState } from 'react';
import type { TextInputInstance } from 'react-native';
import { MAX_HISTORY_SUBJECT_LENGTH } from '../../domain/entities/history';
import { MAX_LONG_TEXT_LENGTH } from '../../domain/fields';
import { useCopyText } from '../../records/useCopyText';
import type { ScreenProps } from '../../routes/screens';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { ErrorState } from '../../ui/EmptyState';
import { ScrollContent } from '../../ui/ScrollContent';
import { Group } from '../../ui/Section';
import { ActionRow } from '../../ui/SettingRows';
import { SheetScreen } from '../../ui/SheetScreen';
import { TextField } from '../../ui/TextField';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useRecipients } from './draftRecipients';
import { hasContent } from './mailDrafts';
import { RecipientRows } from './RecipientRows';
import { useDeleteMailDraft } from './useDeleteMailDraft';
import { useMailDraft } from './useMailDraft';
import { NO_ACCOUNT_TITLE } from './useSendMail';
import { useSubmitMailDraft } from './useSubmitMailDraft';

const WRITE_FAILED_TITLE = 'This draft couldn’t be saved';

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
  const { draft, editDraft, hasWriteFailed, allowClosing } = useMailDraft(route.params);
  const recipientQuery = useRecipients([draft]);
  const hasAccount = useHasMailAccount();
  const deleteDraft = useDeleteMailDraft();
  const copyText = useCopyText();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const bodyRef = useRef<TextInputInstance>(null);
  const { contact = null, address } = recipientQuery.data?.[draft.id] ?? {};
  useAnnouncement(hasWriteFailed ? WRITE_FAILED_TITLE : undefined);

  function closeSheet() {
    allowClosing();
    navigation.goBack();
  }

  const { canLog, sendDraft, logAsSent } = useSubmitMailDraft({
    draft,
    discardDraft: () => editDraft({ subject: '', body: '' }),
    closeSheet,
  });

  function submitForm() {
    setIsSubmitted(true);
    if (contact && address) void sendDraft(contact, address);
  }

  const isLoaded = recipientQuery.data !== undefined && hasAccount !== undefined;
  return (
    <SheetScreen
      title="New email"
      closeLabel={hasContent(draft) ? 'Close' : 'Cancel'}
      confirm={{ label: 'Continue', isDisabled: !recipientQuery.isCurrent, onPress: submitForm }}
    >
      <ScrollContent>
        {Boolean(recipientQuery.error) && <ErrorState onRetry={recipientQuery.retry} />}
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
            title={WRITE_FAILED_TITLE}
            message="Send it now, or free up some storage and keep typing."
          />
        )}
        {isLoaded && (
          <>
            <Group title="To">
              <Card>
                <RecipientRows
                  contact={contact}
                  address={address}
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
                    onPress={() => void logAsSent(contact)}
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
