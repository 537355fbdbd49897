import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import ICAL from 'ical.js';
import { decodeText } from './decodeText';

export interface VCardProperty {
  /** Lower case, as are `group` and `types`. */
  name: string;
  group: string;
  types: string[];
  isPreferred: boolean;
  /** The components of a structured value, or the one value of any other property. */
  values: string[];
}

type ParsedProperty = [string, Record<string, string | string[]>, string, ...unknown[]];

const CONTENT_LINE = /^([\w.-]+)((?:;(?:"[^"]*"|[^";:])*)*):/;
const QUOTED_PRINTABLE_LINE = /^[^:]*quoted-printable/i;

/** Returns the logical lines of `text`, with folds and quoted-printable soft breaks removed. */
export function unfoldLines(text: string): string[] {
  const lines: string[][] = [];
  let hasSoftBreak = false;
  for (const line of text.split('\n')) {
    const segments = lines.at(-1);
    const continuesValue = hasSoftBreak && !/^end:vcard/i.test(line);
    if (segments && continuesValue) segments.push(line);
    else if (segments && /^[ \t]/.test(line)) segments.push(line.slice(1));
    else lines.push([line]);

    const currentSegments = lines.at(-1) ?? [];
    hasSoftBreak = line.endsWith('=') && QUOTED_PRINTABLE_LINE.test(currentSegments[0] ?? '');
    if (hasSoftBreak) currentSegments.push(currentSegments.pop()?.slice(0, -1) ?? '');
  }
  return lines.map((segments) => segments.join(''));
}

function decodeQuotedPrintable(value: string, charset = ''): string {
  const tokens = value.match(/=[0-9a-f]{2}|[^]/gi) ?? [];
  const bytes = Uint8Array.from(tokens, (token) =>
    token.length > 1 ? parseInt(token.slice(1), 16) : token.charCodeAt(0),
  );
  const encoding = normalizeEncoding(charset);
  const text = encoding ? legacyHookDecode(bytes, encoding) : decodeText(bytes);
  // Version 2.1 escapes only separators, so any other backslash is text, as in a Windows path.
  return text.replace(/\\(?![;,])/g, '\\\\').replace(/\r\n?|\n/g, '\\n');
}

/** Rewrites a line of any version as a version 3.0 text property. Returns null for binary data. */
function normalizeLine(line: string): string | null {
  const match = CONTENT_LINE.exec(line);
  if (!match) return null;
  const [head, name, parameterText = ''] = match;
  if (/;(encoding=)?(b|base64)(;|$)/i.test(parameterText)) return null;

  const parameters = parameterText.match(/(?:"[^"]*"|[^";])+/g) ?? [];
  const types = parameters
    .filter(
      (parameter) =>
        /^(type=|pref=1$|[^=]+$)/i.test(parameter) &&
        !/^(quoted-printable|[78]bit)$/i.test(parameter),
    )
    .map((parameter) => parameter.replace(/^type=|=1$|"/gi, ''));
  const rawValue = line.slice(head.length);
  const value = /quoted-printable/i.test(parameterText)
    ? decodeQuotedPrintable(rawValue, /charset=([\w-]+)/i.exec(parameterText)?.[1])
    : rawValue;
  // Gmail escapes colons, which no version of the format defines.
  const standardValue = value.replace(/\\(.)/g, (escape, character) =>
    character === ':' ? ':' : escape,
  );
  return `${name};VALUE=text;X-TYPES="${types.join(',')}":${standardValue}`;
}

/** Returns null for a line that holds no text property. */
export function parseProperty(line: string): VCardProperty | null {
  const normalizedLine = normalizeLine(line);
  if (!normalizedLine) return null;
  const [name, parameters, , ...values] = ICAL.parse.property(
    normalizedLine,
    ICAL.design.vcard3,
  ) as ParsedProperty;
  const types = String(parameters['x-types'] ?? '')
    .toLowerCase()
    .split(',');
  return {
    name,
    group: String(parameters.group ?? ''),
    types: types.filter((type) => type && type !== 'pref'),
    isPreferred: types.includes('pref'),
    values: values.flat().map((value) =>
      [value]
        .flat()
        .map((part) => String(part).trim())
        .join(', ')
        // The library unescapes "\;" only inside structured values.
        .replaceAll('\\;', ';'),
    ),
  };
}
