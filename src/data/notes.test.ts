import { firstValueFrom } from 'rxjs';
import { addDatabase, openTestDatabase } from '../../test/support/testStore';
import { moveFolder, observeNoteOutline } from './notes';

test('the outline lists the notes of one database by title', async () => {
  const { store, databaseId, createRecord } = await openTestDatabase();
  const zebra = await createRecord('note', { title: 'Zebra' });
  const eclair = await createRecord('note', { title: 'Éclair' });
  await (await addDatabase(store, 'Other')).createRecord('note', { title: 'Other' });

  const outline = await firstValueFrom(observeNoteOutline(store, databaseId));

  expect(outline.noteGroups).toEqual([{ folderId: null, noteIds: [eclair.id, zebra.id] }]);
});

test('moveFolder rejects a destination inside the folder', async () => {
  const { store, databaseId, createRecord } = await openTestDatabase();
  const parent = await createRecord('noteFolder', { name: 'Parent' });
  const child = await createRecord('noteFolder', { name: 'Child', parentId: parent.id });

  const move = moveFolder(store, { databaseId, id: parent.id, parentId: child.id });

  await expect(move).rejects.toThrow('outside the subtree');
});

test('moving one folder of a cycle into another ends the cycle', async () => {
  const { store, databaseId, createRecord, updateRecord } = await openTestDatabase();
  const first = await createRecord('noteFolder', { name: 'First' });
  const second = await createRecord('noteFolder', { name: 'Second', parentId: first.id });
  await updateRecord('noteFolder', first.id, { parentId: second.id });

  await moveFolder(store, { databaseId, id: first.id, parentId: second.id });

  const { folders } = await firstValueFrom(observeNoteOutline(store, databaseId));
  expect(folders.map(({ parentId }) => parentId)).toEqual([second.id, null]);
});
