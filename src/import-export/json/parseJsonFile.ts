import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import type { ReadableFile } from '../../services/files';
import { ImportFileError } from '../errors';
import { yieldToEventLoop, type JobControl } from '../job';
import { MEGABYTE } from '../limits';
import { decodeText } from '../readers/decodeText';
import { parseInSlices } from './parseInSlices';

/** A larger file is never in memory as a whole, so it must be Unicode. */
const MAX_DETECTED_BYTE_COUNT = MEGABYTE;
const CHUNK_BYTE_COUNT = MEGABYTE / 4;
const MAX_BYTE_ORDER_MARK_LENGTH = 3;

/** Yields the text of a UTF-8 file, or of a UTF-16 file with a byte order mark. */
async function* readTextChunks(file: ReadableFile, control: JobControl): AsyncGenerator<string> {
  const encoding = getBOMEncoding(await file.readRange(0, MAX_BYTE_ORDER_MARK_LENGTH));
  const decoder = new TextDecoder(encoding ?? 'utf-8', { fatal: true });
  for (let offset = 0; offset < file.byteCount; offset += CHUNK_BYTE_COUNT) {
    await yieldToEventLoop(control, offset / file.byteCount);
    const bytes = await file.readRange(offset, CHUNK_BYTE_COUNT);
    yield decoder.decode(bytes, { stream: offset + CHUNK_BYTE_COUNT < file.byteCount });
  }
}

/** Returns a reviver that makes equal link values one string. They are a sixth of an export. */
function createLinkInterner() {
  const ids = new Map<unknown, unknown>();
  return (key: string, value: unknown) => {
    if (!key.endsWith('Id')) return value;
    if (!ids.has(value)) ids.set(value, value);
    return ids.get(value);
  };
}

/** Returns the JSON value in `file`. Throws `ImportFileError` if it holds none. */
export async function parseJsonFile(file: ReadableFile, control: JobControl): Promise<unknown> {
  try {
    return file.byteCount <= MAX_DETECTED_BYTE_COUNT
      ? JSON.parse(decodeText(await file.readBytes()))
      : await parseInSlices(readTextChunks(file, control), createLinkInterner());
  } catch (error) {
    const { name, message } = error as Error;
    // The parser throws a SyntaxError and the decoder a TypeError. A failed read is neither.
    if (name !== 'SyntaxError' && name !== 'TypeError') throw error;
    throw new ImportFileError(
      'This file isn’t valid JSON in UTF-8. It may be incomplete or edited.',
      [message],
    );
  }
}
