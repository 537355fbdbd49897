import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';

export interface Folder {
  id: string;
  name: string;
  parentId: string | null;
}

export interface FolderNode {
  id: string;
  name: string;
  /** 0 for a folder at the root. */
  depth: number;
  children: FolderNode[];
}

/** Returns the ids of the folders that are their own ancestors, which concurrent moves can cause. */
export function findCyclicFolderIds(folders: readonly Folder[]): Set<string> {
  const parentIds = new Map(folders.map(({ id, parentId }) => [id, parentId]));
  const visitedIds = new Set<string>();
  const cyclicIds = new Set<string>();
  for (const folder of folders) {
    const path: string[] = [];
    let id: string | null | undefined = folder.id;
    while (id && !visitedIds.has(id)) {
      visitedIds.add(id);
      path.push(id);
      id = parentIds.get(id);
    }
    if (id && path.includes(id)) {
      for (const cyclicId of path.slice(path.indexOf(id))) cyclicIds.add(cyclicId);
    }
  }
  return cyclicIds;
}

/**
 * Returns the root folders, with siblings in the order of `folders`. A folder whose parent is
 * missing, or that is part of a cycle, is at the root.
 */
export function buildFolderTree(folders: readonly Folder[]): FolderNode[] {
  const folderIds = new Set<string | null>(folders.map(({ id }) => id));
  const cyclicIds = findCyclicFolderIds(folders);
  const [rootFolders, nestedFolders] = partition(
    folders,
    ({ id, parentId }) => !folderIds.has(parentId) || cyclicIds.has(id),
  );
  const foldersByParentId = groupBy(nestedFolders, ({ parentId }) => parentId);
  const buildNode = ({ id, name }: Folder, depth: number): FolderNode => ({
    id,
    name,
    depth,
    children: (foldersByParentId[id] ?? []).map((child) => buildNode(child, depth + 1)),
  });
  return rootFolders.map((folder) => buildNode(folder, 0));
}

/** Returns `nodes` and their descendants in display order, without the subtree of `excludedId`. */
export function flattenFolderTree(nodes: FolderNode[], excludedId?: string): FolderNode[] {
  return nodes.flatMap((node) =>
    node.id === excludedId ? [] : [node, ...flattenFolderTree(node.children, excludedId)],
  );
}
