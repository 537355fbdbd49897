import omit from 'lodash/omit';
import { addDatabase, openTestDatabase } from '../../test/support/testStore';
import { RECORD_TYPES } from '../domain/entityTypes';
import { deleteCustomField } from './customFieldCommands';
import { deleteRecords } from './deletion';
import { findDatabaseBatches, findRecordBatches, restoreBatch } from './deletionBatches';
import { attachLinks } from './links';
import { purgeLocally, RETENTION_MILLISECONDS } from './purge';
import { findRecords } from './readRecords';

async function createCustomer() {
  const database = await openTestDatabase();
  const { createRecord } = database;
  const { id: organizationId } = await createRecord('organization', { name: 'Northwind' });
  const { id: contactId } = await createRecord('contact', { firstName: 'Maya', organizationId });
  const customer = { organizationId, contactId };
  const { id: assetId } = await createRecord('asset', { name: 'Lathe', ...customer });
  const { id: caseId } = await createRecord('case', { subject: 'Leak', assetId, ...customer });
  const { id: opportunityId } = await createRecord('opportunity', {
    name: 'Refit',
    currency: 'USD',
    ...customer,
  });
  await createRecord('history', { subject: 'Call', contactId, caseId, opportunityId });
  await createRecord('task', { title: 'Quote', caseId, opportunityId, ...customer });
  return { ...database, ...customer };
}

function deleteRecord({ store, databaseId }, entityType, id, includeRelated = false) {
  return deleteRecords(store, { entityType, databaseId, ids: [id], includeRelated });
}

function findBatches({ store, databaseId }, limit = 10) {
  return findRecordBatches(store, databaseId, limit);
}

/** Returns each undeleted record's values with the ids of the links that resolve. */
async function readRecordGraph({ store, databaseId }) {
  const graph = [];
  for (const entityType of RECORD_TYPES) {
    const records = await findRecords(store, { entityType, databaseId, limit: 10 });
    for (const record of await attachLinks(store, entityType, records)) {
      const linkedIds = Object.values(record.links).map(({ id }) => id);
      graph.push({
        ...omit(record, 'updatedAt', 'fieldTimestamps', '_rev', '_meta', 'links'),
        linkedIds,
      });
    }
  }
  return graph;
}

test.each([
  ['with its related records', true],
  ['alone', false],
])(
  'restoring an organization that was deleted %s returns every record and link',
  async (_scope, includeRelated) => {
    const customer = await createCustomer();
    const expectedGraph = await readRecordGraph(customer);
    await deleteRecord(customer, 'organization', customer.organizationId, includeRelated);
    const [batch] = await findBatches(customer);

    await restoreBatch(customer.store, batch);

    expect(await readRecordGraph(customer)).toEqual(expectedGraph);
  },
);

test('a cascade is one batch, named after its organization', async () => {
  const customer = await createCustomer();

  await deleteRecord(customer, 'organization', customer.organizationId, true);

  expect(await findBatches(customer)).toMatchObject([
    {
      subject: { title: 'Northwind' },
      otherCounts: RECORD_TYPES.slice(1).map((entityType) => ({ entityType, count: 1 })),
    },
  ]);
});

test('a restore leaves another batch of the same instant deleted', async () => {
  const customer = await createCustomer();
  await deleteRecord(customer, 'contact', customer.contactId);
  await deleteRecord(customer, 'organization', customer.organizationId, true);
  const batches = await findBatches(customer);

  await restoreBatch(
    customer.store,
    batches.find(({ subject }) => subject.title === 'Northwind'),
  );

  expect(await findBatches(customer)).toMatchObject([{ subject: { title: 'Maya' } }]);
});

test('a folder batch is named after its outermost folder', async () => {
  const database = await openTestDatabase();
  const inner = await database.createRecord('noteFolder', { name: 'Inner' });
  const outer = await database.createRecord('noteFolder', { name: 'Outer' });
  await database.updateRecord('noteFolder', inner.id, { parentId: outer.id });

  await deleteRecord(database, 'noteFolder', outer.id);

  expect(await findBatches(database)).toMatchObject([{ subject: { title: 'Outer' } }]);
});

test('the limit keeps the latest batches across entity types', async () => {
  const database = await openTestDatabase();
  for (const [entityType, title] of [
    ['task', 'First'],
    ['note', 'Second'],
    ['task', 'Third'],
  ]) {
    database.clock.advance(1000);
    await deleteRecord(
      database,
      entityType,
      (await database.createRecord(entityType, { title })).id,
    );
  }

  const batches = await findBatches(database, 2);

  expect(batches.map(({ subject }) => subject.title)).toEqual(['Third', 'Second']);
});

test('the batches of another database are not listed', async () => {
  const customer = await createCustomer();
  await deleteRecord(customer, 'contact', customer.contactId);

  expect(await findBatches(await addDatabase(customer.store, 'Support'))).toEqual([]);
});

test('a deleted custom field is not listed', async () => {
  const database = await openTestDatabase();
  const customField = await database.createRecord('customField', {
    entityType: 'contact',
    key: 'region',
    label: 'Region',
  });

  await deleteCustomField(database.store, customField);

  expect(await findBatches(database)).toEqual([]);
});

test('a purged batch is not listed', async () => {
  const customer = await createCustomer();
  await deleteRecord(customer, 'contact', customer.contactId);
  customer.clock.advance(RETENTION_MILLISECONDS);

  await purgeLocally(customer.store);

  expect(await findBatches(customer)).toEqual([]);
});

test('a deleted database counts only the records that its restore brings back', async () => {
  const database = await openTestDatabase();
  await database.createRecord('task', { title: 'Kept' });
  await deleteRecord(
    database,
    'task',
    (await database.createRecord('task', { title: 'Deleted earlier' })).id,
  );

  await deleteRecord(database, 'database', database.databaseId);

  expect(await findDatabaseBatches(database.store)).toMatchObject([
    { subject: { title: 'Sales' }, otherCounts: [{ entityType: 'task', count: 1 }] },
  ]);
});
