import memoize from 'lodash/memoize';
import range from 'lodash/range';
import { tokenizeQuery, tokenizeText } from './searchTokens';
import { joinParts } from './text';

/** A character with its combining marks. */
const CHARACTER = /\P{M}\p{M}*/gu;
/** Part of a long text, cut at white space. */
const CHUNK = /[^]{1,400}\S{0,100}/g;
/** A match that starts later than this in its line could be cut off at the end of a row. */
const MAX_VISIBLE_OFFSET = 22;
const LEADING_CONTEXT_LENGTH = 14;
const MAX_EXCERPT_LENGTH = 160;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** `words` matches tokens at the start of a word. `identifier` matches anywhere, across separators. */
export type MatchMode = 'words' | 'identifier';

interface TextRange {
  start: number;
  end: number;
}

const describeCharacter = memoize((character: string) => ({
  /** Empty for a separator. */
  foldedText: tokenizeQuery(character).join(''),
  /** True in a script without spaces, where each character is a token. */
  isToken: tokenizeQuery(character + character).length > 1,
}));

/** Folds `text` and drops its separators. `sources` has the origin of each resulting code unit. */
function foldWithSources(text: string) {
  const sources: (TextRange & { isTokenStart: boolean })[] = [];
  let foldedText = '';
  let isAtBoundary = true;
  for (const { 0: character, index: start } of text.matchAll(CHARACTER)) {
    const description = describeCharacter(character);
    const isTokenStart = isAtBoundary || description.isToken;
    for (const offset of range(description.foldedText.length))
      sources.push({
        start,
        end: start + character.length,
        isTokenStart: isTokenStart && offset === 0,
      });
    foldedText += description.foldedText;
    isAtBoundary = description.foldedText === '' || description.isToken;
  }
  return { foldedText, sources };
}

function findMatchRanges(text: string, tokens: readonly string[], mode: MatchMode): TextRange[] {
  const { foldedText, sources } = foldWithSources(text);
  return sources.flatMap(({ start, isTokenStart }, index) =>
    tokens.flatMap((token) => {
      const end = sources[index + token.length - 1]?.end;
      if (end === undefined || !foldedText.startsWith(token, index)) return [];
      const isWordPrefix =
        isTokenStart && tokenizeQuery(text.slice(start, end))[0]?.startsWith(token);
      return mode === 'identifier' || isWordPrefix ? { start, end } : [];
    }),
  );
}

/** Splits `text` at the matches of `tokens`, which come from `tokenizeQuery`. */
export function highlightMatches(
  text: string,
  tokens: readonly string[],
  mode: MatchMode = 'words',
): TextSegment[] {
  const isMatched = new Array<boolean>(text.length).fill(false);
  for (const { start, end } of findMatchRanges(text, tokens, mode))
    isMatched.fill(true, start, end);

  const segments: TextSegment[] = [];
  for (const [index, isMatch] of isMatched.entries()) {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += text.charAt(index);
    else segments.push({ text: text.charAt(index), isMatch });
  }
  return segments;
}

/** Returns the `tokens` that start no word of `text`. */
export function getUnmatchedTokens(text: string, tokens: readonly string[]): string[] {
  const textTokens = tokenizeText(text);
  return tokens.filter((token) => !textTokens.some((textToken) => textToken.startsWith(token)));
}

function findFirstMatchIndex(
  text: string,
  tokens: readonly string[],
  mode: MatchMode,
): number | null {
  for (const { 0: chunk, index } of text.matchAll(CHUNK)) {
    // Folding by character is slow, so it is skipped for a chunk that holds no token.
    const foldedChunk = tokenizeQuery(chunk).join('');
    if (!tokens.some((token) => foldedChunk.includes(token))) continue;
    const [firstRange] = findMatchRanges(chunk, tokens, mode);
    if (firstRange) return index + firstRange.start;
  }
  return null;
}

/** Returns part of `text` on one line, with its first match near the start. Null without a match. */
export function createExcerpt(
  text: string,
  tokens: readonly string[],
  mode: MatchMode = 'words',
): string | null {
  const matchIndex = findFirstMatchIndex(text, tokens, mode);
  if (matchIndex === null) return null;
  const textBefore = text.slice(0, matchIndex);
  // The leading context drops its first, partial word.
  const context =
    matchIndex <= MAX_VISIBLE_OFFSET
      ? textBefore
      : `…${textBefore.slice(-LEADING_CONTEXT_LENGTH).replace(/^\S*\s*/, '')}`;
  const excerpt = context + text.slice(matchIndex, matchIndex + MAX_EXCERPT_LENGTH);
  return joinParts(...excerpt.split('\n').map((line) => line.trim()));
}
