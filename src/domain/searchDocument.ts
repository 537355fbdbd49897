import type { EntityType } from './entityTypes';
import type { FieldDescriptor } from './fields';
import { getUntypedDefinition, type AnyRecord } from './records';
import { tokenizeIdentifier, tokenizeText } from './searchTokens';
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

function isIdentifierField(field: FieldDescriptor): boolean {
  return 'format' in field && (field.format === 'phone' || field.format === 'serial');
}

/** Returns the space-separated index tokens of the title fields and of all other fields. */
export function createSearchDocument(
  entityType: EntityType,
  record: AnyRecord,
): { title: string; body: string } {
  const { fields, titleFields } = getUntypedDefinition(entityType);
  const titleTexts: string[] = [];
  const bodyTexts = getSearchableCustomTexts(record);
  const identifiers: string[] = [];
  for (const [name, field] of Object.entries(fields)) {
    const texts = getSearchableTexts(field, record[name]);
    if (titleFields.includes(name)) titleTexts.push(...texts);
    else if (isIdentifierField(field)) identifiers.push(...texts);
    else bodyTexts.push(...texts);
  }
  return {
    title: tokenizeText(titleTexts.join(' ')).join(' '),
    body: tokenizeText(bodyTexts.join(' '))
      .concat(identifiers.flatMap(tokenizeIdentifier))
      .join(' '),
  };
}
