import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  getDueTaskCounts,
  getOpenCaseCounts,
  getPipelineTotals,
} from '../src/data/dashboardTotals';
import { findDatabases } from '../src/data/databases';
import { findRecordBatches, restoreBatch } from '../src/data/deletionBatches';
import { isPurged } from '../src/data/purge';
import { countRecords } from '../src/data/readRecords';
import { searchRecords } from '../src/data/search';
import { STORE_FILE_NAME } from '../src/data/store';
import { sql } from '../src/storage/sql';
import { runSyncCycle } from '../src/sync/syncCycle';
import { getSyncSummary } from '../src/sync/syncSummary';
import { FakeCloudServer } from './fakes/cloudServer';
import { createFakeCloudStore } from './fakes/cloudStore';
import { createFileSqlDriver } from './fakes/sqlDriver';
import { importFile, listRecords } from './support/importing';
import {
  closeTestStores,
  createDatabaseFixture,
  openTestDatabase,
  openTestStore,
} from './support/testStore';

/** One database in each of the three formats, as version 1 wrote it. Never regenerate these files. */
const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures/format-1');
const DATABASE_ID = '00000000-0000-4000-8000-000000000001';
const PURGED_CONTACT_ID = '00000000-0000-4000-8000-000000000005';

const EXPECTED_VALUES = {
  organization: [
    {
      name: 'Northwind Tools',
      industry: 'Manufacturing',
      website: 'northwind.example',
      phone: '555-0100',
      address: '1 Mill Road\nPortland',
      notes: 'Pays on time',
      externalId: '31',
    },
  ],
  contact: [
    {
      firstName: 'Søren',
      lastName: 'Weiß',
      title: 'Head of purchasing',
      email: 'soren@northwind.example',
      phone: '555-0101',
      additionalEmails: [{ label: 'Home', value: 'soren@home.example' }],
      additionalPhones: [{ label: 'Mobile', value: '555-0102' }],
      notes: 'Prefers mornings',
      followUpIntervalDays: 30,
      tags: ['VIP'],
      custom: { region: 'North', seats: 12.5, renewal: '2027-06-30', partner: false, badge: '007' },
      createdAt: '2026-11-02T17:00:00.000Z',
      updatedAt: '2027-01-11T17:00:00.000Z',
    },
  ],
  history: [
    {
      type: 'meeting',
      subject: 'Site visit',
      body: 'Saw the workshop',
      occurredAt: '2026-11-01T18:30:00.000Z',
    },
  ],
  task: [
    {
      title: 'Send quote',
      dueAt: '2027-01-12',
      status: 'open',
      priority: 'high',
      recurrence: { frequency: 'monthly', anchorDate: '2026-12-12' },
    },
  ],
  opportunity: [
    {
      name: 'Refit',
      amount: '1000.10',
      currency: 'USD',
      stage: 'proposal',
      probability: 60,
      closeDate: '2027-03-31',
    },
    {
      name: 'Spares',
      amount: '50000',
      currency: 'JPY',
      stage: 'won',
      probability: 100,
      closedAt: '2026-11-02T17:00:00.000Z',
    },
  ],
  case: [
    {
      subject: 'Spindle noise',
      description: 'Hums at speed',
      status: 'working',
      priority: 'urgent',
      openedAt: '2026-11-02T17:00:00.000Z',
    },
  ],
  asset: [
    {
      name: 'Lathe',
      serial: '00123',
      status: 'active',
      purchaseDate: '2025-01-15',
      warrantyEndDate: '2028-01-15',
    },
  ],
  noteFolder: [
    { name: 'Manuals', sortIndex: 0 },
    { name: 'Machines', sortIndex: 1 },
  ],
  note: [{ title: 'Oiling', contentHtml: '<p>Oil the <strong>headstock</strong></p>' }],
  glossaryTerm: [{ term: 'MOQ', definitionHtml: '<p>Minimum order quantity</p>' }],
  customField: [
    {
      entityType: 'contact',
      key: 'region',
      label: 'Region',
      type: 'choice',
      choices: ['North', 'South'],
      required: true,
    },
    { key: 'seats', type: 'number' },
    { key: 'renewal', type: 'date' },
    { key: 'partner', type: 'boolean' },
    { key: 'badge', type: 'text' },
  ],
};

const readFixture = (name) => readFileSync(path.join(FIXTURE_DIRECTORY, name), 'utf8');
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'solo-crm-format-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

async function openStoredFile() {
  await closeTestStores();
  copyFileSync(
    path.join(FIXTURE_DIRECTORY, STORE_FILE_NAME),
    path.join(temporaryDirectory, STORE_FILE_NAME),
  );
  const store = await openTestStore({ sqlDriver: createFileSqlDriver(temporaryDirectory) });
  return createDatabaseFixture(store, DATABASE_ID);
}

