import type { ComponentType, ReactElement } from 'react';
import {
  ATTENTION_QUERIES,
  MAX_ATTENTION_COUNT,
  observeAttentionCounts,
  type AttentionQuery,
  type AttentionReason,
} from '../../data/attention';
import { STORED_DISMISSED_WARRANTIES, type WarrantyNotice } from '../../data/dismissedWarranties';
import { useDatabaseId } from '../../data/hooks/contexts';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import { useRecords } from '../../data/hooks/useRecords';
import { useStoredValue } from '../../data/hooks/useStoredValue';
import type { IsoDate } from '../../domain/dates';
import type { EntityType } from '../../domain/entityTypes';
import { useFormatter } from '../../ui/format/FormatterContext';
import { Row as PlainRow } from '../../ui/Row';
import { RecordList } from '../list/RecordList';
import type { EntityRowProps } from '../RecordRow';
import { useIsEntityVisible } from '../useIsEntityVisible';
import { KeepInTouchRow, NoNextStepRow, PastCloseDateRow } from './reasonRows';
import { WarrantyEndingRow } from './WarrantyEndingRow';

interface AttentionListOptions<Type extends EntityType> {
  label: string;
  /** Hiding the area of any of these hides the list. */
  requiredTypes: EntityType[];
  buildQuery(
    databaseId: string,
    today: IsoDate,
    dismissedWarranties: WarrantyNotice[],
  ): AttentionQuery<Type>;
  Row: ComponentType<EntityRowProps<Type>>;
}

/** Binds a reason's query to its row, for a section and for the full list. */
function createAttentionList<Type extends EntityType>({
  buildQuery,
  Row,
  ...options
}: AttentionListOptions<Type>) {
  const useQuery = () =>
    buildQuery(useDatabaseId(), useFormatter().today, useStoredValue(STORED_DISMISSED_WARRANTIES));

  function FirstRows({ limit }: { limit: number }) {
    const { data: records, error, retry } = useRecords({ ...useQuery(), limit });
    if (error) return <PlainRow title="Couldn’t load these" trailing="Retry" onPress={retry} />;
    return records?.map((record) => <Row key={record.id} record={record} />);
  }

  function FullList({ emptyState }: { emptyState: ReactElement }) {
    const { sort, ...filter } = useQuery();
    return (
      <RecordList<Type>
        filter={filter}
        sort={sort && { ...sort, key: 'attention', label: options.label }}
        Row={Row}
        layout="grouped"
        emptyState={emptyState}
      />
    );
  }

  return { ...options, FirstRows, FullList };
}

export const ATTENTION_LISTS = {
  keepInTouch: createAttentionList({
    label: 'Keep in touch',
    requiredTypes: ['contact', 'history'],
    buildQuery: ATTENTION_QUERIES.keepInTouch,
    Row: KeepInTouchRow,
  }),
  pastCloseDate: createAttentionList({
    label: 'Past close date',
    requiredTypes: ['opportunity'],
    buildQuery: ATTENTION_QUERIES.pastCloseDate,
    Row: PastCloseDateRow,
  }),
  noNextStep: createAttentionList({
    label: 'No next step',
    requiredTypes: ['opportunity', 'task'],
    buildQuery: ATTENTION_QUERIES.noNextStep,
    Row: NoNextStepRow,
  }),
  warrantyEnding: createAttentionList({
    label: 'Warranty ending',
    requiredTypes: ['asset'],
    buildQuery: ATTENTION_QUERIES.warrantyEnding,
    Row: WarrantyEndingRow,
  }),
} satisfies Record<AttentionReason, unknown>;

/** Subscribes to the count of each visible reason that has a record. */
export function useAttentionCounts() {
  const isEntityVisible = useIsEntityVisible();
  const reasons = (Object.keys(ATTENTION_LISTS) as AttentionReason[]).filter((reason) =>
    ATTENTION_LISTS[reason].requiredTypes.every(isEntityVisible),
  );
  return useLiveQuery(
    observeAttentionCounts,
    useDatabaseId(),
    useFormatter().today,
    reasons,
    useStoredValue(STORED_DISMISSED_WARRANTIES),
  );
}

export function formatAttentionCount(count: number): string {
  return count > MAX_ATTENTION_COUNT ? `${MAX_ATTENTION_COUNT}+` : String(count);
}
