import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

/** chardet's score for UTF-8 with a few invalid bytes. It can rank Latin-1 prose higher. */
const MOSTLY_UTF8_CONFIDENCE = 80;
/** Detection takes about a second per megabyte, so it reads only a sample. */
const SAMPLE_BYTE_COUNT = 100_000;
/** Starts the sequences of the ISO 2022 encodings, whose bytes are also valid UTF-8. */
const ESCAPE_BYTE = 0x1b;
const LINE_FEED_BYTE = 0x0a;
const MAX_ASCII_BYTE = 0x7f;

function isUtf8(bytes: Uint8Array): boolean {
  try {
    new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return !bytes.includes(ESCAPE_BYTE);
  } catch {
    return false;
  }
}

/** Returns a part of `bytes` that starts at the first line that is not plain ASCII. */
function getSample(bytes: Uint8Array): Uint8Array {
  if (bytes.length <= SAMPLE_BYTE_COUNT) return bytes;
  const index = bytes.findIndex((byte) => byte > MAX_ASCII_BYTE || byte === ESCAPE_BYTE);
  const start = Math.max(
    bytes.lastIndexOf(LINE_FEED_BYTE, index) + 1,
    index - SAMPLE_BYTE_COUNT / 2,
  );
  return bytes.subarray(start, start + SAMPLE_BYTE_COUNT);
}

function detectEncoding(bytes: Uint8Array): string | undefined {
  const markedEncoding = getBOMEncoding(bytes);
  if (markedEncoding) return markedEncoding;
  if (isUtf8(bytes)) return 'utf-8';
  const matches = analyse(getSample(bytes));
  const utf8Match = matches.find(
    ({ name, confidence }) => name === 'UTF-8' && confidence >= MOSTLY_UTF8_CONFIDENCE,
  );
  return (utf8Match ?? matches[0])?.name;
}

/** Decodes a text file in any common encoding. The result has `\n` line endings. */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, detectEncoding(bytes)).replace(/\r*\n|\r/g, '\n');
}
