import { useTryWrite } from '../../records/useTryWrite';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../ui/Toast';
import { removeMailDraft, saveMailDraft, type MailDraft } from './mailDrafts';

/** Returns a function that asks, deletes a draft and offers Undo. It resolves with whether it did. */
export function useDeleteMailDraft() {
  const { dialogs, keyValueStore } = useServices();
  const tryWrite = useTryWrite();

  return async (draft: MailDraft): Promise<boolean> => {
    const choice = await dialogs.showAlert({
      title: 'Delete this draft?',
      actions: [{ value: 'delete', label: 'Delete', isDestructive: true }],
    });
    if (!choice || !tryWrite(() => removeMailDraft(keyValueStore, draft.id))) return false;
    showToast({
      message: 'Draft deleted',
      action: { label: 'Undo', onPress: () => tryWrite(() => saveMailDraft(keyValueStore, draft)) },
    });
    return true;
  };
}
