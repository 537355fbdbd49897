import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { ImportFileError } from '../errors';
import { JobCancelledError, type JobControl } from '../job';
import { MEGABYTE } from '../limits';
import { decodeText } from '../readers/decodeText';
import { parseInSlices } from './parseInSlices';

/** A larger file must be Unicode, so that UTF-8 can be parsed in slices to save memory. */
const MAX_DETECTED_BYTE_COUNT = MEGABYTE;

/** Returns the JSON value of `bytes`. Throws `ImportFileError` if they hold none. */
export async function parseJsonBytes(bytes: Uint8Array, control: JobControl): Promise<unknown> {
  try {
    if (bytes.length <= MAX_DETECTED_BYTE_COUNT) return JSON.parse(decodeText(bytes));
    const encoding = getBOMEncoding(bytes) ?? 'utf-8';
    if (encoding === 'utf-8') return await parseInSlices(bytes, control);
    return JSON.parse(new TextDecoder(encoding, { fatal: true }).decode(bytes));
  } catch (error) {
    if (error instanceof JobCancelledError) throw error;
    const detail = error instanceof Error ? error.message : String(error);
    throw new ImportFileError(
      'This file isn’t valid JSON in UTF-8. It may be incomplete or edited.',
      [detail],
    );
  }
}
