import range from 'lodash/range';
import type { EntityType } from '../domain/entityTypes';
import { buildTableSql } from '../storage/documentTable';
import { sql, type SqlFragment } from '../storage/sql';
import type { SqlExecutor } from '../storage/sqlDatabase';

/** Returns the row ids of `source`, the text of a query from FROM onwards, in storage order. */
export async function selectRowIds(executor: SqlExecutor, source: SqlFragment): Promise<number[]> {
  // With ORDER BY rowId, the planner could scan the table instead of an index.
  const [row] = await executor.query<{ rowIds: string }>(
    sql`SELECT json_group_array(rowId) AS rowIds ${source}`,
  );
  return (JSON.parse(row?.rowIds ?? '[]') as number[]).sort((left, right) => left - right);
}

/** Returns `BETWEEN` tests of up to `pageSize` row ids each, which cover the table's current rows. */
export async function listRowIdRanges(
  executor: SqlExecutor,
  entityType: EntityType,
  pageSize: number,
): Promise<SqlFragment[]> {
  const [row] = await executor.query<{ lastRowId: number | null }>(
    sql`SELECT max(rowId) AS lastRowId FROM ${buildTableSql(entityType)}`,
  );
  const lastRowId = row?.lastRowId ?? 0;
  return range(0, lastRowId, pageSize).map(
    (offset) => sql`BETWEEN ${offset + 1} AND ${Math.min(offset + pageSize, lastRowId)}`,
  );
}
