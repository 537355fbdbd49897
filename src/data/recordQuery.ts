import type { SortOption } from '../domain/entityDefinition';
import type { EntityType } from '../domain/entityTypes';
import { getDefinition } from '../domain/records';
import { buildFieldSql, compileSelector, type Selector, type Sort } from '../storage/compileQuery';
import { buildTableSql } from '../storage/documentTable';
import { joinSql, sql, type SqlFragment } from '../storage/sql';
import { splitFacets } from './facets';

export type { Selector };

/** A condition on other tables, which a selector cannot express. */
export type SqlCondition = {
  /** The other entity types that the condition reads. A change to one re-runs a live query. */
  entityTypes: EntityType[];
} & (
  | {
      /** A boolean expression. The queried table has the alias `record`. */
      where: SqlFragment;
    }
  | {
      /** A subquery of the distinct rowids of undeleted records in the filter's database. */
      rowIds: SqlFragment;
    }
);

/** Selects undeleted records of one type in one database. It is JSON, and so serves as a key. */
export interface RecordFilter<Type extends EntityType = EntityType> {
  entityType: Type;
  databaseId: string;
  selector?: Selector;
  conditions?: SqlCondition[];
}

export interface RecordQuery<Type extends EntityType = EntityType> extends RecordFilter<Type> {
  /** Defaults to the first sort of the entity's definition. */
  sort?: Pick<SortOption, 'fields' | 'direction'>;
  offset?: number;
  limit: number;
}

/** Returns the Mango selector of `filter`. The scope comes last, so a selector cannot widen it. */
export function buildSelector({ databaseId, selector }: RecordFilter): Selector {
  return { ...selector, databaseId, deletedAt: null };
}

/** Returns the total order of `query`. `id` breaks ties in the index's direction. */
export function buildSort({
  entityType,
  sort = getDefinition(entityType).sorts[0],
}: Pick<RecordQuery, 'entityType' | 'sort'>): Sort {
  return [...sort.fields, 'id'].map((path) => ({ [path]: sort.direction }));
}

/** The unary plus keeps the planner on the index of the sort, where this test reads no document. */
export function buildRowIdTestSql(rowIds: SqlFragment): SqlFragment {
  return sql`+record.rowId IN (${rowIds})`;
}

export function buildWhereSql(filter: RecordFilter): SqlFragment {
  const { facetMatches, selector } = splitFacets(filter);
  const conditions = [
    compileSelector({ ...buildSelector({ ...filter, selector }), _deleted: false }),
    ...(filter.conditions ?? []).map((condition) =>
      'where' in condition ? sql`(${condition.where})` : sql`record.rowId IN (${condition.rowIds})`,
    ),
  ];
  if (facetMatches) conditions.push(buildRowIdTestSql(facetMatches));
  return joinSql(conditions, ' AND ');
}

/** Returns the FROM and WHERE clauses of `filter`, with the table alias `record`. */
export function buildSourceSql(filter: RecordFilter): SqlFragment {
  const indexHint = filter.conditions?.some((condition) => 'rowIds' in condition)
    ? sql`NOT INDEXED`
    : sql``;
  return sql`FROM ${buildTableSql(filter.entityType)} AS record ${indexHint} WHERE ${buildWhereSql(filter)}`;
}

/** Returns the condition that limits `tableAlias` to the undeleted records of `databaseId`. */
export function buildScopeSql(tableAlias: string, databaseId: string): SqlFragment {
  return sql`${buildFieldSql('_deleted', tableAlias)} = 0
    AND ${buildFieldSql('databaseId', tableAlias)} = ${databaseId}
    AND ${buildFieldSql('deletedAt', tableAlias)} IS NULL`;
}

/** Returns the entity types whose changes can alter the result of `filter`. */
export function getFilterDependencies(filter: RecordFilter): EntityType[] {
  return [
    filter.entityType,
    ...(filter.conditions ?? []).flatMap((condition) => condition.entityTypes),
  ];
}
