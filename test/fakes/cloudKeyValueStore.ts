import type {
  CloudKeyValueStore,
  KeyValueChangeReason,
} from '../../src/services/cloudKeyValueStore';

const MAX_TOTAL_BYTES = 1_000_000;
const MAX_KEY_COUNT = 1024;
const MAX_KEY_BYTES = 64;

export interface FakeCloudKeyValueStore extends CloudKeyValueStore {
  /** Delivers values from another device. An account change replaces every value. */
  receiveValues(values: Record<string, string>, reason?: KeyValueChangeReason): void;
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function createFakeCloudKeyValueStore(): FakeCloudKeyValueStore {
  const listeners = new Set<(reason: KeyValueChangeReason) => void>();
  let values: Record<string, string> = {};

  function emitChange(reason: KeyValueChangeReason) {
    for (const listener of listeners) listener(reason);
  }

  return {
    getValues: async () => ({ ...values }),
    async setValue(key, value) {
      if (countBytes(key) > MAX_KEY_BYTES)
        throw new Error(`key is longer than ${MAX_KEY_BYTES} bytes: ${key}`);
      const entries = Object.entries({ ...values, [key]: value });
      if (entries.length > MAX_KEY_COUNT || countBytes(entries.flat().join('')) > MAX_TOTAL_BYTES)
        emitChange('quotaViolation');
      else values = Object.fromEntries(entries);
    },
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    receiveValues(receivedValues, reason = 'serverChange') {
      values = { ...(reason !== 'accountChange' && values), ...receivedValues };
      emitChange(reason);
    },
  };
}
