import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { commitChanges } from '../../data/commitChanges';
import { useDatabaseId, useStore } from '../../data/hooks/contexts';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import { useRecord } from '../../data/hooks/useRecords';
import { moveFolder, observeFolders } from '../../data/notes';
import { buildUpdateChange } from '../../domain/changes';
import { buildFolderTree, flattenFolderTree } from '../../domain/folderTree';
import { getDefinition } from '../../domain/records';
import { useRunCommand } from '../../records/useRunCommand';
import { AREA_INFO } from '../../routes/areas';
import type { ScreenProps } from '../../routes/screens';
import { ErrorState } from '../../ui/EmptyState';
import { HeaderButton } from '../../ui/HeaderButton';
import { RadioRow } from '../../ui/SettingRows';
import { SheetScreen } from '../../ui/SheetScreen';
import { getTreeIconProps } from './treeIcon';
import { useAddToFolder } from './useAddToFolder';
import { useCollapsedFolders } from './useCollapsedFolders';

const CONTENT_STYLE = { paddingVertical: 8 };

export function MoveToFolderScreen({ route }: ScreenProps<'MoveToFolder'>) {
  const { entityType, id } = route.params;
  const navigation = useNavigation();
  const store = useStore();
  const databaseId = useDatabaseId();
  const runCommand = useRunCommand();
  const { addFolder } = useAddToFolder(null);
  const { expandFolders } = useCollapsedFolders();
  const { data: folders = [], error, retry } = useLiveQuery(observeFolders, databaseId);
  const currentFolderId = useRecord(entityType, id).data?.links.noteFolder?.id ?? null;
  // A folder cannot move into itself, so its subtree is not offered.
  const destinations = flattenFolderTree(buildFolderTree(folders), id);

  async function moveTo(folderId: string | null, folderName: string) {
    const commit = await runCommand(
      () =>
        entityType === 'note'
          ? commitChanges(store, [buildUpdateChange('note', id, { folderId })])
          : moveFolder(store, { databaseId, id, parentId: folderId }),
      folderId === currentFolderId ? undefined : `Moved to ${folderName}`,
    );
    if (!commit || !navigation.isFocused()) return;
    if (folderId) expandFolders([folderId]);
    navigation.goBack();
  }

  return (
    <SheetScreen
      title={`Move ${getDefinition(entityType).singularLabel}`}
      background="surface"
      actions={<HeaderButton label="New folder" glyph={FolderPlus} onPress={addFolder} />}
    >
      <FlashList
        data={destinations}
        keyExtractor={(folder) => folder.id}
        ListHeaderComponent={
          <RadioRow
            title="Notes"
            {...getTreeIconProps(AREA_INFO.notes.glyph, 'accent', 0)}
            isSelected={currentFolderId === null}
            onPress={() => void moveTo(null, 'Notes')}
          />
        }
        renderItem={({ item }) => (
          <RadioRow
            title={item.name}
            lineCount={2}
            {...getTreeIconProps(Folder, 'accent', item.depth + 1)}
            isSelected={item.id === currentFolderId}
            onPress={() => void moveTo(item.id, item.name)}
          />
        )}
        ListFooterComponent={error ? <ErrorState onRetry={retry} /> : null}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={CONTENT_STYLE}
        contentInsetAdjustmentBehavior="automatic"
      />
    </SheetScreen>
  );
}
