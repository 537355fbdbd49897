import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { chardet } from 'jschardet';
import { ImportFileError } from '../errors';

/**
 * The supported encodings: the decoder's label by the detector's name. Another Latin code page
 * would be chosen for some Windows-1252 files with few accents.
 */
const LABELS_BY_ENCODING: Record<string, string> = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'UTF-8-SIG': 'utf-8',
  'UTF-16': 'utf-16le',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  'Windows-1251': 'windows-1251',
  'Windows-1252': 'windows-1252',
  'Windows-1253': 'windows-1253',
  'Windows-1255': 'windows-1255',
  'Windows-1256': 'windows-1256',
  CP932: 'shift_jis',
  CP949: 'euc-kr',
  GB18030: 'gb18030',
  Big5: 'big5',
};

const REPLACEMENT_CHARACTER = '\uFFFD';

/** Decodes a text file in any supported encoding. The result has `\n` line endings. */
export function decodeText(bytes: Uint8Array): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: Object.keys(LABELS_BY_ENCODING),
    maxBytes: Number.MAX_SAFE_INTEGER,
  });
  const text = legacyHookDecode(bytes, LABELS_BY_ENCODING[encoding ?? 'utf-8']);
  // `encoding` is null for binary data, and for text that starts like it, such as "BMW dealers".
  if (encoding === null && text.includes(REPLACEMENT_CHARACTER))
    throw new ImportFileError(
      'This file isn’t a CSV, Excel, vCard or Solo CRM JSON file in a known encoding. If it is text, save it as UTF-8.',
    );
  return text.replace(/\r*\n|\r/g, '\n');
}
