import type { EntityType } from '../domain/entityTypes';
import type { AnyRecord } from '../domain/records';
import { sql } from '../storage/sql';
import type { SqlExecutor } from '../storage/sqlDatabase';

/** One row per record with unsent changes. Each write gives the row a new `sequence`. */
export const OUTBOX_DDL = `
  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    entityType TEXT NOT NULL,
    recordId TEXT NOT NULL UNIQUE
  );
`;

export async function enqueueLocalWrites(
  executor: SqlExecutor,
  entityType: EntityType,
  writes: readonly { record: AnyRecord; previous: AnyRecord | null }[],
): Promise<void> {
  const ids = JSON.stringify(writes.map(({ record }) => record.id));
  await executor.query(
    sql`INSERT OR REPLACE INTO outbox (entityType, recordId) SELECT ${entityType}, value FROM json_each(${ids})`,
  );
}
