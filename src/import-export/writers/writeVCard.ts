import ICAL from 'ical.js';
import type { LinkedRecord } from '../../data/links';
import type { RecordFilter } from '../../data/recordQuery';
import type { Store } from '../../data/store';
import { getContactName } from '../../domain/entities/contact';
import type { LabeledValue } from '../../services/deviceContacts';
import type { JobControl } from '../job';
import { iterateExportPages } from './iterateExportPages';

function escapeText(text: string): string {
  return text.replace(/[\\,;]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
}

function formatProperty(head: string, ...components: (string | null | undefined)[]): string[] {
  return components.some(Boolean)
    ? [`${head}:${components.map((text) => escapeText(text ?? '')).join(';')}`]
    : [];
}

/** Labels use the property groups that Apple Contacts and Google Contacts read. */
function formatEntries(name: string, entries: LabeledValue[], firstGroupNumber: number): string[] {
  return entries.flatMap(({ label, value }, index) => {
    const group = `item${firstGroupNumber + index}`;
    return [
      ...formatProperty(`${group}.${name}`, value),
      ...formatProperty(`${group}.X-ABLabel`, label),
    ];
  });
}

function formatCard(contact: LinkedRecord<'contact'>): string {
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    ...formatProperty('N', contact.lastName, contact.firstName, '', '', ''),
    ...formatProperty('FN', getContactName(contact)),
    ...formatProperty('ORG', contact.links.organization?.name),
    ...formatProperty('TITLE', contact.title),
    ...formatProperty('EMAIL;TYPE=INTERNET,PREF', contact.email),
    ...formatEntries('EMAIL;TYPE=INTERNET', contact.additionalEmails, 1),
    ...formatProperty('TEL;TYPE=PREF', contact.phone),
    ...formatEntries('TEL', contact.additionalPhones, contact.additionalEmails.length + 1),
    ...formatProperty('ADR', '', '', contact.address, '', '', '', ''),
    ...formatProperty('NOTE', contact.notes),
    ...(contact.tags.length > 0 ? [`CATEGORIES:${contact.tags.map(escapeText).join(',')}`] : []),
    ...formatProperty('UID', contact.id),
    'END:VCARD',
  ];
  return lines.map((line) => `${ICAL.helpers.foldline(line)}\r\n`).join('');
}

/** Yields the contacts of `filter` as vCard 3.0, in chunks. */
export async function* writeVCard(
  store: Store,
  filter: RecordFilter<'contact'>,
  control: JobControl = {},
): AsyncGenerator<string> {
  for await (const contacts of iterateExportPages(store, filter, control))
    yield contacts.map(formatCard).join('');
}
