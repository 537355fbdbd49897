import { casual, GB, Meridiem, type Chrono, type ParsedResult, type Refiner } from 'chrono-node/en';
import { formatIsoDate } from '../../domain/dates';
import { DATE_CUE, MONTH_NAME, splitWords } from './namePhrases';

export interface DuePhrase {
  /** An ISO date, or an ISO instant when the phrase has a time. */
  dueAt: string;
  start: number;
  end: number;
}

const LAST_AFTERNOON_HOUR = 6;

/** Reads "at 3" as 3 PM. */
const afternoonRefiner: Refiner = {
  refine(_context, results) {
    for (const { start, text } of results) {
      const hour = start.get('hour') ?? 0;
      const isAmbiguous =
        start.isCertain('hour') && !start.isCertain('meridiem') && !/\b0\d:/.test(text);
      if (isAmbiguous && hour >= 1 && hour <= LAST_AFTERNOON_HOUR)
        start.assign('hour', hour + 12).assign('meridiem', Meridiem.PM);
    }
    return results;
  },
};

function createParser(baseParser: Chrono): Chrono {
  const parser = baseParser.clone();
  // It must precede the refiner that moves a time in the past to the next day.
  parser.refiners.unshift(afternoonRefiner);
  return parser;
}

const MONTH_FIRST_PARSER = createParser(casual);
const DAY_FIRST_PARSER = createParser(GB);

/** Returns the cue word, such as "by", that precedes `result`. */
function findCueWord(text: string, result: ParsedResult) {
  const previousWord = splitWords(text.slice(0, result.index)).at(-1);
  if (!previousWord || !DATE_CUE.test(previousWord.text)) return undefined;
  // "In" belongs to the date in "Renew in April", and to the title in "Check in tomorrow".
  return /^in$/i.test(previousWord.text) && !MONTH_NAME.test(result.text)
    ? undefined
    : previousWord;
}

/** Rejects a duration ("for 30 minutes"), and a bare month ("April"), which is more often a name. */
function isDueDate(text: string, result: ParsedResult): boolean {
  if (/^for\b/i.test(result.text)) return false;
  return !MONTH_NAME.test(result.text) || findCueWord(text, result) !== undefined;
}

/** Returns the last English date phrase of `text`. `regionCode` decides what "3/4" means. */
export function findDuePhrase(
  text: string,
  now: Date,
  regionCode: string | null,
): DuePhrase | null {
  const parser = regionCode === 'US' ? MONTH_FIRST_PARSER : DAY_FIRST_PARSER;
  const result = parser
    .parse(text, now, { forwardDate: true })
    .filter((candidate) => isDueDate(text, candidate))
    .at(-1);
  if (!result) return null;
  const date = result.start.date();
  return {
    dueAt: result.start.isCertain('hour') ? date.toISOString() : formatIsoDate(date),
    start: findCueWord(text, result)?.start ?? result.index,
    end: result.index + result.text.length,
  };
}
