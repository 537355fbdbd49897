import { describeCustomField, getCustomPath } from './customFields';
import type { FieldErrors } from './entityDefinition';
import type { EntityType } from './entityTypes';
import { getUntypedDefinition, type ValuesOf } from './records';

interface ValidationContext {
  isNew: boolean;
  /** The custom field definitions of the entity type. */
  customFields: readonly ValuesOf<'customField'>[];
}

function validateCustomValues(
  custom: Record<string, unknown>,
  { customFields }: ValidationContext,
): FieldErrors {
  const errors: FieldErrors = {};
  for (const customField of customFields) {
    const path = getCustomPath(customField.key);
    const value = custom[customField.key];
    if (value === undefined) {
      if (customField.required) errors[path] = `${customField.label} is required`;
      continue;
    }
    const issue = describeCustomField(customField).schema.safeParse(value).error?.issues[0];
    if (issue) errors[path] = issue.message;
  }
  return errors;
}

/**
 * Checks the complete `values` of a form or CSV row. Returns the first message for each invalid
 * path, such as `email`, `additionalEmails.0.value` or `custom.region`.
 */
export function validateRecord(
  entityType: EntityType,
  values: Record<string, unknown>,
  context: ValidationContext,
): FieldErrors {
  const definition = getUntypedDefinition(entityType);
  const result = definition.schema.safeParse(values);
  const errors = validateCustomValues((values.custom ?? {}) as Record<string, unknown>, context);
  if (result.success) return { ...definition.validate?.(result.data, context.isNew), ...errors };

  for (const issue of result.error.issues) errors[issue.path.join('.')] ??= issue.message;
  // Rules that span fields still run, on the valid fields, so that one save reports every error.
  const validValues: Record<string, unknown> = {};
  for (const [name, field] of Object.entries(definition.fields)) {
    validValues[name] =
      field.schema.safeParse(values[name]).data ?? field.schema.safeParse(undefined).data;
  }
  return { ...definition.validate?.(validValues, context.isNew), ...errors };
}
