import { TextDecoder } from '@exodus/bytes/encoding.js';
import { yieldToEventLoop, type JobControl } from '../job';

const SLICE_BYTE_COUNT = 100_000;
const QUOTE = 0x22;
const COMMA = 0x2c;
const BACKSLASH = 0x5c;
const OPENING_BRACKET = 0x5b;
const CLOSING_BRACKET = 0x5d;
const OPENING_BRACE = 0x7b;
const CLOSING_BRACE = 0x7d;

/** The nesting depth of the items of an array that is a member of the root. */
const ITEM_DEPTH = 2;

interface Cursor {
  index: number;
  depth: number;
}

/**
 * Advances `cursor` to the next bracket that opens or closes a member array of the root, or to the
 * next comma between its items from `minCommaIndex` on. Returns that byte, or null at the end.
 */
function findBoundary(bytes: Uint8Array, cursor: Cursor, minCommaIndex: number): number | null {
  let { index, depth } = cursor;
  let boundary: number | null = null;
  while (boundary === null && ++index < bytes.length) {
    const byte = bytes[index];
    if (byte === QUOTE) {
      while (++index < bytes.length && bytes[index] !== QUOTE)
        if (bytes[index] === BACKSLASH) index += 1;
    } else if (byte === OPENING_BRACKET || byte === OPENING_BRACE) {
      depth += 1;
      if (depth === ITEM_DEPTH && byte === OPENING_BRACKET) boundary = byte;
    } else if (byte === CLOSING_BRACKET || byte === CLOSING_BRACE) {
      if (depth === ITEM_DEPTH && byte === CLOSING_BRACKET) boundary = byte;
      depth -= 1;
    } else if (byte === COMMA && depth === ITEM_DEPTH && index >= minCommaIndex) boundary = byte;
  }
  Object.assign(cursor, { index, depth });
  return boundary;
}

/**
 * Returns what `JSON.parse` would for the UTF-8 `bytes`. It parses the member arrays of the root a
 * slice at a time, because the text of a whole export takes more memory than its records.
 */
export async function parseInSlices(
  bytes: Uint8Array,
  control: JobControl,
  sliceByteCount = SLICE_BYTE_COUNT,
): Promise<unknown> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const cursor = { index: -1, depth: 0 };
  let start = 0;
  const readText = () => decoder.decode(bytes.subarray(start, cursor.index));

  async function parseArray(): Promise<unknown[]> {
    const slices: unknown[][] = [];
    for (;;) {
      start = cursor.index + 1;
      const boundary = findBoundary(bytes, cursor, start + sliceByteCount);
      const items = JSON.parse(`[${readText()}]`) as unknown[];
      if (items.length === 0 && (slices.length > 0 || boundary === COMMA))
        throw new SyntaxError(`Expected an array item at byte ${start}`);
      slices.push(items);
      if (boundary !== COMMA) return slices.flat();
      await yieldToEventLoop(control, cursor.index / bytes.length);
    }
  }

  // The root is parsed last, with each member array holding only its index in `arrays`.
  const arrays: unknown[][] = [];
  let rootText = '';
  while (findBoundary(bytes, cursor, Infinity) === OPENING_BRACKET) {
    rootText += `${readText()}[${arrays.length}`;
    arrays.push(await parseArray());
    start = cursor.index;
  }
  const root: unknown = JSON.parse(rootText + decoder.decode(bytes.subarray(start)));
  for (const [key, value] of Object.entries(root ?? {}))
    if (Array.isArray(value)) Reflect.set(root as object, key, arrays[Number(value[0])]);
  return root;
}
