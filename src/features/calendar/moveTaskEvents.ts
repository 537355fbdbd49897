import isEqual from 'lodash/isEqual';
import { z } from 'zod';
import { findDatabases } from '../../data/databases';
import { findRecords } from '../../data/readRecords';
import type { Store } from '../../data/store';
import { getStoredValue, setStoredValue, type StoredValue } from '../../data/storedValue';
import { moveSpan } from '../../domain/eventSpan';
import type { RecordOf } from '../../domain/records';
import type { CalendarService } from '../../services/calendar';
import type { KeyValueStore } from '../../services/keyValueStore';
import { getCalendarAccess } from './calendarQueries';
import { findTaskEvent, isEventWritable } from './taskEvents';

const MAX_TASK_COUNT_PER_DATABASE = 2000;

/**
 * By task id, the `dueAt` that this device last applied to the task's event. Comparing with it,
 * instead of with the event, keeps a move that the user made in the Calendar app.
 */
const STORED_APPLIED_DUE_TIMES: StoredValue<Record<string, string>> = {
  key: 'appliedEventDueTimes',
  schema: z.record(z.string(), z.string()),
  defaultValue: {},
};

/** `deferred` is tried again later. `unneeded` means that the event is gone or already there. */
export type MoveResult = 'moved' | 'unneeded' | 'readOnly' | 'deferred';

async function findScheduledTasks(store: Store): Promise<RecordOf<'task'>[]> {
  const taskLists = (await findDatabases(store)).map(({ id }) =>
    findRecords(store, {
      entityType: 'task',
      databaseId: id,
      selector: { status: 'open', calendarEventId: { $ne: null } },
      limit: MAX_TASK_COUNT_PER_DATABASE,
    }),
  );
  return (await Promise.all(taskLists)).flat();
}

async function moveEvent(
  calendar: CalendarService,
  task: RecordOf<'task'>,
  previousStart: string,
  start: string,
): Promise<MoveResult> {
  try {
    const { permission, calendars } = await getCalendarAccess(calendar);
    if (permission !== 'granted') return 'deferred';
    const event = await findTaskEvent(calendar, calendars, task, previousStart);
    if (!event || event.start === start) return 'unneeded';
    if (!isEventWritable(event, calendars)) return 'readOnly';
    await calendar.updateEvent(event, { ...event, ...moveSpan(event, start) });
    return 'moved';
  } catch {
    return 'deferred';
  }
}

/** Moves the event of each open task, in any database, whose `dueAt` changed since the last call. */
export async function moveTaskEvents(
  store: Store,
  { calendar, keyValueStore }: { calendar: CalendarService; keyValueStore: KeyValueStore },
): Promise<MoveResult[]> {
  const previousTimes = getStoredValue(keyValueStore, STORED_APPLIED_DUE_TIMES);
  const appliedTimes: Record<string, string> = {};
  const results: MoveResult[] = [];

  for (const task of await findScheduledTasks(store)) {
    const previousTime = previousTimes[task.id] ?? task.dueAt;
    if (previousTime === null) continue;
    appliedTimes[task.id] = previousTime;
    if (task.dueAt === null || task.dueAt === previousTime) continue;
    const result = await moveEvent(calendar, task, previousTime, task.dueAt);
    if (result !== 'deferred') appliedTimes[task.id] = task.dueAt;
    results.push(result);
  }

  if (!isEqual(appliedTimes, previousTimes))
    setStoredValue(keyValueStore, STORED_APPLIED_DUE_TIMES, appliedTimes);
  return results;
}
