import { z } from 'zod';
import { RECORD_TYPES } from '../domain/entityTypes';
import type { KeyValueStore } from '../services/keyValueStore';
import { getStoredValue, trySetStoredValue, type StoredValue } from './storedValue';

const formDraftSchema = z.object({
  databaseId: z.string(),
  entityType: z.enum(RECORD_TYPES),
  /** For a new record, the id that saving will give it. */
  recordId: z.string(),
  initialValues: z.record(z.string(), z.unknown()).optional(),
  /** Only what the user changed, by field path. */
  edits: z.record(z.string(), z.unknown()),
  /** The values that `edits` replace. A save compares them with the record, which sync can change. */
  editedBaseValues: z.record(z.string(), z.unknown()).optional(),
});

export type FormDraft = z.output<typeof formDraftSchema>;

const STORED_FORM_DRAFTS: StoredValue<FormDraft[]> = {
  key: 'formDrafts',
  schema: z.array(formDraftSchema),
  defaultValue: [],
};

/** Returns the drafts of the forms that have unsaved changes, or had them when the app was killed. */
export function getFormDrafts(keyValueStore: KeyValueStore): FormDraft[] {
  return getStoredValue(keyValueStore, STORED_FORM_DRAFTS);
}

/** Stores `draft` as the draft of `recordId`. Null removes it. */
export function setFormDraft(
  keyValueStore: KeyValueStore,
  recordId: string,
  draft: FormDraft | null,
): void {
  const drafts = getFormDrafts(keyValueStore);
  const otherDrafts = drafts.filter((other) => other.recordId !== recordId);
  if (!draft && otherDrafts.length === drafts.length) return;
  trySetStoredValue(
    keyValueStore,
    STORED_FORM_DRAFTS,
    draft ? [...otherDrafts, draft] : otherDrafts,
  );
}
