import { importFile, listRecords, planFile } from '../../../test/support/importing';
import { addDatabase, openTestDatabase } from '../../../test/support/testStore';

async function importRecords(csv, recordType = 'contact', options = {}) {
  const database = await openTestDatabase();
  await importFile(database, csv, recordType, options);
  return listRecords(database, recordType);
}

async function getReasons(csv, recordType = 'contact') {
  const { skippedRows } = await planFile(await openTestDatabase(), csv, recordType);
  return skippedRows.map(({ row, reason }) => `${row.rowNumber}: ${reason}`);
}

describe('matching', () => {
  test.each([
    ['a name', 'Name,Email\nSam Lee,sam@a.example\nSam Lee,sam@b.example'],
    ['a name and a company', 'Name,Company,Phone\nSam Lee,Acme,555-0101\nSam Lee,Acme,555-0102'],
    ['an email address', 'Name,Email\nSam Lee,info@a.example\nKim Lee,info@a.example'],
  ])('two people who share %s stay separate', async (_description, csv) => {
    const database = await openTestDatabase();
    const [header, ...rows] = csv.split('\n');

    for (const row of rows) await importFile(database, `${header}\n${row}`);

    expect(await listRecords(database, 'contact')).toHaveLength(2);
  });

  test('two rows with the same name and email are one person', async () => {
    const contacts = await importRecords(
      'Name,Email,Phone\nSam Lee,sam@a.example,\nSam Lee,SAM@a.example,555-0101',
    );

    expect(contacts).toMatchObject([{ phone: '555-0101' }]);
  });

  test('identical rows without ids stay as many records after a second import', async () => {
    const database = await openTestDatabase();
    const csv = 'Name,Company\nPrinter,Acme\nPrinter,Acme';

    await importFile(database, csv, 'asset');
    await importFile(database, csv, 'asset');

    expect(await listRecords(database, 'asset')).toHaveLength(2);
  });

  test('a row with a record’s id updates it, and a blank cell erases nothing', async () => {
    const database = await openTestDatabase();
    const { id } = await database.createRecord('contact', { firstName: 'Sam', title: 'Buyer' });

    await importFile(database, `ID,First name,Job title\n${id},Samuel,`);

    expect(await listRecords(database, 'contact')).toMatchObject([
      { id, firstName: 'Samuel', title: 'Buyer' },
    ]);
  });

  test('an id from another database creates a record', async () => {
    const database = await openTestDatabase();
    const { id } = await (
      await addDatabase(database.store)
    ).createRecord('contact', { firstName: 'Sam' });

    expect(await planFile(database, `ID,First name\n${id},Samuel`)).toMatchObject({
      createdCount: 1,
      updatedCount: 0,
    });
  });

  test('an id that is not a UUID does not match a record with another name', async () => {
    const database = await openTestDatabase();
    await importFile(database, 'ID,Name\n31,Sam Lee');

    expect(await planFile(database, 'ID,Name\n31,Kim Park')).toMatchObject({
      createdCount: 1,
      updatedCount: 0,
    });
  });

  test('an update from another product keeps the notes and phone that the user entered', async () => {
    const database = await openTestDatabase();
    await database.createRecord('contact', {
      firstName: 'Sam',
      email: 'sam@a.example',
      phone: '555-0101',
      notes: 'Mine',
    });

    await importFile(database, 'Name,Email,Phone,Notes\nSam,sam@a.example,555-0199,Theirs');

    expect(await listRecords(database, 'contact')).toMatchObject([
      { notes: 'Mine\n\nTheirs', additionalPhones: [{ value: '555-0101' }] },
    ]);
  });

  test('a contact that a deal created is completed by a later contact file', async () => {
    const database = await openTestDatabase();
    await importFile(database, 'Deal name,Company,Contact\nRefit,Acme,Sam Lee', 'opportunity');

    await importFile(database, 'First name,Last name,Company,Email\nSam,Lee,Acme,sam@a.example');

    expect(await listRecords(database, 'contact')).toMatchObject([{ email: 'sam@a.example' }]);
  });
});

