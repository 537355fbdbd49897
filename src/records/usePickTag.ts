import { findFieldValues } from '../data/fieldValues';
import { useDatabaseId, useStore } from '../data/hooks/contexts';
import type { RecordType } from '../domain/entityTypes';
import { usePickers } from './usePickers';

/** The limit of the `tags` field's schema. */
const MAX_TAG_LENGTH = 60;

/** Returns a function that lets the user choose one of the tags of `entityType`, or type a new one. */
export function usePickTag(entityType: RecordType) {
  const store = useStore();
  const databaseId = useDatabaseId();
  const { pickOption } = usePickers();
  return async () => {
    const tags = await findFieldValues(store, { entityType, databaseId }, 'tags');
    const options = tags.map(String).map((tag) => ({ value: tag, label: tag }));
    return pickOption({ title: 'Add tag', options, maxNewOptionLength: MAX_TAG_LENGTH });
  };
}
