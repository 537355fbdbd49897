import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListFilterIcon from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import pickBy from 'lodash/pickBy';
import type { ReactElement } from 'react';
import { useRecordCount } from '../../data/hooks/useRecords';
import type { LinkedRecord } from '../../data/links';
import { buildSearchCondition } from '../../data/search';
import type { RecordType } from '../../domain/entityTypes';
import { getDefinition, getLinkFields } from '../../domain/records';
import { AREA_INFO } from '../../routes/areas';
import { ENTITY_AREAS } from '../../routes/entityRoutes';
import { useNavigator } from '../../routes/NavigatorContext';
import { useRouteState } from '../../routes/routeState';
import type { MenuItem } from '../../services/controls';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { HeaderButton, HeaderMenu } from '../../ui/HeaderButton';
import { Screen } from '../../ui/Screen';
import { useAddRecord } from '../useAddRecord';
import { FilterChips } from './FilterChips';
import { RecordList } from './RecordList';
import { SelectionContext, useSelection } from './Selection';
import { SelectionBar } from './SelectionBar';
import { UnfilteredMatches } from './UnfilteredMatches';
import { useListFilter, type ListFilterOptions } from './useListFilter';
import { useListSearchField } from './useListSearchField';
import type { RowGroup, RowPresentation } from './VirtualRows';

/** The headings of a list. Search results have none. */
interface ListGrouping<Type extends RecordType> {
  /** The only sort that gets the headings. Without it, every sort does. */
  sortKey?: string;
  getGroup(record: LinkedRecord<Type>): RowGroup;
  /** Replaces the list's row with one that leaves out what its heading says. */
  Row?: RowPresentation<Type>['Row'];
}

interface RecordListScreenProps<Type extends RecordType>
  extends ListFilterOptions<Type>, Omit<RowPresentation<Type>, 'getGroup'> {
  /** The fields that get a filter chip, before tags and custom fields. */
  filterFields: string[];
  /** One sentence under "No X yet". */
  emptyMessage: string;
  /** The keys of the sorts that get letter headings and the letter index. */
  alphabeticalSorts?: string[];
  grouping?: ListGrouping<Type>;
  /** Further items of the "More" menu. */
  menuItems?: MenuItem[];
  /** Switches to another view. It takes the Sort button's position, and the sorts move to "More". */
  viewButton?: ReactElement;
}

/** The list screen of a record type: search, sort, filters, add and export. */
export function RecordListScreen<Type extends RecordType>(props: RecordListScreenProps<Type>) {
  const {
    entityType,
    Row,
    layout,
    filterFields,
    emptyMessage,
    alphabeticalSorts = [],
    grouping,
    menuItems = [],
    viewButton,
  } = props;
  const { openScreen } = useNavigator();
  const addRecord = useAddRecord();
  const listFilter = useListFilter(props);
  const { filter, sort } = listFilter;
  const [searchText, setSearchText] = useRouteState('searchText', '');
  const { selection, setSelectedIds } = useSelection();
  const totalCount = useRecordCount({ entityType }).data;
  const { singularLabel, pluralLabel } = getDefinition(entityType);
  const { label: title, glyph, hue } = AREA_INFO[ENTITY_AREAS[entityType]];

  const isSearching = searchText.trim() !== '';
  const isSortGrouped = grouping?.sortKey === undefined || grouping.sortKey === sort.key;
  const activeGrouping = isSortGrouped && !isSearching ? grouping : undefined;

  function addFilteredRecord() {
    const linkValues = pickBy(listFilter.values, (_value, path) =>
      getLinkFields(entityType).some((link) => link.fieldName === path),
    );
    void addRecord(entityType, linkValues);
  }

  function getVisibleFilter() {
    const searchConditions = isSearching ? [buildSearchCondition(filter, searchText)] : [];
    return { ...filter, conditions: [...(filter.conditions ?? []), ...searchConditions] };
  }

  const buildSortItems = (labelPrefix = '') =>
    listFilter.sorts.map(({ key, label }) => ({
      label: labelPrefix + label,
      isSelected: key === sort.key,
      onSelect: () => listFilter.selectSort(key),
    }));
  const moreItems = [
    ...(viewButton ? buildSortItems('Sort: ') : []),
    { label: `Select ${pluralLabel}`, onSelect: () => setSelectedIds(new Set()) },
    ...menuItems,
    { label: 'Import…', onSelect: () => openScreen('Import', { entityType }) },
    {
      label: 'Export…',
      onSelect: () => openScreen('Export', { entityType, filter: getVisibleFilter() }),
    },
  ];

  const actions = (
    <>
      {totalCount !== 0 && (
        <>
          {viewButton}
          <HeaderMenu label="More actions" glyph={Ellipsis} items={moreItems} />
          {!viewButton && <HeaderMenu label="Sort" glyph={ArrowUpDown} items={buildSortItems()} />}
        </>
      )}
      <HeaderButton
        label={`New ${singularLabel}`}
        glyph={Plus}
        isProminent
        onPress={addFilteredRecord}
      />
    </>
  );

  function renderEmptyState() {
    if (totalCount === undefined) return null;
    if (totalCount === 0) {
      return (
        <EmptyState
          glyph={glyph}
          hue={hue}
          title={`No ${pluralLabel} yet`}
          message={emptyMessage}
          isFullHeight
        >
          <Button label={`Add ${singularLabel}`} glyph={Plus} onPress={addFilteredRecord} />
          <Button
            label="Import from a file"
            variant="plain"
            onPress={() => openScreen('Import', { entityType })}
          />
        </EmptyState>
      );
    }
    if (!listFilter.isFiltered) {
      return (
        <EmptyState
          glyph={CircleCheck}
          hue="green"
          title={`No ${listFilter.preset.label.toLowerCase()} ${pluralLabel}`}
          message={listFilter.preset.emptyMessage ?? 'You’re all caught up.'}
        >
          <Button label={`Add ${singularLabel}`} glyph={Plus} onPress={addFilteredRecord} />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        glyph={ListFilterIcon}
        hue="gray"
        title={`No matching ${pluralLabel}`}
        message="Nothing fits these filters."
      >
        <Button label="Clear filters" variant="secondary" onPress={listFilter.clearFilters} />
      </EmptyState>
    );
  }

  const search = useListSearchField(entityType, totalCount, {
    text: searchText,
    onChangeText: setSearchText,
  });
  return (
    <Screen
      title={title}
      titleStyle="large"
      background={layout === 'plain' ? 'surface' : 'background'}
      actions={
        selection ? (
          <HeaderButton label="Done" isProminent onPress={() => setSelectedIds(null)} />
        ) : (
          actions
        )
      }
      search={search}
    >
      <SelectionContext value={selection}>
        <RecordList<Type>
          filter={filter}
          sort={sort}
          searchText={searchText}
          Row={activeGrouping?.Row ?? Row}
          canRecycleRows
          layout={layout}
          isAlphabetical={alphabeticalSorts.includes(sort.key)}
          getGroup={activeGrouping?.getGroup}
          header={
            totalCount === 0 ? undefined : (
              <FilterChips listFilter={listFilter} fieldNames={filterFields} />
            )
          }
          emptyState={renderEmptyState()}
          noResultsState={
            <UnfilteredMatches entityType={entityType} searchText={searchText} Row={Row} />
          }
        />
      </SelectionContext>
      {selection && (
        <SelectionBar
          filter={getVisibleFilter()}
          selectedIds={selection.ids}
          onChange={setSelectedIds}
        />
      )}
    </Screen>
  );
}
