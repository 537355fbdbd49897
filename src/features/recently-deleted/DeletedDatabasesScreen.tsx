import Database from 'lucide-react-native/icons/database';
import { observeDatabaseBatches } from '../../data/deletionBatches';
import { useDatabaseSelection } from '../../data/hooks/contexts';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import { RETENTION_DAYS } from '../../data/purge';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { ScrollContent } from '../../ui/ScrollContent';
import { SheetScreen } from '../../ui/SheetScreen';
import { BatchList } from './BatchList';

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
            message={`A deleted database stays here for ${RETENTION_DAYS} days.`}
          />
        )}
        <BatchList batches={batches ?? []} onRestored={(batch) => openDatabase(batch.databaseId)} />
      </ScrollContent>
    </SheetScreen>
  );
}
