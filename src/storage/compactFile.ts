import type { SqlConnection } from '../services/sqlDriver';
import { buildTableSql } from './documentTable';
import { sql } from './sql';
import type { SqlDatabase } from './sqlDatabase';

/**
 * VACUUM copies the whole file into temporary storage, which therefore has to be on disk. Changing
 * `temp_store` drops every temporary table, so this does nothing and returns false while one exists.
 */
async function vacuumOnDisk(connection: SqlConnection): Promise<boolean> {
  const temporaryObjects = await connection.query('SELECT name FROM sqlite_temp_schema', []);
  if (temporaryObjects.length > 0) return false;
  try {
    await connection.execute('PRAGMA temp_store = FILE; VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
  } finally {
    await connection.execute('PRAGMA temp_store = MEMORY');
  }
  return true;
}

/**
 * Removes overwritten content from FTS5 segments, free pages and the write-ahead log.
 * `secure_delete` would miss the first, and the copies that earlier updates left in the second.
 * Returns false if it has to be called again later.
 */
export async function compactFile(database: SqlDatabase): Promise<boolean> {
  const searchIndexes = await database.query<{ name: string }>(
    sql`SELECT name FROM sqlite_schema WHERE sql LIKE 'CREATE VIRTUAL TABLE % USING fts5 %'`,
  );
  for (const { name } of searchIndexes) {
    const index = buildTableSql(name);
    await database.query(sql`INSERT INTO ${index} (${index}) VALUES ('optimize')`);
  }
  return database.runExclusive(vacuumOnDisk);
}
