import pick from 'lodash/pick';
import { applyChanges, RecordNotFoundError } from '../../data/commitChanges';
import { deleteRecords } from '../../data/deletion';
import { getRecord, getStoredRecords, type RecordReference } from '../../data/readRecords';
import type { Store } from '../../data/store';
import { runTransaction } from '../../data/transaction';
import { isBlankHtml } from '../../domain/richText';
import { buildConflictedCopyChange } from '../../sync/conflictedCopy';

/** The record field behind each part of an editor. A glossary term is renamed in its form. */
const DRAFT_FIELDS = {
  note: { title: 'title', html: 'contentHtml' },
  glossaryTerm: { title: 'term', html: 'definitionHtml' },
} as const;

export type EditorType = keyof typeof DRAFT_FIELDS;

/** What an editor shows of its record. */
export interface Draft {
  title: string;
  html: string;
}

export const EMPTY_DRAFT: Draft = { title: '', html: '' };

export interface EditorTarget extends RecordReference<EditorType> {
  /** Set for a record that the first save creates: the values of its other fields. */
  newValues?: Record<string, unknown>;
}

export function getDraft(entityType: EditorType, record: Record<string, unknown>): Draft {
  const fields = DRAFT_FIELDS[entityType];
  return { title: record[fields.title] as string, html: record[fields.html] as string };
}

export function getDraftKeys(edits: Partial<Draft>): (keyof Draft)[] {
  return Object.keys(edits) as (keyof Draft)[];
}

function isBlankDraft({ title, html }: Draft): boolean {
  return title.trim() === '' && isBlankHtml(html);
}

interface SaveResult {
  /** The edits as stored: trimmed and sanitized. It is empty if a blank new record was not created. */
  savedEdits: Partial<Draft>;
  hasConflictedCopy: boolean;
}

/**
 * Stores `edits`, which the user made on top of `base`. If an edited field has changed since
 * `base`, the replaced version is kept as a conflicted copy in the same transaction.
 */
export function saveDraft(
  store: Store,
  { entityType, databaseId, id, newValues }: EditorTarget,
  base: Draft,
  edits: Partial<Draft>,
): Promise<SaveResult> {
  const fieldNames = DRAFT_FIELDS[entityType];
  const editedKeys = getDraftKeys(edits);
  const values = Object.fromEntries(editedKeys.map((key) => [fieldNames[key], edits[key]]));

  return runTransaction(store, async (transaction) => {
    // A record that was deleted meanwhile still gets the edits, so that a restore has them.
    const [previous] = await getStoredRecords(transaction, entityType, [id]);
    const isNew = !previous && newValues !== undefined;
    if (isNew && isBlankDraft({ ...base, ...edits }))
      return { savedEdits: {}, hasConflictedCopy: false };

    await applyChanges(transaction, [
      isNew
        ? { kind: 'create', entityType, databaseId, id, values: { ...newValues, ...values } }
        : { kind: 'update', entityType, id, edit: values },
    ]);
    const [saved] = await getStoredRecords(transaction, entityType, [id]);
    if (!saved) throw new RecordNotFoundError(entityType, id);
    const savedEdits = pick(getDraft(entityType, saved), editedKeys);
    if (!previous) return { savedEdits, hasConflictedCopy: false };

    const previousDraft = getDraft(entityType, previous);
    const hasConflict = editedKeys.some(
      (key) => previousDraft[key] !== base[key] && previousDraft[key] !== savedEdits[key],
    );
    const copy = hasConflict
      ? buildConflictedCopyChange(entityType, previous, fieldNames.html)
      : null;
    if (copy) await applyChanges(transaction, [copy]);
    return { savedEdits, hasConflictedCopy: copy !== null };
  });
}

/** Deletes the record of `target` if the user created it in this editor and then emptied it. */
export async function deleteIfNewAndBlank(store: Store, target: EditorTarget): Promise<void> {
  const { entityType, databaseId, id, newValues } = target;
  const record = newValues && (await getRecord(store, target));
  if (record && isBlankDraft(getDraft(entityType, record)))
    await deleteRecords(store, { entityType, databaseId, ids: [id] });
}
