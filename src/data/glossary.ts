import type { RecordOf } from '../domain/records';
import { createSortKey } from '../domain/text';
import { findRecords } from './readRecords';
import type { Reader } from './transaction';

/** Far more than the number of terms that differ only in case, accents or quotes. */
const MAX_CANDIDATE_COUNT = 100;

/** Upper case also equates "ß" with "ss", and the two lower-case forms of sigma. */
function foldCase(term: string): string {
  return term.trim().normalize('NFC').toUpperCase();
}

/** Returns a term other than `id` that equals `term` ignoring case. Accents make terms distinct. */
export async function findDuplicateTerm(
  reader: Reader,
  { databaseId, id, term }: { databaseId: string; id: string; term: string },
): Promise<RecordOf<'glossaryTerm'> | undefined> {
  const candidates = await findRecords(reader, {
    entityType: 'glossaryTerm',
    databaseId,
    selector: { sortKey: createSortKey(term) },
    limit: MAX_CANDIDATE_COUNT,
  });
  return candidates.find((other) => other.id !== id && foldCase(other.term) === foldCase(term));
}
