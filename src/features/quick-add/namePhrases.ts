/** A word of the typed text, without punctuation or a possessive ending. */
export interface Word {
  text: string;
  start: number;
  end: number;
}

const WORD = /[\p{L}\p{N}\p{M}]+(?:(?:[-:]|['’](?!s\b))[\p{L}\p{N}\p{M}]+)*/gu;

/** The word after one of these is probably a person. */
const PERSON_CUE =
  /^(call|phone|ring|email|mail|text|message|ping|meet|see|visit|ask|tell|thank|remind|invite|contact|with|to|for|from)$/i;

/** The word after one of these is probably a date. */
export const DATE_CUE = /^(on|in|by|at|before|until|due|this|next)$/i;

export const MONTH_NAME =
  /^(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?)\.?$/i;

const DAY_NUMBER = /^\d{1,2}(st|nd|rd|th)?$/i;

export function splitWords(text: string): Word[] {
  return [...text.matchAll(WORD)].map((match) => ({
    text: match[0],
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** A script without letter case counts as capitalized. */
function isCapitalized(text: string): boolean {
  return text.charAt(0) === text.charAt(0).toUpperCase();
}

/**
 * Returns how likely it is that the `wordCount` words at `index`, which equal a contact's name,
 * mean that contact. 0 rules it out, as for "bill" in "Send bill" or "April" in "Pay on April 5".
 */
export function scoreNamePhrase(words: Word[], index: number, wordCount: number): number {
  if (wordCount > 1) return 2 + wordCount;
  const getText = (offset: number) => words[index + offset]?.text ?? '';
  if (PERSON_CUE.test(getText(-1))) return 3;
  const hasDayNumber = DAY_NUMBER.test(getText(-1)) || DAY_NUMBER.test(getText(1));
  const isDate = DATE_CUE.test(getText(-1)) || (MONTH_NAME.test(getText(0)) && hasDayNumber);
  if (isDate || !isCapitalized(getText(0))) return 0;
  // The first word is capitalized whatever it means.
  return index === 0 ? 1 : 2;
}
