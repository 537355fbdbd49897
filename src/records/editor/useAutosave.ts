import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useDatabaseId, useStore } from '../../data/hooks/contexts';
import { convertHtmlToText } from '../../domain/text';
import { useLifecycleEvent, useServices } from '../../services/ServicesContext';
import { isDiskFullError } from '../../storage/sqlDatabase';
import { useCopyText } from '../useCopyText';
import { createAutosaver } from './autosaver';
import type { EditorTarget } from './saveDraft';

export function describeSaveError(error: unknown): string {
  return isDiskFullError(error)
    ? 'This device is out of storage. Free up some space, then try again.'
    : 'Your latest changes aren’t saved yet.';
}

/** Edits one record, and saves as the user types, on backgrounding and on unmount. */
export function useAutosave(target: Omit<EditorTarget, 'databaseId'>) {
  const store = useStore();
  const databaseId = useDatabaseId();
  const { dialogs } = useServices();
  const copyText = useCopyText();
  const [autosaver] = useState(() => createAutosaver(store, { ...target, databaseId }));
  const state = useSyncExternalStore(autosaver.subscribe, autosaver.getState);

  /** The screen is gone by now, so a failed save asks until the text is stored or given up. */
  const finishEditing = useEffectEvent(async () => {
    while (!(await autosaver.finishEditing())) {
      const { draft, saveError } = autosaver.getState();
      const choice = await dialogs.showAlert({
        title: draft.title ? `Couldn’t save “${draft.title}”` : 'Couldn’t save your note',
        message: describeSaveError(saveError),
        actions: [
          { value: 'copy', label: 'Copy text' },
          { value: 'discard', label: 'Discard changes', isDestructive: true },
        ],
        cancelLabel: 'Retry',
      });
      if (choice === 'copy')
        await copyText('Text', `${draft.title}\n${convertHtmlToText(draft.html)}`.trim());
      if (choice) return;
    }
  });

  useLifecycleEvent('background', () => void autosaver.saveEdits());
  useEffect(() => () => void finishEditing(), []);

  return { ...state, autosaver, entityType: target.entityType, id: target.id };
}

export type Autosave = ReturnType<typeof useAutosave>;
