import orderBy from 'lodash/orderBy';
import type { Observable } from 'rxjs';
import type { EntityType } from '../domain/entityTypes';
import { getDefinition, getLinkFields, type LinkField, type RecordOf } from '../domain/records';
import { tokenizeQuery } from '../domain/searchTokens';
import { buildFieldSql } from '../storage/compileQuery';
import { buildTableSql, selectDocuments } from '../storage/documentTable';
import { buildMatchSql } from '../storage/searchIndex';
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
const NO_MATCHES = sql`SELECT NULL AS matchRowId WHERE false`;
const EMPLOYER_LINK: LinkField = { fieldName: 'organizationId', entityType: 'organization' };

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

function buildTitleMatchSql(entityType: EntityType, scope: string, tokens: string[]): SqlFragment {
  return buildMatchSql(entityType, { scope, tokens, isTitleOnly: true });
}

/** Selects the records whose own fields match `tokens`, most recently stored first. */
function buildOwnMatchSql({ entityType, databaseId }: RecordFilter, tokens: string[]): SqlFragment {
  const matches = buildMatchSql(entityType, { scope: databaseId, tokens, isTitleOnly: false });
  return sql`${matches} ORDER BY rowid DESC`;
}

function buildLinkMatchSql(
  { entityType, databaseId }: RecordFilter,
  link: LinkField,
  tokens: string[],
): SqlFragment {
  const targetMatches = buildTitleMatchSql(link.entityType, databaseId, tokens);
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
  const { entityType, databaseId } = filter;
  const tiers = [
    sql`${buildTitleMatchSql(entityType, databaseId, tokens)} ORDER BY rowid DESC`,
    buildOwnMatchSql(filter, tokens),
    ...getSearchedLinks(entityType).map((link) => buildLinkMatchSql(filter, link, tokens)),
  ];
  if (entityType !== 'contact') return tiers;

  for (let splitIndex = 1; splitIndex < tokens.length; splitIndex += 1) {
    const titleMatches = buildTitleMatchSql(entityType, databaseId, tokens.slice(0, splitIndex));
    const linkMatches = buildLinkMatchSql(filter, EMPLOYER_LINK, tokens.slice(splitIndex));
    tiers.push(sql`${linkMatches} WHERE +source.rowId IN (${titleMatches})`);
  }
  return tiers;
}

async function readTiers<Type extends EntityType>(
  reader: Reader,
  search: RecordSearch<Type>,
  buildTiers: (filter: RecordFilter, tokens: string[]) => SqlFragment[],
): Promise<RecordOf<Type>[]> {
  const tokens = getTokens(search.searchText);
  if (tokens.length === 0) return [];
  const { fields, direction } = getDefinition(search.entityType).sorts[0];
  const results: RecordOf<Type>[] = [];
  for (const matches of buildTiers(search, tokens)) {
    if (results.length >= search.limit) break;
    const records = await selectDocuments<RecordOf<Type>>(
      reader.sql,
      sql`FROM (${matches} LIMIT -1) AS matched
        CROSS JOIN ${buildTableSql(search.entityType)} AS record NOT INDEXED ON record.rowId = matched.matchRowId
        WHERE ${buildWhereSql(search)} AND record.id NOT IN ${buildValueList(results.map((record) => record.id))}
        LIMIT ${search.limit - results.length}`,
    );
    results.push(
      ...orderBy(
        records,
        fields,
        fields.map(() => direction),
      ),
    );
  }
  return results;
}

/** Returns up to `search.limit` matches, title matches first. Text without a token matches nothing. */
export function searchRecords<Type extends EntityType>(reader: Reader, search: RecordSearch<Type>) {
  return readTiers(reader, search, buildMatchTiers);
}

/** Like `searchRecords`, but does not match the names of linked records. */
export function searchOwnFields<Type extends EntityType>(
  reader: Reader,
  search: RecordSearch<Type>,
) {
  return readTiers(reader, search, (filter, tokens) => [buildOwnMatchSql(filter, tokens)]);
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
  const tiers = tokens.length > 0 ? buildMatchTiers(filter, tokens) : [NO_MATCHES];
  const rowIds = joinSql(
    tiers.map((tier) => sql`SELECT matchRowId FROM (${tier})`),
    ' UNION ',
  );
  return { rowIds, entityTypes: getLinkedTypes(filter.entityType) };
}
