import {
  INTERNAL_STORAGE_NAME,
  RXDB_VERSION,
  type RxStorage,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
} from 'rxdb/plugins/core';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import type { SqlDatabase } from './sqlDatabase';
import { SqliteStorageInstance, type Document, type DocumentEvent } from './sqliteStorageInstance';

export interface SqliteStorage extends RxStorage<object, object> {
  /** Reports writes to `collectionName` that were committed without `bulkWrite`. */
  emitEvents(collectionName: string, events: DocumentEvent[]): void;
}

/**
 * Returns an RxStorage on `database`. RxDB's internal collection stays in memory: it holds only
 * schema hashes, and the file's `user_version` governs migrations instead.
 */
export function createSqliteStorage(database: SqlDatabase): SqliteStorage {
  const instances = new Map<string, SqliteStorageInstance>();
  return {
    name: 'sqlite-jsonb',
    rxdbVersion: RXDB_VERSION,
    async createStorageInstance<DocumentType>(
      parameters: RxStorageInstanceCreationParams<DocumentType, object>,
    ) {
      if (parameters.collectionName === INTERNAL_STORAGE_NAME)
        return getRxStorageMemory().createStorageInstance(parameters);
      const instance = new SqliteStorageInstance(
        database,
        parameters as RxStorageInstanceCreationParams<Document, object>,
      );
      instances.set(parameters.collectionName, instance);
      // The instance reads only `id`, the primary key of every collection, so it serves any type.
      return instance as object as RxStorageInstance<DocumentType, object, object>;
    },
    emitEvents: (collectionName, events) =>
      instances.get(collectionName)?.emitEvents(events, 'transaction'),
  };
}
