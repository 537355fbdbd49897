import type { Store } from '../../data/store';
import { createDatabaseName } from '../databaseName';
import { createPhaseControl, type JobControl } from '../job';
import { planJsonImport } from '../json/planJsonImport';
import { readJson } from '../json/readJson';
import { runImport } from '../runImport';
import type { Backup } from './backupFiles';

async function planRestore(store: Store, backup: Backup, nameSuffix: string, control: JobControl) {
  const document = await readJson(backup.file, createPhaseControl(control, 0, 0.8));
  const newDatabase = {
    ...document.database,
    name: createDatabaseName(document.database.name ?? '', nameSuffix),
  };
  const destination = { databaseId: store.createId(), newDatabase };
  return planJsonImport(store, document, destination, createPhaseControl(control, 0.8, 1));
}

/** Imports `backup` as a new database whose name ends in `nameSuffix`, and returns its id. */
export async function restoreBackup(
  store: Store,
  backup: Backup,
  nameSuffix: string,
  control: JobControl = {},
): Promise<string> {
  const plan = await planRestore(store, backup, nameSuffix, createPhaseControl(control, 0, 0.2));
  await runImport(store, plan, createPhaseControl(control, 0.2, 1));
  return plan.destination.databaseId;
}
