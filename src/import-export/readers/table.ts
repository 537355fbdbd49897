import findLastIndex from 'lodash/findLastIndex';
import maxBy from 'lodash/maxBy';
import takeWhile from 'lodash/takeWhile';
import { ImportFileError } from '../errors';
import { iterateBatches, type JobControl } from '../job';
import { checkRowCount, MAX_COLUMN_COUNT } from '../limits';
import { countKnownHeaders } from '../mapping/matchHeader';
import { cleanCell } from '../values/cells';

export interface TableRow {
  /** The row number that a spreadsheet shows, or the position of a contact card. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  format: 'csv' | 'xlsx' | 'cards';
  headers: string[];
  rows: TableRow[];
  /** The count of title, total and footer rows, which are neither records nor errors. */
  ignoredRowCount: number;
}

interface HeaderCandidate {
  index: number;
  /** Higher is more likely to be the header. Comparable between sheets and between delimiters. */
  score: number;
}

/** The header is among this many leading rows. */
export const HEADER_SEARCH_ROW_COUNT = 40;

const TOTAL_LABEL =
  /^((grand |sub-?|sous-)?total(s|es)?( général| general)?|sum|(gesamt|zwischen)?summe|gesamt|totaux):?( \(.*\))?$/i;
const FOOTER_TEXT =
  /^(copyright\b|©|confidential information|(report )?(generated|exported|printed) (by|on|at|from)\b|end of report|page \d+ of \d+|source:|\d+ (records|rows)\b)/i;

/** A Salesforce report names each line of a total in a column without a header. */
const AGGREGATE_LABEL = /^(count|sum|avg|min|max|anzahl|summe|nombre|somme|recuento|suma)$/i;
/** Marks a column that a Salesforce report groups by. Only a group's first row has its value. */
const GROUP_MARK = /\s*[↑↓]$/;

function countFilledCells(cells: readonly string[]): number {
  return cells.filter(Boolean).length;
}

export function findHeaderRow(rawRows: readonly string[][]): HeaderCandidate {
  const rows = rawRows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((cells) => cells.slice(0, MAX_COLUMN_COUNT).map(cleanCell));
  const maxWidth = Math.max(1, ...rows.map(countFilledCells));
  const firstWideIndex = rows.findIndex((cells) => countFilledCells(cells) > maxWidth / 2);
  const candidates = rows.map((cells, index) => {
    // A header has no number or email address, which sets it apart from a row of header-like data.
    const hasData = cells.some((cell) => /^[\d.,/:+ -]+$|@/.test(cell));
    const knownCount = hasData && index > firstWideIndex ? 0 : countKnownHeaders(cells);
    const isPlausible =
      index === firstWideIndex ||
      knownCount >= 2 ||
      (knownCount === 1 && index < firstWideIndex && cells.length >= maxWidth);
    const widthScore = Math.min(countFilledCells(cells) / MAX_COLUMN_COUNT, 1);
    return { index, score: isPlausible ? knownCount + widthScore : 0 };
  });
  return maxBy(candidates, 'score') ?? { index: 0, score: 0 };
}

function isTotalRow({ cells }: TableRow): boolean {
  const [label = '', ...values] = cells.filter(Boolean);
  return (
    TOTAL_LABEL.test(label) &&
    values.every((value) => AGGREGATE_LABEL.test(value) || !/\p{L}{4}|^[+(]\d+[ )]/u.test(value))
  );
}

