import type { Observable } from 'rxjs';
import type { EntityType } from '../domain/entityTypes';
import { getLinkFields, type LinkField, type RecordOf } from '../domain/records';
import { tokenizeQuery } from '../domain/searchTokens';
import { buildFieldSql } from '../storage/compileQuery';
import { buildTableSql, selectDocuments } from '../storage/documentTable';
import { buildMatchSql, type SearchQuery } from '../storage/searchIndex';
import { buildValueList, joinSql, sql, type SqlFragment } from '../storage/sql';
import { attachLinks, getLinkedTypes, type LinkedRecord } from './links';
import { observeRead } from './liveQueries';
import {
  buildScopeSql,
  buildWhereSql,
  getFilterDependencies,
  type RecordFilter,
  type SqlCondition,
} from './recordQuery';
import type { Store } from './store';
import type { Reader } from './transaction';

const MAX_TOKEN_COUNT = 12;

export interface RecordSearch<Type extends EntityType = EntityType> extends RecordFilter<Type> {
  searchText: string;
  limit: number;
}

function getTokens(searchText: string): string[] {
  return tokenizeQuery(searchText).slice(0, MAX_TOKEN_COUNT);
}

/** A record is also found by the name of its organization or contact. */
function getSearchedLinks(entityType: EntityType): LinkField[] {
  return getLinkFields(entityType).filter(
    (link) => link.entityType === 'organization' || link.entityType === 'contact',
  );
}

function buildLinkMatchSql(
  { entityType, databaseId }: RecordFilter,
  link: LinkField,
  tokens: string[],
): SqlFragment {
  const targetMatches = buildMatchSql(link.entityType, {
    scope: databaseId,
    tokens,
    columns: 'title',
  });
  return sql`
    SELECT source.rowId AS matchRowId FROM (${targetMatches}) AS targetMatch
    CROSS JOIN ${buildTableSql(link.entityType)} AS target ON target.rowId = targetMatch.matchRowId
    CROSS JOIN ${buildTableSql(entityType)} AS source
      ON ${buildScopeSql('source', databaseId)} AND ${buildFieldSql(link.fieldName, 'source')} = +target.id`;
}

/**
 * Returns subqueries of matching rowids, best first: the title, any own field, the name of a linked
 * record, and last "maya northwind", where the leading tokens match the title and the rest a link.
 */
function buildMatchTiers(filter: RecordFilter, tokens: string[]): SqlFragment[] {
  const buildOwnMatchSql = (ownTokens: string[], columns: SearchQuery['columns']) =>
    buildMatchSql(filter.entityType, { scope: filter.databaseId, tokens: ownTokens, columns });
  const tiers = [
    sql`${buildOwnMatchSql(tokens, 'title')} ORDER BY rowid DESC`,
    sql`${buildOwnMatchSql(tokens, 'title body')} ORDER BY rowid DESC`,
  ];
  const links = getSearchedLinks(filter.entityType);
  tiers.push(...links.map((link) => buildLinkMatchSql(filter, link, tokens)));
  if (filter.entityType !== 'contact') return tiers;

  for (let splitIndex = 1; splitIndex < tokens.length; splitIndex += 1) {
    const titleMatches = buildOwnMatchSql(tokens.slice(0, splitIndex), 'title');
    const organizationMatches = buildMatchSql('organization', {
      scope: filter.databaseId,
      tokens: tokens.slice(splitIndex),
      columns: 'title',
    });
    tiers.push(sql`
      SELECT source.rowId AS matchRowId FROM (${titleMatches}) AS titleMatch
      CROSS JOIN contact AS source ON source.rowId = titleMatch.matchRowId
      CROSS JOIN organization AS target ON target.id = ${buildFieldSql('organizationId', 'source')}
      WHERE +target.rowId IN (${organizationMatches})`);
  }
  return tiers;
}

/** Returns up to `search.limit` matches, title matches first. Text without a token matches nothing. */
export async function searchRecords<Type extends EntityType>(
  reader: Reader,
  search: RecordSearch<Type>,
): Promise<RecordOf<Type>[]> {
  const tokens = getTokens(search.searchText);
  if (tokens.length === 0) return [];
  const results: RecordOf<Type>[] = [];
  for (const matches of buildMatchTiers(search, tokens)) {
    if (results.length >= search.limit) break;
    const records = await selectDocuments<RecordOf<Type>>(
      reader.sql,
      sql`FROM (${matches} LIMIT -1) AS matched
        CROSS JOIN ${buildTableSql(search.entityType)} AS record NOT INDEXED ON record.rowId = matched.matchRowId
        WHERE ${buildWhereSql(search)} AND record.id NOT IN ${buildValueList(results.map((record) => record.id))}
        LIMIT ${search.limit - results.length}`,
    );
    results.push(...records.sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1)));
  }
  return results;
}

export function observeSearch<Type extends EntityType>(
  store: Store,
  search: RecordSearch<Type>,
): Observable<LinkedRecord<Type>[]> {
  const dependencies = [...getFilterDependencies(search), ...getLinkedTypes(search.entityType)];
  return observeRead(store, dependencies, async () =>
    attachLinks(store, search.entityType, await searchRecords(store, search)),
  );
}

/** Returns a condition for every match of `searchText`, for jobs such as export that need them all. */
export function buildSearchCondition(filter: RecordFilter, searchText: string): SqlCondition {
  const tokens = getTokens(searchText);
  const tiers =
    tokens.length > 0 ? buildMatchTiers(filter, tokens) : [sql`SELECT NULL AS matchRowId`];
  const rowIds = joinSql(
    tiers.map((tier) => sql`SELECT matchRowId FROM (${tier})`),
    ' UNION ALL ',
  );
  return {
    where: sql`record.rowId IN (${rowIds})`,
    entityTypes: getLinkedTypes(filter.entityType),
    selectsRowIds: true,
  };
}
