import { useState } from 'react';
import { useDatabaseId } from '../../data/hooks/contexts';
import { useDiscardGuard } from '../../records/form/useDiscardGuard';
import type { ScreenParameters } from '../../routes/screens';
import { useServices } from '../../services/ServicesContext';
import { getMailDrafts, hasContent, saveMailDraft, type MailDraft } from './mailDrafts';

/** Holds the draft that `parameters` select, or a new one, and stores it after each edit. */
export function useMailDraft({ draftId, contactId, address }: ScreenParameters['ComposeMail']) {
  const { keyValueStore, clock, createId } = useServices();
  const databaseId = useDatabaseId();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const [draft, setDraft] = useState((): MailDraft => {
    const storedDraft = getMailDrafts(keyValueStore).find((candidate) =>
      draftId ? candidate.id === draftId : candidate.contactId === contactId,
    );
    if (storedDraft) return { ...storedDraft, address: address ?? storedDraft.address };
    return {
      id: createId(),
      databaseId,
      contactId: contactId ?? null,
      address: address ?? null,
      subject: '',
      body: '',
      updatedAt: clock.getNow().toISOString(),
    };
  });
  const allowClosing = useDiscardGuard(hasWriteFailed && hasContent(draft));

  function editDraft(edit: Partial<MailDraft>) {
    const editedDraft = { ...draft, ...edit, updatedAt: clock.getNow().toISOString() };
    setDraft(editedDraft);
    try {
      saveMailDraft(keyValueStore, editedDraft);
      setHasWriteFailed(false);
    } catch {
      setHasWriteFailed(true);
    }
  }

  return { draft, editDraft, hasWriteFailed, allowClosing };
}
