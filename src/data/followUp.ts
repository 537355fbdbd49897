import { addDaysToDate, parseDateValue, type IsoDate } from '../domain/dates';
import { buildFieldSql } from '../storage/compileQuery';
import { sql, type SqlFragment } from '../storage/sql';
import { observeRead } from './liveQueries';
import { buildScopeSql, type SqlCondition } from './recordQuery';
import type { Store } from './store';

function getStartOfNextDay(date: IsoDate): string {
  return parseDateValue(addDaysToDate(date, 1)).toISOString();
}

/** Selects the time of a contact's last call, email or meeting up to the end of `today`. */
function buildLastContactSql(
  databaseId: string,
  contactId: string | SqlFragment,
  today: IsoDate,
): SqlFragment {
  const occurredAt = buildFieldSql('occurredAt', 'entry');
  return sql`(
    SELECT ${occurredAt} FROM history AS entry
    WHERE ${buildScopeSql('entry', databaseId)}
      AND ${buildFieldSql('contactId', 'entry')} = ${contactId}
      AND ${occurredAt} < ${getStartOfNextDay(today)}
      AND ${buildFieldSql('type', 'entry')} <> 'note'
    ORDER BY ${occurredAt} DESC LIMIT 1
  )`;
}

/** Emits the instant of the last call, email or meeting with `contactId`, or null. */
export function observeLastContactAt(
  store: Store,
  databaseId: string,
  contactId: string,
  today: IsoDate,
) {
  return observeRead(store, ['history'], async () => {
    const [row] = await store.sql.query<{ occurredAt: string | null }>(
      sql`SELECT ${buildLastContactSql(databaseId, contactId, today)} AS occurredAt`,
    );
    return row?.occurredAt ?? null;
  });
}

/**
 * Selects the contacts whose keep-in-touch interval ends by `today`. It counts from the last
 * contact, or from `createdAt` if there was none.
 */
export function buildIntervalElapsedCondition(databaseId: string, today: IsoDate): SqlCondition {
  const lastContactAt = buildLastContactSql(databaseId, sql`+record.id`, today);
  const where = sql`
    julianday(coalesce(${lastContactAt}, ${buildFieldSql('createdAt', 'record')}))
      + ${buildFieldSql('followUpIntervalDays', 'record')} < julianday(${getStartOfNextDay(today)})`;
  return { where, entityTypes: ['history'] };
}

/** Selects the records that no open task links to through `linkField`. */
export function buildNoNextStepCondition(
  databaseId: string,
  linkField: 'contactId' | 'opportunityId',
): SqlCondition {
  const where = sql`NOT EXISTS (
    SELECT 1 FROM task
    WHERE ${buildScopeSql('task', databaseId)}
      AND ${buildFieldSql(linkField, 'task')} = +record.id
      AND ${buildFieldSql('status', 'task')} = 'open'
  )`;
  return { where, entityTypes: ['task'] };
}
