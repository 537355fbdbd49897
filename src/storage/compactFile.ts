import { buildTableSql } from './documentTable';
import { sql } from './sql';
import type { SqlDatabase } from './sqlDatabase';

/**
 * Removes overwritten content from FTS5 segments, free pages and the write-ahead log.
 * `secure_delete` would miss the first, and the copies that earlier updates left in the second.
 */
export async function compactFile(database: SqlDatabase): Promise<void> {
  const searchIndexes = await database.query<{ name: string }>(
    sql`SELECT name FROM sqlite_schema WHERE sql LIKE 'CREATE VIRTUAL TABLE % USING fts5%'`,
  );
  for (const { name } of searchIndexes) {
    const index = buildTableSql(name);
    await database.query(sql`INSERT INTO ${index} (${index}) VALUES ('optimize')`);
  }
  await database.query(sql`VACUUM`);
  await database.query(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}
