import { millisecondsInDay } from 'date-fns/constants';
import { openTestDatabase } from '../../test/support/testStore';
import { mergeRecords } from '../sync/mergeRecords';
import { undoCommit } from './commitChanges';
import { purgeLocally } from './purge';
import { findRecords } from './readRecords';
import { completeTasks, reopenTask, snoozeTasks } from './taskCommands';
import { restoreRetractedSuccessors } from './taskSuccessors';
import { runTransaction } from './transaction';

const WEEKLY = { frequency: 'weekly', anchorDate: '2027-01-12' };

/** Opens a device that holds one weekly task. Each call gives the same ids, as after a sync. */
async function openDevice(values = {}) {
  let idCount = 0;
  const database = await openTestDatabase({ createId: () => `id-${(idCount += 1)}` });
  const { store, databaseId, clock } = database;
  const task = await database.createRecord('task', {
    title: 'Send report',
    dueAt: '2027-01-12',
    recurrence: WEEKLY,
    ...values,
  });
  const query = { entityType: 'task', databaseId, selector: { status: 'open' }, limit: 10 };
  return {
    ...database,
    task,
    findOpenTasks: () => findRecords(store, query),
    completeTask() {
      clock.advance(1000);
      return completeTasks(store, databaseId, [task.id]);
    },
    async receiveTasks(remoteTasks) {
      for (const remote of remoteTasks) {
        const previous = await database.getStoredRecord('task', remote.id);
        const record = mergeRecords('task', previous, remote);
        await runTransaction(store, (transaction) =>
          transaction.writeRecords('task', [{ record, previous }]),
        );
      }
      await restoreRetractedSuccessors(store, databaseId);
    },
  };
}

/** Completes the task on a device, applies `editSuccessor`, and returns both stored tasks. */
async function completeOnOtherDevice(editSuccessor) {
  const device = await openDevice();
  const commit = await device.completeTask();
  const [successor] = await device.findOpenTasks();
  device.clock.advance(1000);
  await editSuccessor({ ...device, commit, successor });
  return [
    await device.getStoredRecord('task', device.task.id),
    await device.getStoredRecord('task', successor.id),
  ];
}

async function completeOneMinuteLater() {
  const device = await openDevice();
  device.clock.advance(60_000);
  await device.completeTask();
  return device;
}

test('a task that does not repeat has no successor', async () => {
  const device = await openDevice({ recurrence: null });

  await device.completeTask();

  expect(await device.findOpenTasks()).toEqual([]);
});

test('a successor inherits the values but not the calendar event', async () => {
  const values = { priority: 'high', tags: ['Admin'], custom: { hours: 2 }, contactId: 'maya' };
  const device = await openDevice({ ...values, calendarEventId: 'event' });

  await device.completeTask();

  expect(await device.findOpenTasks()).toMatchObject([
    { ...values, dueAt: '2027-01-19', recurrence: WEEKLY, calendarEventId: null },
  ]);
});

test('completing a done task changes nothing', async () => {
  const device = await openDevice();
  await device.completeTask();

  expect(await device.completeTask()).toEqual({ undoChanges: [] });
});

test('Undo reopens the task and removes its successor', async () => {
  const device = await openDevice();

  await undoCommit(device.store, await device.completeTask());

  expect(await device.findOpenTasks()).toMatchObject([{ id: device.task.id }]);
});

test('completing again after Undo continues the series with the latest values', async () => {
  const device = await openDevice();
  await undoCommit(device.store, await device.completeTask());
  await device.updateRecord('task', device.task.id, { title: 'Send summary' });

  await device.completeTask();

  expect(await device.findOpenTasks()).toMatchObject([
    { title: 'Send summary', dueAt: '2027-01-19' },
  ]);
});

test('completing again after Undo keeps an edit to the successor', async () => {
  const device = await openDevice();
  const commit = await device.completeTask();
  const [successor] = await device.findOpenTasks();
  await device.updateRecord('task', successor.id, { title: 'Edited' });
  await undoCommit(device.store, commit);

  await device.completeTask();

  expect(await device.findOpenTasks()).toMatchObject([{ id: successor.id, title: 'Edited' }]);
});

test('completing again after the successor was purged continues the series', async () => {
  const device = await openDevice();
  await undoCommit(device.store, await device.completeTask());
  device.clock.advance(31 * millisecondsInDay);
  await purgeLocally(device.store);

  await device.completeTask();

  expect(await device.findOpenTasks()).toMatchObject([{ dueAt: '2027-02-16' }]);
});

test('a later completion on a second device keeps the one, edited successor', async () => {
  const remoteTasks = await completeOnOtherDevice(({ updateRecord, successor }) =>
    updateRecord('task', successor.id, { title: 'Edited' }),
  );
  const device = await completeOneMinuteLater();

  await device.receiveTasks(remoteTasks);

  expect(await device.findOpenTasks()).toMatchObject([{ title: 'Edited', dueAt: '2027-01-19' }]);
});

test('a completion that follows an unseen Undo on another device continues the series', async () => {
  const remoteTasks = await completeOnOtherDevice(({ store, commit }) => undoCommit(store, commit));
  const device = await completeOneMinuteLater();

  await device.receiveTasks(remoteTasks);

  expect(await device.findOpenTasks()).toMatchObject([{ dueAt: '2027-01-19' }]);
});

test('an Undo whose successor arrives before its predecessor leaves one open task', async () => {
  const remoteTasks = await completeOnOtherDevice(({ store, commit }) => undoCommit(store, commit));
  const device = await openDevice();
  await device.completeTask();

  for (const remoteTask of remoteTasks.reverse()) await device.receiveTasks([remoteTask]);

  expect(await device.findOpenTasks()).toMatchObject([{ id: device.task.id }]);
});

test('a successor that the user deleted on another device stays deleted', async () => {
  const remoteTasks = await completeOnOtherDevice(({ updateRecord, successor, clock }) =>
    updateRecord('task', successor.id, {
      deletedAt: clock.getNow().toISOString(),
      deletionBatchId: 'batch',
    }),
  );
  const device = await completeOneMinuteLater();

  await device.receiveTasks(remoteTasks);

  expect(await device.findOpenTasks()).toEqual([]);
});

test('reopening removes an unedited successor', async () => {
  const device = await openDevice();
  await device.completeTask();

  await reopenTask(device.store, device.task.id);

  expect(await device.findOpenTasks()).toMatchObject([{ id: device.task.id }]);
});

test('reopening keeps an edited successor', async () => {
  const device = await openDevice();
  await device.completeTask();
  const [successor] = await device.findOpenTasks();
  await device.updateRecord('task', successor.id, { notes: 'Add the chart' });

  await reopenTask(device.store, device.task.id);

  expect(await device.findOpenTasks()).toHaveLength(2);
});

test('snoozing keeps the time of day and the anchor', async () => {
  const device = await openDevice({ dueAt: '2027-01-12T22:00:00.000Z' });

  await snoozeTasks(device.store, device.databaseId, [device.task.id], '2027-01-14');

  expect(await device.findOpenTasks()).toMatchObject([
    { dueAt: '2027-01-14T22:00:00.000Z', recurrence: WEEKLY },
  ]);
});
