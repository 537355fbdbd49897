import upperFirst from 'lodash/upperFirst';
import type { RecordType } from '../../domain/entityTypes';
import { getDefinition, getUntypedDefinition } from '../../domain/records';
import { validateRecord } from '../../domain/validation';
import { quoteValue, RowError } from '../errors';
import type { CustomField } from '../mapping/targets';
import type { ResolvedLinks } from './resolveLinks';

interface RowValidation {
  recordType: RecordType;
  values: Record<string, unknown>;
  isNew: boolean;
  customFields: readonly CustomField[];
  links: ResolvedLinks;
  now: string;
}

function describeMissingOwner({ unresolvedReferences: [reference] }: ResolvedLinks): string {
  if (!reference) return 'An organization or a contact is required';
  const { singularLabel, pluralLabel } = getDefinition(reference.recordType);
  return `No ${singularLabel} has the ID ${quoteValue(reference.id)}. Import ${pluralLabel} first.`;
}

/** Rewrites a form's message, which stands under its field, so that it names the field and value. */
function describeError(
  { recordType, values, links }: RowValidation,
  path: string,
  message: string,
): string {
  const [fieldName = ''] = path.split('.');
  const field = getDefinition(recordType).fields[fieldName];
  if (field?.type === 'link') return describeMissingOwner(links);
  if (message.endsWith('required') || !field) return message;
  const value = values[fieldName];
  const isScalar = typeof value === 'string' || typeof value === 'number';
  return `${field.label}${isScalar ? ` ${quoteValue(String(value))}` : ''}: ${message}`;
}

function findReason(validation: RowValidation): string | undefined {
  const { recordType, values, isNew, customFields, now } = validation;
  const impliedValues = getUntypedDefinition(recordType).getImpliedValues?.(null, values, now);
  const errors = validateRecord(
    recordType,
    { ...impliedValues, ...values },
    { isNew, customFields },
  );
  // A missing name explains a row better than a missing link does.
  const entries = Object.entries(errors);
  const [path, message] =
    entries.find(([errorPath]) => !errorPath.endsWith('Id')) ?? entries[0] ?? [];
  return path && message && describeError(validation, path, message);
}

/** Throws `RowError` if the row, or a related record that it would create, breaks a rule. */
export function validateRow(validation: RowValidation): void {
  const reason = findReason(validation);
  if (reason) throw new RowError(reason);
  for (const { recordType, values } of validation.links.missingRecords) {
    const relatedReason = findReason({
      ...validation,
      recordType,
      values,
      isNew: false,
      customFields: [],
    });
    if (relatedReason)
      throw new RowError(
        `${upperFirst(getDefinition(recordType).singularLabel)}: ${relatedReason}`,
      );
  }
}
