export type SqlValue = string | number | null;

/** One SQLite connection. The storage layer serializes its calls. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns its rows, if it has any. */
  query<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** Needs SQLite 3.51 or later (`jsonb_each`) with FTS5. */
export interface SqlDriver {
  open(fileName: string): Promise<SqlConnection>;
}
