import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';
import upperFirst from 'lodash/upperFirst';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useDeferredValue, type ComponentType } from 'react';
import { useDatabaseId } from '../../data/hooks/contexts';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import { getDefinition } from '../../domain/records';
import { AREA_INFO } from '../../routes/areas';
import { ENTITY_AREAS, RECORD_SCREENS } from '../../routes/entityRoutes';
import { useNavigator } from '../../routes/NavigatorContext';
import { Card } from '../../ui/Card';
import { Chip, ChipGroup } from '../../ui/Chip';
import { ErrorState } from '../../ui/EmptyState';
import { useFormatter } from '../../ui/format/FormatterContext';
import { Row } from '../../ui/Row';
import { Group, Section } from '../../ui/Section';
import { getLinkValues } from '../linkValues';
import type { EntityRowProps, EntityRowsProps } from '../RecordRow';
import { AssetRow } from '../rows/AssetRow';
import { CaseRow } from '../rows/CaseRow';
import { ContactRow } from '../rows/ContactRow';
import { HistoryTimeline } from '../rows/HistoryTimeline';
import { OpportunityRow } from '../rows/OpportunityRow';
import { TaskRow } from '../rows/TaskRow';
import { useIsEntityVisible } from '../useIsEntityVisible';
import { MAX_ROW_COUNT, observeRelatedLists, type LoadedList } from './observeRelatedLists';
import { buildRelatedQuery, type ParentProps, type RelatedType } from './relatedRecords';

function createRows<Type extends RelatedType>(EntityRow: ComponentType<EntityRowProps<Type>>) {
  const MemoizedRow = memo(EntityRow, isEqual);
  return function Rows({ records, omittedTypes }: EntityRowsProps<Type>) {
    return records.map((record) => (
      <MemoizedRow key={record.id} record={record} omittedTypes={omittedTypes} />
    ));
  };
}

const ROWS: { [Type in RelatedType]: ComponentType<EntityRowsProps<Type>> } = {
  contact: createRows(ContactRow),
  task: createRows<'task'>(TaskRow),
  history: memo(HistoryTimeline, isEqual),
  opportunity: createRows(OpportunityRow),
  case: createRows(CaseRow),
  asset: createRows(AssetRow),
};

/** Returns a function that gives the action which adds a record linked to `parent`. */
function useAddAction({ parentType, parent }: ParentProps) {
  const { openScreen } = useNavigator();
  const initialValues = getLinkValues(parentType, parent);
  return (entityType: RelatedType) => ({
    label: `Add ${getDefinition(entityType).singularLabel}`,
    onPress: () => openScreen(RECORD_SCREENS[entityType].form, { initialValues }),
  });
}

/** Returns the first of `lists`, up to the one that brings them to `MAX_ROW_COUNT` rows. */
function getTopLists(lists: LoadedList[]): LoadedList[] {
  return lists.filter((_list, index) => sumBy(lists.slice(0, index), 'count') < MAX_ROW_COUNT);
}

interface RelatedListProps<Type extends RelatedType> extends ParentProps, LoadedList<Type> {
  onRetry(): void;
}

/** The first records of `query`, with Add and a way to the full list. */
function RelatedList<Type extends RelatedType>(props: RelatedListProps<Type>) {
  const { query, count, records, parentType, parent, onRetry } = props;
  const entityType: RelatedType = query.entityType;
  const { openScreen } = useNavigator();
  const { formatNumber } = useFormatter();
  const getAddAction = useAddAction(props);
  const { pluralLabel } = getDefinition(entityType);
  const Rows: ComponentType<EntityRowsProps<Type>> = ROWS[query.entityType];
  const addAction = { text: 'Add', ...getAddAction(entityType) };
  const allAction = {
    text: `All ${formatNumber(count)}`,
    label: `All ${formatNumber(count)} ${pluralLabel}`,
    onPress: () =>
      openScreen(RECORD_SCREENS[entityType].list, {
        preset: entityType === 'task' ? 'open' : 'all',
        filters: { [`${parentType}Id`]: parent.id },
      }),
  };

  return (
    <Section
      title={AREA_INFO[ENTITY_AREAS[entityType]].label}
      actions={count > MAX_ROW_COUNT ? [allAction, addAction] : [addAction]}
    >
      <Card>
        {records ? (
          <Rows records={records} omittedTypes={[parentType, 'organization']} />
        ) : (
          <Row title={`Couldn’t load ${pluralLabel}`} trailing="Retry" onPress={onRetry} />
        )}
      </Card>
    </Section>
  );
}

/** A section for each visible one of `entityTypes` that has records, and Add chips for the others. */
export function RelatedLists({
  entityTypes,
  ...parentProps
}: ParentProps & { entityTypes: RelatedType[] }) {
  const databaseId = useDatabaseId();
  const isEntityVisible = useIsEntityVisible();
  const getAddAction = useAddAction(parentProps);
  const queries = entityTypes
    .filter(isEntityVisible)
    .map((entityType) => buildRelatedQuery(databaseId, entityType, parentProps));
  const { data: lists = [], error, retry } = useLiveQuery(observeRelatedLists, queries);
  // The sections below the fold mount after the first paint.
  const hasPainted = useDeferredValue(lists.length > 0);
  if (error) return <ErrorState onRetry={retry} />;

  const visibleLists = hasPainted ? lists : getTopLists(lists);
  // History needs no chip, because every detail that lists it has a "Log history" tile.
  const emptyTypes = visibleLists
    .filter(({ query, count }) => count === 0 && query.entityType !== 'history')
    .map(({ query }) => query.entityType);
  return (
    <>
      {visibleLists
        .filter(({ count }) => count > 0)
        .map((list) => (
          <RelatedList key={list.query.entityType} {...parentProps} {...list} onRetry={retry} />
        ))}
      {emptyTypes.length > 0 && (
        <Group title={`Add to this ${getDefinition(parentProps.parentType).singularLabel}`}>
          <ChipGroup>
            {emptyTypes.map((entityType) => (
              <Chip
                key={entityType}
                text={upperFirst(getDefinition(entityType).singularLabel)}
                trailingGlyph={Plus}
                {...getAddAction(entityType)}
              />
            ))}
          </ChipGroup>
        </Group>
      )}
    </>
  );
}
