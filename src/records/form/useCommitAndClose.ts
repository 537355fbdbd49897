import { useNavigation } from '@react-navigation/native';
import { commitChanges } from '../../data/commitChanges';
import { useStore } from '../../data/hooks/contexts';
import type { Change } from '../../domain/changes';
import { useRunCommand } from '../useRunCommand';
import { useDiscardGuard } from './useDiscardGuard';

/**
 * Guards a small form that `hasChanges`. Returns the function that commits its change and closes
 * it, and resolves with whether it closed. After a failed write the form stays open.
 */
export function useCommitAndClose(hasChanges: boolean) {
  const navigation = useNavigation();
  const store = useStore();
  const runCommand = useRunCommand();
  const markSaved = useDiscardGuard(hasChanges);
  return async (change: Change): Promise<boolean> => {
    const commit = await runCommand(() => commitChanges(store, [change]));
    if (!commit || !navigation.isFocused()) return false;
    markSaved();
    navigation.goBack();
    return true;
  };
}
