import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { getFieldValue, setFieldValue } from '../../domain/applyChange';
import { CUSTOM_PATH_PREFIX, getCustomPath } from '../../domain/customFields';
import type { EntityType } from '../../domain/entityTypes';
import type { FieldDescriptor } from '../../domain/fields';
import { getDefinition, type ValuesOf } from '../../domain/records';

/** An entity's values as typed, plus any values that only its form has. */
export type FormValues = Record<string, unknown>;

function getDefaultValue(field: FieldDescriptor): unknown {
  return field.schema.safeParse(undefined).data ?? null;
}

/** Returns the values of an empty form. A required yes-or-no field starts at "No", as its switch shows. */
export function getBlankValues(
  entityType: EntityType,
  customFields: ValuesOf<'customField'>[],
): FormValues {
  const requiredSwitches = customFields.filter(
    ({ type, required }) => type === 'boolean' && required,
  );
  return {
    ...mapValues(getDefinition(entityType).fields, getDefaultValue),
    custom: Object.fromEntries(requiredSwitches.map(({ key }) => [key, false])),
  };
}

function isBlank(value: unknown): boolean {
  return (
    value === null || value === undefined || (typeof value === 'string' && value.trim() === '')
  );
}

/** Replaces blank inputs with their field's default, and drops blank list entries and custom values. */
export function normalizeValues(entityType: EntityType, values: FormValues): FormValues {
  const fieldValues = mapValues(getDefinition(entityType).fields, (field, name) => {
    const value = values[name];
    if (field.type === 'labeledValues')
      return (value as { value: string }[]).filter((entry) => !isBlank(entry.value));
    return isBlank(value) ? getDefaultValue(field) : value;
  });
  return {
    ...values,
    ...fieldValues,
    custom: pickBy(values.custom as FormValues, (value) => !isBlank(value)),
  };
}

/** Returns the values that differ from `baseValues`, by field name or `custom.KEY`. */
export function getEdits(baseValues: FormValues, values: FormValues): FormValues {
  const customPaths = Object.keys({
    ...(baseValues.custom as object),
    ...(values.custom as object),
  }).map(getCustomPath);
  const paths = [...Object.keys(values).filter((name) => name !== 'custom'), ...customPaths];
  const changedPaths = paths.filter(
    (path) => !isEqual(getFieldValue(values, path), getFieldValue(baseValues, path)),
  );
  return Object.fromEntries(changedPaths.map((path) => [path, getFieldValue(values, path)]));
}

/** Returns a copy of `values` with `edits`, whose keys are field names or `custom.KEY`. */
export function applyEdits(values: FormValues, edits: FormValues = {}): FormValues {
  const editedValues = { ...values };
  for (const [path, value] of Object.entries(edits)) setFieldValue(editedValues, path, value);
  return editedValues;
}

/** Returns `values` without those that only the form has. */
export function pickEntityValues(entityType: EntityType, values: FormValues): FormValues {
  return pickBy(
    values,
    (_value, path) =>
      path in getDefinition(entityType).fields || path.startsWith(CUSTOM_PATH_PREFIX),
  );
}
