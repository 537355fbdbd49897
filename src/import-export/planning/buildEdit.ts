import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';
import { getFieldValue } from '../../domain/applyChange';
import { getCustomPath } from '../../domain/customFields';
import type { RecordType } from '../../domain/entityTypes';
import type { LabeledValue } from '../../services/deviceContacts';
import { getNotesFieldName } from '../mapping/targets';

type Values = Record<string, unknown>;

/** Returns the other addresses or numbers of both versions, including a replaced primary one. */
function mergeEntries(stored: Values, incoming: Values, primaryField: string, listField: string) {
  const getKey = (value: unknown) =>
    String(value)
      .toLowerCase()
      .replace(/[\s()-]/g, '');
  const primaryValue = incoming[primaryField] ?? stored[primaryField];
  const entries = [
    ...((stored[listField] ?? []) as LabeledValue[]),
    ...((incoming[listField] ?? []) as LabeledValue[]),
    ...(stored[primaryField] ? [{ label: '', value: String(stored[primaryField]) }] : []),
  ];
  return uniqBy(entries, ({ value }) => getKey(value)).filter(
    ({ value }) => getKey(value) !== getKey(primaryValue),
  );
}

function mergeNotes(storedNotes: string, incomingNotes: string): string {
  if (incomingNotes.includes(storedNotes)) return incomingNotes;
  return storedNotes.includes(incomingNotes) ? storedNotes : `${storedNotes}\n\n${incomingNotes}`;
}

/** Returns `incoming` extended with the notes, tags, emails and phones that only `stored` has. */
export function mergeCollections(recordType: RecordType, stored: Values, incoming: Values): Values {
  const merged = { ...incoming };
  const notesField = getNotesFieldName(recordType);
  if (incoming[notesField])
    merged[notesField] = mergeNotes(String(stored[notesField] ?? ''), String(incoming[notesField]));
  if (incoming.tags)
    merged.tags = union((stored.tags ?? []) as string[], incoming.tags as string[]);
  if (recordType !== 'contact') return merged;
  if (incoming.email || incoming.additionalEmails)
    merged.additionalEmails = mergeEntries(stored, incoming, 'email', 'additionalEmails');
  if (incoming.phone || incoming.additionalPhones)
    merged.additionalPhones = mergeEntries(stored, incoming, 'phone', 'additionalPhones');
  return merged;
}

/** Returns the fields and `custom.KEY` paths of `incoming` whose values differ from `stored`. */
export function buildEdit(stored: Values, { custom = {}, ...incoming }: Values): Values {
  const customEntries = Object.entries(custom as Values).map(
    ([key, value]) => [getCustomPath(key), value] as const,
  );
  return Object.fromEntries(
    [...Object.entries(incoming), ...customEntries].filter(
      ([path, value]) => !isEqual(value, getFieldValue(stored, path)),
    ),
  );
}
