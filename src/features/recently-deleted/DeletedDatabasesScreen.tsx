import Database from 'lucide-react-native/icons/database';
import { observeDatabaseBatches } from '../../data/deletionBatches';
import { useDatabaseSelection } from '../../data/hooks/contexts';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import { RETENTION_DAYS } from '../../data/purge';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { ScrollContent } from '../../ui/ScrollContent';
import { SheetScreen } from '../../ui/SheetScreen';
import { Text } from '../../ui/Text';
import { BatchList } from './BatchList';

const RETENTION_NOTE = `A deleted database stays here for ${RETENTION_DAYS} days, and is then erased for good.`;

/** Works without an open database. A restored database opens. */
export function DeletedDatabasesScreen() {
  const { openDatabase } = useDatabaseSelection();
  const { data: batches, error, retry } = useLiveQuery(observeDatabaseBatches);
  return (
    <SheetScreen title="Deleted databases" closeLabel="Close">
      <ScrollContent>
        {Boolean(error) && <ErrorState onRetry={retry} />}
        {batches?.length === 0 && (
          <EmptyState
            glyph={Database}
            hue="gray"
            title="No deleted databases"
            message={RETENTION_NOTE}
          />
        )}
        <BatchList batches={batches ?? []} onRestored={(batch) => openDatabase(batch.databaseId)} />
        {Boolean(batches?.length) && (
          <Text variant="footnote" color="secondaryText" isCentered>
            {RETENTION_NOTE}
          </Text>
        )}
      </ScrollContent>
    </SheetScreen>
  );
}
