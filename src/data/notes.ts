import type { Observable } from 'rxjs';
import { buildUpdateChange, type Change } from '../domain/changes';
import {
  buildFolderTree,
  findCyclicFolderIds,
  flattenFolderTree,
  type Folder,
} from '../domain/folderTree';
import type { NoteOutline } from '../domain/noteTree';
import { buildFieldSql } from '../storage/compileQuery';
import { sql } from '../storage/sql';
import { applyChanges, type Commit } from './commitChanges';
import { attachLinks, type LinkedRecord } from './links';
import { observeRead } from './liveQueries';
import { getRecords } from './readRecords';
import { buildSourceSql } from './recordQuery';
import type { Store } from './store';
import { runTransaction, type Reader } from './transaction';

function findFolders(reader: Reader, databaseId: string): Promise<Folder[]> {
  return reader.sql.query<Folder>(sql`
    SELECT id, ${buildFieldSql('name')} AS name, ${buildFieldSql('parentId')} AS parentId
    ${buildSourceSql({ entityType: 'noteFolder', databaseId })}
    ORDER BY ${buildFieldSql('sortIndex')}, ${buildFieldSql('sortKey')}, id`);
}

/** Reads only the folder index, so its cost does not depend on the length of the notes. */
async function findNoteGroups(
  reader: Reader,
  databaseId: string,
): Promise<NoteOutline['noteGroups']> {
  const rows = await reader.sql.query<{ folderId: string | null; noteIds: string }>(sql`
    SELECT ${buildFieldSql('folderId')} AS folderId,
      json_group_array(id ORDER BY ${buildFieldSql('sortKey')}, id) AS noteIds
    ${buildSourceSql({ entityType: 'note', databaseId })}
    GROUP BY ${buildFieldSql('folderId')}`);
  return rows.map(({ folderId, noteIds }) => ({
    folderId,
    noteIds: JSON.parse(noteIds) as string[],
  }));
}

export function observeFolders(store: Store, databaseId: string): Observable<Folder[]> {
  return observeRead(store, ['noteFolder'], () => findFolders(store, databaseId));
}

export function observeNoteOutline(store: Store, databaseId: string): Observable<NoteOutline> {
  return observeRead(store, ['noteFolder', 'note'], async () => ({
    folders: await findFolders(store, databaseId),
    noteGroups: await findNoteGroups(store, databaseId),
  }));
}

/** Emits the undeleted notes that have `ids`, in no defined order. */
export function observeNotes(
  store: Store,
  databaseId: string,
  ids: string[],
): Observable<LinkedRecord<'note'>[]> {
  return observeRead(store, ['noteFolder', 'note'], async () =>
    attachLinks(store, 'note', await getRecords(store, 'note', databaseId, ids)),
  );
}

function buildDetachChanges(folders: Folder[]): Change[] {
  return [...findCyclicFolderIds(folders)].map((id) =>
    buildUpdateChange('noteFolder', id, { parentId: null }),
  );
}

/**
 * Stores the folders of each cycle at the root, where the tree shows them. Without it, deleting
 * one of them would cascade to the others.
 */
export function detachCyclicFolders(store: Store, databaseId: string): Promise<Commit> {
  return runTransaction(store, async (transaction) =>
    applyChanges(transaction, buildDetachChanges(await findFolders(transaction, databaseId))),
  );
}

/** Rejects if `parentId` is `id`, one of its descendants or a missing folder. Null is the root. */
export function moveFolder(
  store: Store,
  { databaseId, id, parentId }: { databaseId: string; id: string; parentId: string | null },
): Promise<Commit> {
  return runTransaction(store, async (transaction) => {
    const folders = await findFolders(transaction, databaseId);
    const destinations = flattenFolderTree(buildFolderTree(folders), id);
    if (parentId !== null && !destinations.some((destination) => destination.id === parentId))
      throw new Error(`parentId ${parentId} is not a folder outside the subtree of id ${id}`);
    return applyChanges(transaction, [
      ...buildDetachChanges(folders),
      buildUpdateChange('noteFolder', id, { parentId }),
    ]);
  });
}
