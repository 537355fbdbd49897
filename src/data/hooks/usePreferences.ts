import { useMemo } from 'react';
import { getVisibleAreas, type Area, type Preferences } from '../../domain/preferences';
import { STORED_PREFERENCES } from '../preferences';
import { useStoredValue } from './useStoredValue';

export function usePreferences(): Preferences {
  return useStoredValue(STORED_PREFERENCES);
}

export function useVisibleAreas(): Area[] {
  const preferences = usePreferences();
  return useMemo(() => getVisibleAreas(preferences), [preferences]);
}