async function downloadCloudRecords() {
  const store = await openTestStore();
  const { clock } = store;
  const server = new FakeCloudServer('user-1', { clock });
  server.createZone();
  for (const { id, payload } of JSON.parse(readFixture('cloud-records.json')))
    server.putRecord(id, payload);
  await runSyncCycle(store, createFakeCloudStore({ server, clock }), {
    includesMaintenance: false,
  });
  return createDatabaseFixture(store, DATABASE_ID);
}

async function importExport() {
  const database = await openTestDatabase();
  await importFile(database, readFixture('export.json'));
  return database;
}

const STORED_SOURCES = [
  ['the SQLite file', openStoredFile],
  ['the cloud records', downloadCloudRecords],
];

describe.each([...STORED_SOURCES, ['the JSON export', importExport]])('%s', (_name, openSource) => {
  test('yields the values of every record', async () => {
    const database = await openSource();

    for (const [entityType, expectedRecords] of Object.entries(EXPECTED_VALUES)) {
      const records = await listRecords(database, entityType);
      expect(records).toHaveLength(expectedRecords.length);
      expect(records).toEqual(
        expect.arrayContaining(expectedRecords.map((values) => expect.objectContaining(values))),
      );
    }
  });

  test.each([
    ['contact', 'organizationId', 'organization', { name: 'Northwind Tools' }],
    ['history', 'opportunityId', 'opportunity', { name: 'Refit' }],
    ['task', 'caseId', 'case', { subject: 'Spindle noise' }],
    ['case', 'assetId', 'asset', { name: 'Lathe' }],
    ['asset', 'contactId', 'contact', { firstName: 'Søren' }],
    ['note', 'folderId', 'noteFolder', { name: 'Machines', parentId: expect.any(String) }],
  ])('links %s.%s', async (entityType, fieldName, linkedType, expected) => {
    const database = await openSource();
    const [record] = await listRecords(database, entityType);

    expect(await database.getStoredRecord(linkedType, record[fieldName])).toMatchObject(expected);
  });

  test.each([
    ['contact', 'soren weiss', [{ firstName: 'Søren' }]],
    ['contact', '5550102', [{ firstName: 'Søren' }]],
    ['note', 'headstock', [{ title: 'Oiling' }]],
    ['contact', 'dana', []],
  ])('searches %s records for %j', async (entityType, searchText, expected) => {
    const { store, databaseId } = await openSource();

    const records = await searchRecords(store, { entityType, databaseId, searchText, limit: 10 });

    expect(records).toMatchObject(expected);
  });

  test('filters by a custom value', async () => {
    const { store, databaseId } = await openSource();
    const selector = { 'custom.region': 'North' };

    expect(await countRecords(store, { entityType: 'contact', databaseId, selector })).toBe(1);
  });

  test('yields the Dashboard totals', async () => {
    const { store, databaseId } = await openSource();

    expect(await getPipelineTotals(store, databaseId)).toMatchObject([
      { stage: 'proposal', currency: 'USD', count: 1, amount: '1000.1', weightedAmount: '600.06' },
      { stage: 'won', currency: 'JPY', count: 1, amount: '50000' },
    ]);
    expect(await getOpenCaseCounts(store, databaseId)).toEqual({
      urgent: 1,
      high: 0,
      normal: 0,
      low: 0,
    });
    expect(await getDueTaskCounts(store, databaseId, '2027-01-12')).toEqual({
      overdueCount: 0,
      todayCount: 1,
    });
  });
});

describe.each(STORED_SOURCES)('%s', (_name, openSource) => {
  test('yields the database', async () => {
    const { store } = await openSource();

    expect(await findDatabases(store)).toMatchObject([
      { id: DATABASE_ID, name: 'Sales', color: 'teal' },
    ]);
  });

  test('yields a deleted contact that can be restored', async () => {
    const database = await openSource();
    const [batch] = await findRecordBatches(database.store, DATABASE_ID, 10);

    await restoreBatch(database.store, batch);

    expect(await listRecords(database, 'contact')).toContainEqual(
      expect.objectContaining({ firstName: 'Dana' }),
    );
  });

  test('yields the tombstone', async () => {
    const { store } = await openSource();

    expect(await isPurged(store, 'contact', PURGED_CONTACT_ID)).toBe(true);
  });

  test('leaves nothing unsent or unreadable', async () => {
    const { store } = await openSource();

    expect(await getSyncSummary(store)).toMatchObject({
      unsentCount: 0,
      unreadableCount: 0,
      hasCompletedDownload: true,
    });
  });
});

test('the opened SQLite file has the tables, indexes and triggers of a new file', async () => {
  const listSchema = (store) =>
    store.sql.query(sql`SELECT type, name FROM sqlite_schema ORDER BY name`);
  const expectedSchema = await listSchema(await openTestStore());

  const { store } = await openStoredFile();

  expect(await listSchema(store)).toEqual(expectedSchema);
});
