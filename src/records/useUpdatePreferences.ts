import { updatePreferences } from '../data/preferences';
import type { Preferences } from '../domain/preferences';
import { useServices } from '../services/ServicesContext';
import { useTryWrite } from './useTryWrite';

/** Returns a function that stores `edit`, or shows the error if the write fails. */
export function useUpdatePreferences(): (edit: Partial<Preferences>) => void {
  const { keyValueStore } = useServices();
  const tryWrite = useTryWrite();
  return (edit) => tryWrite(() => updatePreferences(keyValueStore, edit));
}
