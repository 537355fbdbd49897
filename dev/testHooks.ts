import { commitChanges } from '../src/data/commitChanges';
import { STORED_LAST_OPENED_DATABASE_ID } from '../src/data/lastOpenedDatabase';
import { updatePreferences } from '../src/data/preferences';
import { findRecords } from '../src/data/readRecords';
import type { Store } from '../src/data/store';
import { getStoredValue } from '../src/data/storedValue';
import type { EntityType } from '../src/domain/entityTypes';
import type { Preferences } from '../src/domain/preferences';
import type { Services } from '../src/services/services';
import { createRawSql } from '../src/storage/sql';

/** What browser tests use, as `window.preview`, to arrange a state without tapping through it. */
export function createTestHooks(services: Services, store: Store) {
  const getDatabaseId = () =>
    getStoredValue(services.keyValueStore, STORED_LAST_OPENED_DATABASE_ID) ?? '';
  return {
    services,
    store,
    getDatabaseId,
    updatePreferences: (edit: Partial<Preferences>) =>
      updatePreferences(services.keyValueStore, edit),
    runSql: (text: string) => store.sql.query(createRawSql(text)),
    findRecords: (entityType: EntityType, limit = 1000) =>
      findRecords(store, { entityType, databaseId: getDatabaseId(), limit }),
    /** Creates records in the open database, and returns their ids. */
    async createRecords(entityType: EntityType, valuesList: Record<string, unknown>[]) {
      const changes = valuesList.map((values) => ({
        kind: 'create' as const,
        entityType,
        id: store.createId(),
        databaseId: getDatabaseId(),
        values,
      }));
      await commitChanges(store, changes);
      return changes.map((change) => change.id);
    },
    updateRecord: (entityType: EntityType, id: string, edit: Record<string, unknown>) =>
      commitChanges(store, [{ kind: 'update', entityType, id, edit }]),
  };
}
