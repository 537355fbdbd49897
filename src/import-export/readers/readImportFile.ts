import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import type { ReadableFile } from '../../services/files';
import { ImportFileError } from '../errors';
import { yieldToEventLoop, type JobControl } from '../job';
import { readJson, type JsonDocument } from '../json/readJson';
import {
  checkByteCount,
  MAX_JSON_MEGABYTES,
  MAX_TABLE_MEGABYTES,
  MAX_VCARD_MEGABYTES,
} from '../limits';
import { buildCardTable } from './cardTable';
import { decodeText } from './decodeText';
import { readCsv } from './readCsv';
import { readVCard } from './readVCard';
import { readXlsx } from './readXlsx';
import type { Table } from './table';

type ImportSource = { kind: 'table'; table: Table } | { kind: 'json'; document: JsonDocument };

const SIGNATURE_LENGTH = 64;

function checkFileSize({ name, byteCount }: ReadableFile): void {
  if (/\.json$/i.test(name)) checkByteCount(byteCount, MAX_JSON_MEGABYTES, 'a JSON file');
  else if (/\.(vcf|vcard)$/i.test(name))
    checkByteCount(byteCount, MAX_VCARD_MEGABYTES, 'a vCard file');
  else checkByteCount(byteCount, MAX_TABLE_MEGABYTES, 'a CSV or Excel file');
}

async function readTable(bytes: Uint8Array, signature: string, control: JobControl) {
  if (signature.startsWith('PK\x03\x04')) return readXlsx(bytes, control);
  if (bytes[0] === 0xd0 && bytes[1] === 0xcf && bytes[2] === 0x11) {
    throw new ImportFileError(
      'This is an older or password-protected Excel file. Save it as .xlsx or CSV without a password.',
    );
  }
  const text = decodeText(bytes);
  if (/^\s*begin:vcard/i.test(text)) return buildCardTable(await readVCard(text, control));
  if (
    /^(%PDF|<\?xml|<!doctype|<html|<head|<table)|[\x01-\x08]/i.test(text.slice(0, SIGNATURE_LENGTH))
  )
    throw new ImportFileError('This file isn’t a CSV, Excel, vCard or Solo CRM JSON file.');
  return readCsv(text, control);
}

/** Reads `file` in the format that its content shows. Throws `ImportFileError` to refuse it. */
export async function readImportFile(
  file: ReadableFile,
  control: JobControl = {},
): Promise<ImportSource> {
  checkFileSize(file);
  const signature = legacyHookDecode(await file.readRange(0, SIGNATURE_LENGTH));
  // Decoding is one long call, so the progress indicator must be on screen before it.
  await yieldToEventLoop(control, 0);
  if (/\.json$/i.test(file.name) || /^\s*\{\s*"/.test(signature))
    return { kind: 'json', document: await readJson(file, control) };
  return { kind: 'table', table: await readTable(await file.readBytes(), signature, control) };
}
