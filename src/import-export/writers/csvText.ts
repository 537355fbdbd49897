import Papa from 'papaparse';
import { FORMULA_START } from '../values/cells';

/** Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** Returns CSV lines. A cell that a spreadsheet would evaluate gets a leading apostrophe. */
export function formatCsvRows(rows: string[][]): string {
  if (rows.length === 0) return '';
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_START, newline: '\r\n' })}\r\n`;
}
