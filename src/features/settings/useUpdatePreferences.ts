import { updatePreferences } from '../../data/preferences';
import type { Preferences } from '../../domain/preferences';
import { showWriteError } from '../../records/useRunCommand';
import { useServices } from '../../services/ServicesContext';

/** Returns a function that stores `edit`, or shows the error if the write fails. */
export function useUpdatePreferences(): (edit: Partial<Preferences>) => void {
  const { keyValueStore, dialogs } = useServices();
  return (edit) => {
    try {
      updatePreferences(keyValueStore, edit);
    } catch (error) {
      void showWriteError(dialogs, error);
    }
  };
}
