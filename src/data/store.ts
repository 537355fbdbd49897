import {
  createRxDatabase,
  hashStringToNumber,
  randomToken,
  type RxCollection,
  type RxDatabase,
} from 'rxdb/plugins/core';
import { Subject } from 'rxjs';
import { ENTITY_TYPES, type EntityType } from '../domain/entityTypes';
import type { AnyRecord } from '../domain/records';
import type { Clock } from '../services/clock';
import type { SqlDriver } from '../services/sqlDriver';
import { createSqlDatabase, type SqlDatabase } from '../storage/sqlDatabase';
import { createSqliteStorage, type SqliteStorage } from '../storage/sqliteStorage';
import { createRxSchema, prepareSchema } from './schema';

export const STORE_FILE_NAME = 'solo-crm.sqlite';

export interface StoreDependencies {
  sqlDriver: SqlDriver;
  clock: Clock;
  /** Returns a random UUID. */
  createId(): string;
}

/** The open SQLite file, which holds the records of all of the user's databases. */
export interface Store {
  sql: SqlDatabase;
  storage: SqliteStorage;
  rxDatabase: RxDatabase<Record<EntityType, RxCollection<AnyRecord>>>;
  /** Emits the entity types that a transaction wrote, after its commit. */
  commits: Subject<ReadonlySet<EntityType>>;
  clock: Clock;
  createId(): string;
  close(): Promise<void>;
}

async function openRxDatabase(storage: SqliteStorage): Promise<Store['rxDatabase']> {
  const rxDatabase: Store['rxDatabase'] = await createRxDatabase({
    name: `solo-crm-${randomToken()}`,
    storage,
    multiInstance: false,
    // Any event re-runs the collection's live queries, so a bulk write need not emit every row.
    eventReduce: false,
    // Hermes has no `crypto.subtle`. RxDB only compares these hashes within one process.
    hashFunction: (text) => Promise.resolve(String(hashStringToNumber(String(text)))),
  });
  const creators = ENTITY_TYPES.map((entityType) => [
    entityType,
    { schema: createRxSchema(entityType) },
  ]);
  await rxDatabase.addCollections(Object.fromEntries(creators));
  return rxDatabase;
}

/** Opens the store. On failure it rejects and leaves the file untouched. */
export async function openStore({ sqlDriver, clock, createId }: StoreDependencies): Promise<Store> {
  const connection = await sqlDriver.open(STORE_FILE_NAME);
  try {
    const sql = await createSqlDatabase(connection);
    await prepareSchema(sql);
    const storage = createSqliteStorage(sql);
    const rxDatabase = await openRxDatabase(storage);
    const commits: Store['commits'] = new Subject();
    const close = async () => {
      commits.complete();
      await rxDatabase.close();
      await sql.close();
    };
    return { sql, storage, rxDatabase, commits, clock, createId, close };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
