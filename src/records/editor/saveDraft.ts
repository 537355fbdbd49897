import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';
import { applyChanges, RecordNotFoundError } from '../../data/commitChanges';
import { deleteRecords } from '../../data/deletion';
import { getRecord, getStoredRecords, type RecordReference } from '../../data/readRecords';
import type { Store } from '../../data/store';
import { runTransaction } from '../../data/transaction';
import type { Change } from '../../domain/changes';
import { getUntypedDefinition } from '../../domain/records';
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

/** Returns `edits` as the schema stores them: trimmed and sanitized. */
function parseEdits(entityType: EditorType, edits: Partial<Draft>): Partial<Draft> {
  const { fields } = getUntypedDefinition(entityType);
  return mapValues(edits, (value, key) =>
    String(fields[DRAFT_FIELDS[entityType][key as keyof Draft]]?.schema.parse(value)),
  );
}

interface SaveResult {
  /** The edits as stored. It is empty while a new record is blank, and therefore not created. */
  savedEdits: Partial<Draft>;
  hasConflictedCopy: boolean;
}

/**
 * Stores `edits`, which the user made on top of `base`. If an edited field has changed since
 * `base`, the stored version is kept as a conflicted copy in the same transaction.
 */
export function saveDraft(
  store: Store,
  { entityType, databaseId, id, newValues }: EditorTarget,
  base: Draft,
  edits: Partial<Draft>,
): Promise<SaveResult> {
  return runTransaction(store, async (transaction) => {
    const fieldNames = DRAFT_FIELDS[entityType];
    const savedEdits = parseEdits(entityType, edits);
    const values = mapKeys(savedEdits, (_value, key) => fieldNames[key as keyof Draft]);
    // A record that was deleted meanwhile still gets the edits, so that a restore has them.
    const [stored] = await getStoredRecords(transaction, entityType, [id]);

    if (!stored) {
      if (!newValues) throw new RecordNotFoundError(entityType, id);
      if (isBlankDraft({ ...base, ...edits })) return { savedEdits: {}, hasConflictedCopy: false };
      await applyChanges(transaction, [
        { kind: 'create', entityType, databaseId, id, values: { ...newValues, ...values } },
      ]);
      return { savedEdits, hasConflictedCopy: false };
    }

    const storedDraft = getDraft(entityType, stored);
    const hasConflict = getDraftKeys(edits).some(
      (key) => storedDraft[key] !== base[key] && storedDraft[key] !== savedEdits[key],
    );
    const copy = hasConflict
      ? buildConflictedCopyChange(entityType, stored, fieldNames.html)
      : null;
    const update: Change = { kind: 'update', entityType, id, edit: values };
    await applyChanges(transaction, copy ? [copy, update] : [update]);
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
