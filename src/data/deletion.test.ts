import { firstValueFrom } from 'rxjs';
import { openTestDatabase } from '../../test/support/testStore';
import { RECORD_TYPES } from '../domain/entityTypes';
import { undoCommit } from './commitChanges';
import { deleteRecords } from './deletion';
import { observeRecord } from './liveQueries';
import { countRecords } from './readRecords';

async function createCustomer() {
  const database = await openTestDatabase();
  const { id: organizationId } = await database.createRecord('organization', { name: 'Northwind' });
  const { id: contactId } = await database.createRecord('contact', {
    firstName: 'Maya',
    organizationId,
  });
  await database.createRecord('history', { subject: 'Call', contactId });
  await database.createRecord('task', { title: 'Quote', contactId, organizationId });
  await database.createRecord('opportunity', { name: 'Refit', currency: 'USD', organizationId });
  await database.createRecord('case', { subject: 'Leak', organizationId });
  await database.createRecord('asset', { name: 'Lathe', organizationId });
  return { ...database, organizationId, contactId };
}

async function getRemainingTypes({ store, databaseId }) {
  const counts = await Promise.all(
    RECORD_TYPES.map((entityType) => countRecords(store, { entityType, databaseId })),
  );
  return RECORD_TYPES.filter((_, index) => counts[index] > 0);
}

function deleteOrganization({ store, databaseId, organizationId }, includeRelated) {
  return deleteRecords(store, {
    entityType: 'organization',
    databaseId,
    ids: [organizationId],
    includeRelated,
  });
}

test('deleting a contact also deletes its history', async () => {
  const customer = await createCustomer();

  await deleteRecords(customer.store, {
    entityType: 'contact',
    databaseId: customer.databaseId,
    ids: [customer.contactId],
  });

  expect(await getRemainingTypes(customer)).toEqual([
    'organization',
    'task',
    'opportunity',
    'case',
    'asset',
  ]);
});

test("deleting an organization with related records includes its contacts' history", async () => {
  const customer = await createCustomer();

  await deleteOrganization(customer, true);

  expect(await getRemainingTypes(customer)).toEqual([]);
});

test('Undo restores the whole cascade', async () => {
  const customer = await createCustomer();
  const commit = await deleteOrganization(customer, true);

  await undoCommit(customer.store, commit);

  expect(await getRemainingTypes(customer)).toEqual(RECORD_TYPES);
});

test('a link to a deleted organization reads as empty', async () => {
  const customer = await createCustomer();

  await deleteOrganization(customer, false);

  const contact = await firstValueFrom(
    observeRecord(customer.store, {
      entityType: 'contact',
      databaseId: customer.databaseId,
      id: customer.contactId,
    }),
  );
  expect(contact.links).toEqual({});
});
