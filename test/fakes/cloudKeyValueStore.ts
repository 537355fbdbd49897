import type { CloudKeyValueStore } from '../../src/services/cloudKeyValueStore';

const MAX_TOTAL_BYTES = 1_000_000;
const MAX_KEY_COUNT = 1024;
const MAX_KEY_BYTES = 64;

export interface FakeCloudKeyValueStore extends CloudKeyValueStore {
  /** Replaces every value, as a change from another device or an account switch does. */
  receiveValues(values: Record<string, string>): void;
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function createFakeCloudKeyValueStore(): FakeCloudKeyValueStore {
  const listeners = new Set<() => void>();
  let values: Record<string, string> = {};
  return {
    getValues: async () => ({ ...values }),
    /** Like the real store, it drops a write that exceeds a limit without an error. */
    async setValue(key, value) {
      const entries = Object.entries({ ...values, [key]: value });
      const isWithinLimits =
        countBytes(key) <= MAX_KEY_BYTES &&
        entries.length <= MAX_KEY_COUNT &&
        countBytes(entries.flat().join('')) <= MAX_TOTAL_BYTES;
      if (isWithinLimits) values = Object.fromEntries(entries);
    },
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    receiveValues(receivedValues) {
      values = receivedValues;
      for (const listener of listeners) listener();
    },
  };
}