describe('related records', () => {
  test('an id alone links to the record that an earlier file gave that id', async () => {
    const database = await openTestDatabase();
    await importFile(database, 'Account ID,Account Name\n001Zz00000Aa001,Acme', 'organization');

    await importFile(database, 'LASTNAME,ACCOUNTID\nLee,001Zz00000Aa001AAA');

    const [organization] = await listRecords(database, 'organization');
    expect(await listRecords(database, 'contact')).toMatchObject([
      { organizationId: organization.id },
    ]);
  });

  test('an email address picks one of two contacts with the same name', async () => {
    const database = await openTestDatabase();
    await database.createRecord('contact', { firstName: 'Sam', email: 'sam@a.example' });
    const { id } = await database.createRecord('contact', {
      firstName: 'Sam',
      email: 'sam@b.example',
    });

    await importFile(database, 'Subject,Associated Contact\nIntro,Sam (sam@b.example)', 'history');

    expect(await listRecords(database, 'history')).toMatchObject([{ contactId: id }]);
  });

  test('a name that fits two contacts is an error', async () => {
    const database = await openTestDatabase();
    await importFile(database, 'Name,Email\nSam,sam@a.example\nSam,sam@b.example');

    const { skippedRows } = await planFile(database, 'Subject,Contact\nIntro,Sam', 'history');

    expect(skippedRows).toMatchObject([
      { reason: expect.stringContaining('2 contacts are named “Sam”') },
    ]);
  });

  test.each([
    ['M. Jean Dupont', 'Jean Dupont', 1],
    ['Jean Dupont', 'Prof. Dr. Jean Dupont', 1],
    ['M. Jean Dupont (jean@a.example)', 'Jean Dupont (jean@a.example)', 1],
    ['M. Camille Dupont', 'Mme Camille Dupont', 2],
    ['Mrs Lee', 'Lee', 2],
  ])('links to %s and to %s create %i contacts', async (firstLink, secondLink, expectedCount) => {
    const database = await openTestDatabase();

    await importFile(database, `Subject,Contact\nQuote,${firstLink}\nCall,${secondLink}`, 'task');

    expect(await listRecords(database, 'contact')).toHaveLength(expectedCount);
  });

  test('a skipped row creates no organization', async () => {
    expect((await planFile(await openTestDatabase(), 'Name,Company\n,Acme')).changes).toEqual([]);
  });
});

describe('errors', () => {
  test.each([
    ['contact', 'Name,Email\nLee,lee@', '2: “lee@” is not an email address'],
    ['contact', 'Name,Email\n\n,lee@a.example', '3: A first or last name is required'],
    [
      'contact',
      'Name,Company\nLee,Acme, Inc.',
      '2: “Inc.” is past the last column. A value may need quotation marks.',
    ],
    ['opportunity', 'Name,Company,Amount\nRefit,Acme,12k', '2: Amount: “12k” is not an amount'],
    [
      'opportunity',
      'Name,AccountId\nRefit,77',
      '2: No organization has the ID “77”. Import organizations first.',
    ],
    [
      'asset',
      'Name,Company,Purchase date\nScale,Acme,2027-02-30',
      '2: Purchase date: “2027-02-30” is not a date',
    ],
  ])('a %s row is skipped with its number and reason: %j', async (recordType, csv, expected) => {
    expect(await getReasons(csv, recordType)).toEqual([expected]);
  });

  test('a missing required custom field skips the row', async () => {
    const database = await openTestDatabase();
    await database.createRecord('customField', {
      entityType: 'contact',
      key: 'region',
      label: 'Region',
      required: true,
    });

    const { skippedRows } = await planFile(database, 'Name,Region\nSam,North\nKim,');

    expect(skippedRows).toMatchObject([{ row: { rowNumber: 3 }, reason: 'Region is required' }]);
  });

  test('an email address can stand in for a missing name', async () => {
    const contacts = await importRecords('Name,Email\n,desk@a.example', 'contact', {
      usesEmailAsName: true,
    });

    expect(contacts).toMatchObject([{ firstName: 'desk@a.example' }]);
  });
});

