import { buildTableSql } from './documentTable';
import { buildValueList, sql, type SqlFragment } from './sql';
import type { SqlExecutor } from './sqlDatabase';

/** The tokens of one document. The caller folds them and separates them with spaces. */
export interface SearchEntry {
  id: string;
  /** Partitions the index: a query matches one scope. */
  scope: string;
  title: string;
  body: string;
}

export interface SearchQuery {
  scope: string;
  /** Every token must match the start of an indexed token. */
  tokens: readonly string[];
  columns: 'title' | 'title body';
}

function getIndexName(tableName: string): string {
  return `${tableName}_search`;
}

function createScopeToken(scope: string): string {
  return scope.replaceAll('-', '');
}

function quoteToken(token: string): string {
  return `"${token.replaceAll('"', '""')}"`;
}

/** Returns the DDL of a contentless FTS5 table whose rowids are those of `tableName`. */
export function buildSearchIndexDdl(tableName: string): string {
  return `
    CREATE VIRTUAL TABLE IF NOT EXISTS "${getIndexName(tableName)}" USING fts5 (
      scope, title, body,
      content = '', contentless_delete = 1, detail = column, tokenize = ascii, prefix = '1 2 3'
    );
  `;
}

/** Indexes `entries`. Their documents must already be in `tableName`. */
export async function putSearchEntries(
  executor: SqlExecutor,
  tableName: string,
  entries: readonly SearchEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  const rows = entries.map(({ id, scope, title, body }) => [
    id,
    createScopeToken(scope),
    title,
    body,
  ]);
  await executor.query(sql`
    INSERT OR REPLACE INTO ${buildTableSql(getIndexName(tableName))} (rowid, scope, title, body)
    SELECT document.rowId, entry.value ->> 1, entry.value ->> 2, entry.value ->> 3
    FROM jsonb_each(${JSON.stringify(rows)}) AS entry
    CROSS JOIN ${buildTableSql(tableName)} AS document ON document.id = entry.value ->> 0
  `);
}

export async function deleteSearchEntries(
  executor: SqlExecutor,
  tableName: string,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await executor.query(sql`
    DELETE FROM ${buildTableSql(getIndexName(tableName))}
    WHERE rowid IN (SELECT rowId FROM ${buildTableSql(tableName)} WHERE id IN ${buildValueList(ids)})
  `);
}

/** Returns a subquery with one column, `matchRowId`: the rowids in `tableName` that match `query`. */
export function buildMatchSql(
  tableName: string,
  { scope, tokens, columns }: SearchQuery,
): SqlFragment {
  const index = buildTableSql(getIndexName(tableName));
  const prefixes = tokens.map((token) => `${quoteToken(token)}*`).join(' AND ');
  const expression = `scope : ${quoteToken(createScopeToken(scope))} AND {${columns}} : (${prefixes})`;
  return sql`SELECT rowid AS matchRowId FROM ${index} WHERE ${index} MATCH ${expression}`;
}
