import upperFirst from 'lodash/upperFirst';
import { describeCustomField, getCustomPath } from '../../domain/customFields';
import type { RecordType } from '../../domain/entityTypes';
import type { FieldDescriptor } from '../../domain/fields';
import { getDefinition, type ValuesOf } from '../../domain/records';
import { HEADER_ALIASES } from './aliases';

/**
 * Where a column's values go: a field name, `custom.KEY`, a part of a link such as `contact.email`,
 * or a key of `SPECIAL_TARGET_LABELS`.
 */
export type Target = string;

export type CustomField = ValuesOf<'customField'>;

interface TargetOption {
  target: Target;
  label: string;
  /** Set when the target is one stored field. */
  field?: FieldDescriptor;
}

export const SKIP = 'skip';
export const NEW_CUSTOM_FIELD = 'newCustomField';
/** Adds the line "Header: value" to the record's long text field. */
export const APPEND_TO_NOTES = 'appendToNotes';
/** Labels the values of the next column, as "Phone 1 - Label" does. */
export const VALUE_LABEL = 'valueLabel';

const SPECIAL_TARGET_LABELS: Record<Target, string> = {
  id: 'ID',
  fullName: 'Full name',
  secondLastName: 'Second last name',
  timeOfDay: 'Time of day',
  outcome: 'Won or lost',
  createdAt: 'Created',
  'contact.firstName': 'Contact first name',
  'contact.lastName': 'Contact last name',
  'contact.email': 'Contact email',
  'related.name': 'Related to',
  'related.id': 'Related to ID',
  [VALUE_LABEL]: 'Label for the next column',
  [NEW_CUSTOM_FIELD]: 'New custom field',
  [APPEND_TO_NOTES]: 'Add to notes',
  [SKIP]: 'Skip',
};

const MULTI_COLUMN_TARGETS = new Set([
  ...[SKIP, NEW_CUSTOM_FIELD, APPEND_TO_NOTES, VALUE_LABEL],
  ...['email', 'phone', 'address', 'tags', 'notes', 'body', 'description', 'organization.name'],
]);

export function acceptsManyColumns(target: Target): boolean {
  return MULTI_COLUMN_TARGETS.has(target);
}

export function getNotesFieldName(recordType: RecordType): string {
  if (recordType === 'history') return 'body';
  return recordType === 'case' ? 'description' : 'notes';
}

function describeSpecialTarget(target: Target): TargetOption {
  const [linkedType, part] = target.split('.');
  const linkLabel = upperFirst(linkedType) + (part === 'id' ? ' ID' : '');
  return { target, label: SPECIAL_TARGET_LABELS[target] ?? linkLabel };
}

/** Returns the targets that every database has for `recordType`. */
export function listStandardTargets(recordType: RecordType): TargetOption[] {
  const { fields } = getDefinition(recordType);
  const fieldOptions = Object.entries(fields)
    .filter(([name, field]) => field.type !== 'link' && name !== 'custom')
    .map(([target, field]) => ({ target, label: field.label, field }));
  const specialTargets = Object.keys(HEADER_ALIASES[recordType]).filter((name) => !fields[name]);
  return [...fieldOptions, ...specialTargets.map(describeSpecialTarget)];
}

export function listTargets(
  recordType: RecordType,
  customFields: readonly CustomField[],
): TargetOption[] {
  return [
    ...listStandardTargets(recordType),
    ...customFields.map((customField) => ({
      target: getCustomPath(customField.key),
      label: customField.label,
      field: describeCustomField(customField),
    })),
    ...[VALUE_LABEL, NEW_CUSTOM_FIELD, APPEND_TO_NOTES, SKIP].map(describeSpecialTarget),
  ];
}
