import { unzipSync, zipSync } from 'fflate';
import maxBy from 'lodash/maxBy';
import readXlsxFile from 'read-excel-file/universal';
import { ImportFileError } from '../errors';
import type { JobControl } from '../job';
import { checkByteCount, MAX_UNPACKED_MEGABYTES } from '../limits';
import { buildTable, findHeaderRow, type Table } from './table';

/** Excel shows 15 significant digits. Later ones are binary rounding error. */
const SIGNIFICANT_DIGIT_COUNT = 15;

function formatNumber(storedText: string): string {
  if (/^-?\d+$/.test(storedText)) return storedText;
  return String(Number(Number(storedText).toPrecision(SIGNIFICANT_DIGIT_COUNT)));
}

/** A date cell has no time zone. The library returns its wall-clock time as UTC. */
function formatDate(date: Date): string {
  const instant = new Date(Math.round(date.getTime() / 1000) * 1000).toISOString();
  const [day, time] = [instant.slice(0, 10), instant.slice(11, 19)];
  if (day < '1900') return time;
  return time === '00:00:00' ? day : `${day} ${time}`;
}

function formatCell(cell: unknown): string {
  return cell instanceof Date ? formatDate(cell) : String(cell ?? '').replace(/\r\n?/g, '\n');
}

/** The library needs a Worker, which Hermes lacks, for large compressed entries. */
function repackUncompressed(bytes: Uint8Array): ArrayBuffer {
  let unpackedByteCount = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      unpackedByteCount += originalSize;
      return false;
    },
  });
  checkByteCount(unpackedByteCount, MAX_UNPACKED_MEGABYTES, 'an unpacked workbook');
  const entries = unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
  return zipSync(entries, { level: 0 }).buffer;
}

async function readSheets(bytes: Uint8Array): Promise<string[][][]> {
  try {
    const sheets = await readXlsxFile(repackUncompressed(bytes), { parseNumber: formatNumber });
    return sheets.map((sheet) => sheet.data.map((cells) => cells.map(formatCell)));
  } catch (error) {
    if (error instanceof ImportFileError) throw error;
    throw new ImportFileError(
      'This file isn’t a readable Excel workbook. If it is a zip archive, unzip it first. Otherwise save it as .xlsx or CSV.',
    );
  }
}

/** Reads the sheet whose header has the most known columns. */
export async function readXlsx(bytes: Uint8Array, control: JobControl = {}): Promise<Table> {
  const sheets = await readSheets(bytes);
  const rows = maxBy(sheets, (sheet) => (sheet.length > 1 ? findHeaderRow(sheet).score : 0));
  return buildTable('xlsx', rows ?? [], control);
}
