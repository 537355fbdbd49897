import { foldText } from '../../domain/text';

/** Returns `text` without case, accents, spaces or punctuation: "E-Mail 2" gives "email2". */
export function createTextKey(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}]+/gu, '');
}

/** Returns the keys of a comma-separated list of aliases. */
export function parseAliases(aliases: string): string[] {
  return aliases.split(',').map(createTextKey);
}
