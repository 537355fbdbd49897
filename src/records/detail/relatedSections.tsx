import { useDatabaseId } from '../../data/hooks/contexts';
import { buildTimelineCondition } from '../../data/timeline';
import type { SortOption } from '../../domain/entityDefinition';
import { AssetRow } from '../rows/AssetRow';
import { CaseRow } from '../rows/CaseRow';
import { ContactRow } from '../rows/ContactRow';
import { HistoryRow } from '../rows/HistoryRow';
import { OpportunityRow } from '../rows/OpportunityRow';
import { TaskRow } from '../rows/TaskRow';
import { RelatedList, type ParentProps } from './RelatedList';

const NEWEST_CASES_FIRST: Pick<SortOption, 'fields' | 'direction'> = {
  fields: ['openedAt'],
  direction: 'desc',
};

function buildParentSelector({ parentType, parent }: ParentProps) {
  return { [`${parentType}Id`]: parent.id };
}

export function RelatedContacts(props: ParentProps) {
  return <RelatedList {...props} entityType="contact" Row={ContactRow} />;
}

export function RelatedTasks(props: ParentProps) {
  return (
    <RelatedList
      {...props}
      entityType="task"
      Row={TaskRow}
      query={{ selector: { ...buildParentSelector(props), status: 'open' } }}
      emptyText="No open tasks"
    />
  );
}

export function RelatedHistory(props: ParentProps) {
  return (
    <RelatedList {...props} entityType="history" Row={HistoryRow} emptyText="No history yet" />
  );
}

/** An organization's own history together with its contacts'. */
export function OrganizationTimeline(props: ParentProps) {
  const conditions = [buildTimelineCondition(useDatabaseId(), props.parent.id)];
  return (
    <RelatedList
      {...props}
      entityType="history"
      Row={HistoryRow}
      query={{ conditions }}
      emptyText="No history yet"
    />
  );
}

export function RelatedOpportunities(props: ParentProps) {
  return <RelatedList {...props} entityType="opportunity" Row={OpportunityRow} preset="all" />;
}

export function RelatedCases(props: ParentProps) {
  return (
    <RelatedList
      {...props}
      entityType="case"
      Row={CaseRow}
      preset="all"
      query={{ selector: buildParentSelector(props), sort: NEWEST_CASES_FIRST }}
    />
  );
}

export function RelatedAssets(props: ParentProps) {
  return <RelatedList {...props} entityType="asset" Row={AssetRow} preset="all" />;
}
