/** Synchronous, device-local string storage. */
export interface KeyValueBackend {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface KeyValueStore {
  getItem(key: string): string | null;
  /** A `value` of null removes the key. Throws if the device is out of space. */
  setItem(key: string, value: string | null): void;
  /** Calls `listener` after each write. Returns the unsubscribe function. */
  subscribe(listener: (key: string) => void): () => void;
}

/** Adds a read cache and change notifications to `backend`. */
export function createKeyValueStore(backend: KeyValueBackend): KeyValueStore {
  const cache = new Map<string, string | null>();
  const listeners = new Set<(key: string) => void>();
  return {
    getItem(key) {
      if (!cache.has(key)) cache.set(key, backend.getItem(key));
      return cache.get(key) ?? null;
    },
    setItem(key, value) {
      if (value === null) backend.removeItem(key);
      else backend.setItem(key, value);
      cache.set(key, value);
      for (const listener of listeners) listener(key);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
