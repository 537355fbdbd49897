import { StyleSheet, View } from 'react-native';
import { useDatabaseId } from '../../data/hooks/contexts';
import type { LinkedRecord } from '../../data/links';
import { RecordList } from '../../records/list/RecordList';
import { AREA_INFO } from '../../routes/areas';
import { ENTITY_AREAS, type DetailType } from '../../routes/entityRoutes';
import type { ScreenParameters, ScreenProps } from '../../routes/screens';
import { createRequiredContext } from '../../services/requiredContext';
import { Screen } from '../../ui/Screen';
import { MAX_CONTENT_WIDTH } from '../../ui/theme/metrics';
import { SearchResultRow } from './SearchResultRow';

const [SearchContext, useSearch] =
  createRequiredContext<ScreenParameters['SearchResults']>('SearchContext');

function MatchRow({ record }: { record: LinkedRecord<DetailType> }) {
  return <SearchResultRow {...useSearch()} record={record} />;
}

/** The matches of one group of the global search. */
export function SearchResultsScreen({ route }: ScreenProps<'SearchResults'>) {
  const { entityType, searchText } = route.params;
  const databaseId = useDatabaseId();
  return (
    <Screen title={`“${searchText.trim()}” in ${AREA_INFO[ENTITY_AREAS[entityType]].label}`}>
      <SearchContext value={route.params}>
        <View style={styles.list}>
          <RecordList
            filter={{ entityType, databaseId }}
            searchText={searchText}
            Row={MatchRow}
            layout="grouped"
            emptyState={null}
          />
        </View>
      </SearchContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
