import { randomUUID } from 'node:crypto';
import { commitChanges } from '../../src/data/commitChanges';
import { buildDatabaseChange } from '../../src/data/databases';
import { getStoredRecords } from '../../src/data/readRecords';
import { openStore, type Store, type StoreDependencies } from '../../src/data/store';
import { buildCreateChange, buildUpdateChange, type Edit } from '../../src/domain/changes';
import type { EntityType } from '../../src/domain/entityTypes';
import type { ValuesOf } from '../../src/domain/records';
import { createFakeClock } from '../fakes/clock';
import { createMemorySqlDriver } from '../fakes/sqlDriver';

/** Shorthand for arranging and inspecting the records of one database. */
export function createDatabaseFixture(store: Store, databaseId: string) {
  async function getStoredRecord<Type extends EntityType>(entityType: Type, id: string) {
    const [record] = await getStoredRecords(store, entityType, [id]);
    return record;
  }
  return {
    store,
    databaseId,
    getStoredRecord,
    async createRecord<Type extends EntityType>(entityType: Type, values: Partial<ValuesOf<Type>>) {
      const id = store.createId();
      await commitChanges(store, [buildCreateChange(entityType, { id, databaseId }, values)]);
      return getStoredRecord(entityType, id);
    },
    updateRecord<Type extends EntityType>(entityType: Type, id: string, edit: Edit<Type>) {
      return commitChanges(store, [buildUpdateChange(entityType, id, edit)]);
    },
  };
}

export type DatabaseFixture = ReturnType<typeof createDatabaseFixture>;

export async function addDatabase(store: Store, name = 'Sales'): Promise<DatabaseFixture> {
  const databaseId = store.createId();
  await commitChanges(store, [buildDatabaseChange(databaseId, { name })]);
  return createDatabaseFixture(store, databaseId);
}

const openStores = new Set<Store>();

/** RxDB's free edition allows 13 open collections per process, so one store at a time. */
export async function closeTestStores() {
  for (const store of openStores) await store.close();
  openStores.clear();
}

afterEach(closeTestStores);

/** Closes any open test store, then opens one on in-memory SQLite with a fake clock. */
export async function openTestStore(overrides: Partial<StoreDependencies> = {}) {
  await closeTestStores();
  const store = await openStore({
    sqlDriver: createMemorySqlDriver(),
    clock: createFakeClock(),
    createId: randomUUID,
    ...overrides,
  });
  openStores.add(store);
  return store;
}

/** Opens a test store that holds one empty database. */
export async function openTestDatabase(overrides: Partial<StoreDependencies> = {}) {
  const clock = createFakeClock();
  return { clock, ...(await addDatabase(await openTestStore({ clock, ...overrides }))) };
}
