import type { z } from 'zod';
import type { KeyValueStore } from '../services/keyValueStore';

/** A JSON value in the device's key-value storage. */
export interface StoredValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
  /** Used while the key is absent or its content is invalid. */
  defaultValue: Value;
}

export function parseStoredValue<Value>(
  { schema, defaultValue }: StoredValue<Value>,
  json: string | null,
): Value {
  if (json === null) return defaultValue;
  const result = schema.safeParse(JSON.parse(json));
  return result.success ? result.data : defaultValue;
}

export function getStoredValue<Value>(
  keyValueStore: KeyValueStore,
  storedValue: StoredValue<Value>,
): Value {
  return parseStoredValue(storedValue, keyValueStore.getItem(storedValue.key));
}

export function setStoredValue<Value>(
  keyValueStore: KeyValueStore,
  { key }: StoredValue<Value>,
  value: Value,
): void {
  keyValueStore.setItem(key, JSON.stringify(value));
}

/** Like `setStoredValue`, for a value whose failed write must not interrupt the user. */
export function trySetStoredValue<Value>(
  keyValueStore: KeyValueStore,
  storedValue: StoredValue<Value>,
  value: Value,
): void {
  try {
    setStoredValue(keyValueStore, storedValue, value);
  } catch {
    // The device is out of space, which the next save of a record reports.
  }
}
