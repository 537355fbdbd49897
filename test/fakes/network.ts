import type { Network } from '../../src/services/network';

export interface FakeNetwork extends Network {
  isConnected(): boolean;
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    isConnected: () => isConnected,
    setConnected(value) {
      isConnected = value;
      for (const listener of listeners) listener(value);
    },
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
