import { Mutex } from 'async-mutex';
import debounce from 'lodash/debounce';
import { BehaviorSubject } from 'rxjs';
import { observeCommits } from '../../data/liveQueries';
import { getRecord } from '../../data/readRecords';
import type { Store } from '../../data/store';
import {
  deleteIfNewAndBlank,
  EMPTY_DRAFT,
  getDraft,
  getDraftKeys,
  saveDraft,
  type Draft,
  type EditorTarget,
} from './saveDraft';

const SAVE_DELAY_MS = 500;
const MAX_SAVE_DELAY_MS = 3000;

export interface AutosaveState {
  /** `new` lasts until the first save of a new record. */
  status: 'loading' | 'loadFailed' | 'new' | 'stored' | 'deleted';
  draft: Draft;
  /** Increases when `draft.html` is replaced by a version that the user did not type here. */
  htmlRevision: number;
  /** The error of the last save, or null. The edits are kept for the next attempt. */
  saveError: unknown;
  hasConflictedCopy: boolean;
}

/** Keeps an editor's draft and its record in step, in both directions. */
export function createAutosaver(store: Store, target: EditorTarget) {
  const states = new BehaviorSubject<AutosaveState>({
    status: target.newValues ? 'new' : 'loading',
    draft: EMPTY_DRAFT,
    htmlRevision: 0,
    saveError: null,
    hasConflictedCopy: false,
  });
  /** Orders reads and saves, so that a read never returns text older than the last save. */
  const mutex = new Mutex();
  /** The stored version that `edits` were made on. */
  const base = { ...EMPTY_DRAFT };
  const edits: Partial<Draft> = {};

  const updateState = (update: Partial<AutosaveState>) =>
    states.next({ ...states.value, ...update });

  /** Shows each stored field that has changed, unless the user has unsaved edits in it. */
  function adoptStoredDraft(storedDraft: Draft) {
    const draft = { ...states.value.draft };
    let { htmlRevision } = states.value;
    for (const key of getDraftKeys(storedDraft)) {
      if (key in edits || storedDraft[key] === base[key]) continue;
      base[key] = draft[key] = storedDraft[key];
      if (key === 'html') htmlRevision += 1;
    }
    updateState({ status: 'stored', draft, htmlRevision });
  }

  function loadRecord(): Promise<void> {
    return mutex.runExclusive(async () => {
      const { status } = states.value;
      try {
        const record = await getRecord(store, target);
        if (record) adoptStoredDraft(getDraft(target.entityType, record));
        else if (status !== 'new') updateState({ status: 'deleted' });
      } catch {
        // An open editor stays open: its next save compares with the stored record anyway.
        if (status === 'loading') updateState({ status: 'loadFailed' });
      }
    });
  }

  /** Saves the unsaved edits now. Resolves with whether it succeeded. */
  function saveEdits(): Promise<boolean> {
    scheduleSave.cancel();
    return mutex.runExclusive(async () => {
      const sentEdits = { ...edits };
      if (getDraftKeys(sentEdits).length === 0) return true;
      try {
        const result = await saveDraft(store, target, base, sentEdits);
        Object.assign(base, result.savedEdits);
        for (const key of getDraftKeys(result.savedEdits)) {
          if (edits[key] === sentEdits[key]) delete edits[key];
        }
        const hasConflictedCopy = states.value.hasConflictedCopy || result.hasConflictedCopy;
        updateState({ saveError: null, hasConflictedCopy });
        return true;
      } catch (saveError) {
        updateState({ saveError });
        return false;
      }
    });
  }

  const scheduleSave = debounce(() => void saveEdits(), SAVE_DELAY_MS, {
    maxWait: MAX_SAVE_DELAY_MS,
  });

  return {
    getState: () => states.value,
    /** Calls `listener` after each state change, and follows the record until unsubscribed. */
    subscribe(listener: () => void): () => void {
      const subscription = states.subscribe(listener);
      subscription.add(
        observeCommits(store, [target.entityType]).subscribe(() => void loadRecord()),
      );
      void loadRecord();
      return () => subscription.unsubscribe();
    },
    editDraft(edit: Partial<Draft>): void {
      Object.assign(edits, edit);
      updateState({ draft: { ...states.value.draft, ...edit } });
      scheduleSave();
    },
    dismissConflict: () => updateState({ hasConflictedCopy: false }),
    loadRecord,
    saveEdits,
    /** Call when the editor closes. Resolves with whether every edit is stored. */
    async finishEditing(): Promise<boolean> {
      if (!(await saveEdits())) return false;
      // If this fails, an empty note remains in the list, and no text is lost.
      await deleteIfNewAndBlank(store, target).catch(() => undefined);
      return true;
    },
  };
}
