import deburr from 'lodash/deburr';
import unescapeHtml from 'lodash/unescape';

const ASCII_ONLY = /^[ -~\n]*$/;

/** Sorts after every ASCII letter. Prefixes sort keys that belong under "#" in a letter index. */
export const NON_LETTER_SORT_PREFIX = '~';

const MAX_SORT_KEY_LENGTH = 80;

/** Returns `text` in lower case without diacritics: "Søren" becomes "soren", "Straße" "strasse". */
export function foldText(text: string): string {
  if (ASCII_ONLY.test(text)) return text.toLowerCase();
  return deburr(text.normalize('NFKD').toLowerCase()).normalize('NFC');
}

/** Returns a key whose binary order is the alphabetical order of `text`, with non-Latin text last. */
export function createSortKey(text: string): string {
  const key = foldText(text.trim().slice(0, MAX_SORT_KEY_LENGTH))
    // Code units from U+D800 compare differently in UTF-16 (JavaScript) and UTF-8 (SQLite).
    .replace(/['’"“”\ud800-\uffff]/g, '')
    .trim();
  return /^[a-z]/.test(key) ? key : NON_LETTER_SORT_PREFIX + key;
}

/** Returns the letter-index entry of `sortKey`: "A" to "Z", or "#". */
export function getIndexLetter(sortKey: string): string {
  return sortKey.startsWith(NON_LETTER_SORT_PREFIX) ? '#' : sortKey.charAt(0).toUpperCase();
}

/** Returns the upper-case first characters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return [initials[0], initials.slice(1).pop()].join('').toUpperCase();
}

/** Returns the plain text of sanitized `html`, with one line per block element. */
export function convertHtmlToText(html: string): string {
  const text = html
    .replace(/<\/(p|h\d|li|blockquote|div)>|<br\s*\/?>/gi, '\n')
    .replace(/<[^>]*>/g, '')
    .replaceAll('&nbsp;', ' ');
  return unescapeHtml(text)
    .replace(/\n{2,}/g, '\n')
    .trim();
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
