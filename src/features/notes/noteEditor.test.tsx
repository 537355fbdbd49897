import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  chooseMenuItem,
  fillIn,
  openArea,
  press,
  renderApp,
  TABLET_WINDOW,
} from '../../../test/support/renderApp';
import { countRecords } from '../../data/readRecords';
import { runTransaction } from '../../data/transaction';
import { sql } from '../../storage/sql';

/** Opens the note "Plan" beside the tree. Opening the note "Other" leaves it. */
async function openNote() {
  let note;
  const app = await renderApp({
    window: TABLET_WINDOW,
    async arrange({ createRecord }) {
      note = await createRecord('note', { title: 'Plan', contentHtml: '<p>Base</p>' });
      await createRecord('note', { title: 'Other', contentHtml: '<p>Other</p>' });
    },
  });
  await openArea('Notes');
  await press(/^Plan/);
  await screen.findByDisplayValue('<p>Base</p>');
  const database = await app.getDatabase();
  const getStoredNote = () => database.getStoredRecord('note', note.id);
  return {
    ...app,
    note,
    getStoredNote,
    getStoredHtml: async () => (await getStoredNote()).contentHtml,
    setReadOnly: (isReadOnly) =>
      database.store.sql.query(
        isReadOnly ? sql`PRAGMA query_only = ON` : sql`PRAGMA query_only = OFF`,
      ),
    /** Stores `values` as sync does: without the schema. */
    receiveRemoteValues: (values) =>
      act(() =>
        runTransaction(database.store, (transaction) =>
          transaction.writeRecords('note', [{ record: { ...note, ...values }, previous: note }]),
        ),
      ),
  };
}

async function typeHtml(html) {
  await fireEvent.changeText(screen.getByLabelText('Note text'), html);
}

async function leaveNote() {
  await press(/^Other/);
  await waitFor(() => expect(screen.queryByDisplayValue('Plan')).not.toBeOnTheScreen());
}

test('typing saves the note', async () => {
  const { getStoredHtml } = await openNote();

  await typeHtml('<p>Edited</p>');

  await waitFor(async () => expect(await getStoredHtml()).toBe('<p>Edited</p>'));
});

test('backgrounding saves without the typing delay', async () => {
  const { services, getStoredHtml } = await openNote();
  await typeHtml('<p>Edited</p>');

  await act(async () => services.lifecycle.emit('background'));

  expect(await getStoredHtml()).toBe('<p>Edited</p>');
});

test('opening and leaving a note writes nothing', async () => {
  const { note, getStoredNote } = await openNote();

  await leaveNote();

  expect(await getStoredNote()).toEqual(note);
});

test('a new note is created in its folder', async () => {
  await renderApp({ database: 'sample', window: TABLET_WINDOW });
  await openArea('Notes');
  await chooseMenuItem('Actions for Support', 'New note here');

  await fillIn('Title', 'Escalation');

  expect(await screen.findByRole('button', { name: 'Support, folder, 2 notes' })).toBeOnTheScreen();
});

test('a new note left empty leaves no record', async () => {
  const { databaseId, getDatabase } = await openNote();
  await press('New note');
  await screen.findByText('New note');

  await leaveNote();

  const { store } = await getDatabase();
  expect(await countRecords(store, { entityType: 'note', databaseId })).toBe(2);
});

test('after a failed save, Retry stores the text', async () => {
  const { setReadOnly, getStoredHtml } = await openNote();
  await setReadOnly(true);
  await typeHtml('<p>Edited</p>');
  await screen.findByRole('alert', { name: /Couldn’t save/ });
  await setReadOnly(false);

  await press('Retry');

  await waitFor(async () => expect(await getStoredHtml()).toBe('<p>Edited</p>'));
});

test('a save that fails on leaving asks, and can be retried', async () => {
  const { setReadOnly, getStoredHtml } = await openNote();
  await setReadOnly(true);
  await typeHtml('<p>Edited</p>');
  await press(/^Other/);
  await screen.findByRole('heading', { name: 'Couldn’t save “Plan”' });
  await setReadOnly(false);

  await press('Retry');

  await waitFor(async () => expect(await getStoredHtml()).toBe('<p>Edited</p>'));
});

test('with no local edits, text that synced in replaces the text in the editor', async () => {
  const { receiveRemoteValues } = await openNote();

  await receiveRemoteValues({ contentHtml: '<p>Remote</p>' });

  expect(await screen.findByDisplayValue('<p>Remote</p>')).toBeOnTheScreen();
});

test('with unsaved edits, text that synced in becomes a conflicted copy', async () => {
  const { receiveRemoteValues } = await openNote();
  await typeHtml('<p>Local</p>');

  await receiveRemoteValues({ contentHtml: '<p>Remote</p>' });

  expect(
    await screen.findByRole('button', { name: /^Conflicted copy of Plan, .*Remote$/ }),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('<p>Local</p>')).toBeOnTheScreen();
});

test('text that synced in is sanitized before it is displayed', async () => {
  const { receiveRemoteValues } = await openNote();

  await receiveRemoteValues({ contentHtml: '<p>Remote</p><script>run()</script><img src="x">' });

  expect(await screen.findByDisplayValue('<p>Remote</p>')).toBeOnTheScreen();
});

test('a note that is deleted while open says so', async () => {
  const { receiveRemoteValues } = await openNote();

  await receiveRemoteValues({ deletedAt: '2027-01-12T00:00:00.000Z' });

  expect(await screen.findByRole('heading', { name: 'This note was deleted' })).toBeOnTheScreen();
});

test('focusing the text shows the formatting controls', async () => {
  await openNote();

  await fireEvent(screen.getByLabelText('Note text'), 'focus');

  expect(screen.getByRole('switch', { name: 'Bold' })).not.toBeChecked();
});
