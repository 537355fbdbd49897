import type { RecordOf } from '../../domain/records';
import { createRequiredContext } from '../../services/requiredContext';
import type { Store } from '../store';

export const [StoreContext, useStore] = createRequiredContext<Store>('StoreContext');

export interface DatabaseSelection {
  /** Every undeleted database. */
  databases: RecordOf<'database'>[];
  /** The open database, or null while the user has none open. */
  database: RecordOf<'database'> | null;
  /** Opens a database. Navigation resets to its first area. */
  openDatabase(id: string): void;
}

export const [DatabaseSelectionContext, useDatabaseSelection] =
  createRequiredContext<DatabaseSelection>('DatabaseSelectionContext');

/** The open database's id. It has no provider while no database is open. */
export const [DatabaseIdContext, useDatabaseId] =
  createRequiredContext<string>('DatabaseIdContext');
