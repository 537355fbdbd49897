import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import { useState } from 'react';
import { useDatabaseId, useStore } from '../../data/hooks/contexts';
import { useRecord } from '../../data/hooks/useRecords';
import { mergeDuplicates } from '../../data/mergeDuplicates';
import { getStoredValue, trySetStoredValue } from '../../data/storedValue';
import { getDefinition } from '../../domain/records';
import { useRunCommand } from '../../records/useRunCommand';
import type { ScreenProps } from '../../routes/screens';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { ErrorState } from '../../ui/EmptyState';
import { ScrollContent } from '../../ui/ScrollContent';
import { SheetScreen } from '../../ui/SheetScreen';
import { getPairKey, STORED_DISMISSED_PAIRS } from './dismissedPairs';
import { RecordComparison } from './RecordComparison';

export function MergeRecordsScreen({ route }: ScreenProps<'MergeRecords'>) {
  const { entityType, ids } = route.params;
  const [keptId, removedId] = ids;
  const navigation = useNavigation();
  const store = useStore();
  const databaseId = useDatabaseId();
  const { keyValueStore } = useServices();
  const runCommand = useRunCommand();
  const kept = useRecord(entityType, keptId);
  const removed = useRecord(entityType, removedId);
  const [removedChosenPaths, setRemovedChosenPaths] = useState<string[]>([]);
  const [isMerging, setIsMerging] = useState(false);
  const { pluralLabel } = getDefinition(entityType);
  const isUnavailable =
    !isMerging && [kept, removed].some(({ data, error }) => data === null || error);

  async function mergePair() {
    setIsMerging(true);
    const commit = await runCommand(
      (onProgress) =>
        mergeDuplicates(
          store,
          { entityType, databaseId, keptId, removedId, removedChosenPaths },
          onProgress,
        ),
      `${upperFirst(pluralLabel)} merged`,
      'Merging…',
    );
    if (commit) navigation.goBack();
    else setIsMerging(false);
  }

  function dismissPair() {
    trySetStoredValue(keyValueStore, STORED_DISMISSED_PAIRS, [
      ...getStoredValue(keyValueStore, STORED_DISMISSED_PAIRS),
      getPairKey(ids),
    ]);
    navigation.goBack();
  }

  return (
    <SheetScreen
      title={`Merge ${pluralLabel}`}
      confirm={{
        label: 'Merge',
        isDisabled: isMerging || isUnavailable,
        onPress: () => void mergePair(),
      }}
    >
      <ScrollContent>
        {isUnavailable && (
          <ErrorState
            title="These can’t be compared"
            message="One of them may have been deleted or merged."
            onRetry={() => [kept, removed].forEach((query) => query.retry())}
          />
        )}
        {kept.data && removed.data && (
          <>
            <RecordComparison
              entityType={entityType}
              records={[kept.data, removed.data]}
              secondChosenPaths={removedChosenPaths}
              onChange={setRemovedChosenPaths}
            />
            <Button label="These aren’t duplicates" variant="plain" onPress={dismissPair} />
          </>
        )}
      </ScrollContent>
    </SheetScreen>
  );
}
