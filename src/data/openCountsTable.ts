import { sql } from '../storage/sql';
import type { SqlExecutor } from '../storage/sqlDatabase';

/** Returns the SQL expression of a field of the row that a trigger is handling. */
type BuildField = (name: string) => string;

/** What makes a record open, and what the Dashboard groups the open records by. */
const COUNTED_TYPES = {
  case: (buildField: BuildField) => ({
    isOpen: `${buildField('isOpen')} = 1`,
    groupKey: buildField('priorityRank'),
  }),
  task: (buildField: BuildField) => ({
    isOpen: `${buildField('status')} = 'open'`,
    groupKey: `substr(${buildField('dueSortKey')}, 1, length('YYYY-MM-DD'))`,
  }),
};

type CountedType = keyof typeof COUNTED_TYPES;

/** Returns a trigger statement that adds `sign` to the count of `row`, if it is open and undeleted. */
function buildAdjustmentSql(entityType: CountedType, row: 'old' | 'new', sign: 1 | -1): string {
  const buildField = (name: string) => `(${row}.data ->> '$.${name}')`;
  const { isOpen, groupKey } = COUNTED_TYPES[entityType](buildField);
  return `
    INSERT INTO open_count SELECT ${buildField('databaseId')}, '${entityType}', ${groupKey}, ${sign}
    WHERE ${buildField('_deleted')} = 0 AND ${buildField('deletedAt')} IS NULL AND ${isOpen}
    ON CONFLICT DO UPDATE SET count = count + excluded.count;`;
}

function buildTriggersDdl(entityType: CountedType): string {
  const addNewRow = buildAdjustmentSql(entityType, 'new', 1);
  const subtractOldRow = buildAdjustmentSql(entityType, 'old', -1);
  return `
    CREATE TRIGGER "${entityType}:insert" AFTER INSERT ON "${entityType}" BEGIN ${addNewRow} END;
    CREATE TRIGGER "${entityType}:update" AFTER UPDATE ON "${entityType}"
      BEGIN ${addNewRow} ${subtractOldRow} END;
    CREATE TRIGGER "${entityType}:delete" AFTER DELETE ON "${entityType}" BEGIN ${subtractOldRow} END;`;
}

/** The number of open cases per priority rank, and of open tasks per local due date. */
export const OPEN_COUNTS_DDL = `
  CREATE TABLE open_count (
    databaseId TEXT, entityType TEXT, groupKey, count INTEGER NOT NULL,
    PRIMARY KEY (databaseId, entityType, groupKey)
  ) WITHOUT ROWID;
  CREATE TRIGGER "open_count:empty" AFTER UPDATE ON open_count WHEN new.count = 0 BEGIN
    DELETE FROM open_count
    WHERE (databaseId, entityType, groupKey) = (new.databaseId, new.entityType, new.groupKey);
  END;
  ${buildTriggersDdl('case')}
  ${buildTriggersDdl('task')}
`;

export function getOpenCaseRows(executor: SqlExecutor, databaseId: string) {
  return executor.query<{ priorityRank: number; count: number }>(sql`
    SELECT groupKey AS priorityRank, count FROM open_count
    WHERE databaseId = ${databaseId} AND entityType = 'case'`);
}

/** Returns one row: the number of open tasks that are due before and on the local day `today`. */
export function getDueTaskRows(executor: SqlExecutor, databaseId: string, today: string) {
  return executor.query<{ overdueCount: number; todayCount: number }>(sql`
    SELECT total(count) FILTER (WHERE groupKey < ${today}) AS overdueCount,
      total(count) FILTER (WHERE groupKey = ${today}) AS todayCount
    FROM open_count WHERE databaseId = ${databaseId} AND entityType = 'task' AND groupKey <= ${today}`);
}
