import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';
import { getFieldValue } from './applyChange';
import { getCustomPath } from './customFields';
import type { MergeableType } from './duplicates';
import { getDefinition } from './records';

type Values = Record<string, unknown>;
type LabeledValue = { label: string; value: string };

/** The list that keeps the value of a single field when the other record's value is chosen. */
const OVERFLOW_LISTS: Record<string, string> = {
  email: 'additionalEmails',
  phone: 'additionalPhones',
};
/** These combine both records' values, so they never need a choice. */
const COMBINED_FIELDS = ['tags', 'notes', 'custom', ...Object.values(OVERFLOW_LISTS)];

export interface CombineOptions {
  /** The paths at which the second record's value is chosen. Elsewhere the first one's is. */
  secondChosenPaths: readonly string[];
  /** Returns the line of the notes that keeps `value`, such as "Job title: Buyer". */
  describeValue(path: string, value: unknown): string;
}

export function isEmptyValue(value: unknown): boolean {
  return value === null || value === '';
}

/** Returns the paths that hold one value: field names, then `custom.KEY` for either record's keys. */
export function getSingleValuePaths(
  entityType: MergeableType,
  first: Values,
  second: Values,
): string[] {
  const fieldNames = Object.keys(getDefinition(entityType).fields).filter(
    (name) => !COMBINED_FIELDS.includes(name),
  );
  return [
    ...fieldNames,
    ...Object.keys({ ...(first.custom as object), ...(second.custom as object) }).map(
      getCustomPath,
    ),
  ];
}

/**
 * Returns the edit that gives `first` every value of both records. Where they differ, the value
 * that is not chosen becomes an additional email or phone, or else a line of the notes.
 */
export function combineValues(
  entityType: MergeableType,
  first: Values,
  second: Values,
  { secondChosenPaths, describeValue }: CombineOptions,
): Values {
  const { fields } = getDefinition(entityType);
  const edit: Values = { tags: union(first.tags as string[], second.tags as string[]) };
  const notes = union([first.notes, second.notes]).filter(Boolean);

  for (const path of getSingleValuePaths(entityType, first, second)) {
    const values = [first, second]
      .map((record) => getFieldValue(record, path))
      .filter((value) => !isEmptyValue(value));
    const [chosen, other] = secondChosenPaths.includes(path) ? values.reverse() : values;
    if (chosen === undefined) continue;
    edit[path] = chosen;
    if (other === undefined || isEqual(chosen, other)) continue;
    const listName = OVERFLOW_LISTS[path];
    if (listName && listName in fields) edit[listName] = [{ label: 'Other', value: other }];
    else notes.push(describeValue(path, other));
  }

  for (const [path, listName] of Object.entries(OVERFLOW_LISTS)) {
    if (!(listName in fields)) continue;
    const entries = [
      first[listName],
      second[listName],
      edit[listName] ?? [],
    ].flat() as LabeledValue[];
    edit[listName] = uniqBy(entries, (entry) => entry.value).filter(
      (entry) => entry.value !== edit[path],
    );
  }
  return { ...edit, notes: notes.join('\n') || null };
}
