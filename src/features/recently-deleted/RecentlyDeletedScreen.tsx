import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { observeDeletionBatches } from '../../data/deletionBatches';
import { useDatabaseId } from '../../data/hooks/contexts';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import { RETENTION_DAYS } from '../../data/purge';
import { Button } from '../../ui/Button';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { BatchList } from './BatchList';

const PAGE_SIZE = 25;

export function RecentlyDeletedScreen() {
  const [limit, setLimit] = useState(PAGE_SIZE);
  // The extra batch tells whether there is another page.
  const {
    data: batches,
    error,
    retry,
  } = useLiveQuery(observeDeletionBatches, useDatabaseId(), limit + 1);
  const retentionNote = `Deleted records and databases stay here for ${RETENTION_DAYS} days, and are then erased for good.`;
  return (
    <Screen title="Recently Deleted">
      <ScrollContent>
        {Boolean(error) && <ErrorState onRetry={retry} />}
        {batches?.length === 0 && (
          <EmptyState glyph={Trash} hue="gray" title="Nothing deleted" message={retentionNote} />
        )}
        {batches && batches.length > 0 && (
          <>
            <BatchList batches={batches.slice(0, limit)} />
            {batches.length > limit && (
              <Button
                label="Show older"
                variant="secondary"
                onPress={() => setLimit(limit + PAGE_SIZE)}
              />
            )}
            <Text variant="footnote" color="secondaryText" isCentered>
              {retentionNote}
            </Text>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
