import { importFile, listRecords, planFile } from '../../test/support/importing';
import { openTestDatabase } from '../../test/support/testStore';
import { JOB_BATCH_SIZE, JobCancelledError } from './job';
import { runImport, undoImport } from './runImport';

const LONG_CSV = `Name,Company\n${Array.from({ length: JOB_BATCH_SIZE * 3 }, (_, index) => `Person ${index},Acme`).join('\n')}`;

test('an import that is cancelled part way writes nothing', async () => {
  const database = await openTestDatabase();
  const controller = new AbortController();
  const control = {
    signal: controller.signal,
    onProgress: (fraction) => fraction > 0.5 && controller.abort(),
  };

  await expect(
    runImport(database.store, await planFile(database, LONG_CSV), control),
  ).rejects.toThrow(JobCancelledError);

  expect(await listRecords(database, 'contact')).toEqual([]);
});

test('Undo removes the records, organizations and custom fields that an import created', async () => {
  const database = await openTestDatabase();
  const { completedImport } = await importFile(database, 'Name,Company,Shoe size\nSam,Acme,44');

  await undoImport(database.store, completedImport);

  for (const entityType of ['contact', 'organization', 'customField'])
    expect(await listRecords(database, entityType)).toEqual([]);
});

test('Undo restores the values that an import replaced', async () => {
  const database = await openTestDatabase();
  const { id } = await database.createRecord('contact', { firstName: 'Sam', title: 'Buyer' });
  const { completedImport } = await importFile(database, `ID,Job title\n${id},Owner`);

  await undoImport(database.store, completedImport);

  expect(await database.getStoredRecord('contact', id)).toMatchObject({ title: 'Buyer' });
});

test('notes that sync in between the preview and the import are kept as a conflicted copy', async () => {
  const database = await openTestDatabase();
  const { id } = await database.createRecord('contact', { firstName: 'Sam', notes: 'Original' });
  const plan = await planFile(database, `ID,Notes\n${id},Imported`);
  await database.updateRecord('contact', id, { notes: 'Synced in' });

  await runImport(database.store, plan);

  expect(await listRecords(database, 'note')).toMatchObject([{ contentHtml: '<p>Synced in</p>' }]);
});

test('nested JSON without ids links children to their parents', async () => {
  const database = await openTestDatabase();

  await importFile(
    database,
    JSON.stringify({
      formatVersion: 1,
      organizations: [{ name: 'Acme', contacts: [{ firstName: 'Sam' }] }],
    }),
  );

  const [organization] = await listRecords(database, 'organization');
  expect(await listRecords(database, 'contact')).toMatchObject([
    { organizationId: organization.id },
  ]);
});

test('a JSON import removes scripts from a note', async () => {
  const database = await openTestDatabase();

  await importFile(
    database,
    JSON.stringify({
      formatVersion: 1,
      notes: [{ contentHtml: '<p onclick="run()">Hi</p><script>run()</script>' }],
    }),
  );

  expect(await listRecords(database, 'note')).toMatchObject([{ contentHtml: '<p>Hi</p>' }]);
});

test('JSON from an unrelated database keeps the notes of a contact that it matches', async () => {
  const database = await openTestDatabase();
  const contact = { firstName: 'Sam', email: 'sam@a.example' };
  await database.createRecord('contact', { ...contact, notes: 'Mine' });

  await importFile(
    database,
    JSON.stringify({ formatVersion: 1, contacts: [{ ...contact, notes: 'Theirs' }] }),
  );

  expect(await listRecords(database, 'contact')).toMatchObject([{ notes: 'Mine\n\nTheirs' }]);
});
