import type { LabeledValue } from '../../services/deviceContacts';
import { splitMailbox } from './names';

/** Google Contacts puts this between the values of one cell. */
const GOOGLE_SEPARATOR = ' ::: ';
const GOOGLE_DEFAULT_GROUP = /^\* my ?contacts$/i;
const MIN_PHONE_DIGIT_COUNT = 7;

function splitText(text: string, separator: string | RegExp): string[] {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);
}

export function splitEmails(text: string): string[] {
  return splitText(text, / ::: |[,;\n]/)
    .flatMap((part) => (/^\S+@\S+( +\S+@\S+)+$/.test(part) ? splitText(part, ' ') : [part]))
    .map((part) => (splitMailbox(part).email || part).replace(/^mailto:/i, ''));
}

export function splitPhones(text: string): string[] {
  return splitText(text, / ::: |\n/).flatMap((line) => {
    // LinkedIn puts a backslash before the comma.
    const parts = splitText(line, /\\?[,;]/);
    // A comma before a few digits is a dialling pause, not a second number.
    const areNumbers = parts.every(
      (part) => part.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT,
    );
    return areNumbers && parts.length > 0 ? parts : [line];
  });
}

export function isFaxLabel(label: string): boolean {
  return /fax|pager/i.test(label);
}

/** Writes one "Label: value" per line. */
export function formatLabeledValues(entries: readonly LabeledValue[]): string {
  return entries
    .map(({ label, value }) => (label || value.includes(': ') ? `${label}: ${value}` : value))
    .join('\n');
}

export function parseLabeledValues(text: string): LabeledValue[] {
  return splitText(text, '\n').map((line) => {
    const separatorIndex = line.indexOf(': ');
    if (separatorIndex < 0) return { label: '', value: line };
    return { label: line.slice(0, separatorIndex), value: line.slice(separatorIndex + 2) };
  });
}

/** Joins `tags` with semicolons, and quotes each tag that contains a separator. */
export function formatTags(tags: readonly string[]): string {
  return tags
    .map((tag) => (/[",;:*\n]/.test(tag) ? `"${tag.replaceAll('"', '""')}"` : tag))
    .join('; ');
}

export function parseTags(text: string): string[] {
  if (text.startsWith('* ') || (text.includes(GOOGLE_SEPARATOR) && !text.includes('"'))) {
    return splitText(text, GOOGLE_SEPARATOR)
      .filter((tag) => !GOOGLE_DEFAULT_GROUP.test(tag))
      .map((tag) => tag.replace(/^\* /, ''));
  }
  return [...text.matchAll(/"((?:[^"]|"")+)"|[^,;\s][^,;\n]*/g)].map(
    ([unquotedTag, quotedTag]) => quotedTag?.replaceAll('""', '"') ?? unquotedTag.trim(),
  );
}
