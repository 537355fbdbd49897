import type { EntityType } from '../domain/entityTypes';
import { sql } from '../storage/sql';
import type { SqlExecutor } from '../storage/sqlDatabase';

/** The number of undeleted records, which every list shows. Counting them reads a whole index. */
export const RECORD_COUNTS_DDL = `
  CREATE TABLE record_count (
    databaseId TEXT, entityType TEXT, count INTEGER NOT NULL, PRIMARY KEY (databaseId, entityType)
  ) WITHOUT ROWID;
`;

export async function addToRecordCount(
  executor: SqlExecutor,
  entityType: EntityType,
  databaseId: string,
  difference: number,
): Promise<void> {
  if (difference === 0) return;
  await executor.query(sql`
    INSERT INTO record_count VALUES (${databaseId}, ${entityType}, ${difference})
    ON CONFLICT DO UPDATE SET count = count + excluded.count
  `);
}

export async function getRecordCount(
  executor: SqlExecutor,
  entityType: EntityType,
  databaseId: string,
): Promise<number> {
  const [row] = await executor.query<{ count: number }>(
    sql`SELECT count FROM record_count WHERE databaseId = ${databaseId} AND entityType = ${entityType}`,
  );
  return row?.count ?? 0;
}
