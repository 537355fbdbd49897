import { openDatabaseSync } from 'expo-sqlite';
import type { KeyValueBackend } from '../services/keyValueStore';

/**
 * Opens the device's key-value file. Drafts hold the text of records, so a removed value must not
 * stay in a free page. `expo-sqlite/kv-store` cannot set `secure_delete`, and a WAL would keep it.
 */
export function openKeyValueBackend(): KeyValueBackend {
  const database = openDatabaseSync('key-value.sqlite');
  database.execSync(`
    PRAGMA secure_delete = ON;
    CREATE TABLE IF NOT EXISTS item (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  `);
  return {
    getItem(key) {
      const row = database.getFirstSync<{ value: string }>('SELECT value FROM item WHERE key = ?', [
        key,
      ]);
      return row?.value ?? null;
    },
    setItem(key, value) {
      database.runSync('INSERT OR REPLACE INTO item (key, value) VALUES (?, ?)', [key, value]);
    },
    removeItem(key) {
      database.runSync('DELETE FROM item WHERE key = ?', [key]);
    },
  };
}
