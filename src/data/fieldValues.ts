import sortBy from 'lodash/sortBy';
import { buildFieldSql } from '../storage/compileQuery';
import { findFacetValues } from '../storage/searchIndex';
import { sql } from '../storage/sql';
import { isFacetPath } from './facets';
import { buildSourceSql, type RecordFilter } from './recordQuery';
import type { Reader } from './transaction';

const MAX_VALUE_COUNT = 5000;

type Scope = Pick<RecordFilter, 'entityType' | 'databaseId'>;

async function readValues(reader: Reader, scope: Scope, path: string): Promise<unknown[]> {
  if (isFacetPath(scope.entityType, path)) {
    const facet = { scope: scope.databaseId, path, limit: MAX_VALUE_COUNT };
    return findFacetValues(reader.sql, scope.entityType, facet);
  }
  const rows = await reader.sql.query<{ value: unknown }>(
    sql`SELECT DISTINCT ${buildFieldSql(path)} AS value ${buildSourceSql(scope)} LIMIT ${MAX_VALUE_COUNT}`,
  );
  return rows.map((row) => row.value);
}

/**
 * Returns the distinct numbers, then texts, at `path` among the records of `scope`. For `tags`, the
 * distinct tags. It omits a custom value that is too long for the search index.
 */
export async function findFieldValues(
  reader: Reader,
  scope: Scope,
  path: string,
): Promise<(string | number)[]> {
  const values = await readValues(reader, scope, path);
  const numbers = values.filter((value) => typeof value === 'number');
  const texts = values.filter((value) => typeof value === 'string');
  return [...sortBy(numbers), ...sortBy(texts, (text) => text.toLowerCase())];
}
