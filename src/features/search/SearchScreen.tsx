import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { useDatabaseId } from '../../data/hooks/contexts';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import { useStoredValue } from '../../data/hooks/useStoredValue';
import { STORED_RECENT_RECORDS } from '../../data/recentRecords';
import { getDefinition } from '../../domain/records';
import { useIsEntityVisible } from '../../records/useIsEntityVisible';
import { AREA_INFO } from '../../routes/areas';
import { ENTITY_AREAS } from '../../routes/entityRoutes';
import { useNavigator } from '../../routes/NavigatorContext';
import { Card } from '../../ui/Card';
import { EmptyState, ErrorState, NoResultsState } from '../../ui/EmptyState';
import { MAX_BAR_TEXT_SCALE } from '../../ui/HeaderButton';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { SearchField } from '../../ui/SearchField';
import { Group } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { MARGIN, MAX_CONTENT_WIDTH } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { observeRecentRecords, observeSearchGroups, SEARCHED_TYPES } from './searchQueries';
import { SearchResultRow } from './SearchResultRow';

function RecentRecords() {
  const databaseId = useDatabaseId();
  const isEntityVisible = useIsEntityVisible();
  const references = useStoredValue(STORED_RECENT_RECORDS).filter(
    (reference) => reference.databaseId === databaseId && isEntityVisible(reference.entityType),
  );
  const { data: recentRecords, error, retry } = useLiveQuery(observeRecentRecords, references);
  if (error) return <ErrorState onRetry={retry} />;
  if (!recentRecords) return null;
  if (recentRecords.length === 0)
    return (
      <EmptyState
        glyph={Search}
        hue="accent"
        title="Find anything"
        message="Search by name, phone number, serial or any word you wrote."
      />
    );
  return (
    <Group title="Recently opened">
      <Card>
        {recentRecords.map((recent) => (
          <SearchResultRow key={recent.record.id} {...recent} />
        ))}
      </Card>
    </Group>
  );
}

function SearchGroups({ searchText }: { searchText: string }) {
  const { openScreen } = useNavigator();
  const entityTypes = SEARCHED_TYPES.filter(useIsEntityVisible());
  const {
    data: groups,
    error,
    retry,
  } = useLiveQuery(observeSearchGroups, useDatabaseId(), entityTypes, searchText);
  if (error) return <ErrorState onRetry={retry} />;
  if (groups?.length === 0) return <NoResultsState searchText={searchText} />;
  return groups?.map(({ entityType, records, hasMore, searchText: matchedText }) => (
    <Group key={entityType} title={AREA_INFO[ENTITY_AREAS[entityType]].label}>
      <Card>
        {records.map((record) => (
          <SearchResultRow
            key={record.id}
            entityType={entityType}
            record={record}
            searchText={matchedText}
          />
        ))}
        {hasMore && (
          <Row
            title={`More ${getDefinition(entityType).pluralLabel}`}
            titleColor="accent"
            hasChevron
            onPress={() => openScreen('SearchResults', { entityType, searchText: matchedText })}
          />
        )}
      </Card>
    </Group>
  ));
}

export function SearchScreen() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets({ cornerAdaptation: 'vertical' });
  const [searchText, setSearchText] = useState('');
  // The search field replaces the navigation bar, because a native search bar has no autofocus on iOS.
  useLayoutEffect(() => navigation.setOptions({ headerShown: false }), [navigation]);
  return (
    <Screen title="Search" titleStyle="hidden">
      <View style={styles.bar(insets.top)}>
        <View style={styles.field}>
          <SearchField
            placeholder="Search"
            text={searchText}
            onChangeText={setSearchText}
            autoFocus
          />
        </View>
        <Touchable label="Cancel" onPress={() => navigation.goBack()} style={styles.cancel}>
          <Text color="accent" maxScale={MAX_BAR_TEXT_SCALE}>
            Cancel
          </Text>
        </Touchable>
      </View>
      <ScrollContent>
        {searchText.trim() === '' ? <RecentRecords /> : <SearchGroups searchText={searchText} />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: (topInset: number) => ({
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: MARGIN,
    paddingTop: topInset + 12,
    paddingBottom: 10,
  }),
  field: { flex: 1 },
  cancel: { justifyContent: 'center' },
});
