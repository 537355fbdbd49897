import chunk from 'lodash/chunk';
import isEmpty from 'lodash/isEmpty';
import type { EntityType } from '../domain/entityTypes';
import type { RecordOf } from '../domain/records';
import { compilePage } from '../storage/compileQuery';
import { buildTableSql, getDocumentsById, selectDocuments } from '../storage/documentTable';
import { buildValueList, sql } from '../storage/sql';
import { splitFacets } from './facets';
import { getRecordCount } from './recordCounts';
import {
  buildRowIdTestSql,
  buildSort,
  buildSourceSql,
  type RecordFilter,
  type RecordQuery,
  type SqlCondition,
} from './recordQuery';
import { selectRowIds } from './rowIds';
import type { Reader } from './transaction';

/** Identifies one record. */
export interface RecordReference<Type extends EntityType = EntityType> {
  entityType: Type;
  databaseId: string;
  id: string;
}

/** Returns the records with `ids` in any database, soft-deleted ones included, but no tombstones. */
export async function getStoredRecords<Type extends EntityType>(
  reader: Reader,
  entityType: Type,
  ids: readonly string[],
): Promise<RecordOf<Type>[]> {
  const records = await getDocumentsById<RecordOf<Type> & { _deleted: boolean }>(
    reader.sql,
    entityType,
    ids,
  );
  return records.filter((record) => !record._deleted);
}

/** Returns the undeleted records of `databaseId` that have `ids`, in no defined order. */
export async function getRecords<Type extends EntityType>(
  reader: Reader,
  entityType: Type,
  databaseId: string,
  ids: readonly string[],
): Promise<RecordOf<Type>[]> {
  const records = await getStoredRecords(reader, entityType, ids);
  return records.filter((record) => record.databaseId === databaseId && record.deletedAt === null);
}

/** Returns null when the record is missing, deleted or in another database. */
export async function getRecord<Type extends EntityType>(
  reader: Reader,
  { entityType, databaseId, id }: RecordReference<Type>,
): Promise<RecordOf<Type> | null> {
  const [record] = await getRecords(reader, entityType, databaseId, [id]);
  return record ?? null;
}

/** Up to this many rowids, reading and sorting their records beats walking the sort's index. */
const MAX_SORTED_MATCH_COUNT = 500;

/** Returns the selector and conditions of `filter`, with its facets turned into a condition. */
function splitFilter(filter: RecordFilter) {
  const { facetMatches, selector } = splitFacets(filter);
  const conditions = [...(filter.conditions ?? [])];
  if (facetMatches) conditions.push({ rowIds: facetMatches, entityTypes: [] });
  return { selector, conditions };
}

/** Returns `condition`, set to be tested along the sort's index if it selects many rowids. */
async function planCondition(reader: Reader, condition: SqlCondition): Promise<SqlCondition> {
  if (!('rowIds' in condition)) return condition;
  const { rowIds, entityTypes } = condition;
  const excessRows = await reader.sql.query(
    sql`${rowIds} LIMIT 1 OFFSET ${MAX_SORTED_MATCH_COUNT}`,
  );
  return excessRows.length > 0 ? { where: buildRowIdTestSql(rowIds), entityTypes } : condition;
}

export async function findRecords<Type extends EntityType>(
  reader: Reader,
  query: RecordQuery<Type>,
): Promise<RecordOf<Type>[]> {
  const { selector, conditions } = splitFilter(query);
  const plannedConditions: SqlCondition[] = [];
  for (const condition of conditions)
    plannedConditions.push(await planCondition(reader, condition));
  const source = buildSourceSql({ ...query, selector, conditions: plannedConditions });
  return selectDocuments(
    reader.sql,
    sql`${source} ${compilePage(buildSort(query), query.limit, query.offset)}`,
  );
}

/** Returns the id of every record that matches `filter`, in no defined order. */
export async function findRecordIds(reader: Reader, filter: RecordFilter): Promise<string[]> {
  const rows = await reader.sql.query<{ id: string }>(sql`SELECT id ${buildSourceSql(filter)}`);
  return rows.map((row) => row.id);
}

export async function countRecords(reader: Reader, filter: RecordFilter): Promise<number> {
  const { selector, conditions } = splitFilter(filter);
  const [condition] = conditions;
  if (isEmpty(selector) && !condition)
    return getRecordCount(reader.sql, filter.entityType, filter.databaseId);
  const hasOnlyRowIds =
    isEmpty(selector) && conditions.length === 1 && condition && 'rowIds' in condition;
  const source = hasOnlyRowIds ? sql`FROM (${condition.rowIds})` : buildSourceSql(filter);
  const [row] = await reader.sql.query<{ count: number }>(sql`SELECT count(*) AS count ${source}`);
  return row?.count ?? 0;
}

/** Yields every record that matches `filter` in insertion order, `pageSize` records at a time. */
export async function* iterateRecords<Type extends EntityType>(
  reader: Reader,
  filter: RecordFilter<Type>,
  pageSize = 500,
): AsyncGenerator<RecordOf<Type>[]> {
  const rowIds = await selectRowIds(reader.sql, buildSourceSql(filter));
  for (const pageRowIds of chunk(rowIds, pageSize)) {
    yield selectDocuments<RecordOf<Type>>(
      reader.sql,
      sql`FROM ${buildTableSql(filter.entityType)} WHERE rowId IN ${buildValueList(pageRowIds)} AND NOT data ->> '$._deleted' ORDER BY rowId`,
    );
  }
}
