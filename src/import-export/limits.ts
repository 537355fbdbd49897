import { ImportFileError } from './errors';

export const MEGABYTE = 1024 * 1024;

export const MAX_TABLE_MEGABYTES = 25;
export const MAX_UNPACKED_MEGABYTES = 250;
export const MAX_VCARD_MEGABYTES = 50;
export const MAX_JSON_MEGABYTES = 400;
export const MAX_ROW_COUNT = 200_000;
export const MAX_COLUMN_COUNT = 1000;

/** Throws if `byteCount` exceeds `maxMegabytes`. `subject` names what the limit applies to. */
export function checkByteCount(byteCount: number, maxMegabytes: number, subject: string): void {
  if (byteCount <= maxMegabytes * MEGABYTE) return;
  throw new ImportFileError(
    `The limit for ${subject} is ${maxMegabytes} MB, and this one is ${Math.ceil(byteCount / MEGABYTE)} MB. Split it into smaller files.`,
  );
}

export function checkRowCount(rowCount: number): void {
  if (rowCount <= MAX_ROW_COUNT) return;
  throw new ImportFileError(
    `The limit is ${MAX_ROW_COUNT.toLocaleString('en-US')} rows, and this file has more. Split it into smaller files.`,
  );
}
