import maxBy from 'lodash/maxBy';
import uniqBy from 'lodash/uniqBy';
import { attachLinks, type LinkedRecord } from '../../data/links';
import { observeRead } from '../../data/liveQueries';
import { findRecords } from '../../data/readRecords';
import type { Store } from '../../data/store';
import type { RecordOf } from '../../domain/records';
import { createSortKey } from '../../domain/text';
import { findDuePhrase } from './duePhrase';
import { scoreNamePhrase, splitWords } from './namePhrases';

const MAX_SCANNED_WORD_COUNT = 20;
const MAX_CONTACT_COUNT = 4;

export interface QuickTaskInput {
  databaseId: string;
  text: string;
  regionCode: string | null;
}

export interface QuickTask {
  /** The text without its date phrase. */
  title: string;
  dueAt: string | null;
  /** The contacts that the text names. More than one means that the name is ambiguous. */
  contacts: LinkedRecord<'contact'>[];
}

interface NameMatch {
  start: number;
  end: number;
  score: number;
  contacts: RecordOf<'contact'>[];
}

/** Returns the contacts whose name, in either order, starts with the whole words of `name`. */
async function findContactsByName(store: Store, databaseId: string, name: string) {
  const key = createSortKey(name);
  const contacts: RecordOf<'contact'>[] = [];
  for (const field of ['firstNameSortKey', 'sortKey']) {
    const matches = await findRecords(store, {
      entityType: 'contact',
      databaseId,
      // "!" is the character after the space, so the range holds `key` and `key` plus more words.
      selector: { [field]: { $gte: key, $lt: `${key}!` } },
      sort: { fields: [field], direction: 'asc' },
      limit: MAX_CONTACT_COUNT,
    });
    contacts.push(...matches);
  }
  return uniqBy(contacts, 'id').slice(0, MAX_CONTACT_COUNT);
}

async function findBestNameMatch(store: Store, { databaseId, text }: QuickTaskInput) {
  const words = splitWords(text).slice(0, MAX_SCANNED_WORD_COUNT);
  const matches: NameMatch[] = [];
  for (const [index, { start }] of words.entries()) {
    for (const [offset, { end }] of words.slice(index).entries()) {
      const name = text.slice(start, end).replace(/\s+/g, ' ');
      const contacts = await findContactsByName(store, databaseId, name);
      if (contacts.length === 0) break;
      const score = scoreNamePhrase(words, index, offset + 1);
      if (score > 0) matches.push({ start, end, score, contacts });
    }
  }
  return maxBy(matches, 'score');
}

function replaceRange(text: string, range: { start: number; end: number }, replacement: string) {
  return text.slice(0, range.start) + replacement + text.slice(range.end);
}

/** Finds the contact first and masks the name, so that "April" or "Sun Li" is not read as a date. */
export async function parseQuickTask(store: Store, input: QuickTaskInput): Promise<QuickTask> {
  const { text, regionCode } = input;
  const name = await findBestNameMatch(store, input);
  const maskedText = name ? replaceRange(text, name, 'x'.repeat(name.end - name.start)) : text;
  const duePhrase = findDuePhrase(maskedText, store.clock.getNow(), regionCode);
  const title = (duePhrase ? replaceRange(text, duePhrase, ' ') : text)
    .replace(/\s+/g, ' ')
    .replace(/^[\s,]+|[\s,]+$/g, '');
  return {
    title: title || text.trim(),
    dueAt: duePhrase?.dueAt ?? null,
    contacts: await attachLinks(store, 'contact', name?.contacts ?? []),
  };
}

export function observeQuickTask(store: Store, input: QuickTaskInput) {
  return observeRead(store, ['contact'], () => parseQuickTask(store, input));
}
