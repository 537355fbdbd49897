import { useNavigation } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import { useRef } from 'react';
import { commitChanges } from '../../data/commitChanges';
import { useDatabaseId, useStore } from '../../data/hooks/contexts';
import { useCustomFields } from '../../data/hooks/useRecords';
import { buildCreateChange } from '../../domain/changes';
import { MAX_TEXT_LENGTH } from '../../domain/fields';
import { validateRecord } from '../../domain/validation';
import { useDiscardGuard } from '../../records/form/useDiscardGuard';
import { useIsEntityVisible } from '../../records/useIsEntityVisible';
import { useReminderPermission } from '../../records/useReminderPermission';
import { showWriteError, useRunCommand } from '../../records/useRunCommand';
import { useNavigator } from '../../routes/NavigatorContext';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DateRow } from '../../ui/DateRow';
import { ScrollContent } from '../../ui/ScrollContent';
import { SheetScreen } from '../../ui/SheetScreen';
import { TextField } from '../../ui/TextField';
import { ContactChoice } from './ContactChoice';
import { RecordTypeGrid } from './RecordTypeGrid';
import { useQuickTask } from './useQuickTask';

const TITLE = 'Quick add';

function QuickTaskSheet() {
  const store = useStore();
  const databaseId = useDatabaseId();
  const navigation = useNavigation();
  const { openScreen } = useNavigator();
  const { dialogs } = useServices();
  const runCommand = useRunCommand();
  const { requestPermissionIfNeeded } = useReminderPermission();
  const customFields = useCustomFields('task').data ?? [];
  const quickTask = useQuickTask();
  const hasText = quickTask.text.trim() !== '';
  const markSaved = useDiscardGuard(hasText);
  const isSubmittingRef = useRef(false);

  function closeSheet() {
    markSaved();
    navigation.goBack();
  }

  async function openTaskForm() {
    const initialValues = await quickTask.getTaskValues();
    closeSheet();
    openScreen('TaskForm', { initialValues });
  }

  async function saveTask() {
    const values = await quickTask.getTaskValues();
    // Only the full form can fill in a required custom field.
    if (!isEmpty(validateRecord('task', values, { isNew: true, customFields })))
      return openTaskForm();
    const change = buildCreateChange('task', { id: store.createId(), databaseId }, values);
    const commit = await runCommand(() => commitChanges(store, [change]), 'Task added');
    isSubmittingRef.current = commit !== null;
    if (!commit) return;
    closeSheet();
    await requestPermissionIfNeeded(values.dueAt);
  }

  /** Runs `action` once. It reads the store to parse the text, which can fail. */
  function submitText(action: () => Promise<void>) {
    if (!hasText || isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    action().catch((error: unknown) => {
      isSubmittingRef.current = false;
      void showWriteError(dialogs, error);
    });
  }

  return (
    <SheetScreen
      title={TITLE}
      confirm={{ label: 'Save', isDisabled: !hasText, onPress: () => submitText(saveTask) }}
    >
      <ScrollContent>
        <Card>
          <TextField
            label="Task"
            placeholder="Try “Call Maya fri 2pm”"
            value={quickTask.text}
            maxLength={MAX_TEXT_LENGTH}
            autoFocus
            returnKeyType="done"
            onChangeText={quickTask.setText}
            onSubmitEditing={() => submitText(saveTask)}
          />
          {hasText && (
            <>
              <ContactChoice
                contact={quickTask.contact}
                matchingContacts={quickTask.matchingContacts}
                onChange={(id) => void quickTask.setContactId(id)}
              />
              <DateRow
                label="Due"
                value={quickTask.dueAt}
                time="optional"
                isClearable
                onChange={quickTask.setDueAt}
              />
            </>
          )}
        </Card>
        {hasText ? (
          <Button label="More details" variant="plain" onPress={() => submitText(openTaskForm)} />
        ) : (
          <RecordTypeGrid title="Or start from a form" />
        )}
      </ScrollContent>
    </SheetScreen>
  );
}

export function QuickAddScreen() {
  const isEntityVisible = useIsEntityVisible();
  if (isEntityVisible('task')) return <QuickTaskSheet />;
  return (
    <SheetScreen title={TITLE}>
      <ScrollContent>
        <RecordTypeGrid title="Add a record" />
      </ScrollContent>
    </SheetScreen>
  );
}
