import { foldText } from './text';

/** Thai, kana, Han and Hangul. Names in these scripts have no spaces, so each character is a token. */
const UNSPACED_CHARACTER = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/g;
const SEPARATORS = /[^\p{L}\p{N}\p{M}]+/u;
const APOSTROPHES = /['’ʼ]/g;
const ASCII_WITHOUT_APOSTROPHES = /^[\n -&(-~]*$/;
const MIN_SUFFIX_LENGTH = 2;
const MAX_IDENTIFIER_LENGTH = 40;

function splitFoldedText(foldedText: string): string[] {
  return foldedText.replace(UNSPACED_CHARACTER, ' $& ').split(SEPARATORS).filter(Boolean);
}

/** Returns the tokens that a user's `searchText` must match, each as a prefix. */
export function tokenizeQuery(searchText: string): string[] {
  return splitFoldedText(foldText(searchText).replace(APOSTROPHES, ''));
}

/** Returns the index tokens of `text`. "O'Brien" gives "obrien", "o" and "brien". */
export function tokenizeText(text: string): string[] {
  const foldedText = foldText(text);
  const joinedText = foldedText.replace(APOSTROPHES, '');
  const tokens = splitFoldedText(joinedText);
  if (joinedText === foldedText) return tokens;
  return [...new Set([...tokens, ...splitFoldedText(foldedText)])];
}

/** Returns `text` for the search index, which itself splits and folds plain ASCII. */
export function createIndexText(text: string): string {
  return ASCII_WITHOUT_APOSTROPHES.test(text) ? text : tokenizeText(text).join(' ');
}

/** Returns every suffix of a phone number or serial, so that a prefix query finds any part of it. */
export function tokenizeIdentifier(identifier: string): string[] {
  const words = tokenizeQuery(identifier);
  const characters = words.join('').slice(0, MAX_IDENTIFIER_LENGTH);
  const tokens = words.filter((word) => word.length < MIN_SUFFIX_LENGTH);
  for (let start = 0; start <= characters.length - MIN_SUFFIX_LENGTH; start += 1) {
    tokens.push(characters.slice(start));
  }
  return tokens;
}
