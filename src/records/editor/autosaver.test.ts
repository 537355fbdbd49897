import { openTestDatabase } from '../../../test/support/testStore';
import { findRecords } from '../../data/readRecords';
import { createAutosaver } from './autosaver';

/** Opens an autosaver on a stored note, or with `isNew` on one that does not exist yet. */
async function openAutosaver({ isNew = false } = {}) {
  const database = await openTestDatabase();
  const { store, databaseId } = database;
  const { id } = isNew
    ? { id: store.createId() }
    : await database.createRecord('note', { title: 'Plan', contentHtml: '<p>Base</p>' });
  const newValues = isNew ? { folderId: null } : undefined;
  const autosaver = createAutosaver(store, { entityType: 'note', databaseId, id, newValues });
  await autosaver.loadRecord();
  return {
    autosaver,
    getStoredNote: () => database.getStoredRecord('note', id),
    async receiveRemoteEdit(edit) {
      await database.updateRecord('note', id, edit);
      await autosaver.loadRecord();
    },
    async getNoteTexts() {
      const notes = await findRecords(store, { entityType: 'note', databaseId, limit: 10 });
      return notes.map(({ title, contentHtml }) => [title, contentHtml]);
    },
  };
}

test('unsaved text and text that synced in are both kept', async () => {
  const { autosaver, receiveRemoteEdit, getNoteTexts } = await openAutosaver();
  autosaver.editDraft({ html: '<p>Local</p>' });
  await receiveRemoteEdit({ contentHtml: '<p>Remote</p>' });

  await autosaver.saveEdits();

  expect(await getNoteTexts()).toEqual([
    ['Conflicted copy of Plan', '<p>Remote</p>'],
    ['Plan', '<p>Local</p>'],
  ]);
});

test('a title that synced in merges with unsaved text', async () => {
  const { autosaver, receiveRemoteEdit, getNoteTexts } = await openAutosaver();
  autosaver.editDraft({ html: '<p>Local</p>' });
  await receiveRemoteEdit({ title: 'Renamed' });

  await autosaver.saveEdits();

  expect(await getNoteTexts()).toEqual([['Renamed', '<p>Local</p>']]);
});

test('consecutive saves of text that the schema changes make no conflicted copy', async () => {
  const { autosaver, getNoteTexts } = await openAutosaver();
  autosaver.editDraft({ title: 'Plan B ', html: '<p class="x">One</p>' });
  await autosaver.saveEdits();

  autosaver.editDraft({ title: 'Plan B 2', html: '<p>Two</p>' });
  await autosaver.saveEdits();

  expect(await getNoteTexts()).toEqual([['Plan B 2', '<p>Two</p>']]);
});

test('its own save does not replace the text in the editor', async () => {
  const { autosaver } = await openAutosaver();
  const { htmlRevision } = autosaver.getState();
  autosaver.editDraft({ html: '<p class="x">One</p>' });

  await autosaver.saveEdits();
  await autosaver.loadRecord();

  expect(autosaver.getState().htmlRevision).toBe(htmlRevision);
});

test('text typed during a save is stored by the next one', async () => {
  const { autosaver, getNoteTexts } = await openAutosaver();
  autosaver.editDraft({ html: '<p>One</p>' });
  const firstSave = autosaver.saveEdits();
  await new Promise(process.nextTick);
  autosaver.editDraft({ html: '<p>One two</p>' });
  await firstSave;

  await autosaver.saveEdits();

  expect(await getNoteTexts()).toEqual([['Plan', '<p>One two</p>']]);
});

test('a note that was deleted meanwhile keeps the unsaved text for a restore', async () => {
  const { autosaver, receiveRemoteEdit, getStoredNote } = await openAutosaver();
  const deletedAt = '2027-01-12T00:00:00.000Z';
  autosaver.editDraft({ html: '<p>Local</p>' });
  await receiveRemoteEdit({ deletedAt });

  await autosaver.finishEditing();

  expect(await getStoredNote()).toMatchObject({ contentHtml: '<p>Local</p>', deletedAt });
});

test('a new note with only whitespace is never created', async () => {
  const { autosaver, getStoredNote } = await openAutosaver({ isNew: true });
  autosaver.editDraft({ title: ' ', html: '<p></p>' });

  await autosaver.finishEditing();

  expect(await getStoredNote()).toBeUndefined();
});

test('a new note that was saved and then emptied is deleted on leaving', async () => {
  const { autosaver, getNoteTexts } = await openAutosaver({ isNew: true });
  autosaver.editDraft({ html: '<p>Oops</p>' });
  await autosaver.saveEdits();
  autosaver.editDraft({ html: '<p></p>' });

  await autosaver.finishEditing();

  expect(await getNoteTexts()).toEqual([]);
});

test('an existing note that was emptied stays', async () => {
  const { autosaver, getNoteTexts } = await openAutosaver();
  autosaver.editDraft({ title: '', html: '<p></p>' });

  await autosaver.finishEditing();

  expect(await getNoteTexts()).toEqual([['', '<p></p>']]);
});
