import { createSyncedDevices } from '../../test/support/syncDevices';
import { RecordNotFoundError } from '../data/commitChanges';
import { RETENTION_MILLISECONDS } from '../data/purge';
import { buildCreateChange, buildUpdateChange } from '../domain/changes';
import { commitEdit } from './commitEdit';
import { MAX_TEXT_VERSION_COUNT } from './textHistory';

async function createSharedNote() {
  const account = await createSyncedDevices();
  const id = await account.createSharedRecord('note', { title: 'Plan', contentHtml: '<p>v0</p>' });
  const writeNote = (device, text) => {
    account.advanceTime(1000);
    return device.updateRecord('note', id, { contentHtml: `<p>${text}</p>` });
  };
  return { ...account, id, writeNote };
}

async function getNotes(device) {
  return (await device.findRecords('note')).map((note) => [note.title, note.contentHtml]);
}

test.each([
  ['phone', 'tablet'],
  ['tablet', 'phone'],
])(
  'concurrent edits on the %s, then the %s, leave one conflicted copy on every device',
  async (firstName, secondName) => {
    const account = await createSharedNote();
    await account.writeNote(account[firstName], 'earlier');
    await account.writeNote(account[secondName], 'later');

    await account.syncAll();

    const newDevice = account.addDevice();
    await newDevice.sync();
    for (const device of [account.phone, account.tablet, newDevice]) {
      expect(await getNotes(device)).toEqual([
        ['Conflicted copy of Plan', '<p>earlier</p>'],
        ['Plan', '<p>later</p>'],
      ]);
    }
  },
);

test("a copy of a record's plain text names the field and escapes the text", async () => {
  const { phone, tablet, syncAll, advanceTime, createSharedRecord } = await createSyncedDevices();
  const id = await createSharedRecord('contact', { firstName: 'Maya' });
  await phone.updateRecord('contact', id, { notes: 'a < b\nsecond line' });
  advanceTime(1000);
  await tablet.updateRecord('contact', id, { notes: 'later' });

  await syncAll();

  expect(await getNotes(phone)).toEqual([
    ['Conflicted copy of Maya (Notes)', '<p>a &lt; b</p><p>second line</p>'],
  ]);
});

test('sequential edits leave no copy, however many a device has missed', async () => {
  const { phone, tablet, writeNote } = await createSharedNote();
  for (let index = 0; index <= MAX_TEXT_VERSION_COUNT; index++) {
    await writeNote(phone, `v${index + 1}`);
    await phone.sync();
  }

  await tablet.sync();

  expect(await getNotes(tablet)).toHaveLength(1);
});

test('the echo of a save whose response was lost leaves no copy', async () => {
  const { phone, writeNote } = await createSharedNote();
  await writeNote(phone, 'v1');
  phone.cloudStore.loseNextResponse('saveRecords');
  await phone.sync();
  await writeNote(phone, 'v2');

  await phone.sync();

  expect(await getNotes(phone)).toEqual([['Plan', '<p>v2</p>']]);
});

test('an edit on top of a save whose response was lost leaves no copy', async () => {
  const { phone, tablet, writeNote } = await createSharedNote();
  await writeNote(phone, 'v1');
  phone.cloudStore.loseNextResponse('saveRecords');
  await phone.sync();
  await tablet.sync();
  await writeNote(tablet, 'v2');
  await tablet.sync();

  await phone.sync();

  expect(await getNotes(phone)).toEqual([['Plan', '<p>v2</p>']]);
});

test('commitEdit keeps text that synced in after the editor opened', async () => {
  const { phone, tablet, syncAll, writeNote, id } = await createSharedNote();
  const baseValues = await phone.getRecord('note', id);
  await writeNote(tablet, 'synced in');
  await syncAll();

  const change = buildUpdateChange('note', id, { contentHtml: '<p>typed</p>' });
  await commitEdit(await phone.getStore(), change, baseValues);

  expect(await getNotes(phone)).toEqual([
    ['Conflicted copy of Plan', '<p>synced in</p>'],
    ['Plan', '<p>typed</p>'],
  ]);
});

test('commitEdit leaves no copy when nothing synced in', async () => {
  const { phone, id } = await createSharedNote();
  const baseValues = await phone.getRecord('note', id);

  const change = buildUpdateChange('note', id, { contentHtml: '<p>typed</p>' });
  await commitEdit(await phone.getStore(), change, baseValues);

  expect(await getNotes(phone)).toEqual([['Plan', '<p>typed</p>']]);
});

test('commitEdit rejects a create with the id of a purged record', async () => {
  const { phone, databaseId, advanceTime, id } = await createSharedNote();
  await phone.deleteRecord('note', id);
  await phone.sync();
  advanceTime(RETENTION_MILLISECONDS);
  await phone.sync();

  const change = buildCreateChange('note', { id, databaseId }, { title: 'Typed' });

  await expect(commitEdit(await phone.getStore(), change, {})).rejects.toThrow(RecordNotFoundError);
});
