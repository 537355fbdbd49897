import type { ValuesOf } from './records';
import { tokenizeQuery } from './searchTokens';

export type MergeableType = 'contact' | 'organization';
export type MatchReason = 'email' | 'phone' | 'website' | 'name';

/** Two records that share a key may be duplicates. `value` is also valid search text. */
export interface MatchKey {
  reason: MatchReason;
  value: string;
}

/** What duplicate detection keeps of a record. */
export interface MatchProfile {
  id: string;
  keys: MatchKey[];
  organizationId: string | null;
}

export interface DuplicatePair {
  ids: [string, string];
  reasons: MatchReason[];
}

const MIN_PHONE_DIGIT_COUNT = 7;
/** Comparing only the last digits ignores the country code and the trunk prefix. */
const COMPARED_PHONE_DIGIT_COUNT = 9;
/** Each record is compared with at most this many others per key, which keeps the search linear. */
const MAX_COMPARISONS_PER_KEY = 5;
const LEGAL_SUFFIXES = new Set([
  'inc',
  'llc',
  'ltd',
  'limited',
  'corp',
  'corporation',
  'co',
  'plc',
  'gmbh',
  'ag',
  'sa',
  'sarl',
  'sl',
  'bv',
  'ab',
  'the',
]);

function getPhoneKey(phone: string | null): string {
  const digits = phone?.replace(/\D/g, '') ?? '';
  return digits.length >= MIN_PHONE_DIGIT_COUNT ? digits.slice(-COMPARED_PHONE_DIGIT_COUNT) : '';
}

function buildKeys(
  valuesByReason: Partial<Record<MatchReason, (string | null | undefined)[]>>,
): MatchKey[] {
  return Object.entries(valuesByReason).flatMap(([reason, values]) =>
    [...new Set(values)].flatMap((value) =>
      value ? { reason: reason as MatchReason, value } : [],
    ),
  );
}

function getContactKeys(contact: ValuesOf<'contact'>): MatchKey[] {
  return buildKeys({
    email: [contact.email, ...contact.additionalEmails.map(({ value }) => value)].map((email) =>
      email?.trim().toLowerCase(),
    ),
    phone: [contact.phone, ...contact.additionalPhones.map(({ value }) => value)].map(getPhoneKey),
    // Sorting the words matches a first and last name that were swapped.
    name: [tokenizeQuery(`${contact.firstName} ${contact.lastName}`).sort().join(' ')],
  });
}

function getOrganizationKeys(organization: ValuesOf<'organization'>): MatchKey[] {
  return buildKeys({
    phone: [getPhoneKey(organization.phone)],
    website: [
      organization.website
        ?.trim()
        .toLowerCase()
        .replace(/^(https?:\/\/)?(www\.)?|\/+$/g, ''),
    ],
    name: [
      tokenizeQuery(organization.name)
        .filter((word) => !LEGAL_SUFFIXES.has(word))
        .join(' '),
    ],
  });
}

export function getMatchKeys(values: ValuesOf<MergeableType>): MatchKey[] {
  return 'firstName' in values ? getContactKeys(values) : getOrganizationKeys(values);
}

export function getSharedReasons(left: MatchKey[], right: MatchKey[]): MatchReason[] {
  const sharedKeys = left.filter((key) =>
    right.some(({ reason, value }) => reason === key.reason && value === key.value),
  );
  return [...new Set(sharedKeys.map((key) => key.reason))];
}

function getKeyValues({ keys }: MatchProfile, reason: MatchReason): string[] {
  return keys.filter((key) => key.reason === reason).map((key) => key.value);
}

/** Colleagues share a switchboard number, and namesakes have other employers and addresses. */
function isLikelyDuplicate(
  left: MatchProfile,
  right: MatchProfile,
  reasons: MatchReason[],
): boolean {
  if (reasons.length > 1 || reasons[0] === 'email' || reasons[0] === 'website') return true;
  if (reasons[0] === 'phone') {
    const getWords = (profile: MatchProfile) =>
      getKeyValues(profile, 'name').flatMap((name) => name.split(' '));
    return getWords(left).some((word) => getWords(right).includes(word));
  }
  if (left.organizationId && right.organizationId)
    return left.organizationId === right.organizationId;
  return getKeyValues(left, 'email').length === 0 || getKeyValues(right, 'email').length === 0;
}

/** Collects likely pairs from profiles added one at a time. It compares only profiles that share a key. */
export function createDuplicateFinder() {
  const profilesByKey = new Map<string, MatchProfile[]>();
  const pairs: DuplicatePair[] = [];

  /** Returns the number of comparisons that it made. */
  function addProfile(profile: MatchProfile): number {
    const candidates = new Set<MatchProfile>();
    for (const { reason, value } of profile.keys) {
      const earlierProfiles = profilesByKey.get(`${reason}:${value}`) ?? [];
      earlierProfiles.forEach((earlier) => candidates.add(earlier));
      profilesByKey.set(
        `${reason}:${value}`,
        [...earlierProfiles, profile].slice(-MAX_COMPARISONS_PER_KEY),
      );
    }
    for (const candidate of candidates) {
      const reasons = getSharedReasons(candidate.keys, profile.keys);
      if (isLikelyDuplicate(candidate, profile, reasons))
        pairs.push({ ids: [candidate.id, profile.id], reasons });
    }
    return candidates.size;
  }

  return { pairs, addProfile };
}
