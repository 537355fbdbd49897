import { Semaphore } from 'async-mutex';
import type { SqlConnection } from '../services/sqlDriver';
import type { SqlFragment } from './sql';

/** Runs statements, either on the database or inside one of its transactions. */
export interface SqlExecutor {
  query<Row>(statement: SqlFragment): Promise<Row[]>;
}

export interface SqlTransaction extends SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  execute(script: string): Promise<void>;
  /** Calls `callback` after a successful commit, before any other statement runs. */
  onCommit(callback: () => void): void;
}

export interface SqlDatabase extends SqlExecutor {
  /**
   * Commits if `work` resolves and rolls back if it rejects. `work` has sole use of the connection,
   * so it must use its `transaction` argument: a query on the database would deadlock.
   */
  runTransaction<Result>(work: (transaction: SqlTransaction) => Promise<Result>): Promise<Result>;
  /** Gives `work` sole use of the connection, for statements that a transaction does not allow. */
  runExclusive<Result>(work: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/**
 * With the default `wal_autocheckpoint`, each page of a download would be followed by a checkpoint.
 * `journal_size_limit` shrinks the write-ahead log again after a bulk write. `temp_store` is the
 * default of expo-sqlite's build; elsewhere each batch would write a statement journal to disk.
 */
export const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -32000;
  PRAGMA wal_autocheckpoint = 4000;
  PRAGMA journal_size_limit = 20000000;
  PRAGMA temp_store = MEMORY;
`;

/** Queries in flight together do not each wait for the screen to render the previous result. */
const MAX_CONCURRENT_QUERY_COUNT = 16;

/** Configures `connection`. Queries share it, and any other work has sole use of it, in call order. */
export async function createSqlDatabase(connection: SqlConnection): Promise<SqlDatabase> {
  await connection.execute(CONNECTION_PRAGMAS);
  const semaphore = new Semaphore(MAX_CONCURRENT_QUERY_COUNT);
  const runExclusive = <Result>(work: () => Promise<Result>) =>
    semaphore.runExclusive(work, MAX_CONCURRENT_QUERY_COUNT);
  const query = <Row>({ text, parameters }: SqlFragment) => connection.query<Row>(text, parameters);

  async function commitWork<Result>(
    work: (transaction: SqlTransaction) => Promise<Result>,
  ): Promise<Result> {
    const commitCallbacks: (() => void)[] = [];
    await connection.execute('BEGIN IMMEDIATE');
    let result: Result;
    try {
      result = await work({
        query,
        execute: (script) => connection.execute(script),
        onCommit: (callback) => commitCallbacks.push(callback),
      });
      await connection.execute('COMMIT');
    } catch (error) {
      // After SQLITE_FULL, SQLite may have rolled back already, and ROLLBACK then fails.
      await connection.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
    for (const callback of commitCallbacks) callback();
    return result;
  }

  return {
    query: (statement) => semaphore.runExclusive(() => query(statement)),
    runTransaction: (work) => runExclusive(() => commitWork(work)),
    runExclusive: (work) => runExclusive(() => work(connection)),
    close: () => runExclusive(() => connection.close()),
  };
}

/** Returns whether `error` is SQLITE_FULL. Drivers expose the code only in the message. */
export function isDiskFullError(error: unknown): boolean {
  return /database or disk is full/i.test(String(error));
}