/** Returns `rows` without the closing lines of a report: its totals, title and copyright. */
function removeFooter(rows: TableRow[], headerCells: string[]): TableRow[] {
  const firstIndex = Math.max(0, headerCells.findIndex(Boolean));
  const hasManyColumns = countFilledCells(headerCells) > 1;
  const isNote = ({ cells }: TableRow) =>
    hasManyColumns && countFilledCells(cells.slice(firstIndex + 1)) === 0;
  const hasFooterText = ({ cells }: TableRow) => FOOTER_TEXT.test(cells.find(Boolean) ?? '');
  const lastRecordIndex = findLastIndex(rows, (row) => !isNote(row) && !isTotalRow(row));
  const tail = rows.slice(lastRecordIndex + 1);
  const lastFooterTextIndex = findLastIndex(tail, hasFooterText);
  const footerIndex = tail.findIndex((row, index) => {
    const previousRow = rows[lastRecordIndex + index];
    if (!previousRow) return false;
    if (isTotalRow(row) || hasFooterText(row)) return true;
    const followsBlankRow = row.rowNumber > previousRow.rowNumber + 1;
    const hasNoDelimiter = row.cells.length === 1 && previousRow.cells.length > 1;
    return followsBlankRow && (hasNoDelimiter || index < lastFooterTextIndex);
  });
  return footerIndex < 0 ? rows : rows.slice(0, lastRecordIndex + 1 + footerIndex);
}

function isDecorationRow(cells: string[], headerCells: string[]): boolean {
  const isRuleOrUnits = cells.every((cell) => /^[-=_*`$€£%]*$/.test(cell));
  const isRepeatedHeader =
    headerCells.length > 1 && headerCells.every((header, index) => header === cells[index]);
  const labelIndex = cells.findIndex(Boolean);
  const label = cells[labelIndex] ?? '';
  const isSubtotal =
    /^(subtotal|zwischensumme|sous-total)$/i.test(label) ||
    (!headerCells[labelIndex] && AGGREGATE_LABEL.test(label));
  return isRuleOrUnits || isRepeatedHeader || isSubtotal;
}

function fillGroupColumns(rows: TableRow[], headerCells: string[]): void {
  // Group columns come first. A later column has the mark only because the report is sorted by it.
  const leadingHeaders = takeWhile(headerCells, (header) => !header || GROUP_MARK.test(header));
  leadingHeaders.forEach((header, index) => {
    if (!header) return;
    let groupValue = '';
    for (const { cells } of rows) {
      groupValue = cells[index] || groupValue;
      // A report writes a hyphen for the group of records without a value.
      cells[index] = groupValue === '-' ? '' : groupValue;
    }
  });
}

/** Finds the header and the records among `rawRows`, which holds every row of a file or sheet. */
export async function buildTable(
  format: Table['format'],
  rawRows: string[][],
  control: JobControl,
): Promise<Table> {
  const headerIndex = findHeaderRow(rawRows).index;
  const headerCells = (rawRows[headerIndex] ?? []).map(cleanCell);
  if (headerCells.length > MAX_COLUMN_COUNT)
    throw new ImportFileError(`The limit is ${MAX_COLUMN_COUNT} columns, and this file has more.`);

  const bodyRows: TableRow[] = [];
  let rowNumber = 0;
  let filledRowCount = 0;
  for await (const batch of iterateBatches(rawRows, control)) {
    for (const rawCells of batch) {
      rowNumber += 1;
      const cells = rawCells.map(cleanCell);
      if (!cells.some(Boolean)) continue;
      filledRowCount += 1;
      if (rowNumber > headerIndex + 1 && !isDecorationRow(cells, headerCells))
        bodyRows.push({ rowNumber, cells });
    }
    checkRowCount(bodyRows.length - HEADER_SEARCH_ROW_COUNT);
  }
  const rows = removeFooter(bodyRows, headerCells);
  fillGroupColumns(rows, headerCells);
  checkRowCount(rows.length);
  if (filledRowCount === 0) throw new ImportFileError('This file is empty.');
  if (rows.length === 0) throw new ImportFileError('This file has a header row but no records.');
  return {
    format,
    headers: headerCells.map(
      (header, index) =>
        header.replace(GROUP_MARK, '').replace(/\s+/g, ' ') || `Column ${index + 1}`,
    ),
    rows,
    ignoredRowCount: filledRowCount - rows.length - 1,
  };
}

/** Returns the first `maxCount` distinct non-empty values of a column. */
export function getSampleValues(table: Table, columnIndex: number, maxCount: number): string[] {
  const values = new Set<string>();
  for (const { cells } of table.rows) {
    const cell = cells[columnIndex];
    if (cell) values.add(cell);
    if (values.size === maxCount) break;
  }
  return [...values];
}
