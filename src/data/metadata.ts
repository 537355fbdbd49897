import { sql } from '../storage/sql';
import type { SqlExecutor } from '../storage/sqlDatabase';

/** Device-local values that must commit together with records. */
export const METADATA_DDL =
  'CREATE TABLE metadata (key TEXT PRIMARY KEY, value TEXT) WITHOUT ROWID;';

export async function getMetadata(executor: SqlExecutor, key: string): Promise<string | null> {
  const [row] = await executor.query<{ value: string | null }>(
    sql`SELECT value FROM metadata WHERE key = ${key}`,
  );
  return row?.value ?? null;
}

export async function setMetadata(
  executor: SqlExecutor,
  key: string,
  value: string | null,
): Promise<void> {
  await executor.query(sql`INSERT OR REPLACE INTO metadata (key, value) VALUES (${key}, ${value})`);
}
