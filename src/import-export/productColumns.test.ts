import { importFile, listRecords, planFile } from '../../test/support/importing';
import { openTestDatabase } from '../../test/support/testStore';

/** Imports `csv` as Excel saves it in UTF-8, with a byte order mark. */
async function importRecords(csv, recordType) {
  const database = await openTestDatabase();
  await importFile(database, `\uFEFF${csv}`, recordType);
  return listRecords(database, recordType);
}

test.each([
  [
    'Outlook’s French email header',
    'Prénom;Adresse de courrier\nÉlise;elise@a.example',
    { email: 'elise@a.example' },
  ],
  [
    'Outlook’s German second email header',
    'Vorname;E-Mail-Adresse;E-Mail 2: Adresse\nUwe;u@a.example;u@b.example',
    { additionalEmails: [{ value: 'u@b.example' }] },
  ],
  [
    'two Spanish last names',
    'Nombre;Primer apellido;Segundo apellido\nJosé;García;Peña',
    { firstName: 'José', lastName: 'García Peña' },
  ],
  [
    'a name column called Customer',
    'Customer,Email\nSam Lee,sam@a.example',
    { firstName: 'Sam', lastName: 'Lee' },
  ],
  [
    'a Contact column that names someone else',
    'First name,Last name,Contact\nSam,Lee,Kim Park',
    { firstName: 'Sam', custom: { contact_imported: 'Kim Park' } },
  ],
  [
    'LinkedIn’s list of phone numbers',
    'FirstName,PhoneNumbers\nBo,"+15550001\\, +15550002"',
    { phone: '+15550001', additionalPhones: [{ value: '+15550002' }] },
  ],
  [
    'only an assistant’s number',
    "First name,Assistant's Phone\nAl,555-0778",
    { phone: null, additionalPhones: [{ label: 'Assistant', value: '555-0778' }] },
  ],
  ['a house number column', 'Name;Straße;Hausnummer\nGroß;Weg;12', { address: 'Weg 12' }],
  [
    'a street named after its city',
    'Name,Address,City,State\nSam,12 Austin Road,Austin,TX',
    { address: '12 Austin Road\nAustin, TX' },
  ],
  [
    'a Windows path in a version 2.1 note',
    'BEGIN:VCARD\nVERSION:2.1\nN:Lee;Sam\nNOTE;ENCODING=QUOTED-PRINTABLE:C:\\new=0D=0Aend\nEND:VCARD',
    { notes: 'C:\\new\nend' },
  ],
  [
    'Outlook’s version 2.1 address without a charset',
    'BEGIN:VCARD\nVERSION:2.1\nN:Lee;Sam\nADR;ENCODING=QUOTED-PRINTABLE:;;Hauptstra=DFe 1;K=F6ln\nEND:VCARD',
    { address: 'Hauptstraße 1\nKöln' },
  ],
])('reads a contact with %s', async (_description, csv, expected) => {
  expect(await importRecords(csv, 'contact')).toMatchObject([expected]);
});

test.each([
  [
    'Pipedrive’s derived address columns',
    'Name,Address,State/county of Address,Full/combined address of Address\nAcme,"5 Main St, Austin, TX",Texas,"5 Main St, Austin, TX, USA"',
    { address: '5 Main St, Austin, TX' },
  ],
  [
    'Salesforce’s German billing and shipping addresses',
    'Accountname;Stadt (Rechnungsanschrift);Stadt (Lieferanschrift)\nAcme;Bonn;Kiel',
    { address: 'Billing:\nBonn\n\nShipping:\nKiel' },
  ],
  ['Zoho’s empty choice', 'Account Name,Industry\nAcme,-None-', { industry: null }],
])('reads an organization with %s', async (_description, csv, expected) => {
  expect(await importRecords(csv, 'organization')).toMatchObject([expected]);
});

test('a header that ends with its record type names its field', async () => {
  const csv = 'Objet de la requête;Société;Statut de la requête\nPanne;Acme;En cours';

  expect(await importRecords(csv, 'case')).toMatchObject([{ subject: 'Panne', status: 'working' }]);
});

test('a currency column with an unknown header sets the currency', async () => {
  const csv = 'Name;Firma;Betrag;Belegwährung\nRefit;Acme;10;CHF';

  expect(await importRecords(csv, 'opportunity')).toMatchObject([{ currency: 'CHF' }]);
});

test('a task links to the contact or the lead, whichever its row has', async () => {
  const database = await openTestDatabase();

  await importFile(database, 'Subject,Contact,Lead\nQuote,Rose Kim,\nCall,,Bert Box', 'task');

  const contacts = await listRecords(database, 'contact');
  expect(contacts.map(({ firstName }) => firstName)).toEqual(['Rose', 'Bert']);
});

test('Outlook’s German word for no date leaves a task undated', async () => {
  const tasks = await importRecords('Betreff;Fällig am\nWarten;Keine Angabe', 'task');

  expect(tasks).toMatchObject([{ dueAt: null }]);
});

test('an untitled Zoho note takes its first line as subject, and links to its parent', async () => {
  const csv =
    'Note Title,Note Content,Parent ID.id,Parent ID\nIntro,Text,zcrm_2,Acme\n,Likes golf,zcrm_2,Acme';

  expect(await importRecords(csv, 'history')).toMatchObject([
    { subject: 'Intro' },
    { subject: 'Likes golf', organizationId: expect.any(String) },
  ]);
});

describe('markup in notes', () => {
  const HTML = '<p>Price &amp; <b>terms</b></p><p><a href="https://a.example">Quote</a></p>';
  const CELL = `"${HTML.replaceAll('"', '""')}"`;

  test('becomes text under another product’s header', async () => {
    expect(await importRecords(`Task Title,Task Notes\nCall,${CELL}`, 'task')).toMatchObject([
      { notes: 'Price & terms\nQuote (https://a.example)' },
    ]);
  });

  test('stays as typed under this app’s header', async () => {
    const tasks = await importRecords(`Title,Notes\nCall,${CELL}`, 'task');

    expect(tasks).toMatchObject([{ notes: HTML }]);
  });
});

describe('a formatted Salesforce report', () => {
  const REPORT = [
    '\uFEFF,Pipeline by stage,,,,',
    ',,,,,',
    ',Stage  ↑,,Account Name,Opportunity Name,Close Date  ↓',
    ',Prospecting,,Acme,Refit,2027-03-01',
    ',Subtotal,Count,1,,',
    ',Closed Won,,Acme,Lathe,2026-03-01',
    ',,,Acme,Press,',
    ',Subtotal,Sum,,,',
    ',,Count,2,,',
    ',Total,Count,3,,',
    ',,,,,',
    ',Confidential Information - Do Not Distribute,,,,',
  ].join('\n');

  test('repeats a group’s value, and no sorted column’s', async () => {
    expect(await importRecords(REPORT.slice(1), 'opportunity')).toMatchObject([
      { name: 'Refit', stage: 'prospect' },
      { name: 'Lathe', stage: 'won' },
      { name: 'Press', stage: 'won', closeDate: null },
    ]);
  });

  test('has no errors for its totals and footer', async () => {
    const { skippedRows } = await planFile(await openTestDatabase(), REPORT, 'opportunity');

    expect(skippedRows).toEqual([]);
  });
});
