import { useRef } from 'react';
import { TextInput, type TextInputInstance } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useRecord } from '../../data/hooks/useRecords';
import { MAX_TEXT_LENGTH } from '../../domain/fields';
import { joinParts } from '../../domain/text';
import { EditorScreen } from '../../records/editor/EditorScreen';
import { useAutosave } from '../../records/editor/useAutosave';
import { useNavigator } from '../../routes/NavigatorContext';
import type { ScreenProps } from '../../routes/screens';
import type { RichTextEditorHandle } from '../../ui/editor/RichTextEditor';
import { useFormatter } from '../../ui/format/FormatterContext';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/useTheme';

/** A longer title scrolls, so that the text below it keeps room above the keyboard. */
const MAX_TITLE_LINE_COUNT = 3;

export function NoteDetailScreen({ route }: ScreenProps<'NoteDetail'>) {
  const { id, newNote } = route.params;
  const { openScreen } = useNavigator();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const titleRef = useRef<TextInputInstance>(null);
  const editorRef = useRef<RichTextEditorHandle>(null);
  const autosave = useAutosave({ entityType: 'note', id, newValues: newNote });
  const note = useRecord('note', id).data;

  return (
    <EditorScreen
      autosave={autosave}
      label="Note text"
      placeholder="Start writing…"
      editorRef={editorRef}
      menuItems={[
        { label: 'Rename', onSelect: () => titleRef.current?.focus() },
        { label: 'Move…', onSelect: () => openScreen('MoveToFolder', { entityType: 'note', id }) },
      ]}
    >
      <TextInput
        ref={titleRef}
        aria-label="Title"
        placeholder="Title"
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        value={autosave.draft.title}
        onChangeText={(text) => autosave.autosaver.editDraft({ title: text.replaceAll('\n', ' ') })}
        onSubmitEditing={() => editorRef.current?.focus()}
        autoFocus={autosave.status === 'new'}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="next"
        maxLength={MAX_TEXT_LENGTH}
        style={styles.title}
      />
      <Text variant="footnote" color="secondaryText" numberOfLines={2}>
        {note
          ? joinParts(note.links.noteFolder?.name, formatter.formatDayAndTime(note.updatedAt))
          : 'New note'}
      </Text>
    </EditorScreen>
  );
}

const TITLE_PADDING = 5;

const styles = StyleSheet.create((theme) => ({
  title: {
    maxHeight: theme.text.title.lineHeight * MAX_TITLE_LINE_COUNT + 2 * TITLE_PADDING,
    paddingTop: TITLE_PADDING,
    paddingBottom: TITLE_PADDING,
    fontSize: theme.text.title.fontSize,
    lineHeight: theme.text.title.lineHeight,
    fontWeight: theme.text.title.fontWeight,
    color: theme.colors.text,
  },
}));
