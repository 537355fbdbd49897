import { useState } from 'react';
import { useDatabaseId, useStore } from '../../data/hooks/contexts';
import { buildCreateChange, buildUpdateChange } from '../../domain/changes';
import { validateRecord } from '../../domain/validation';
import { useCommitAndClose } from '../../records/form/useCommitAndClose';
import type { ScreenProps } from '../../routes/screens';
import { Card } from '../../ui/Card';
import { ScrollContent } from '../../ui/ScrollContent';
import { SheetScreen } from '../../ui/SheetScreen';
import { TextField } from '../../ui/TextField';

export function NoteFolderFormScreen({ route }: ScreenProps<'NoteFolderForm'>) {
  const { folder, parentId } = route.params;
  const store = useStore();
  const databaseId = useDatabaseId();
  const [id] = useState(() => folder?.id ?? store.createId());
  const initialName = folder?.name ?? '';
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasChanges = name !== initialName;
  const commitAndClose = useCommitAndClose(hasChanges);
  const nameError = validateRecord(
    'noteFolder',
    { name },
    { isNew: !folder, customFields: [] },
  ).name;

  function saveFolder() {
    setIsSubmitted(true);
    if (nameError) return;
    void commitAndClose(
      folder
        ? buildUpdateChange('noteFolder', id, hasChanges ? { name } : {})
        : buildCreateChange('noteFolder', { id, databaseId }, { name, parentId }),
    );
  }

  return (
    <SheetScreen
      title={folder ? 'Rename folder' : 'New folder'}
      confirm={{ label: 'Save', onPress: saveFolder }}
    >
      <ScrollContent>
        <Card>
          <TextField
            label="Name"
            placeholder="Call scripts, Pricing…"
            value={name}
            onChangeText={setName}
            error={isSubmitted ? nameError : undefined}
            autoFocus
            selectTextOnFocus
            enterKeyHint="done"
            onSubmitEditing={saveFolder}
          />
        </Card>
      </ScrollContent>
    </SheetScreen>
  );
}
