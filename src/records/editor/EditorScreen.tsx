import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { getDefinition } from '../../domain/records';
import type { MenuItem } from '../../services/controls';
import { Banner } from '../../ui/Banner';
import { EDITOR_MARGIN } from '../../ui/editor/editorCss';
import { RichTextEditor, type RichTextEditorHandle } from '../../ui/editor/RichTextEditor';
import { ErrorState } from '../../ui/EmptyState';
import { HeaderMenu } from '../../ui/HeaderButton';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { MAX_CONTENT_WIDTH } from '../../ui/theme/metrics';
import { useIsWideWindow } from '../../ui/theme/useTheme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { DeletedRecordState, useMarkRecordOpened } from '../detail/RecordDetail';
import { useDeleteRecords } from '../useDeleteRecords';
import { useOpenUrl } from '../useOpenUrl';
import { describeSaveError, type Autosave } from './useAutosave';

interface EditorScreenProps {
  autosave: Autosave;
  /** The accessibility label of the rich text. */
  label: string;
  placeholder: string;
  /** Items of the "More" menu, before Delete. */
  menuItems: MenuItem[];
  editorRef?: Ref<RichTextEditorHandle>;
  /** The title block above the text. */
  children: ReactNode;
}

function SaveNotice({
  autosave: { saveError, hasConflictedCopy, autosaver },
}: {
  autosave: Autosave;
}) {
  useAnnouncement(saveError ? describeSaveError(saveError) : undefined);
  if (saveError) {
    return (
      <Banner
        glyph={CircleAlert}
        hue="red"
        title="Couldn’t save"
        message={describeSaveError(saveError)}
        action={{ label: 'Retry', onPress: () => void autosaver.saveEdits() }}
      />
    );
  }
  if (!hasConflictedCopy) return null;
  return (
    <Banner
      glyph={Copy}
      hue="amber"
      title="Also edited on another device"
      message="That version is in Notes as a conflicted copy."
      action={{ label: 'Dismiss', onPress: autosaver.dismissConflict }}
    />
  );
}

/** The frame of a record that is edited in place, with its loading, error and deleted states. */
export function EditorScreen({
  autosave,
  label,
  placeholder,
  menuItems,
  editorRef,
  children,
}: EditorScreenProps) {
  const { entityType, id, status, draft, htmlRevision, autosaver } = autosave;
  const navigation = useNavigation();
  const deleteRecords = useDeleteRecords();
  const openUrl = useOpenUrl();
  const insets = useSafeAreaInsets();
  // In a narrow window, the tab bar is between the screen and the home indicator.
  const bottomInset = useIsWideWindow() ? insets.bottom : 0;
  const { singularLabel } = getDefinition(entityType);
  useMarkRecordOpened(entityType, id);

  async function deleteRecord() {
    if (await deleteRecords(entityType, [id], draft.title)) navigation.goBack();
  }

  const deleteItem = {
    label: `Delete ${singularLabel}`,
    isDestructive: true,
    onSelect: () => void deleteRecord(),
  };
  const actions = status === 'stored' && (
    <HeaderMenu
      label={`${upperFirst(singularLabel)} actions`}
      glyph={Ellipsis}
      items={[...menuItems, deleteItem]}
    />
  );

  return (
    <Screen
      title={draft.title || upperFirst(singularLabel)}
      titleStyle="hidden"
      background="surface"
      actions={actions}
    >
      {status === 'new' || status === 'stored' ? (
        <View style={styles.page(bottomInset)}>
          <View style={styles.heading}>
            <SaveNotice autosave={autosave} />
            <View>{children}</View>
          </View>
          <RichTextEditor
            key={htmlRevision}
            ref={editorRef}
            label={label}
            placeholder={placeholder}
            html={draft.html}
            onChangeHtml={(html) => autosaver.editDraft({ html })}
            onOpenLink={(url) => void openUrl(url, url)}
          />
        </View>
      ) : (
        <ScrollContent>
          {status === 'loadFailed' && <ErrorState onRetry={() => void autosaver.loadRecord()} />}
          {status === 'deleted' && <DeletedRecordState entityType={entityType} />}
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: (bottomInset: number) => ({ flex: 1, paddingBottom: bottomInset }),
  heading: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 12,
    paddingHorizontal: EDITOR_MARGIN,
    paddingVertical: 8,
  },
});
