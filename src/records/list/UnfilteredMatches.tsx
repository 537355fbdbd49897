import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useDatabaseId } from '../../data/hooks/contexts';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import { observeSearch } from '../../data/search';
import type { RecordType } from '../../domain/entityTypes';
import { Card } from '../../ui/Card';
import { ErrorState, NoResultsState } from '../../ui/EmptyState';
import { Group } from '../../ui/Section';
import { MARGIN } from '../../ui/theme/metrics';
import type { RowPresentation } from './VirtualRows';

const MAX_ROW_COUNT = 20;

interface UnfilteredMatchesProps<Type extends RecordType> extends Pick<
  RowPresentation<Type>,
  'Row'
> {
  entityType: Type;
  searchText: string;
}

/** Stands in for an empty search result. It lists the matches that the list's filters exclude. */
export function UnfilteredMatches<Type extends RecordType>({
  entityType,
  searchText,
  Row,
}: UnfilteredMatchesProps<Type>) {
  const { data, error, retry } = useLiveQuery(observeSearch<Type>, {
    entityType,
    databaseId: useDatabaseId(),
    searchText,
    limit: MAX_ROW_COUNT,
  });
  if (error) return <ErrorState onRetry={retry} />;
  if (!data) return null;
  if (data.length === 0) return <NoResultsState searchText={searchText} />;
  return (
    <View style={styles.container}>
      <Group title="Found outside these filters">
        <Card>
          {data.map((record) => (
            <Row key={record.id} record={record} />
          ))}
        </Card>
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: MARGIN },
});
