import type { EntityType } from '../domain/entityTypes';
import { buildFieldSql } from '../storage/compileQuery';
import { buildTableSql } from '../storage/documentTable';
import { sql } from '../storage/sql';
import { listRowIdRanges } from './rowIds';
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
    for (const rowIdRange of await listRowIdRanges(reader.sql, entityType, PAGE_SIZE)) {
      const [page] = await reader.sql.query<{ sum: number }>(sql`
        SELECT total(CAST(${buildFieldSql('_meta.lwt')} * 100 AS INTEGER) % ${MODULUS}) AS sum
        FROM ${buildTableSql(entityType)} NOT INDEXED
        WHERE rowId ${rowIdRange} AND ${buildFieldSql('databaseId')} = ${databaseId}
      `);
      fingerprint += page?.sum ?? 0;
    }
  }
  return fingerprint;
}
