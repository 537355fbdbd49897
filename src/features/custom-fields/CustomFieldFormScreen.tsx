import { useNavigation } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import {
  createCustomField,
  updateCustomField,
  type CustomFieldSettings,
} from '../../data/customFieldCommands';
import { useDatabaseId, useStore } from '../../data/hooks/contexts';
import { useCustomFields } from '../../data/hooks/useRecords';
import type { RecordType } from '../../domain/entityTypes';
import type { RecordOf } from '../../domain/records';
import { getEdits } from '../../records/form/formValues';
import { useDiscardGuard } from '../../records/form/useDiscardGuard';
import { useRunCommand } from '../../records/useRunCommand';
import type { ScreenProps } from '../../routes/screens';
import { Card } from '../../ui/Card';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { ScrollContent } from '../../ui/ScrollContent';
import { ActionRow, SwitchRow } from '../../ui/SettingRows';
import { SheetScreen } from '../../ui/SheetScreen';
import { TextField } from '../../ui/TextField';
import { ChoicesEditor } from './ChoicesEditor';
import {
  createCustomFieldInput,
  getCustomFieldSettings,
  getRenamedChoices,
  validateChoices,
  validateLabel,
} from './customFieldInput';
import { ErrorScrollTarget } from './ErrorScrollTarget';
import { FieldTypePicker } from './FieldTypePicker';
import type { CustomFieldType } from './fieldTypes';
import { useDeleteCustomField } from './useDeleteCustomField';

interface OpenFormProps {
  recordType: RecordType;
  /** The id that a new definition gets. */
  id: string;
  customFields: RecordOf<'customField'>[];
}

function OpenForm({ recordType, id, customFields }: OpenFormProps) {
  const navigation = useNavigation();
  const store = useStore();
  const databaseId = useDatabaseId();
  const runCommand = useRunCommand();
  const deleteField = useDeleteCustomField();
  // Only differences from the opened version are saved, so that a change from sync survives.
  const [savedField] = useState(() => customFields.find((customField) => customField.id === id));
  const [initialInput] = useState(() => createCustomFieldInput(savedField));
  const [input, setInput] = useState(initialInput);
  const [submitCount, setSubmitCount] = useState(0);
  const isSavingRef = useRef(false);

  const settings = getCustomFieldSettings(input);
  const edit: Partial<CustomFieldSettings> = getEdits(
    { ...getCustomFieldSettings(initialInput) },
    { ...settings },
  );
  const markSaved = useDiscardGuard(!isEmpty(edit));
  const otherLabels = customFields.filter((other) => other.id !== id).map(({ label }) => label);
  // Sync can deliver a second definition with this label, which must not block other edits.
  const labelError = validateLabel(settings.label, 'label' in edit ? otherLabels : []);
  const choicesError = validateChoices(settings.choices);

  function selectType(type: CustomFieldType) {
    // The keyboard would cover the choices, which appear below the types.
    Keyboard.dismiss();
    setInput({ ...input, type });
  }

  function closeForm() {
    markSaved();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function saveField() {
    setSubmitCount(submitCount + 1);
    if (labelError || choicesError || isSavingRef.current) return;
    isSavingRef.current = true;
    const commit = await runCommand((onProgress) =>
      savedField
        ? updateCustomField(store, savedField, edit, getRenamedChoices(input), onProgress)
        : createCustomField(store, { id, databaseId, recordType }, settings),
    );
    if (commit) closeForm();
    else isSavingRef.current = false;
  }

  return (
    <SheetScreen
      title={savedField ? 'Edit field' : 'New field'}
      confirm={{ label: 'Save', onPress: () => void saveField() }}
    >
      <ScrollContent>
        <ErrorScrollTarget submitCount={submitCount} hasFirstError={Boolean(labelError)}>
          <Card>
            <TextField
              label="Name"
              placeholder="Region, Birthday…"
              value={input.label}
              onChangeText={(label) => setInput({ ...input, label })}
              error={submitCount > 0 ? labelError : undefined}
              autoFocus={!savedField}
              enterKeyHint="done"
            />
            <SwitchRow
              title="Required"
              value={input.required}
              onChange={(required) => setInput({ ...input, required })}
            />
          </Card>
        </ErrorScrollTarget>
        <FieldTypePicker
          value={input.type}
          isFixed={savedField !== undefined}
          onChange={selectType}
        />
        {input.type === 'choice' && (
          <ErrorScrollTarget
            submitCount={submitCount}
            hasFirstError={!labelError && Boolean(choicesError)}
          >
            <ChoicesEditor
              choices={input.choices}
              error={submitCount > 0 ? choicesError : undefined}
              onChange={(choices) => setInput({ ...input, choices })}
            />
          </ErrorScrollTarget>
        )}
        {savedField && (
          <Card>
            <ActionRow
              title="Delete field"
              glyph={Trash}
              isDestructive
              onPress={async () => (await deleteField(savedField)) && closeForm()}
            />
          </Card>
        )}
      </ScrollContent>
    </SheetScreen>
  );
}

export function CustomFieldFormScreen({ route }: ScreenProps<'CustomFieldForm'>) {
  const { recordType, id: editedId } = route.params;
  const { createId } = useStore();
  const [id] = useState(() => editedId ?? createId());
  const { data: customFields, error, retry } = useCustomFields(recordType);
  const isDeleted = editedId !== undefined && customFields?.every((field) => field.id !== editedId);

  if (customFields && !isDeleted)
    return <OpenForm recordType={recordType} id={id} customFields={customFields} />;
  return (
    <SheetScreen title={editedId ? 'Edit field' : 'New field'}>
      <ScrollContent>
        {Boolean(error) && <ErrorState onRetry={retry} />}
        {isDeleted && (
          <EmptyState
            glyph={Trash}
            hue="gray"
            title="This field was deleted"
            message="It no longer appears on any record."
          />
        )}
      </ScrollContent>
    </SheetScreen>
  );
}
