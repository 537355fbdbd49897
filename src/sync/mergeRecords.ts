import { getCoupledFields, getFieldValue, setFieldValue } from '../domain/applyChange';
import { CUSTOM_PATH_PREFIX } from '../domain/customFields';
import type { EntityType } from '../domain/entityTypes';
import type { AnyRecord } from '../domain/records';

/** The keys that are not merged by timestamp. `custom` is merged one key at a time. */
const UNSTAMPED_KEYS = new Set(['createdAt', 'updatedAt', 'fieldTimestamps', 'custom']);

/**
 * Returns the timestamp of the last edit of `path`, or 0 for a value as created. Two devices can
 * create the same derived id, and a value as created must lose to any edit.
 */
export function getFieldTimestamp(record: AnyRecord, path: string): number {
  return record.fieldTimestamps[path] ?? 0;
}

function getPaths(record: AnyRecord): string[] {
  return [
    ...Object.keys(record).filter((key) => !UNSTAMPED_KEYS.has(key)),
    ...Object.keys(record.custom ?? {}).map((key) => CUSTOM_PATH_PREFIX + key),
    ...Object.keys(record.fieldTimestamps),
  ];
}

/** Returns a string whose order breaks a tie between equal timestamps. Null sorts first. */
function getTieBreaker(record: AnyRecord, paths: readonly string[]): string {
  return paths
    .map((path) => getFieldValue(record, path))
    .map((value) => (value === null ? '' : JSON.stringify(value)))
    .join('\n');
}

/** Returns the version with the later edit of `paths`, which are coupled fields. */
export function selectWinner(left: AnyRecord, right: AnyRecord, paths: readonly string[]) {
  const getTimestamp = (record: AnyRecord) =>
    Math.max(...paths.map((path) => getFieldTimestamp(record, path)));
  const difference = getTimestamp(left) - getTimestamp(right);
  if (difference !== 0) return difference > 0 ? left : right;
  return getTieBreaker(left, paths) >= getTieBreaker(right, paths) ? left : right;
}

/**
 * Merges two versions of one record: the last write wins per field, including the fields of a
 * later app version. It is commutative, associative and idempotent, so devices converge whatever
 * the order and number of deliveries.
 */
export function mergeRecords(entityType: EntityType, left: AnyRecord, right: AnyRecord): AnyRecord {
  const merged: AnyRecord = {
    ...left,
    ...right,
    createdAt: left.createdAt < right.createdAt ? left.createdAt : right.createdAt,
    updatedAt: left.updatedAt > right.updatedAt ? left.updatedAt : right.updatedAt,
    fieldTimestamps: {},
  };
  for (const path of new Set([...getPaths(left), ...getPaths(right)])) {
    const winner = selectWinner(left, right, getCoupledFields(entityType, path));
    setFieldValue(merged, path, getFieldValue(winner, path));
    const timestamp = winner.fieldTimestamps[path];
    if (timestamp !== undefined) merged.fieldTimestamps[path] = timestamp;
  }
  return merged;
}
