import { observeDatabaseBatches } from '../../data/deletionBatches';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import { useNavigator } from '../../routes/NavigatorContext';
import { Button } from '../../ui/Button';

/** Renders nothing unless a deleted database can be restored. */
export function DeletedDatabasesButton() {
  const { openScreen } = useNavigator();
  const { data: batches } = useLiveQuery(observeDatabaseBatches);
  if (!batches?.length) return null;
  return (
    <Button
      label="Restore a deleted database"
      variant="plain"
      onPress={() => openScreen('DeletedDatabases')}
    />
  );
}
