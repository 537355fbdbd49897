const QUOTE = 0x22;
const COMMA = 0x2c;
const BACKSLASH = 0x5c;
const OPENING_BRACKET = 0x5b;
const CLOSING_BRACKET = 0x5d;
const OPENING_BRACE = 0x7b;
const CLOSING_BRACE = 0x7d;
const BLANK_TEXT = /^[ \t\r\n]*$/;

/** The nesting depth of the items of an array that is a member of the root. */
const ITEM_DEPTH = 2;

/** What the scanner carries from one chunk to the next. */
interface ScannerState {
  depth: number;
  isInMemberArray: boolean;
  isInString: boolean;
  isEscaped: boolean;
}

/** Advances `state` past `code`. Returns whether it opens, separates or closes a member array's items. */
function scanCharacter(state: ScannerState, code: number): boolean {
  if (state.isInString) {
    state.isInString = state.isEscaped || code !== QUOTE;
    state.isEscaped = !state.isEscaped && code === BACKSLASH;
    return false;
  }
  const isBetweenItems = state.isInMemberArray && state.depth === ITEM_DEPTH;
  switch (code) {
    case QUOTE:
      state.isInString = true;
      return false;
    case OPENING_BRACKET:
    case OPENING_BRACE:
      state.depth += 1;
      if (state.depth !== ITEM_DEPTH) return false;
      state.isInMemberArray = code === OPENING_BRACKET;
      return state.isInMemberArray;
    case CLOSING_BRACKET:
    case CLOSING_BRACE:
      state.depth -= 1;
      return isBetweenItems;
    default:
      return isBetweenItems && code === COMMA;
  }
}

/**
 * Returns what `JSON.parse` would for the text of `chunks`. It parses the member arrays of the root
 * an item at a time, because the text of a whole export takes more memory than its records.
 */
export async function parseInSlices(
  chunks: AsyncIterable<string> | Iterable<string>,
  itemReviver?: (key: string, value: unknown) => unknown,
): Promise<unknown> {
  const state = { depth: 0, isInMemberArray: false, isInString: false, isEscaped: false };
  // The root is parsed last, with each member array holding only its index in `arrays`.
  let rootText = '';
  const arrays: unknown[][] = [];
  let items: unknown[] = [];

  function addSlice(text: string, boundary: string): void {
    if (boundary === '[') {
      rootText += `${text}[${arrays.length}`;
      items = [];
      arrays.push(items);
      return;
    }
    const isEmptyArray = boundary !== ',' && items.length === 0 && BLANK_TEXT.test(text);
    if (!isEmptyArray) items.push(JSON.parse(text, itemReviver));
    if (boundary !== ',') rootText += boundary;
  }

  let pendingText = '';
  for await (const chunk of chunks) {
    let start = 0;
    for (let index = 0; index < chunk.length; index += 1) {
      if (!scanCharacter(state, chunk.charCodeAt(index))) continue;
      addSlice(pendingText + chunk.slice(start, index), chunk.charAt(index));
      pendingText = '';
      start = index + 1;
    }
    pendingText += chunk.slice(start);
  }

  const root: unknown = JSON.parse(rootText + pendingText);
  for (const [key, value] of Object.entries(root ?? {}))
    if (Array.isArray(value)) Reflect.set(root as object, key, arrays[Number(value[0])]);
  return root;
}
