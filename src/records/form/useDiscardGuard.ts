import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from '../../services/ServicesContext';

/** Asks before a screen with `hasChanges` closes. Returns a function to call before closing after a save. */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldClose =
      isSavedRef.current ||
      (await dialogs.showAlert({
        title: 'Discard your changes?',
        actions: [{ value: 'discard', label: 'Discard', isDestructive: true }],
        cancelLabel: 'Keep editing',
      }));
    if (!shouldClose) return;
    if (!isSavedRef.current) onDiscard?.();
    navigation.dispatch(data.action);
  });

  return () => {
    isSavedRef.current = true;
  };
}
