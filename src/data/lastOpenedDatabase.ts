import { z } from 'zod';
import type { StoredValue } from './storedValue';

/** The database that this device reopens at launch. It does not sync. */
export const STORED_LAST_OPENED_DATABASE_ID: StoredValue<string | null> = {
  key: 'lastOpenedDatabaseId',
  schema: z.string().nullable(),
  defaultValue: null,
};
