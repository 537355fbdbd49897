import { createFakeNotifications } from '../../../test/fakes/notifications';
import { addDatabase, openTestDatabase } from '../../../test/support/testStore';
import { STORED_REMINDER_SETTINGS } from '../../data/reminderSettings';
import { createFormatter } from '../../ui/format/formatter';
import { MAX_REMINDER_COUNT, planReminders } from './planReminders';
import { scheduleReminders } from './scheduleReminders';

const SUMMARY_ONLY = { hasTaskReminders: false, hasMorningSummary: true };

/** Returns the instant of a local time in January 2027. The clock reads the 12th, 09:41. */
const getInstant = (day: number, hour: number) => new Date(2027, 0, day, hour).toISOString();

function getPlan({ store }, settings = {}) {
  return planReminders(
    store,
    { ...STORED_REMINDER_SETTINGS.defaultValue, ...settings },
    createFormatter('en-US', '2027-01-12'),
  );
}

const getTitles = async (database) => (await getPlan(database)).map(({ title }) => title);

test('a timed task has a reminder that names its contact and links to it', async () => {
  const database = await openTestDatabase();
  const contact = await database.createRecord('contact', { firstName: 'Maya' });
  const dueAt = getInstant(15, 14);
  const task = await database.createRecord('task', { title: 'Call', dueAt, contactId: contact.id });

  expect(await getPlan(database)).toEqual([
    {
      title: 'Call',
      body: 'Maya',
      date: new Date(dueAt),
      url: `solocrm://task/${database.databaseId}/${task.id}`,
    },
  ]);
});

test.each([
  { dueAt: '2027-01-15' },
  { dueAt: null },
  { dueAt: '2027-01-12T17:41:00.000Z' },
  { dueAt: '2027-01-15T22:00:00.000Z', status: 'done' },
])('a task with %j has no reminder', async (values) => {
  const database = await openTestDatabase();
  await database.createRecord('task', { title: 'Call', ...values });

  expect(await getPlan(database)).toEqual([]);
});

test('the plan holds the nearest reminders of all databases', async () => {
  const sales = await openTestDatabase();
  const support = await addDatabase(sales.store, 'Support');
  for (let hour = 69; hour >= 0; hour -= 1) {
    const { createRecord } = hour % 2 === 0 ? sales : support;
    await createRecord('task', { title: String(hour), dueAt: getInstant(13, hour) });
  }

  expect(await getTitles(sales)).toEqual(
    Array.from({ length: MAX_REMINDER_COUNT }, (_value, hour) => String(hour)),
  );
});

test('a deleted database has no reminders', async () => {
  const database = await openTestDatabase();
  await database.createRecord('task', { title: 'Call', dueAt: getInstant(15, 14) });

  await database.updateRecord('database', database.databaseId, { deletedAt: getInstant(12, 9) });

  expect(await getPlan(database)).toEqual([]);
});

test('summaries start on the first day with a due task', async () => {
  const database = await openTestDatabase();
  await database.createRecord('task', { title: 'Send quote', dueAt: '2027-01-18' });

  expect(await getPlan(database, SUMMARY_ONLY)).toEqual(
    [18, 19].map((day) => ({
      title: '1 task for today',
      body: 'Send quote',
      date: new Date(2027, 0, day, 8),
      url: null,
    })),
  );
});

test('a summary has one line per database, with overdue tasks first', async () => {
  const sales = await openTestDatabase();
  const support = await addDatabase(sales.store, 'Support');
  for (const day of [13, 12, 11, 10])
    await sales.createRecord('task', { title: `Task ${day}`, dueAt: `2027-01-${day}` });
  await support.createRecord('task', { title: 'Repair', dueAt: getInstant(13, 15) });

  expect((await getPlan(sales, SUMMARY_ONLY))[0]).toMatchObject({
    title: '5 tasks for today',
    body: 'Sales: Task 10, Task 11, Task 12 and 1 more\nSupport: Repair',
  });
});

describe('scheduleReminders', () => {
  const clock = { getNow: () => new Date(2027, 0, 12) };
  const buildReminder = (day) => ({
    title: 'A',
    body: '',
    date: new Date(2027, 0, day),
    url: null,
  });

  test('leaves an unchanged reminder as it is', async () => {
    const notifications = createFakeNotifications(clock);
    await scheduleReminders(notifications, [buildReminder(13)]);
    const [pending] = notifications.getPending();

    await scheduleReminders(notifications, [buildReminder(13)]);

    expect(notifications.getPending()[0]).toBe(pending);
  });

  test('schedules the others when one date has passed', async () => {
    const notifications = createFakeNotifications(clock);

    await scheduleReminders(notifications, [buildReminder(11), buildReminder(13)]);

    expect(notifications.getPending()).toMatchObject([buildReminder(13)]);
  });
});
