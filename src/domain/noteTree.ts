import sumBy from 'lodash/sumBy';
import { buildFolderTree, type Folder, type FolderNode } from './folderTree';

/** The structure of a database's notes, without their content. */
export interface NoteOutline {
  folders: Folder[];
  /** The note ids of each stored `folderId`, in display order. */
  noteGroups: { folderId: string | null; noteIds: string[] }[];
}

export interface FolderItem {
  kind: 'folder';
  id: string;
  depth: number;
  name: string;
  /** Includes the notes of subfolders. */
  noteCount: number;
  isExpanded: boolean;
}

export type NoteTreeItem = FolderItem | { kind: 'note'; id: string; depth: number };

/** Returns the visible rows, folders before notes. A note whose folder is missing is at the root. */
export function getNoteTreeItems(
  { folders, noteGroups }: NoteOutline,
  collapsedIds: ReadonlySet<string>,
): NoteTreeItem[] {
  const folderIds = new Set<string | null>(folders.map(({ id }) => id));
  const noteIdsByFolderId = new Map(noteGroups.map((group) => [group.folderId, group.noteIds]));
  const getNoteIds = (node: FolderNode) => noteIdsByFolderId.get(node.id) ?? [];
  const countNotes = (node: FolderNode): number =>
    getNoteIds(node).length + sumBy(node.children, countNotes);
  const items: NoteTreeItem[] = [];

  function addItems(nodes: FolderNode[], noteIds: string[], depth: number) {
    for (const node of nodes) {
      const { id, name } = node;
      const isExpanded = !collapsedIds.has(id);
      items.push({ kind: 'folder', id, depth, name, noteCount: countNotes(node), isExpanded });
      if (isExpanded) addItems(node.children, getNoteIds(node), depth + 1);
    }
    for (const id of noteIds) items.push({ kind: 'note', id, depth });
  }

  const rootNoteIds = noteGroups.flatMap((group) =>
    folderIds.has(group.folderId) ? [] : group.noteIds,
  );
  addItems(buildFolderTree(folders), rootNoteIds, 0);
  return items;
}
