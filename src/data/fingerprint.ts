import type { EntityType } from '../domain/entityTypes';
import { buildFieldSql } from '../storage/compileQuery';
import { buildTableSql } from '../storage/documentTable';
import { sql } from '../storage/sql';
import type { Reader } from './transaction';

const PAGE_SIZE = 5000;
/** Keeps the sum over a million records an exact integer. */
const MODULUS = 1_000_000_007;

/**
 * Returns a number that changes with every write, local or synced, to the `entityTypes` records of
 * a database. It is 0 if there are none. It reads in pages, so other queries run in between.
 */
export async function getFingerprint(
  reader: Reader,
  databaseId: string,
  entityTypes: readonly EntityType[],
): Promise<number> {
  let fingerprint = 0;
  for (const entityType of entityTypes) {
    const table = buildTableSql(entityType);
    const [last] = await reader.sql.query<{ rowId: number | null }>(
      sql`SELECT max(rowId) AS rowId FROM ${table}`,
    );
    for (let firstRowId = 1; firstRowId <= (last?.rowId ?? 0); firstRowId += PAGE_SIZE) {
      const [page] = await reader.sql.query<{ sum: number }>(sql`
        SELECT total(CAST(${buildFieldSql('_meta.lwt')} * 100 AS INTEGER) % ${MODULUS}) AS sum
        FROM ${table} NOT INDEXED
        WHERE rowId BETWEEN ${firstRowId} AND ${firstRowId + PAGE_SIZE - 1} AND ${buildFieldSql('databaseId')} = ${databaseId}
      `);
      fingerprint += page?.sum ?? 0;
    }
  }
  return fingerprint;
}
