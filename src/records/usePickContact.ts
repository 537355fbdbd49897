import { usePickers } from './usePickers';

/** Returns a function that opens the contact picker, and calls `onChange` unless it is cancelled. */
export function usePickContact(
  selectedId: string | undefined,
  onChange: (contactId: string | null) => void,
): () => Promise<void> {
  const { pickRecord } = usePickers();
  return async () => {
    const id = await pickRecord({ entityType: 'contact', selectedId, canCreate: true });
    if (id !== undefined) onChange(id);
  };
}
