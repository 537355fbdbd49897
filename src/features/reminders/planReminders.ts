import { set } from 'date-fns';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { findDatabases } from '../../data/databases';
import { attachLinks } from '../../data/links';
import { countRecords, findRecords } from '../../data/readRecords';
import type { ReminderSettings } from '../../data/reminderSettings';
import type { Store } from '../../data/store';
import { buildDueSelector } from '../../data/taskSelectors';
import { addDaysToDate, parseDateValue, type IsoDate } from '../../domain/dates';
import { getDueSortKey } from '../../domain/entities/task';
import { NO_DATE_SORT_KEY } from '../../domain/entityDefinition';
import type { RecordOf } from '../../domain/records';
import { buildRecordUrl } from '../../domain/recordUrl';
import { joinParts } from '../../domain/text';
import { describeCustomer } from '../../records/linkValues';
import type { LocalNotification } from '../../services/notifications';
import { buildFieldSql } from '../../storage/compileQuery';
import { sql } from '../../storage/sql';
import type { Formatter } from '../../ui/format/formatter';

/** Stays under the 64 pending notifications that iOS keeps. */
export const MAX_REMINDER_COUNT = 60;
const SUMMARY_DAY_COUNT = 7;
const SUMMARY_TITLE_COUNT = 3;

export type Reminder = Omit<LocalNotification, 'id'>;

type Database = RecordOf<'database'>;

/** Reads the end of `dueSortKey`, so that SQLite skips all-day tasks within the index. */
const HAS_TIME = {
  where: sql`${buildFieldSql('dueSortKey', 'record')} NOT LIKE '%all-day'`,
  entityTypes: [],
};

async function planTaskReminders(
  store: Store,
  database: Database,
  { namesDatabase }: { namesDatabase: boolean },
): Promise<Reminder[]> {
  const currentKey = getDueSortKey(store.clock.getNow().toISOString());
  const tasks = await findRecords(store, {
    entityType: 'task',
    databaseId: database.id,
    selector: { status: 'open', dueSortKey: { $gte: currentKey, $lt: NO_DATE_SORT_KEY } },
    conditions: [HAS_TIME],
    limit: MAX_REMINDER_COUNT,
  });
  return (await attachLinks(store, 'task', tasks)).flatMap(({ id, title, dueAt, links }) => {
    if (dueAt === null) return [];
    return {
      title,
      body: joinParts(describeCustomer(links), namesDatabase && database.name) || 'Due now',
      date: parseDateValue(dueAt),
      url: buildRecordUrl({ entityType: 'task', databaseId: database.id, id }),
    };
  });
}

/** Returns the count and the first titles of the open tasks that are due by `date`. */
async function summarizeDatabase(store: Store, database: Database, date: IsoDate) {
  const filter = {
    entityType: 'task' as const,
    databaseId: database.id,
    selector: buildDueSelector(date),
  };
  const tasks = await findRecords(store, { ...filter, limit: SUMMARY_TITLE_COUNT });
  const count = await countRecords(store, filter);
  return { name: database.name, count, titles: tasks.map((task) => task.title) };
}

/** Returns the text of the summary for `date`, or null if nothing is due. */
async function buildSummaryText(
  store: Store,
  databases: Database[],
  date: IsoDate,
  { formatCount, formatNumber }: Formatter,
) {
  const summaries = (
    await Promise.all(databases.map((database) => summarizeDatabase(store, database, date)))
  ).filter(({ count }) => count > 0);
  if (summaries.length === 0) return null;

  const lines = summaries.map(({ name, count, titles }) => {
    const prefix = databases.length > 1 ? `${name}: ` : '';
    const suffix = count > titles.length ? ` and ${formatNumber(count - titles.length)} more` : '';
    return prefix + titles.join(', ') + suffix;
  });
  return {
    title: `${formatCount(sumBy(summaries, 'count'), 'task')} for today`,
    body: lines.join('\n'),
  };
}

/** Returns the nearest future reminders of all undeleted databases, soonest first. */
export async function planReminders(
  store: Store,
  settings: ReminderSettings,
  formatter: Formatter,
): Promise<Reminder[]> {
  const databases = await findDatabases(store);
  const reminders: Reminder[] = [];
  if (settings.hasTaskReminders) {
    const options = { namesDatabase: databases.length > 1 };
    for (const database of databases)
      reminders.push(...(await planTaskReminders(store, database, options)));
  }
  if (settings.hasMorningSummary) {
    for (let dayOffset = 0; dayOffset <= SUMMARY_DAY_COUNT; dayOffset += 1) {
      const day = addDaysToDate(formatter.today, dayOffset);
      const text = await buildSummaryText(store, databases, day, formatter);
      const date = set(parseDateValue(day), settings.summaryTime);
      if (text) reminders.push({ ...text, date, url: null });
    }
  }
  const futureReminders = reminders.filter(({ date }) => date > store.clock.getNow());
  return sortBy(futureReminders, 'date').slice(0, MAX_REMINDER_COUNT);
}
