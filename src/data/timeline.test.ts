import range from 'lodash/range';
import { openTestDatabase } from '../../test/support/testStore';
import { buildCreateChange } from '../domain/changes';
import { commitChanges } from './commitChanges';
import { countRecords, findRecords } from './readRecords';
import { buildTimelineCondition } from './timeline';

/** Logs `entryCount` calls with a contact, of which every second one has no organization. */
async function createTimeline(entryCount) {
  const { store, databaseId, createRecord } = await openTestDatabase();
  const organization = await createRecord('organization', { name: 'Northwind' });
  const formerEmployer = await createRecord('organization', { name: 'Contoso' });
  const contact = await createRecord('contact', {
    firstName: 'Maya',
    organizationId: organization.id,
  });
  const buildEntry = (subject, minute, organizationId) =>
    buildCreateChange(
      'history',
      { id: store.createId(), databaseId },
      {
        subject,
        occurredAt: new Date(Date.UTC(2026, 0, 1, 0, minute)).toISOString(),
        contactId: contact.id,
        organizationId,
      },
    );
  await commitChanges(store, [
    ...range(entryCount).map((index) =>
      buildEntry(`Call ${index}`, -index, index % 2 === 0 ? organization.id : null),
    ),
    buildEntry('Call at Contoso', 1, formerEmployer.id),
  ]);
  const conditions = [buildTimelineCondition(databaseId, organization.id)];
  return { store, filter: { entityType: 'history', databaseId, conditions } };
}

describe.each([4, 600])('a timeline of %i entries', (entryCount) => {
  test('starts with the newest, and omits an entry logged at a former employer', async () => {
    const { store, filter } = await createTimeline(entryCount);

    const entries = await findRecords(store, { ...filter, limit: 3 });

    expect(entries.map((entry) => entry.subject)).toEqual(['Call 0', 'Call 1', 'Call 2']);
  });

  test('counts each entry once', async () => {
    const { store, filter } = await createTimeline(entryCount);

    expect(await countRecords(store, filter)).toBe(entryCount);
  });
});
