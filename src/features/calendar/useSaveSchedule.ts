import { commitChanges } from '../../data/commitChanges';
import { useDatabaseId, useStore } from '../../data/hooks/contexts';
import type { LinkedRecord } from '../../data/links';
import { buildCreateChange, buildUpdateChange } from '../../domain/changes';
import type { RecordOf } from '../../domain/records';
import { getLinkValues } from '../../records/linkValues';
import { useRunCommand } from '../../records/useRunCommand';
import { useServices } from '../../services/ServicesContext';
import { useCalendarContext } from './CalendarProvider';
import {
  getScheduleContext,
  getScheduledSpan,
  getTargetCalendar,
  type ScheduleValues,
} from './scheduleValues';
import { buildTaskUrl, type TaskIdentity } from './taskEvents';

/** Why a saved task has no matching event. */
type EventFailure = 'denied' | 'noWritableCalendar' | 'rejected';

export type EventResult = { eventId: string; calendarTitle: string } | { failure: EventFailure };

interface ScheduleRequest {
  values: ScheduleValues;
  /** The task to schedule. Without it, saving creates one for `contact`. */
  task: RecordOf<'task'> | null;
  contact: LinkedRecord<'contact'> | null;
}

/**
 * Returns a function that saves the task and then its event, so that no calendar failure loses the
 * task. It resolves with null, after showing the error, if the task could not be saved.
 */
export function useSaveSchedule() {
  const store = useStore();
  const databaseId = useDatabaseId();
  const { calendar } = useServices();
  const { invalidate, writeMutex } = useCalendarContext();
  const runCommand = useRunCommand();

  async function saveEvent(
    task: TaskIdentity,
    expectedStart: string,
    values: ScheduleValues,
  ): Promise<EventResult> {
    if ((await calendar.requestPermission()) !== 'granted') return { failure: 'denied' };
    const context = await getScheduleContext(calendar, task, expectedStart);
    const target = getTargetCalendar(context, values.calendarId);
    if (!target) return { failure: 'noWritableCalendar' };

    const { event } = context;
    const details = {
      ...getScheduledSpan(values, event),
      title: values.title.trim(),
      location: values.location.trim() || null,
      url: buildTaskUrl(task),
    };
    if (event) await calendar.updateEvent(event, details);
    const eventId = event?.id ?? (await calendar.createEvent(target.id, details));
    return { eventId, calendarTitle: target.title };
  }

  async function saveSchedule({ values, task, contact }: ScheduleRequest) {
    const id = task?.id ?? store.createId();
    const change = task
      ? buildUpdateChange('task', id, { dueAt: values.start })
      : buildCreateChange(
          'task',
          { id, databaseId },
          {
            ...(contact && getLinkValues('contact', contact)),
            title: values.title,
            dueAt: values.start,
          },
        );
    if (!(await runCommand(() => commitChanges(store, [change])))) return null;

    const result = await saveEvent(
      task ?? { id, databaseId, calendarEventId: null },
      task?.dueAt ?? values.start,
      values,
    ).catch((): EventResult => ({ failure: 'rejected' }));
    if ('eventId' in result) {
      const linkChange = buildUpdateChange('task', id, { calendarEventId: result.eventId });
      await runCommand(() => commitChanges(store, [linkChange]));
    }
    invalidate();
    return result;
  }

  return (request: ScheduleRequest) => writeMutex.runExclusive(() => saveSchedule(request));
}
