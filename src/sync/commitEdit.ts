import { applyChanges, RecordNotFoundError, type Commit } from '../data/commitChanges';
import { isPurged } from '../data/purge';
import { getStoredRecords } from '../data/readRecords';
import type { Store } from '../data/store';
import { runTransaction, type Reader } from '../data/transaction';
import type { Change, UpdateChange } from '../domain/changes';
import type { AnyRecord } from '../domain/records';
import { buildConflictedCopyChange } from './conflictedCopy';
import { getLongTextFields } from './textHistory';

/** Returns a conflicted copy of each long text that the edit replaces and that differs from `baseValues`. */
export async function buildOverwrittenTextCopies(
  reader: Reader,
  { entityType, id, edit }: UpdateChange,
  baseValues: Record<string, unknown>,
): Promise<Change[]> {
  const editedFields = getLongTextFields(entityType).filter((name) => edit[name] !== undefined);
  if (editedFields.length === 0) return [];
  const [stored]: AnyRecord[] = await getStoredRecords(reader, entityType, [id]);
  if (!stored) return [];
  return editedFields
    .filter((fieldName) => ![baseValues[fieldName], edit[fieldName]].includes(stored[fieldName]))
    .flatMap((fieldName) => buildConflictedCopyChange(entityType, stored, fieldName) ?? []);
}

/**
 * Commits `change`, which a form or an editor made on `baseValues`, with `extraChanges`. Long text
 * that synced in since `baseValues` and that `change` replaces is kept as a conflicted copy.
 */
export function commitEdit(
  store: Store,
  change: Change,
  baseValues: Record<string, unknown>,
  extraChanges: readonly Change[] = [],
): Promise<Commit> {
  return runTransaction(store, async (transaction) => {
    // A create of a stored id has no effect, so for a tombstone it would report a false success.
    if (await isPurged(transaction, change.entityType, change.id))
      throw new RecordNotFoundError(change.entityType, change.id);
    const copies =
      change.kind === 'update'
        ? await buildOverwrittenTextCopies(transaction, change, baseValues)
        : [];
    return applyChanges(transaction, [change, ...extraChanges, ...copies]);
  });
}
