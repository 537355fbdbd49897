import { z } from 'zod';
import type { StoredValue } from './storedValue';

const pendingCallLogSchema = z.object({
  databaseId: z.string(),
  /** The id that saving will give the history entry. */
  draftId: z.string(),
  initialValues: z.record(z.string(), z.unknown()),
});

/** The log form of the last call, from dialing until the user saves or closes the form. */
export const STORED_PENDING_CALL_LOG: StoredValue<z.output<typeof pendingCallLogSchema> | null> = {
  key: 'pendingCallLog',
  schema: pendingCallLogSchema.nullable(),
  defaultValue: null,
};
