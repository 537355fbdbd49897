import pick from 'lodash/pick';
import { importFile, joinChunks, listRecords } from '../../../test/support/importing';
import { addDatabase, openTestDatabase } from '../../../test/support/testStore';
import { writeJson } from '../json/writeJson';
import { writeCsv } from './writeCsv';
import { writeSkippedRows } from './writeSkippedRows';
import { writeVCard } from './writeVCard';

const exportContacts = (write, { store, databaseId }, selector = {}) =>
  joinChunks(write(store, { entityType: 'contact', databaseId, selector }));

test.each(['=SUM(A1)', '+44 20', '-2', '@cmd'])('CSV keeps %s as text', async (title) => {
  const database = await openTestDatabase();
  await database.createRecord('contact', { firstName: 'Sam', title });

  expect(await exportContacts(writeCsv, database)).toContain(`,"'${title}",`);
});

test('CSV starts with a byte order mark, which Excel needs for UTF-8', async () => {
  expect(await exportContacts(writeCsv, await openTestDatabase())).toMatch(
    /^\uFEFFFirst name,Last name/,
  );
});

test('CSV holds only the records of the filter', async () => {
  const database = await openTestDatabase();
  await database.createRecord('contact', { firstName: 'Sam', title: 'Buyer' });
  await database.createRecord('contact', { firstName: 'Kim' });

  const csv = await exportContacts(writeCsv, database, { title: 'Buyer' });

  expect(csv.match(/^(Sam|Kim)/gm)).toEqual(['Sam']);
});

test('a vCard export imports to the same contact', async () => {
  const source = await openTestDatabase();
  const values = {
    firstName: 'Zoë, Jr',
    lastName: 'Lee; 霧島',
    title: 'R&D \\ Sales',
    email: 'zoe@a.example',
    phone: '+44 20 7946 0101',
    additionalEmails: [{ label: 'Home', value: 'zoe@b.example' }],
    additionalPhones: [{ label: 'Front desk', value: '555-0101' }],
    address: '1 High St, Flat 2\nLeeds',
    notes: `First; line\n${'🚀 long '.repeat(30)}end`,
    tags: ['VIP', 'a, b'],
  };
  await source.createRecord('contact', values);
  const target = await addDatabase(source.store);

  await importFile(target, await exportContacts(writeVCard, source));

  expect(pick((await listRecords(target, 'contact'))[0], Object.keys(values))).toEqual(values);
});

test('corrected skipped rows import without a field for the reason', async () => {
  const database = await openTestDatabase();
  const { skippedRows } = await importFile(database, 'Name,Email\nSam,sam@');
  const csv = await joinChunks(writeSkippedRows(['Name', 'Email'], skippedRows));

  const plan = await importFile(database, csv.replace(',sam@', ',sam@a.example'));

  expect(plan.createdCountsByType).toEqual({ contact: 1 });
});

test('JSON nests history under its contact and the contact under its organization', async () => {
  const database = await openTestDatabase();
  const organization = await database.createRecord('organization', { name: 'Acme' });
  const contact = await database.createRecord('contact', {
    firstName: 'Sam',
    organizationId: organization.id,
  });
  await database.createRecord('history', { subject: 'Intro', contactId: contact.id });

  const document = JSON.parse(await joinChunks(writeJson(database.store, database.databaseId)));

  expect(document).toMatchObject({
    formatVersion: 1,
    organizations: [{ contacts: [{ history: [{ subject: 'Intro' }] }] }],
    contacts: [],
    history: [],
  });
});

test('JSON puts the contact of a deleted organization at the top level', async () => {
  const database = await openTestDatabase();
  const { id } = await database.createRecord('organization', { name: 'Acme' });
  await database.createRecord('contact', { firstName: 'Sam', organizationId: id });
  await database.updateRecord('organization', id, { deletedAt: '2027-01-12T00:00:00.000Z' });

  const document = JSON.parse(await joinChunks(writeJson(database.store, database.databaseId)));

  expect(document).toMatchObject({ organizations: [], contacts: [{ firstName: 'Sam' }] });
});

test('writes during a JSON export complete, and the export shows none of them', async () => {
  const database = await openTestDatabase();
  await importFile(
    database,
    `Name\n${Array.from({ length: 600 }, (_, index) => `P${index}`).join('\n')}`,
  );
  const [editedContact, deletedContact] = (await listRecords(database, 'contact')).slice(-2);
  const expectedJson = await joinChunks(writeJson(database.store, database.databaseId));
  const chunks = writeJson(database.store, database.databaseId);
  const { value: firstChunk } = await chunks.next();

  await database.updateRecord('contact', editedContact.id, { title: 'First edit' });
  await database.updateRecord('contact', editedContact.id, { title: 'Second edit' });
  await database.updateRecord('contact', deletedContact.id, {
    deletedAt: '2027-01-12T00:00:00.000Z',
  });
  await database.createRecord('contact', { firstName: 'Late' });

  expect(firstChunk + (await joinChunks(chunks))).toBe(expectedJson);
});
