import upperFirst from 'lodash/upperFirst';
import times from 'lodash/times';
import type { Random } from './random';

const splitWords = (text: string) => text.trim().split(/\s+/);

const FIRST_NAMES = splitWords(`
  Maya James Priya Chen Olivia Noah Fatima Lucas Amara Diego Hannah Kenji Søren Łukasz Zoë José
  Ingrid Tariq Elena Marcus Yuki Grace Omar Beatriz Victor Wanjiru Quentin Rosa Uma Xavier 伟 Анна`);
const LAST_NAMES = splitWords(`
  Smith Okafor García Nguyen Müller O'Brien Patel Kim Johansson Rossi Dubois Kowalski Tanaka Silva
  Anderson Haddad Lindqvist Edwards Fernández Ivanov Walker Young Zimmermann Baker Clarke 王`);
const SYLLABLES = splitWords(`
  al an bar ber cas cor dal den el far fen gar hal hol is jan kel kor lan lin mar mon nor ol par
  quin ran ros sel son tan tor ul van ver wick win yar zel`);
const WORDS = splitWords(`
  the to and for about with call quote order renewal pricing contract delivery invoice meeting
  review demo support budget proposal schedule install training warranty upgrade shipment discount
  feedback samples quarterly agreed asked sent discussed confirmed delayed requested approved team
  site manager next week month pump sensor printer license service repair replacement inspection`);

function generateWord(random: Random): string {
  return times(2 + random.getInteger(2), () => random.pickItem(SYLLABLES)).join('');
}

export function generateFirstName(random: Random): string {
  return random.pickSkewedItem(FIRST_NAMES);
}

/** Returns a common family name or an invented one, of which there are about 60,000. */
export function generateLastName(random: Random): string {
  const commonName = random.createOptional(0.3, () => random.pickSkewedItem(LAST_NAMES));
  return commonName ?? upperFirst(generateWord(random));
}

/** Returns from `minWordCount` to twice as many words, one in ten of them rare. */
export function generateSentence(random: Random, minWordCount: number): string {
  const words = times(
    minWordCount + random.getInteger(minWordCount + 1),
    () => random.createOptional(0.1, () => generateWord(random)) ?? random.pickSkewedItem(WORDS),
  );
  return upperFirst(words.join(' '));
}

export function generatePhone(random: Random): string {
  const getDigits = (length: number) => times(length, () => random.getInteger(10)).join('');
  return `(${200 + random.getInteger(800)}) ${getDigits(3)}-${getDigits(4)}`;
}

export function generateAddress(random: Random): string {
  return `${1 + random.getInteger(999)} ${generateLastName(random)} Street, ${generateLastName(random)}`;
}
