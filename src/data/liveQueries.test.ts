import { filter, firstValueFrom, shareReplay } from 'rxjs';
import { openTestDatabase } from '../../test/support/testStore';
import { observeLinkedRecords } from './liveQueries';

async function openContactList() {
  const database = await openTestDatabase();
  const { id: organizationId } = await database.createRecord('organization', { name: 'Northwind' });
  await database.createRecord('contact', { lastName: 'Adams', organizationId });
  await database.createRecord('contact', { lastName: 'Baker', organizationId });
  const query = { entityType: 'contact', databaseId: database.databaseId, limit: 10 };
  const pages = observeLinkedRecords(database.store, query).pipe(shareReplay(1));
  const waitForPage = (predicate) => firstValueFrom(pages.pipe(filter(predicate)));
  return { ...database, organizationId, waitForPage, firstPage: await firstValueFrom(pages) };
}

test('a list shows each of several saves', async () => {
  const { firstPage, updateRecord, waitForPage } = await openContactList();

  for (const title of ['Buyer', 'Owner', 'Chair']) {
    await updateRecord('contact', firstPage[0].id, { title });

    expect(await waitForPage(([contact]) => contact.title === title)).toHaveLength(2);
  }
});

test('a save keeps the identity of the other records of a list', async () => {
  const { firstPage, updateRecord, waitForPage } = await openContactList();

  await updateRecord('contact', firstPage[0].id, { title: 'Buyer' });

  const page = await waitForPage(([contact]) => contact.title === 'Buyer');
  expect(page[1]).toBe(firstPage[1]);
});

test('a list shows the new name of a linked record', async () => {
  const { organizationId, updateRecord, waitForPage } = await openContactList();

  await updateRecord('organization', organizationId, { name: 'Halden' });

  const page = await waitForPage(([contact]) => contact.links.organization.name !== 'Northwind');
  expect(page.map(({ links }) => links.organization.name)).toEqual(['Halden', 'Halden']);
});

test('a list shows the new target of a changed link', async () => {
  const { createRecord, firstPage, updateRecord, waitForPage } = await openContactList();
  const { id: organizationId } = await createRecord('organization', { name: 'Halden' });

  await updateRecord('contact', firstPage[0].id, { organizationId });

  const page = await waitForPage(([contact]) => contact.organizationId === organizationId);
  expect(page.map(({ links }) => links.organization.name)).toEqual(['Halden', 'Northwind']);
});
