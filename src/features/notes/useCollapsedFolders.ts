import difference from 'lodash/difference';
import union from 'lodash/union';
import { useMemo } from 'react';
import { z } from 'zod';
import { useStoredValue } from '../../data/hooks/useStoredValue';
import { trySetStoredValue, type StoredValue } from '../../data/storedValue';
import { useServices } from '../../services/ServicesContext';

const STORED_COLLAPSED_FOLDER_IDS: StoredValue<string[]> = {
  key: 'collapsedFolderIds',
  schema: z.array(z.string()),
  defaultValue: [],
};

/** The folders that are collapsed on this device. A new folder starts expanded. */
export function useCollapsedFolders() {
  const { keyValueStore } = useServices();
  const storedIds = useStoredValue(STORED_COLLAPSED_FOLDER_IDS);
  const collapsedIds = useMemo(() => new Set(storedIds), [storedIds]);
  const storeIds = (ids: string[]) =>
    trySetStoredValue(keyValueStore, STORED_COLLAPSED_FOLDER_IDS, ids);
  return {
    collapsedIds,
    expandFolders: (ids: string[]) => storeIds(difference(storedIds, ids)),
    collapseFolders: (ids: string[]) => storeIds(union(storedIds, ids)),
  };
}
