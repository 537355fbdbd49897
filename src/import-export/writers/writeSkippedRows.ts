import { iterateBatches } from '../job';
import type { SkippedRow } from '../planning/importPlan';
import { BYTE_ORDER_MARK, formatCsvRows } from './csvText';

/** An import skips the column with this header, so that a corrected file imports as it is. */
export const REASON_HEADER = 'Import error';

/** Yields a CSV file of `skippedRows` under their original `headers`, with the reason first. */
export async function* writeSkippedRows(
  headers: readonly string[],
  skippedRows: readonly SkippedRow[],
): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + formatCsvRows([[REASON_HEADER, ...headers]]);
  for await (const batch of iterateBatches(skippedRows, {}))
    yield formatCsvRows(batch.map(({ row, reason }) => [reason, ...row.cells]));
}
