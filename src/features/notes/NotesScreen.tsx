import sumBy from 'lodash/sumBy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useDatabaseId } from '../../data/hooks/contexts';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import { observeNoteOutline } from '../../data/notes';
import { useListSearchField } from '../../records/list/useListSearchField';
import { AREA_INFO } from '../../routes/areas';
import { useRouteState } from '../../routes/routeState';
import { Button } from '../../ui/Button';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { HeaderButton, HeaderMenu } from '../../ui/HeaderButton';
import { Screen } from '../../ui/Screen';
import { NoteSearchResults } from './NoteSearchResults';
import { NoteTree } from './NoteTree';
import { useAddToFolder } from './useAddToFolder';
import { useCollapsedFolders } from './useCollapsedFolders';

export function NotesScreen() {
  const databaseId = useDatabaseId();
  const { addNote, addFolder } = useAddToFolder(null);
  const { expandFolders, collapseFolders } = useCollapsedFolders();
  const { data: outline, error, retry } = useLiveQuery(observeNoteOutline, databaseId);
  const [searchText, setSearchText] = useRouteState('searchText', '');
  const folderIds = outline?.folders.map(({ id }) => id) ?? [];
  const noteCount = outline && sumBy(outline.noteGroups, ({ noteIds }) => noteIds.length);
  const search = useListSearchField('note', noteCount, {
    text: searchText,
    onChangeText: setSearchText,
  });
  const { label, glyph, hue } = AREA_INFO.notes;

  const actions = (
    <>
      {folderIds.length > 0 && (
        <HeaderMenu
          label="More actions"
          glyph={Ellipsis}
          items={[
            { label: 'Expand all folders', onSelect: () => expandFolders(folderIds) },
            { label: 'Collapse all folders', onSelect: () => collapseFolders(folderIds) },
          ]}
        />
      )}
      <HeaderButton label="New folder" glyph={FolderPlus} onPress={addFolder} />
      <HeaderButton label="New note" glyph={Plus} isProminent onPress={addNote} />
    </>
  );

  function renderEmptyState() {
    if (error) return <ErrorState onRetry={retry} />;
    if (!outline) return null;
    return (
      <EmptyState
        glyph={glyph}
        hue={hue}
        isFullHeight
        title="No notes yet"
        message="Keep call scripts, checklists and plans here, in folders if you like."
      >
        <Button label="Add note" glyph={Plus} onPress={addNote} />
      </EmptyState>
    );
  }

  return (
    <Screen title={label} titleStyle="large" background="surface" actions={actions} search={search}>
      {searchText.trim() ? (
        <NoteSearchResults searchText={searchText} />
      ) : (
        <NoteTree outline={outline} emptyState={renderEmptyState()} />
      )}
    </Screen>
  );
}
