import {
  createRxDatabase,
  hashStringToNumber,
  randomToken,
  type RxCollection,
  type RxDatabase,
} from 'rxdb/plugins/core';
import type { EntityType } from '../domain/entityTypes';
import type { AnyRecord } from '../domain/records';
import type { SqliteStorage } from '../storage/sqliteStorage';
import { createRxSchema } from './schema';

export interface Collections {
  /** Opens the collection, and RxDB itself, on first use: that takes longer than a first page. */
  getCollection(entityType: EntityType): Promise<RxCollection<AnyRecord>>;
  close(): Promise<void>;
}

function openRxDatabase(storage: SqliteStorage): Promise<RxDatabase> {
  return createRxDatabase({
    name: `solo-crm-${randomToken()}`,
    storage,
    multiInstance: false,
    // Any event re-runs the collection's live queries, so a bulk write need not emit every row.
    eventReduce: false,
    // Hermes has no `crypto.subtle`. RxDB only compares these hashes within one process.
    hashFunction: (text) => Promise.resolve(String(hashStringToNumber(String(text)))),
  });
}

export function createCollections(storage: SqliteStorage): Collections {
  let rxDatabase: Promise<RxDatabase> | undefined;
  const collections = new Map<EntityType, Promise<RxCollection<AnyRecord>>>();

  async function openCollection(entityType: EntityType) {
    rxDatabase ??= openRxDatabase(storage);
    const creators = { [entityType]: { schema: createRxSchema(entityType) } };
    const addedCollections = await (await rxDatabase).addCollections(creators);
    return addedCollections[entityType] as RxCollection<AnyRecord>;
  }

  return {
    getCollection(entityType) {
      const collection = collections.get(entityType) ?? openCollection(entityType);
      collections.set(entityType, collection);
      return collection;
    },
    async close() {
      await Promise.allSettled(collections.values());
      await (await rxDatabase)?.close();
    },
  };
}
