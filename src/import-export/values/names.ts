import dropWhile from 'lodash/dropWhile';

export interface PersonName {
  firstName: string;
  lastName: string;
}

const HONORIFIC = /^(mr|mrs|ms|miss|mx|dr|prof|rev|sir|herr|frau|m|mme|mlle|sr|sra|srta|dra)\.?$/i;
const NAME_SUFFIX = /^(jr|sr|ii|iii|iv|phd|md|mba|cpa|esq|pmp)\b/i;
const SURNAME_PARTICLE =
  /^(van|von|vom|zu|zur|de|del|della|der|den|di|da|dos|du|la|le|ten|ter|al|el|bin|st\.)$/i;

export function isHonorific(text: string): boolean {
  return text.split(' ').every((word) => HONORIFIC.test(word));
}

/** Returns "Jean Dupont" for "M. Jean Dupont". "Mrs Lee" stays, since "Lee" could be anyone. */
export function removeHonorifics(fullName: string): string {
  const words = fullName.split(' ');
  const nameWords = dropWhile(words, isHonorific);
  return nameWords.length > 1 ? nameWords.join(' ') : fullName;
}

/** Returns whether two names are equal, or differ only in that one of them has an honorific. */
export function isSamePersonName(left: string, right: string): boolean {
  return left === right || removeHonorifics(left) === right || left === removeHonorifics(right);
}

/** Splits "Piet van der Berg" or "van der Berg, Piet". No word is dropped. */
export function splitFullName(fullName: string): PersonName {
  const [beforeComma = '', ...afterComma] = fullName.split(/\s*,\s*/);
  const remainder = afterComma.join(', ');
  if (remainder && !NAME_SUFFIX.test(remainder.replaceAll('.', '')))
    return { firstName: remainder, lastName: beforeComma };

  const words = beforeComma.split(/\s+/);
  let surnameIndex = words.findIndex((word, index) => index > 0 && SURNAME_PARTICLE.test(word));
  if (surnameIndex < 0) {
    const hasSuffix = words.length > 2 && NAME_SUFFIX.test(words.at(-1) ?? '');
    surnameIndex = Math.max(1, words.length - (hasSuffix ? 2 : 1));
  }
  return {
    firstName: words.slice(0, surnameIndex).join(' '),
    lastName: [words.slice(surnameIndex).join(' '), remainder].filter(Boolean).join(', '),
  };
}

/** Splits "Ada Byron <ada@example.com>" or "Ada Byron (ada@example.com)". Either part can be empty. */
export function splitMailbox(text: string): { name: string; email: string } {
  const match = /[<(]([^\s<>()@]+@[^\s<>()@]+)[>)]$/.exec(text);
  if (match) return { name: text.slice(0, match.index).trim(), email: match[1] ?? '' };
  return /^[^\s@]+@[^\s@]+$/.test(text) ? { name: '', email: text } : { name: text, email: '' };
}
