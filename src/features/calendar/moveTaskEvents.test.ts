import { createFakeCalendar } from '../../../test/fakes/calendar';
import { createMemoryKeyValueStore } from '../../../test/fakes/system';
import { openTestDatabase } from '../../../test/support/testStore';
import { moveTaskEvents } from './moveTaskEvents';
import { buildTaskUrl } from './taskEvents';

const START = '2027-01-15T18:00:00.000Z';
const NEW_START = '2027-01-20T22:00:00.000Z';

/** Arranges a task with a 90-minute event, whose id on this device is not the task's hint. */
async function arrangeScheduledTask(eventValues = {}) {
  const database = await openTestDatabase();
  const calendar = createFakeCalendar(database.store.createId);
  calendar.state.permission = 'granted';
  const task = await database.createRecord('task', {
    title: 'Demo',
    dueAt: START,
    calendarEventId: 'hint',
  });
  const event = calendar.addEvent({
    title: 'Demo',
    start: START,
    end: '2027-01-15T19:30:00.000Z',
    url: buildTaskUrl(task),
    ...eventValues,
  });
  const services = { calendar, keyValueStore: createMemoryKeyValueStore() };
  const moveEvents = () => moveTaskEvents(database.store, services);
  await moveEvents();

  async function editTask(edit) {
    await database.updateRecord('task', task.id, edit);
    return moveEvents();
  }
  return { calendar, event, moveEvents, editTask };
}

test('an event that links to the task moves and keeps its length', async () => {
  const { event, editTask } = await arrangeScheduledTask();

  await editTask({ dueAt: NEW_START });

  expect(event).toMatchObject({ start: NEW_START, end: '2027-01-20T23:30:00.000Z' });
});

test('removing the task’s time makes the event all-day', async () => {
  const { event, editTask } = await arrangeScheduledTask();

  await editTask({ dueAt: '2027-01-21' });

  expect(event).toMatchObject({ start: '2027-01-21', end: '2027-01-21' });
});

test('an edit to another field keeps a move that the user made in the calendar', async () => {
  const { event, editTask } = await arrangeScheduledTask();
  event.start = '2027-01-15T19:00:00.000Z';

  await editTask({ title: 'Product demo' });

  expect(event.start).toBe('2027-01-15T19:00:00.000Z');
});

test('an event that the user moved by months is still found', async () => {
  const { event, editTask } = await arrangeScheduledTask({
    start: '2027-06-01',
    end: '2027-06-01',
  });

  await editTask({ dueAt: NEW_START });

  expect(event.start).toBe(NEW_START);
});

test('an event that has lost its URL is found by its id', async () => {
  const { event, editTask } = await arrangeScheduledTask({ id: 'hint', url: null });

  await editTask({ dueAt: NEW_START });

  expect(event.start).toBe(NEW_START);
});

test('an event with the hinted id that links to another task stays', async () => {
  const { event, editTask } = await arrangeScheduledTask({ id: 'hint', url: 'solocrm://task/a/b' });

  await editTask({ dueAt: NEW_START });

  expect(event.start).toBe(START);
});

test('a move waits until permission returns', async () => {
  const { calendar, event, editTask, moveEvents } = await arrangeScheduledTask();
  calendar.state.permission = 'denied';
  await editTask({ dueAt: NEW_START });

  calendar.state.permission = 'granted';
  await moveEvents();

  expect(event.start).toBe(NEW_START);
});

test('a date that is cleared and set again moves the event', async () => {
  const { event, editTask } = await arrangeScheduledTask();

  await editTask({ dueAt: null });
  await editTask({ dueAt: NEW_START });

  expect(event.start).toBe(NEW_START);
});

test('a read-only event is reported once', async () => {
  const { editTask, moveEvents } = await arrangeScheduledTask({ calendarId: 'holidays' });

  expect(await editTask({ dueAt: NEW_START })).toEqual(['readOnly']);
  expect(await moveEvents()).toEqual([]);
});

test('a deleted event is not created again', async () => {
  const { calendar, editTask } = await arrangeScheduledTask();
  calendar.state.events = [];

  await editTask({ dueAt: NEW_START });

  expect(calendar.state.events).toEqual([]);
});
