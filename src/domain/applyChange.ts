import isEqual from 'lodash/isEqual';
import type { CreateChange, UpdateChange } from './changes';
import { CUSTOM_PATH_PREFIX } from './customFields';
import type { EntityType } from './entityTypes';
import { getUntypedDefinition, type AnyRecord } from './records';

const DELETION_FIELDS = ['deletedAt', 'deletionBatchId'];

/** Returns the value at a field name or `custom.KEY`, or null when it is absent. */
export function getFieldValue(record: Record<string, unknown>, path: string): unknown {
  if (!path.startsWith(CUSTOM_PATH_PREFIX)) return record[path] ?? null;
  const custom = record.custom as Record<string, unknown> | undefined;
  return custom?.[path.slice(CUSTOM_PATH_PREFIX.length)] ?? null;
}

/** Writes `value` at a field name or `custom.KEY` of `record`. Null removes a custom key. */
export function setFieldValue(record: Record<string, unknown>, path: string, value: unknown): void {
  if (!path.startsWith(CUSTOM_PATH_PREFIX)) {
    record[path] = value;
    return;
  }
  const key = path.slice(CUSTOM_PATH_PREFIX.length);
  const custom: Record<string, unknown> = { ...(record.custom as object), [key]: value };
  if (value === null) delete custom[key];
  record.custom = custom;
}

/** Returns the fields that share a timestamp with `path`, including `path`. */
export function getCoupledFields(entityType: EntityType, path: string): string[] {
  const groups = [DELETION_FIELDS, ...(getUntypedDefinition(entityType).coupledFields ?? [])];
  return groups.find((group) => group.includes(path)) ?? [path];
}

/** Returns the record that `change` creates. Throws a ZodError for invalid values. */
export function applyCreate(change: CreateChange, now: Date): AnyRecord {
  const definition = getUntypedDefinition(change.entityType);
  const instant = now.toISOString();
  const impliedValues = definition.getImpliedValues?.(null, change.values, instant);
  const record = definition.schema.parse({ ...impliedValues, ...change.values }) as AnyRecord;
  // After `Object.assign`, the record would be several times slower to copy and to serialize.
  record.id = change.id;
  record.databaseId = change.databaseId;
  record.createdAt = change.createdAt ?? instant;
  record.updatedAt =
    change.updatedAt && change.updatedAt > record.createdAt ? change.updatedAt : record.createdAt;
  record.deletedAt = null;
  record.deletionBatchId = null;
  record.fieldTimestamps = {};
  return record;
}

function getApplicableEdit(
  previous: AnyRecord,
  change: UpdateChange,
  now: Date,
): Record<string, unknown> {
  const { entityType, edit, expectedValues } = change;
  if (!expectedValues) {
    const impliedValues = getUntypedDefinition(entityType).getImpliedValues?.(
      previous,
      edit,
      now.toISOString(),
    );
    return { ...impliedValues, ...edit };
  }
  const holdsExpectedValue = (path: string) =>
    !(path in expectedValues) || isEqual(getFieldValue(previous, path), expectedValues[path]);
  return Object.fromEntries(
    Object.entries(edit).filter(([path]) =>
      getCoupledFields(entityType, path).every(holdsExpectedValue),
    ),
  );
}

export interface AppliedUpdate {
  record: AnyRecord;
  /** The paths whose values changed. Empty when `change` had no effect. */
  changedPaths: string[];
}

/**
 * Applies `change` to `previous` and stamps the changed fields. The timestamp is
 * `max(now, updatedAt + 1)`, so an edit wins over the version it was made on with any clock.
 */
export function applyUpdate(previous: AnyRecord, change: UpdateChange, now: Date): AppliedUpdate {
  const { fields } = getUntypedDefinition(change.entityType);
  const timestamp = Math.max(now.getTime(), Date.parse(previous.updatedAt) + 1);
  const record: AnyRecord = {
    ...previous,
    updatedAt: new Date(timestamp).toISOString(),
    fieldTimestamps: { ...previous.fieldTimestamps },
  };
  const changedPaths: string[] = [];

  for (const [path, input] of Object.entries(getApplicableEdit(previous, change, now))) {
    if (input === undefined) continue;
    const field = fields[path];
    const value = field ? field.schema.parse(input) : input;
    if (isEqual(value, getFieldValue(previous, path))) continue;
    setFieldValue(record, path, value);
    changedPaths.push(path);
    for (const coupledPath of getCoupledFields(change.entityType, path))
      record.fieldTimestamps[coupledPath] = timestamp;
  }
  if (record.custom !== previous.custom) fields.custom?.schema.parse(record.custom);
  return { record, changedPaths };
}
