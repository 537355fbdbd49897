import memoize from 'lodash/memoize';
import { RECORD_TYPES, type RecordType } from '../../domain/entityTypes';
import { HEADER_ALIASES, TYPE_NOUNS } from './aliases';
import { createTextKey, parseAliases } from './headerKeys';
import { parseQualifiedHeader, type QualifiedHeader } from './qualifiedHeaders';
import { listStandardTargets, type Target } from './targets';

interface HeaderMatch {
  target: Target;
  /** Among columns that match one target, the lowest rank wins. */
  rank: number;
}

const MAX_HEADER_LENGTH = 100;
/** "Call Type" holds a direction (inbound or outbound), not a history type. */
const DIRECTION_HEADER_KEYS = parseAliases(
  "call type, anruftyp, anrufart, type d'appel, type de l'appel, tipo de llamada",
);
/** The words between a field and a type noun, as in "Statut de la requête". */
const CONNECTORS = parseAliases("of, der, des, de, du, d', de la, de l', del");

const getMatchesByKey = memoize((recordType: RecordType) => {
  const matchesByKey = new Map<string, HeaderMatch[]>();
  for (const { target, label, field } of listStandardTargets(recordType)) {
    const aliases = HEADER_ALIASES[recordType][target];
    // A field name can mean something else in another product ("Title"), so it ranks last.
    const keys = [createTextKey(label), ...(aliases ? parseAliases(aliases) : [])];
    if (field) keys.push(createTextKey(target));
    [...new Set(keys)].forEach((key, rank) => {
      matchesByKey.set(key, [...(matchesByKey.get(key) ?? []), { target, rank }]);
    });
  }
  return matchesByKey;
});

const getTypeNouns = memoize((recordType: RecordType) => parseAliases(TYPE_NOUNS[recordType]));

const getTypeSuffixes = memoize((recordType: RecordType) =>
  getTypeNouns(recordType).flatMap((noun) => CONNECTORS.map((connector) => connector + noun)),
);

/** Returns the key of `header`, then its keys without a unit in brackets and without a type noun. */
function getHeaderKeys(header: string, recordType: RecordType): string[] {
  if (header.length > MAX_HEADER_LENGTH) return [];
  const withoutUnit = header.replace(/\s*([([].*[)\]]|\b(in |en )?(EUR|USD|GBP|CHF))\s*$/, '');
  const keys = [createTextKey(header), createTextKey(withoutUnit)];
  if (keys.some((key) => DIRECTION_HEADER_KEYS.includes(key))) return [];
  const unprefixedKeys = keys.flatMap((key) =>
    getTypeNouns(recordType)
      .filter((noun) => key.startsWith(noun))
      .flatMap((noun) => {
        const rest = key.slice(noun.length);
        // Pipedrive repeats the noun: "Deal - Deal created".
        return rest.startsWith(noun) ? [rest, rest.slice(noun.length)] : [rest];
      }),
  );
  const unsuffixedKeys = keys.flatMap((key) =>
    getTypeSuffixes(recordType)
      .filter((suffix) => key.endsWith(suffix))
      .map((suffix) => key.slice(0, -suffix.length)),
  );
  return [...new Set([...keys, ...unprefixedKeys, ...unsuffixedKeys])];
}

export function getQualifiedHeader(header: string, recordType: RecordType): QualifiedHeader | null {
  return getHeaderKeys(header, recordType).map(parseQualifiedHeader).find(Boolean) ?? null;
}

function matchQualifiedHeader(header: string, recordType: RecordType): HeaderMatch[] {
  if (recordType !== 'contact' && recordType !== 'organization') return [];
  const qualifiedHeader = getQualifiedHeader(header, recordType);
  if (!qualifiedHeader) return [];
  const { base, rank } = qualifiedHeader;
  switch (base) {
    case 'email':
      return recordType === 'contact' ? [{ target: 'email', rank }] : [];
    case 'fax':
      return recordType === 'contact' ? [{ target: 'phone', rank }] : [];
    case 'phone':
    case 'mobile':
      return [{ target: 'phone', rank }];
    default:
      return [{ target: 'address', rank }];
  }
}

/** Returns the standard targets of `recordType` that `header` can name. */
export function matchHeader(header: string, recordType: RecordType): HeaderMatch[] {
  const matches = getHeaderKeys(header, recordType)
    .map((key) => getMatchesByKey(recordType).get(key))
    .find(Boolean);
  return matches ?? matchQualifiedHeader(header, recordType);
}

/** Returns how many distinct values in `cells` are a header of any record type. */
export function countKnownHeaders(cells: readonly string[]): number {
  return [...new Set(cells)].filter(
    (cell) => cell && RECORD_TYPES.some((recordType) => matchHeader(cell, recordType).length > 0),
  ).length;
}
