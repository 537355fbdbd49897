import type { Stage } from '../domain/entities/opportunity';
import { sql } from '../storage/sql';
import type { SqlExecutor } from '../storage/sqlDatabase';

/** Minor units are summed as a quotient (high) and a remainder (low), so no sum exceeds 2^53. */
export const SPLIT_BASE = 100_000_000;

export interface PipelineRow {
  stage: Stage;
  currency: string;
  count: number;
  amountHigh: number;
  amountLow: number;
  /** With `weightedLow`, the sum of minor units × probability. */
  weightedHigh: number;
  weightedLow: number;
}

/** Returns trigger statements that add `row` to its total `sign` times, unless it is deleted. */
function buildAdjustmentSql(row: 'old' | 'new', sign: 1 | -1): string {
  const buildField = (name: string) => `(${row}.data ->> '$.${name}')`;
  const high = `${sign} * (${buildField('amountMinorUnits')} / ${SPLIT_BASE})`;
  const low = `${sign} * (${buildField('amountMinorUnits')} % ${SPLIT_BASE})`;
  return `
    INSERT INTO pipeline_total
    SELECT ${buildField('databaseId')}, ${buildField('stage')}, ${buildField('currency')}, ${sign},
      ${high}, ${low}, ${high} * ${buildField('probability')}, ${low} * ${buildField('probability')}
    WHERE ${buildField('_deleted')} = 0 AND ${buildField('deletedAt')} IS NULL
    ON CONFLICT DO UPDATE SET
      count = count + excluded.count,
      amountHigh = amountHigh + excluded.amountHigh,
      amountLow = amountLow + excluded.amountLow,
      weightedHigh = weightedHigh + excluded.weightedHigh,
      weightedLow = weightedLow + excluded.weightedLow;`;
}

const ADD_NEW_ROW = buildAdjustmentSql('new', 1);
const SUBTRACT_OLD_ROW = `${buildAdjustmentSql('old', -1)}
  DELETE FROM pipeline_total WHERE count = 0;`;

/** Triggers keep the totals in the transaction of each write, whichever code makes it. */
export const PIPELINE_TOTALS_DDL = `
  CREATE TABLE pipeline_total (
    databaseId TEXT, stage TEXT, currency TEXT, count INTEGER,
    amountHigh INTEGER, amountLow INTEGER, weightedHigh INTEGER, weightedLow INTEGER,
    PRIMARY KEY (databaseId, stage, currency)
  ) WITHOUT ROWID;
  CREATE TRIGGER "opportunity:insert" AFTER INSERT ON opportunity BEGIN ${ADD_NEW_ROW} END;
  CREATE TRIGGER "opportunity:update" AFTER UPDATE ON opportunity
    BEGIN ${ADD_NEW_ROW} ${SUBTRACT_OLD_ROW} END;
  CREATE TRIGGER "opportunity:delete" AFTER DELETE ON opportunity BEGIN ${SUBTRACT_OLD_ROW} END;
`;

export function getPipelineRows(executor: SqlExecutor, databaseId: string): Promise<PipelineRow[]> {
  return executor.query(
    sql`SELECT stage, currency, count, amountHigh, amountLow, weightedHigh, weightedLow
      FROM pipeline_total WHERE databaseId = ${databaseId} ORDER BY stage, currency`,
  );
}
