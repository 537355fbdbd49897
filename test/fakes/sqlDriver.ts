import path from 'node:path';
import { Database } from 'node-sqlite3-wasm';
import type { SqlConnection, SqlDriver, SqlValue } from '../../src/services/sqlDriver';

function wrapDatabase(database: Database, close: () => void): SqlConnection {
  return {
    execute: async (sql) => database.exec(sql),
    query: async <Row>(sql: string, parameters: readonly SqlValue[]) =>
      database.all(sql, [...parameters]) as Row[],
    close: async () => close(),
  };
}

/** Real SQLite in memory. A file keeps its data after `close`, as it would across an app restart. */
export function createMemorySqlDriver(): SqlDriver {
  const databases = new Map<string, Database>();
  return {
    async open(fileName) {
      const database = databases.get(fileName) ?? new Database(':memory:');
      databases.set(fileName, database);
      return wrapDatabase(database, () => undefined);
    },
  };
}

/** Real SQLite on files in `directory`. */
export function createFileSqlDriver(directory: string): SqlDriver {
  return {
    async open(fileName) {
      const database = new Database(path.join(directory, fileName));
      // This build has no shared memory, so WAL needs an exclusive lock.
      database.exec('PRAGMA locking_mode = EXCLUSIVE');
      return wrapDatabase(database, () => database.close());
    },
  };
}
