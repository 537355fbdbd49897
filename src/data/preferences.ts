import { preferencesSchema, type Preferences } from '../domain/preferences';
import type { KeyValueStore } from '../services/keyValueStore';
import { getStoredValue, setStoredValue, type StoredValue } from './storedValue';

export const STORED_PREFERENCES: StoredValue<Preferences> = {
  key: 'preferences',
  schema: preferencesSchema,
  defaultValue: preferencesSchema.parse({}),
};

export function updatePreferences(keyValueStore: KeyValueStore, edit: Partial<Preferences>): void {
  setStoredValue(keyValueStore, STORED_PREFERENCES, {
    ...getStoredValue(keyValueStore, STORED_PREFERENCES),
    ...edit,
  });
}
