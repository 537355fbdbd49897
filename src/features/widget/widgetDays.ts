import keyBy from 'lodash/keyBy';
import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';
import { of, type Observable } from 'rxjs';
import { attachLinks, type LinkedRecord } from '../../data/links';
import { observeRead } from '../../data/liveQueries';
import { countRecords, findRecords } from '../../data/readRecords';
import type { RecordFilter } from '../../data/recordQuery';
import type { Store } from '../../data/store';
import { buildDueSelector } from '../../data/taskSelectors';
import { addDaysToDate, type IsoDate } from '../../domain/dates';

export const MAX_TASK_COUNT = 5;
/** Today, and the days that start at the next 7 midnights. */
const DAY_COUNT = 8;

export interface WidgetQuery {
  databaseId: string;
  today: IsoDate;
  includesOverdue: boolean;
}

/** What is due on `date` if nothing changes until then. */
export interface WidgetDay {
  date: IsoDate;
  tasks: LinkedRecord<'task'>[];
  totalCount: number;
}

function buildDayFilter(query: WidgetQuery, date: IsoDate): RecordFilter<'task'> {
  const selector = query.includesOverdue
    ? buildDueSelector(date)
    : { status: 'open', dueSortKey: { $gte: date, $lt: addDaysToDate(date, 1) } };
  return { entityType: 'task', databaseId: query.databaseId, selector };
}

export async function findWidgetDays(store: Store, query: WidgetQuery): Promise<WidgetDay[]> {
  const days = [];
  for (const dayOffset of range(DAY_COUNT)) {
    const date = addDaysToDate(query.today, dayOffset);
    const filter = buildDayFilter(query, date);
    const tasks = await findRecords(store, { ...filter, limit: MAX_TASK_COUNT });
    const totalCount =
      tasks.length < MAX_TASK_COUNT ? tasks.length : await countRecords(store, filter);
    days.push({ date, tasks, totalCount });
  }

  const distinctTasks = uniqBy(
    days.flatMap((day) => day.tasks),
    'id',
  );
  const linkedById = keyBy(await attachLinks(store, 'task', distinctTasks), 'id');
  return days.map((day) => ({
    ...day,
    tasks: day.tasks.flatMap(({ id }) => linkedById[id] ?? []),
  }));
}

/** Emits no days when `query` is null. */
export function observeWidgetDays(
  store: Store,
  query: WidgetQuery | null,
): Observable<WidgetDay[]> {
  if (!query) return of([]);
  return observeRead(store, ['task', 'contact', 'organization'], () =>
    findWidgetDays(store, query),
  );
}
