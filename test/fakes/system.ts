import { createKeyValueStore, type KeyValueStore } from '../../src/services/keyValueStore';
import type { LifecycleState } from '../../src/services/system';

export function createMemoryKeyValueStore(): KeyValueStore {
  const items = new Map<string, string>();
  return createKeyValueStore({
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
  });
}

export function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => [...listeners].forEach((listener) => listener(value)),
  };
}

/** `emit` moves the app to the foreground or the background. */
export function createFakeLifecycle() {
  return createEmitter<LifecycleState>();
}

/** `emit` delivers a URL to the running app. `openedUrls` records what the app opened. */
export function createFakeLinking() {
  const linking = {
    ...createEmitter<string>(),
    initialUrl: null as string | null,
    openedUrls: [] as string[],
    getInitialUrl: async () => linking.initialUrl,
    async openUrl(url: string) {
      linking.openedUrls.push(url);
      return true;
    },
    openSettings: async () => void linking.openedUrls.push('app-settings:'),
  };
  return linking;
}

export function createFakeClipboard() {
  const clipboard = {
    text: '',
    async copyText(text: string) {
      clipboard.text = text;
    },
  };
  return clipboard;
}
