import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

/** chardet's score for valid UTF-8 with one to three accents. It can rank Latin-1 prose higher. */
const VALID_UTF8_CONFIDENCE = 80;

/** Decodes a text file in any common encoding. The result has `\n` line endings. */
export function decodeText(bytes: Uint8Array): string {
  const matches = analyse(bytes);
  const utf8Match = matches.find(
    ({ name, confidence }) => name === 'UTF-8' && confidence >= VALID_UTF8_CONFIDENCE,
  );
  return legacyHookDecode(bytes, (utf8Match ?? matches[0])?.name).replace(/\r*\n|\r/g, '\n');
}
