import type { Observable } from 'rxjs';
import { buildCreateChange, buildUpdateChange, type CreateChange } from '../domain/changes';
import type { RecordOf, ValuesOf } from '../domain/records';
import { compilePage, compileSelector } from '../storage/compileQuery';
import { selectDocuments } from '../storage/documentTable';
import { sql } from '../storage/sql';
import { commitChanges } from './commitChanges';
import { observeRead } from './liveQueries';
import type { Store } from './store';
import type { Reader } from './transaction';

/** Returns the undeleted databases in name order. */
export function findDatabases(reader: Reader): Promise<RecordOf<'database'>[]> {
  const where = compileSelector({ _deleted: false, deletedAt: null });
  return selectDocuments(
    reader.sql,
    sql`FROM "database" WHERE ${where} ${compilePage([{ sortKey: 'asc' }, { id: 'asc' }])}`,
  );
}

export function observeDatabases(store: Store): Observable<RecordOf<'database'>[]> {
  return observeRead(store, ['database'], () => findDatabases(store));
}

export function buildDatabaseChange(
  id: string,
  values: Partial<ValuesOf<'database'>>,
): CreateChange {
  return buildCreateChange('database', { id, databaseId: id }, values);
}

export async function markDatabaseOpened(store: Store, id: string): Promise<void> {
  await commitChanges(store, [
    buildUpdateChange('database', id, { lastOpenedAt: store.clock.getNow().toISOString() }),
  ]);
}
