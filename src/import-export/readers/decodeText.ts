import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

/** Decodes a text file in any common encoding. The result has `\n` line endings. */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, detect(bytes) ?? undefined).replace(/\r*\n|\r/g, '\n');
}
