import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlDriver, SqlValue } from '../services/sqlDriver';

export const MAX_CACHED_STATEMENT_COUNT = 100;

/** Returns a connection that keeps its most recently used statements prepared. */
function createConnection(database: SQLiteDatabase): SqlConnection {
  /** By SQL text, least recently used first. A statement is absent while it runs. */
  const idleStatements = new Map<string, SQLiteStatement>();

  async function cacheStatement(text: string, statement: SQLiteStatement): Promise<void> {
    if (idleStatements.has(text)) return statement.finalizeAsync();
    idleStatements.set(text, statement);
    const [oldest] = idleStatements;
    if (!oldest || idleStatements.size <= MAX_CACHED_STATEMENT_COUNT) return;
    const [oldestText, oldestStatement] = oldest;
    idleStatements.delete(oldestText);
    await oldestStatement.finalizeAsync();
  }

  async function query<Row>(text: string, parameters: readonly SqlValue[]): Promise<Row[]> {
    const idleStatement = idleStatements.get(text);
    idleStatements.delete(text);
    const statement = idleStatement ?? (await database.prepareAsync(text));
    let rows: Row[];
    try {
      const result = await statement.executeAsync<Row>([...parameters]);
      rows = await result.getAllAsync();
    } catch (error) {
      // Finalizing a failed statement reports the same error again.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
    await cacheStatement(text, statement);
    return rows;
  }

  async function close(): Promise<void> {
    for (const statement of idleStatements.values()) await statement.finalizeAsync();
    idleStatements.clear();
    await database.closeAsync();
  }

  return { execute: (script) => database.execAsync(script), query, close };
}

export const deviceSqlDriver: SqlDriver = {
  async open(fileName) {
    // Finalizing every statement on close would also finalize those that FTS5 owns, and crash.
    const database = await openDatabaseAsync(fileName, {
      useNewConnection: true,
      finalizeUnusedStatementsBeforeClosing: false,
    });
    return createConnection(database);
  },
};
