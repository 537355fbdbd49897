import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import { ImportFileError } from '../errors';
import type { JobControl } from '../job';
import { buildTable, findHeaderRow, HEADER_SEARCH_ROW_COUNT, type Table } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 200_000;

/** Papa Parse's own guess counts cells per row, which title rows and decimal commas mislead. */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => {
    const options = { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT } as const;
    const rows = Papa.parse<string[]>(sample, options).data;
    const { index, score } = findHeaderRow(rows);
    const [, ...laterHeaders] = rows[index] ?? [];
    const isPadded = laterHeaders.length > 0 && laterHeaders.every((cell) => cell.startsWith(' '));
    // After a space, a quotation mark would not open a quoted cell.
    const hasPaddedQuotes = isPadded && text.includes(`${delimiter} "`);
    return { delimiter: hasPaddedQuotes ? `${delimiter} ` : delimiter, score };
  });
  return maxBy(candidates, 'score')?.delimiter ?? ',';
}

/** Reads delimited `text`, which has `\n` line endings. */
export async function readCsv(text: string, control: JobControl = {}): Promise<Table> {
  // Blank lines are kept, so that row numbers match what a spreadsheet shows.
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: detectDelimiter(text),
    newline: '\n',
  });
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    throw new ImportFileError(
      `Row ${(quoteError.row ?? 0) + 1} has a quotation mark that isn’t closed, so the rows after it can’t be told apart. Fix that row, then try again.`,
    );
  }
  return buildTable('csv', data, control);
}
