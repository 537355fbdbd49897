import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { findDuplicateTerm } from '../../data/glossary';
import { useDatabaseId, useStore } from '../../data/hooks/contexts';
import { buildCreateChange, buildUpdateChange } from '../../domain/changes';
import { isBlankHtml } from '../../domain/richText';
import { validateRecord } from '../../domain/validation';
import { useCommitAndClose } from '../../records/form/useCommitAndClose';
import { useOpenUrl } from '../../records/useOpenUrl';
import { showWriteError } from '../../records/useRunCommand';
import type { ScreenProps } from '../../routes/screens';
import { useServices } from '../../services/ServicesContext';
import { EDITOR_MARGIN } from '../../ui/editor/editorCss';
import { RichTextEditor, type RichTextEditorHandle } from '../../ui/editor/RichTextEditor';
import { SheetScreen } from '../../ui/SheetScreen';
import { TextField } from '../../ui/TextField';
import { MARGIN } from '../../ui/theme/metrics';
import { showToast } from '../../ui/Toast';

/** Creates a term with its definition, or renames one. Only this form changes the unique `term`. */
export function GlossaryTermFormScreen({ route }: ScreenProps<'GlossaryTermForm'>) {
  const { glossaryTerm } = route.params;
  const isNew = !glossaryTerm;
  const store = useStore();
  const databaseId = useDatabaseId();
  const { dialogs } = useServices();
  const openUrl = useOpenUrl();
  const insets = useSafeAreaInsets();
  const editorRef = useRef<RichTextEditorHandle>(null);
  const [id] = useState(() => glossaryTerm?.id ?? store.createId());
  const [term, setTerm] = useState(glossaryTerm?.term ?? '');
  const [definitionHtml, setDefinitionHtml] = useState('');
  const [termError, setTermError] = useState<string>();
  const isTermChanged = term !== (glossaryTerm?.term ?? '');
  const commitAndClose = useCommitAndClose(isTermChanged || !isBlankHtml(definitionHtml));

  async function getTermError(): Promise<string | undefined> {
    const formatError = validateRecord('glossaryTerm', { term }, { isNew, customFields: [] }).term;
    if (formatError || !isTermChanged) return formatError;
    const duplicate = await findDuplicateTerm(store, { databaseId, id, term });
    return duplicate && `“${duplicate.term}” is already in the glossary`;
  }

  async function validateAndSave() {
    const error = await getTermError();
    setTermError(error);
    if (error) return;
    const change = isNew
      ? buildCreateChange('glossaryTerm', { id, databaseId }, { term, definitionHtml })
      : buildUpdateChange('glossaryTerm', id, isTermChanged ? { term } : {});
    if ((await commitAndClose(change)) && isNew) showToast({ message: 'Term added' });
  }

  const saveTerm = () => void validateAndSave().catch((error) => showWriteError(dialogs, error));

  function handleChangeTerm(nextTerm: string) {
    setTerm(nextTerm);
    setTermError(undefined);
  }

  return (
    <SheetScreen
      title={isNew ? 'New term' : 'Rename term'}
      background="surface"
      confirm={{ label: 'Save', onPress: saveTerm }}
    >
      <View style={styles.termField}>
        <TextField
          label="Term"
          placeholder="Lead time, RMA…"
          value={term}
          onChangeText={handleChangeTerm}
          error={termError}
          autoFocus
          enterKeyHint={isNew ? 'next' : 'done'}
          onSubmitEditing={isNew ? () => editorRef.current?.focus() : saveTerm}
        />
      </View>
      {isNew && (
        <View style={styles.definition(insets.bottom)}>
          <RichTextEditor
            ref={editorRef}
            label="Definition"
            placeholder="Definition"
            html={definitionHtml}
            onChangeHtml={setDefinitionHtml}
            onOpenLink={(url) => void openUrl(url, url)}
          />
        </View>
      )}
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  // Lines the field's text up with the editor's.
  termField: { paddingLeft: EDITOR_MARGIN - MARGIN },
  definition: (bottomInset: number) => ({ flex: 1, paddingBottom: bottomInset }),
});
