import { buildTableSql } from '../storage/documentTable';
import { buildValueList, sql } from '../storage/sql';
import { buildScopeSql, type RecordFilter, type SqlCondition } from './recordQuery';

/** Selects the records with `ids`, such as a multi-selection. */
export function buildIdCondition(
  { entityType, databaseId }: RecordFilter,
  ids: readonly string[],
): SqlCondition {
  const rowIds = sql`
    SELECT rowId FROM ${buildTableSql(entityType)} AS selected
    WHERE id IN ${buildValueList(ids)} AND +(${buildScopeSql('selected', databaseId)})`;
  return { rowIds, entityTypes: [] };
}
