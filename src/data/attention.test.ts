import { firstValueFrom } from 'rxjs';
import { openTestDatabase } from '../../test/support/testStore';
import { buildCreateChange } from '../domain/changes';
import { ATTENTION_QUERIES, MAX_ATTENTION_COUNT, observeAttentionCounts } from './attention';
import { commitChanges } from './commitChanges';

const TODAY = '2027-01-12';
const DELETION = { deletedAt: '2027-01-12T08:00:00.000Z' };

function getCounts({ store, databaseId }, today = TODAY, dismissedWarranties = []) {
  const reasons = Object.keys(ATTENTION_QUERIES);
  return firstValueFrom(
    observeAttentionCounts(store, databaseId, today, reasons, dismissedWarranties),
  );
}

async function getReasons(database, today = TODAY) {
  return (await getCounts(database, today)).map(({ reason }) => reason);
}

/** Adds a contact with a 7-day interval, and one entry for each `[type, local time]`. */
async function addWeeklyContact({ createRecord }, entries) {
  const contact = await createRecord('contact', { firstName: 'Maya', followUpIntervalDays: 7 });
  const records = [];
  for (const [type, time] of entries) {
    const occurredAt = new Date(time).toISOString();
    records.push(
      await createRecord('history', { contactId: contact.id, subject: 'Entry', type, occurredAt }),
    );
  }
  return records;
}

describe('keep in touch', () => {
  const OLD_CALL = ['call', '2026-12-01T12:00'];

  test.each([
    ['a call late on the day 7 days ago', [['call', '2027-01-05T23:30']], ['keepInTouch']],
    ['a call early on the day 6 days ago', [['call', '2027-01-06T00:30']], []],
    ['a recent email', [OLD_CALL, ['email', '2027-01-11T12:00']], []],
    ['a recent meeting', [OLD_CALL, ['meeting', '2027-01-11T12:00']], []],
    ['a recent note', [OLD_CALL, ['note', '2027-01-11T12:00']], ['keepInTouch']],
    ['a future meeting', [OLD_CALL, ['meeting', '2027-01-20T12:00']], ['keepInTouch']],
  ])('after %s', async (_description, entries, expectedReasons) => {
    const database = await openTestDatabase();
    await addWeeklyContact(database, entries);

    expect(await getReasons(database)).toEqual(expectedReasons);
  });

  test('a deleted call does not count', async () => {
    const database = await openTestDatabase();
    const [, call] = await addWeeklyContact(database, [OLD_CALL, ['call', '2027-01-11T12:00']]);

    await database.updateRecord('history', call.id, DELETION);

    expect(await getReasons(database)).toEqual(['keepInTouch']);
  });

  test.each([
    ['2027-01-18', []],
    ['2027-01-19', ['keepInTouch']],
  ])('without history it counts from creation (%s)', async (today, expectedReasons) => {
    const database = await openTestDatabase();
    await addWeeklyContact(database, []);

    expect(await getReasons(database, today)).toEqual(expectedReasons);
  });
});

describe('opportunities', () => {
  test.each([
    [{ closeDate: '2027-01-11' }, ['pastCloseDate']],
    [{ closeDate: TODAY }, ['noNextStep']],
    [{ closeDate: null }, ['noNextStep']],
    [{ closeDate: '2027-01-11', stage: 'won' }, []],
    [{ stage: 'lost' }, []],
  ])('%j gives %j', async (values, expectedReasons) => {
    const database = await openTestDatabase();
    await database.createRecord('opportunity', { name: 'Refit', currency: 'USD', ...values });

    expect(await getReasons(database)).toEqual(expectedReasons);
  });

  test.each([
    [{ status: 'open' }, []],
    [{ status: 'done' }, ['noNextStep']],
    [DELETION, ['noNextStep']],
  ])('a task with %j gives %j', async (edit, expectedReasons) => {
    const database = await openTestDatabase();
    const { id } = await database.createRecord('opportunity', { name: 'Refit', currency: 'USD' });
    const task = await database.createRecord('task', { title: 'Quote', opportunityId: id });

    await database.updateRecord('task', task.id, edit);

    expect(await getReasons(database)).toEqual(expectedReasons);
  });
});

test.each([
  [{ warrantyEndDate: '2027-01-11' }, []],
  [{ warrantyEndDate: TODAY }, ['warrantyEnding']],
  [{ warrantyEndDate: '2027-02-11' }, ['warrantyEnding']],
  [{ warrantyEndDate: '2027-02-12' }, []],
  [{ warrantyEndDate: TODAY, status: 'retired' }, []],
])('an asset with %j gives %j', async (values, expectedReasons) => {
  const database = await openTestDatabase();
  await database.createRecord('asset', { name: 'Saw', ...values });

  expect(await getReasons(database)).toEqual(expectedReasons);
});

test.each([
  ['its end date', '2027-01-29', []],
  ['an earlier end date', '2027-01-15', [{ reason: 'warrantyEnding', count: 1 }]],
])('an asset that was dismissed with %s', async (_description, endDate, expectedCounts) => {
  const database = await openTestDatabase();
  const asset = await database.createRecord('asset', {
    name: 'Saw',
    warrantyEndDate: '2027-01-29',
  });

  const counts = await getCounts(database, TODAY, [{ assetId: asset.id, endDate }]);

  expect(counts).toEqual(expectedCounts);
});

test('counting stops after the maximum', async () => {
  const database = await openTestDatabase();
  const { store, databaseId } = database;
  const values = { name: 'Saw', warrantyEndDate: TODAY };
  await commitChanges(
    store,
    Array.from({ length: 150 }, () =>
      buildCreateChange('asset', { id: store.createId(), databaseId }, values),
    ),
  );

  expect(await getCounts(database)).toEqual([
    { reason: 'warrantyEnding', count: MAX_ATTENTION_COUNT + 1 },
  ]);
});
