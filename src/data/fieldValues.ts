import type { Observable } from 'rxjs';
import { buildFieldSql } from '../storage/compileQuery';
import { sql } from '../storage/sql';
import { observeRead } from './liveQueries';
import { buildSourceSql, type RecordFilter } from './recordQuery';
import type { Store } from './store';
import type { Reader } from './transaction';

const MAX_VALUE_COUNT = 5000;

/** Returns the distinct values at `path` among the records of `filter`. For `tags`, the distinct tags. */
export async function findFieldValues(
  reader: Reader,
  filter: RecordFilter,
  path: string,
): Promise<(string | number)[]> {
  const values = sql`SELECT DISTINCT ${buildFieldSql(path)} AS value ${buildSourceSql(filter)}`;
  const source =
    path === 'tags'
      ? sql`SELECT DISTINCT tag.value FROM (${values}) AS tags, json_each(tags.value) AS tag`
      : values;
  const rows = await reader.sql.query<{ value: string | number }>(
    sql`SELECT value FROM (${source}) WHERE value IS NOT NULL ORDER BY value COLLATE NOCASE LIMIT ${MAX_VALUE_COUNT}`,
  );
  return rows.map((row) => row.value);
}

export function observeFieldValues(
  store: Store,
  filter: RecordFilter,
  path: string,
): Observable<(string | number)[]> {
  return observeRead(store, [filter.entityType], () => findFieldValues(store, filter, path));
}
