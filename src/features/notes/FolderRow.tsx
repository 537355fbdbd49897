import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Folder from 'lucide-react-native/icons/folder';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Trash from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useDatabaseId, useStore } from '../../data/hooks/contexts';
import { detachCyclicFolders } from '../../data/notes';
import type { FolderItem } from '../../domain/noteTree';
import { formatRecordCount } from '../../records/formatRecordCount';
import { useDeleteRecords } from '../../records/useDeleteRecords';
import { useRunCommand } from '../../records/useRunCommand';
import { useNavigator } from '../../routes/NavigatorContext';
import type { MenuItem } from '../../services/controls';
import { useFormatter } from '../../ui/format/FormatterContext';
import { Icon } from '../../ui/Icon';
import { Menu } from '../../ui/Menu';
import { Row } from '../../ui/Row';
import { SwipeActions } from '../../ui/SwipeActions';
import { Text } from '../../ui/Text';
import { TOUCH_TARGET } from '../../ui/theme/metrics';
import { useIsLargeText } from '../../ui/theme/useTheme';
import { getTreeIconProps } from './treeIcon';
import { useAddToFolder } from './useAddToFolder';
import { useCollapsedFolders } from './useCollapsedFolders';

export function FolderRow({ folder }: { folder: FolderItem }) {
  const { id, name, depth, noteCount, isExpanded } = folder;
  const store = useStore();
  const databaseId = useDatabaseId();
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const { openScreen } = useNavigator();
  const runCommand = useRunCommand();
  const deleteRecords = useDeleteRecords();
  const { addNote, addFolder } = useAddToFolder(id);
  const { expandFolders, collapseFolders } = useCollapsedFolders();

  const noteCountText = formatRecordCount(formatter, 'note', noteCount);
  const moveFolder = () => openScreen('MoveToFolder', { entityType: 'noteFolder', id });

  async function deleteFolder() {
    if (await runCommand(() => detachCyclicFolders(store, databaseId)))
      await deleteRecords('noteFolder', [id], name);
  }

  function expandAndRun(addItem: () => void) {
    expandFolders([id]);
    addItem();
  }

  const menuItems: MenuItem[] = [
    { label: 'New note here', onSelect: () => expandAndRun(addNote) },
    { label: 'New subfolder', onSelect: () => expandAndRun(addFolder) },
    { label: 'Rename…', onSelect: () => openScreen('NoteFolderForm', { folder: { id, name } }) },
    { label: 'Move…', onSelect: moveFolder },
    { label: 'Delete folder', isDestructive: true, onSelect: () => void deleteFolder() },
  ];

  return (
    <SwipeActions
      actions={[
        { label: 'Move', glyph: FolderInput, hue: 'indigo', onPress: moveFolder },
        { label: 'Delete', glyph: Trash, hue: 'red', onPress: () => void deleteFolder() },
      ]}
    >
      <Row
        label={`${name}, folder, ${noteCountText}`}
        title={<Text weight="semibold">{name}</Text>}
        subtitle={isLargeText && noteCountText}
        lineCount={2}
        {...getTreeIconProps(isExpanded ? FolderOpen : Folder, 'accent', depth)}
        accessory={
          <View style={styles.disclosure}>
            {!isLargeText && (
              <Text variant="secondary" color="secondaryText" isTabular>
                {formatter.formatNumber(noteCount)}
              </Text>
            )}
            <Icon glyph={isExpanded ? ChevronDown : ChevronRight} size={18} color="accent" />
          </View>
        }
        touchableProps={{
          'aria-expanded': isExpanded,
          accessibilityActions: menuItems.map(({ label }) => ({ name: label, label })),
          onAccessibilityAction: ({ nativeEvent }) =>
            menuItems.find(({ label }) => label === nativeEvent.actionName)?.onSelect(),
        }}
        onPress={() => (isExpanded ? collapseFolders([id]) : expandFolders([id]))}
      />
      <View style={styles.menu}>
        <Menu label={`Actions for ${name}`} items={menuItems}>
          <View style={styles.menuFace}>
            <Icon glyph={Ellipsis} color="secondaryText" />
          </View>
        </Menu>
      </View>
    </SwipeActions>
  );
}

const styles = StyleSheet.create({
  // The margin leaves room for the menu, which is a separate control over the row.
  disclosure: { flexDirection: 'row', alignItems: 'center', gap: 6, marginRight: 34 },
  menu: { position: 'absolute', top: 0, right: 4, bottom: 0, justifyContent: 'center' },
  menuFace: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
