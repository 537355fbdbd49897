import { randomToken } from 'rxdb/plugins/core';
import { Subject } from 'rxjs';
import type { EntityType } from '../domain/entityTypes';
import type { Clock } from '../services/clock';
import type { SqlDriver } from '../services/sqlDriver';
import { createSqlDatabase, type SqlDatabase } from '../storage/sqlDatabase';
import { createSqliteStorage, type SqliteStorage } from '../storage/sqliteStorage';
import { createCollections, type Collections } from './collections';
import { prepareSchema } from './schema';

export const STORE_FILE_NAME = 'solo-crm.sqlite';

export interface StoreDependencies {
  sqlDriver: SqlDriver;
  clock: Clock;
  /** Returns a new UUID. */
  createId(): string;
}

/** The open SQLite file, which holds the records of all of the user's databases. */
export interface Store {
  sql: SqlDatabase;
  storage: SqliteStorage;
  collections: Collections;
  /** Identifies this store's writes in RxDB revisions. */
  revisionToken: string;
  /** Emits the entity types that a transaction wrote, after its commit. */
  commits: Subject<ReadonlySet<EntityType>>;
  clock: Clock;
  createId(): string;
  close(): Promise<void>;
}

/** Opens the store. On failure it rejects and leaves the file untouched. */
export async function openStore({ sqlDriver, clock, createId }: StoreDependencies): Promise<Store> {
  const connection = await sqlDriver.open(STORE_FILE_NAME);
  try {
    const sql = await createSqlDatabase(connection);
    await prepareSchema(sql);
    const storage = createSqliteStorage(sql);
    const collections = createCollections(storage);
    const revisionToken = randomToken();
    const commits: Store['commits'] = new Subject();
    const close = async () => {
      commits.complete();
      await collections.close();
      await sql.close();
    };
    return { sql, storage, collections, revisionToken, commits, clock, createId, close };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