describe('values', () => {
  test.each([
    ['Name;Vorname\nWeiß;Jörg', { firstName: 'Jörg', lastName: 'Weiß' }],
    [
      'Nombre;Apellidos\nMaría José;García López',
      { firstName: 'María José', lastName: 'García López' },
    ],
    ['Name;Email\nByron, Ada;ada@a.example', { firstName: 'Ada', lastName: 'Byron' }],
    ['Name,Shoe size\nSam,44', { custom: { shoe_size: '44' } }],
    [
      'Name,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value\nSam,Work Fax,555-0101,Mobile,555-0102',
      { phone: '555-0102' },
    ],
  ])('reads the contact %j', async (csv, expected) => {
    expect(await importRecords(csv)).toMatchObject([expected]);
  });

  test.each([
    ['dayFirst', '2027-04-03'],
    ['monthFirst', '2027-03-04'],
  ])('the answer %s decides an ambiguous date', async (answer, purchaseDate) => {
    const assets = await importRecords(
      'Name,Company,Purchase date\nScale,Acme,03/04/2027',
      'asset',
      { answer },
    );

    expect(assets).toMatchObject([{ purchaseDate }]);
  });

  test('each column has its own date order', async () => {
    const csv =
      'Name,Company,Purchased,Warranty end\nA,Acme,03/04/2027,03/04/2027\nB,Acme,13/04/2027,04/13/2027';

    const [asset] = await importRecords(csv, 'asset');

    expect(asset).toMatchObject({ purchaseDate: '2027-04-03', warrantyEndDate: '2027-03-04' });
  });

  test('an amount like 1.234 raises a question', async () => {
    const { questions } = await planFile(
      await openTestDatabase(),
      'Name,Company,Amount\nRefit,Acme,1.234',
      'opportunity',
    );

    expect(questions).toMatchObject([{ kind: 'decimalSeparator', header: 'Amount' }]);
  });

  test('another row decides the decimal separator', async () => {
    const [opportunity] = await importRecords(
      'Name;Company;Amount\nA;Acme;1.234\nB;Acme;9,50',
      'opportunity',
    );

    expect(opportunity.amount).toBe('1234');
  });

  test('a column of fractions holds percentages', async () => {
    const opportunities = await importRecords(
      'Name,Company,Probability\nA,Acme,0.35\nB,Acme,1',
      'opportunity',
    );

    expect(opportunities).toMatchObject([{ probability: 35 }, { probability: 100 }]);
  });

  test('a date column and a time column make one local time', async () => {
    const tasks = await importRecords('Subject,Due date,Due time\nCall,2027-01-15,2:30 PM', 'task');

    expect(tasks).toMatchObject([{ dueAt: '2027-01-15T22:30:00.000Z' }]);
  });

  test('a won deal counts as closed on its close date', async () => {
    const opportunities = await importRecords(
      'Name,Company,Stage,Close date\nA,Acme,Closed Won,2025-06-01',
      'opportunity',
    );

    expect(opportunities).toMatchObject([{ closedAt: '2025-06-01T07:00:00.000Z' }]);
  });

  test('a vCard with only a company becomes an organization', async () => {
    const database = await openTestDatabase();

    await importFile(
      database,
      'BEGIN:VCARD\nVERSION:3.0\nN:;;;;\nFN:Acme\nORG:Acme;\nTEL:555-0101\nEND:VCARD',
    );

    expect(await listRecords(database, 'organization')).toMatchObject([
      { name: 'Acme', phone: '555-0101' },
    ]);
  });
});
