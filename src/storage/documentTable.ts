import { buildFieldSql, compileSelector, type Selector } from './compileQuery';
import { buildValueList, createRawSql, sql, type SqlFragment } from './sql';
import type { SqlExecutor } from './sqlDatabase';

export function buildTableSql(tableName: string): SqlFragment {
  return createRawSql(`"${tableName}"`);
}

/**
 * Returns the DDL of a table of JSONB documents. The explicit `rowId` keeps its value through
 * VACUUM, which the search index relies on.
 */
export function buildDocumentTableDdl(tableName: string): string {
  return `CREATE TABLE "${tableName}" (rowId INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, data BLOB NOT NULL);`;
}

function getIndexName(tableName: string, paths: string[]): string {
  return `${tableName}:${paths.join(',')}`;
}

/**
 * Returns the DDL of an index on `paths` of the documents that match `selector`, whose operands
 * must be booleans or null. A query uses the index only if it has the same conditions.
 */
export function buildIndexDdl(tableName: string, paths: string[], selector: Selector): string {
  const expressions = paths.map((path) => buildFieldSql(path).text).join(', ');
  return `CREATE INDEX "${getIndexName(tableName, paths)}" ON "${tableName}" (${expressions}) WHERE ${compileSelector(selector).text};`;
}

/** Creates `sqlite_stat1` if it is missing and makes the planner read it. It scans no table. */
export const LOAD_STATISTICS_SQL = 'ANALYZE sqlite_schema;';

/**
 * Returns a statement that fixes the planner's statistics for the index on `paths`, so that plans
 * do not vary with the data. A key's first n paths are taken to match `rowCounts[n]` rows.
 */
export function buildStatisticsSql(
  tableName: string,
  paths: string[],
  rowCounts: number[],
): string {
  return `INSERT INTO sqlite_stat1 VALUES ('${tableName}', '${getIndexName(tableName, paths)}', '${rowCounts.join(' ')} noskipscan');`;
}

/** Returns the documents in the `data` column of `source`: the text of a query from FROM onwards. */
export async function selectDocuments<Document>(
  executor: SqlExecutor,
  source: SqlFragment,
): Promise<Document[]> {
  const rows = await executor.query<{ json: string }>(sql`SELECT json(data) AS json ${source}`);
  return rows.map((row) => JSON.parse(row.json) as Document);
}

/** Returns the documents with `ids`, in no defined order, including those with `_deleted` set. */
export async function getDocumentsById<Document>(
  executor: SqlExecutor,
  tableName: string,
  ids: readonly string[],
): Promise<Document[]> {
  if (ids.length === 0) return [];
  return selectDocuments(
    executor,
    sql`FROM ${buildTableSql(tableName)} WHERE id IN ${buildValueList(ids)}`,
  );
}

/** Inserts or replaces `documents` with one statement. */
export async function putDocuments(
  executor: SqlExecutor,
  tableName: string,
  documents: readonly { id: string }[],
): Promise<void> {
  await executor.query(sql`
    INSERT INTO ${buildTableSql(tableName)} (id, data)
    SELECT value ->> '$.id', value FROM jsonb_each(${JSON.stringify(documents)}) WHERE true
    ON CONFLICT (id) DO UPDATE SET data = excluded.data
  `);
}
