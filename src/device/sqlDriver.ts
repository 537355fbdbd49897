import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '../services/sqlDriver';

export const deviceSqlDriver: SqlDriver = {
  async open(fileName) {
    // Finalizing every statement on close would also finalize those that FTS5 owns, and crash.
    const database = await openDatabaseAsync(fileName, {
      useNewConnection: true,
      finalizeUnusedStatementsBeforeClosing: false,
    });
    return {
      execute: (sql) => database.execAsync(sql),
      query: (sql, parameters) => database.getAllAsync(sql, [...parameters]),
      close: () => database.closeAsync(),
    };
  },
};
