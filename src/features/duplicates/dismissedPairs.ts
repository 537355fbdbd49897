import { z } from 'zod';
import type { StoredValue } from '../../data/storedValue';

/** The keys of the pairs that the user marked as different records, on this device. */
export const STORED_DISMISSED_PAIRS: StoredValue<string[]> = {
  key: 'dismissedDuplicatePairs',
  schema: z.array(z.string()),
  defaultValue: [],
};

export function getPairKey(ids: readonly string[]): string {
  return [...ids].sort().join();
}
