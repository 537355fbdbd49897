import { buildFieldSql } from './compileQuery';
import { buildValueList, createRawSql, sql, type SqlFragment } from './sql';
import type { SqlExecutor } from './sqlDatabase';

export function buildTableSql(tableName: string): SqlFragment {
  return createRawSql(`"${tableName}"`);
}

/**
 * Returns the DDL of a table of JSONB documents with one expression index per entry of `indexes`.
 * The explicit `rowId` keeps its value through VACUUM, which the search index relies on.
 */
export function buildDocumentTableDdl(
  tableName: string,
  indexes: readonly (readonly string[])[],
): string {
  const indexStatements = indexes.map((paths) => {
    const expressions = paths.map((path) => buildFieldSql(path).text).join(', ');
    return `CREATE INDEX IF NOT EXISTS "${tableName}:${paths.join(',')}" ON "${tableName}" (${expressions});`;
  });
  return `
    CREATE TABLE IF NOT EXISTS "${tableName}" (rowId INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, data BLOB NOT NULL);
    ${indexStatements.join('\n')}
  `;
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
