import type { Scalar } from './compileQuery';
import { buildTableSql } from './documentTable';
import { buildValueList, sql, type SqlFragment } from './sql';
import type { SqlExecutor } from './sqlDatabase';

/** A field path with its value, or with one element of its array. */
export type Facet = readonly [path: string, value: Scalar];

/** The text of one document. The index splits and folds ASCII; the caller does so for the rest. */
export interface SearchEntry {
  id: string;
  /** Partitions the index: a query matches one scope. */
  scope: string;
  title: string;
  body: string;
  /** Values that `buildFacetMatchSql` finds by equality. */
  facets: readonly Facet[];
}

export interface SearchQuery {
  scope: string;
  /** Every token must match the start of an indexed token. */
  tokens: readonly string[];
  isTitleOnly: boolean;
}

/**
 * The first character of a token names its kind, so a query of titles reads no token of a body. A
 * column filter would read them all and discard them.
 */
const TITLE_MARKER = 't';
const BODY_MARKER = 'b';
const SCOPE_MARKER = 's';

/** A token, as FTS5's `ascii` tokenizer defines it. */
const TOKEN = /[A-Za-z0-9\u0080-\uffff]+/g;

/** Sorts after every character of an escaped text. */
const AFTER_ESCAPED_TEXT = '¨';

function getIndexName(tableName: string): string {
  return `${tableName}_search`;
}

function getVocabularyName(tableName: string): string {
  return `${tableName}_vocabulary`;
}

function createScopeToken(scope: string): string {
  return SCOPE_MARKER + scope.replaceAll('-', '').toLowerCase();
}

function markTokens(marker: string, text: string): string {
  return text.replace(TOKEN, `${marker}$&`);
}

/** Escapes each character that the tokenizer would fold or split on, so that a match is exact. */
function escapeToken(text: string): string {
  return text.replace(/[^a-z0-9]/g, (character) => `§${character.charCodeAt(0)}§`);
}

function unescapeToken(token: string): string {
  return token.replace(/§(\d+)§/g, (_escape, code) => String.fromCharCode(Number(code)));
}

function createFacetPrefix(scopeToken: string, path: string): string {
  return scopeToken + escapeToken(`${path}=`);
}

function createFacetToken(scopeToken: string, [path, value]: Facet): string {
  return createFacetPrefix(scopeToken, path) + escapeToken(JSON.stringify(value));
}

function quoteToken(token: string): string {
  return `"${token.replaceAll('"', '""')}"`;
}

/**
 * Returns the DDL of a contentless FTS5 table whose rowids are those of `tableName`. Merging 12
 * segments at a time, not the default 4, halves the cost of indexing an import. A segment is
 * rewritten when half of it is deleted, not a tenth, which does the same for a bulk delete.
 * `detail = none` would halve the index, but makes a prefix query four times slower.
 */
export function buildSearchIndexDdl(tableName: string): string {
  const index = buildTableSql(getIndexName(tableName)).text;
  return `
    CREATE VIRTUAL TABLE ${index} USING fts5 (
      tokens, content = '', contentless_delete = 1, tokenize = ascii, prefix = '2 3'

    );
    INSERT INTO ${index} (${index}, rank) VALUES ('automerge', 12), ('deletemerge', 50);
    CREATE VIRTUAL TABLE "${getVocabularyName(tableName)}" USING fts5vocab (${index}, row);
  `;
}

/** Indexes `entries`. Their documents must already be in `tableName`. */
export async function putSearchEntries(
  executor: SqlExecutor,
  tableName: string,
  entries: readonly SearchEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  const rows = entries.map(({ id, scope, title, body, facets }) => {
    const scopeToken = createScopeToken(scope);
    const facetTokens = facets.map((facet) => createFacetToken(scopeToken, facet));
    const textTokens = `${markTokens(TITLE_MARKER, title)} ${markTokens(BODY_MARKER, body)}`;
    return [id, `${scopeToken} ${facetTokens.join(' ')} ${textTokens}`];
  });
  // FTS5 writes a new segment whenever a rowid is lower than the previous one.
  await executor.query(sql`
    INSERT OR REPLACE INTO ${buildTableSql(getIndexName(tableName))} (rowid, tokens)
    SELECT document.rowId, entry.value ->> 1
    FROM jsonb_each(${JSON.stringify(rows)}) AS entry
    CROSS JOIN ${buildTableSql(tableName)} AS document ON document.id = entry.value ->> 0
    ORDER BY document.rowId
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

function buildExpressionMatchSql(tableName: string, expression: string): SqlFragment {
  const index = buildTableSql(getIndexName(tableName));
  return sql`SELECT rowid AS matchRowId FROM ${index} WHERE ${index} MATCH ${expression}`;
}

/** Returns a subquery with one column, `matchRowId`: the rowids in `tableName` that match `query`. */
export function buildMatchSql(
  tableName: string,
  { scope, tokens, isTitleOnly }: SearchQuery,
): SqlFragment {
  const markers = isTitleOnly ? [TITLE_MARKER] : [TITLE_MARKER, BODY_MARKER];
  const prefixes = tokens.map(
    (token) => `(${markers.map((marker) => `${quoteToken(marker + token)}*`).join(' OR ')})`,
  );
  const expression = [quoteToken(createScopeToken(scope)), ...prefixes].join(' AND ');

  return buildExpressionMatchSql(tableName, expression);
}

/** Returns a subquery with one column, `matchRowId`: the rowids in `scope` that have all `facets`. */
export function buildFacetMatchSql(
  tableName: string,
  scope: string,
  facets: readonly Facet[],
): SqlFragment {
  const tokens = facets.map((facet) => createFacetToken(createScopeToken(scope), facet));
  return buildExpressionMatchSql(tableName, tokens.map(quoteToken).join(' AND '));
}

/** Returns up to `limit` of the distinct values that documents in `scope` have for the facet `path`. */
export async function findFacetValues(
  executor: SqlExecutor,
  tableName: string,
  { scope, path, limit }: { scope: string; path: string; limit: number },
): Promise<Scalar[]> {
  const prefix = createFacetPrefix(createScopeToken(scope), path);
  const rows = await executor.query<{ term: string }>(sql`
    SELECT term FROM ${buildTableSql(getVocabularyName(tableName))}
    WHERE term >= ${prefix} AND term < ${prefix + AFTER_ESCAPED_TEXT} LIMIT ${limit}
  `);
  return rows.map(({ term }) => JSON.parse(unescapeToken(term.slice(prefix.length))) as Scalar);
}
