import uniqueId from 'lodash/uniqueId';
import { ENTITY_TYPES, type EntityType } from '../domain/entityTypes';
import type { AnyRecord } from '../domain/records';
import { buildFieldSql } from '../storage/compileQuery';
import { buildTableSql } from '../storage/documentTable';
import { buildValueList, createRawSql, sql, type SqlFragment } from '../storage/sql';
import { buildScopeSql } from './recordQuery';
import { listRowIdRanges } from './rowIds';
import type { Store } from './store';

interface OutlineRow {
  rowId: number;
  id: string;
  parentId: string | null;
}

/** The undeleted records of one database as they were when the snapshot was opened. */
export interface Snapshot {
  /** Yields every record's ids in insertion order. `parentId` is the value of `parentFieldName`. */
  iterateOutline(entityType: EntityType, parentFieldName?: string): AsyncGenerator<OutlineRow[]>;
  /** Returns the records by row id. `rowIds` must come from `iterateOutline`. */
  getRecords(entityType: EntityType, rowIds: readonly number[]): Promise<Map<number, AnyRecord>>;
  close(): Promise<void>;
}

const OUTLINE_PAGE_SIZE = 2000;
const OPERATIONS = ['UPDATE', 'DELETE'];

function buildTriggerDdl(name: string, entityType: EntityType, operation: string): string {
  return `
    CREATE TEMP TRIGGER ${name}_${entityType}_${operation} BEFORE ${operation} ON "${entityType}"
    WHEN NOT EXISTS (SELECT 1 FROM ${name} WHERE entityType = '${entityType}' AND savedRowId = old.rowId)
    BEGIN INSERT INTO ${name} VALUES ('${entityType}', old.rowId, old.id, old.data); END;
  `;
}

/**
 * Opens a copy-on-write snapshot. Temporary triggers save the old version of each row that changes,
 * so reading takes short queries on the shared connection and never blocks other reads or writes.
 */
export async function openSnapshot(store: Store, databaseId: string): Promise<Snapshot> {
  const name = uniqueId('snapshot_');
  const savedRows = createRawSql(name);
  const rowIdRanges = new Map<EntityType, SqlFragment[]>();
  const joinTriggerDdl = (buildDdl: (entityType: EntityType, operation: string) => string) =>
    ENTITY_TYPES.flatMap((entityType) =>
      OPERATIONS.map((operation) => buildDdl(entityType, operation)),
    ).join('');

  await store.sql.runTransaction(async (transaction) => {
    await transaction.execute(`
      CREATE TEMP TABLE ${name} (entityType TEXT, savedRowId INTEGER, id TEXT, data BLOB, PRIMARY KEY (entityType, savedRowId));
      ${joinTriggerDdl((entityType, operation) => buildTriggerDdl(name, entityType, operation))}
    `);
    for (const entityType of ENTITY_TYPES)
      rowIdRanges.set(
        entityType,
        await listRowIdRanges(transaction, entityType, OUTLINE_PAGE_SIZE),
      );
  });

  /** `rowIdTest` is the part of a comparison after the row id, such as `BETWEEN 1 AND 9`. */
  function buildSourceSql(entityType: EntityType, rowIdTest: SqlFragment): SqlFragment {
    const savedSource = sql`FROM ${savedRows} WHERE entityType = ${entityType} AND savedRowId ${rowIdTest}`;
    return sql`FROM (
      SELECT rowId AS rowId, id, data FROM ${buildTableSql(entityType)} NOT INDEXED
      WHERE rowId ${rowIdTest} AND rowId NOT IN (SELECT savedRowId ${savedSource})
      UNION ALL SELECT savedRowId, id, data ${savedSource}
    ) AS record`;
  }

  return {
    async *iterateOutline(entityType, parentFieldName) {
      const parentIdSql = parentFieldName ? buildFieldSql(parentFieldName) : sql`NULL`;
      for (const rowIdRange of rowIdRanges.get(entityType) ?? []) {
        yield store.sql.query<OutlineRow>(sql`
          SELECT rowId, id, ${parentIdSql} AS parentId
          ${buildSourceSql(entityType, rowIdRange)}
          WHERE ${buildScopeSql('record', databaseId)} ORDER BY rowId
        `);
      }
    },
    async getRecords(entityType, rowIds) {
      const rows = await store.sql.query<{ rowId: number; json: string }>(
        sql`SELECT rowId, json(data) AS json ${buildSourceSql(entityType, sql`IN ${buildValueList(rowIds)}`)}`,
      );
      return new Map(rows.map(({ rowId, json }) => [rowId, JSON.parse(json) as AnyRecord]));
    },
    close: () =>
      store.sql.runTransaction((transaction) =>
        transaction.execute(`
          ${joinTriggerDdl((entityType, operation) => `DROP TRIGGER ${name}_${entityType}_${operation};`)}
          DROP TABLE ${name};
        `),
      ),
  };
}
