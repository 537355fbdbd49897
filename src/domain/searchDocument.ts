import isEqual from 'lodash/isEqual';
import memoize from 'lodash/memoize';
import type { EntityType } from './entityTypes';
import type { FieldDescriptor } from './fields';
import { getUntypedDefinition, type AnyRecord } from './records';
import { createIndexText, tokenizeIdentifier } from './searchTokens';
import { convertHtmlToText } from './text';

/** Returns the searchable strings in `value`. */
export function getSearchableTexts(field: FieldDescriptor, value: unknown): string[] {
  if (!value) return [];
  switch (field.type) {
    case 'text':
    case 'longText':
      return [value as string];
    case 'richText':
      return [convertHtmlToText(value as string)];
    case 'tags':
      return value as string[];
    case 'labeledValues':
      return (value as { value: string }[]).map((entry) => entry.value);
    default:
      return [];
  }
}

/** Returns the custom values of `record` as text. Booleans have none. */
export function getSearchableCustomTexts(record: AnyRecord): string[] {
  return Object.values(record.custom ?? {})
    .filter((value) => typeof value !== 'boolean')
    .map(String);
}

export function isIdentifierField(field: FieldDescriptor): boolean {
  return 'format' in field && (field.format === 'phone' || field.format === 'serial');
}

const getIndexedFields = memoize((entityType: EntityType) => {
  const { fields, titleFields } = getUntypedDefinition(entityType);
  return Object.entries(fields).map(([name, field]) => ({
    name,
    field,
    isTitle: titleFields.includes(name),
    isIdentifier: isIdentifierField(field),
  }));
});

/** Returns whether two versions of a record have the same entry in the search index. */
export function hasSameSearchValues(
  entityType: EntityType,
  left: AnyRecord,
  right: AnyRecord,
): boolean {
  return (
    left.databaseId === right.databaseId &&
    isEqual(left.custom, right.custom) &&
    getIndexedFields(entityType).every(
      ({ name, field }) =>
        left[name] === right[name] ||
        isEqual(getSearchableTexts(field, left[name]), getSearchableTexts(field, right[name])),
    )
  );
}

/** Returns the index text of the title fields and of all other fields. */
export function createSearchDocument(
  entityType: EntityType,
  record: AnyRecord,
): { title: string; body: string } {
  let title = '';
  let body = getSearchableCustomTexts(record).map(createIndexText).join(' ');
  for (const { name, field, isTitle, isIdentifier } of getIndexedFields(entityType)) {
    for (const text of getSearchableTexts(field, record[name])) {
      if (isTitle) title += ` ${createIndexText(text)}`;
      else body += ` ${isIdentifier ? tokenizeIdentifier(text).join(' ') : createIndexText(text)}`;
    }
  }
  return { title, body };
}
