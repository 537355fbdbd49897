import { useDatabaseId } from '../../data/hooks/contexts';
import type { LinkedRecord } from '../../data/links';
import { RecordList } from '../../records/list/RecordList';
import { AREA_INFO } from '../../routes/areas';
import { ENTITY_AREAS, type DetailType } from '../../routes/entityRoutes';
import type { ScreenParameters, ScreenProps } from '../../routes/screens';
import { createRequiredContext } from '../../services/requiredContext';
import { ReadableColumn } from '../../ui/ReadableColumn';
import { Screen } from '../../ui/Screen';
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
        <ReadableColumn>
          <RecordList
            filter={{ entityType, databaseId }}
            searchText={searchText}
            Row={MatchRow}
            layout="grouped"
            emptyState={null}
          />
        </ReadableColumn>
      </SearchContext>
    </Screen>
  );
}
