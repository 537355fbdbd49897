import { useMemo, useSyncExternalStore } from 'react';
import { useServices } from '../../services/ServicesContext';
import { parseStoredValue, type StoredValue } from '../storedValue';

/** Subscribes to `storedValue`, which must be a module-level constant. */
export function useStoredValue<Value>(storedValue: StoredValue<Value>): Value {
  const { keyValueStore } = useServices();
  const json = useSyncExternalStore(keyValueStore.subscribe, () =>
    keyValueStore.getItem(storedValue.key),
  );
  return useMemo(() => parseStoredValue(storedValue, json), [storedValue, json]);
}
