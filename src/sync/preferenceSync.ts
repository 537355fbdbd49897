import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual';
import { STORED_PREFERENCES } from '../data/preferences';
import type { Store } from '../data/store';
import { getStoredValue, setStoredValue, type StoredValue } from '../data/storedValue';
import { preferencesSchema, type Preferences } from '../domain/preferences';
import type { CloudKeyValueStore } from '../services/cloudKeyValueStore';
import type { CloudStore } from '../services/cloudStore';
import type { KeyValueStore } from '../services/keyValueStore';
import { awaitWithTimeout } from './cloudSession';
import { getSyncState } from './syncState';

/** Each preference has its own key, so that changes to different ones never conflict. */
const CLOUD_KEY_PREFIX = 'preference.';

/** The preferences after the last exchange. A local value that differs is an unsent change. */
const STORED_EXCHANGED_PREFERENCES: StoredValue<Preferences> = {
  ...STORED_PREFERENCES,
  key: 'exchangedPreferences',
};

export interface PreferenceSyncDependencies {
  store: Store;
  keyValueStore: KeyValueStore;
  cloudStore: CloudStore;
  cloudKeyValueStore: CloudKeyValueStore;
}

function parseCloudPreferences(values: Record<string, string>): Record<string, unknown> {
  const preferences: Record<string, unknown> = {};
  for (const [key, json] of Object.entries(values)) {
    if (!key.startsWith(CLOUD_KEY_PREFIX)) continue;
    try {
      preferences[key.slice(CLOUD_KEY_PREFIX.length)] = JSON.parse(json);
    } catch {
      // An unreadable value counts as absent.
    }
  }
  return preferences;
}

/** Uploads the preferences that changed on this device, and adopts the cloud's other values. */
export async function exchangePreferences(dependencies: PreferenceSyncDependencies): Promise<void> {
  const { store, keyValueStore, cloudStore, cloudKeyValueStore } = dependencies;
  const { userId, isZoneDeleted } = await getSyncState(store.sql);
  if (isZoneDeleted || userId !== (await awaitWithTimeout(cloudStore.getUserId()))) return;

  const remote = parseCloudPreferences(await cloudKeyValueStore.getValues());
  const local = getStoredValue(keyValueStore, STORED_PREFERENCES);
  const exchanged = getStoredValue(keyValueStore, STORED_EXCHANGED_PREFERENCES);
  const unsentEntries = Object.entries(local).filter(([name, value]) => {
    const baseline = name in remote ? exchanged : STORED_PREFERENCES.defaultValue;
    return !isEqual(value, baseline[name]);
  });
  const merged = preferencesSchema.parse({
    ...local,
    ...remote,
    ...Object.fromEntries(unsentEntries),
  });

  if (!isEqual(merged, local)) setStoredValue(keyValueStore, STORED_PREFERENCES, merged);
  for (const [name, value] of unsentEntries)
    await cloudKeyValueStore.setValue(CLOUD_KEY_PREFIX + name, JSON.stringify(value));
  if (!isEqual(merged, exchanged))
    setStoredValue(keyValueStore, STORED_EXCHANGED_PREFERENCES, merged);
}

/** Exchanges preferences after each local or remote change, and on each `requestExchange`. */
export function startPreferenceSync(dependencies: PreferenceSyncDependencies) {
  const mutex = new Mutex();
  function requestExchange() {
    // It fails while the account is unavailable. The change stays unsent until the next request.
    mutex.runExclusive(() => exchangePreferences(dependencies)).catch(() => undefined);
  }
  const removeCloudListener = dependencies.cloudKeyValueStore.addListener(requestExchange);
  const removeLocalListener = dependencies.keyValueStore.subscribe((key) => {
    if (key === STORED_PREFERENCES.key) requestExchange();
  });
  return {
    requestExchange,
    stop() {
      removeCloudListener();
      removeLocalListener();
    },
  };
}
