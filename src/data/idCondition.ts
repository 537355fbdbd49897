import type { EntityType } from '../domain/entityTypes';
import { buildTableSql } from '../storage/documentTable';
import { buildValueList, sql } from '../storage/sql';
import type { SqlCondition } from './recordQuery';

/** Selects the records with `ids`, such as a multi-selection. */
export function buildIdCondition(entityType: EntityType, ids: readonly string[]): SqlCondition {
  const where = sql`record.rowId IN (SELECT rowId FROM ${buildTableSql(entityType)} WHERE id IN ${buildValueList(ids)})`;
  return { where, entityTypes: [], selectsRowIds: true };
}
