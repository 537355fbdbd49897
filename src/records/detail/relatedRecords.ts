import type { Links } from '../../data/links';
import type { RecordQuery } from '../../data/recordQuery';
import { buildTimelineCondition } from '../../data/timeline';
import type { RecordType } from '../../domain/entityTypes';

export type RelatedType = Exclude<RecordType, 'organization'>;

/** The record whose detail screen holds related lists. */
export interface ParentProps {
  parentType: RecordType;
  parent: { id: string; links: Links };
}

export type RelatedQuery<Type extends RelatedType = RelatedType> = Omit<RecordQuery<Type>, 'limit'>;

/** Returns the query of the records of `entityType` that the detail of `parent` lists. */
export function buildRelatedQuery(
  databaseId: string,
  entityType: RelatedType,
  { parentType, parent }: ParentProps,
): RelatedQuery {
  const query = { entityType, databaseId };
  const selector = { [`${parentType}Id`]: parent.id };
  if (entityType === 'task') return { ...query, selector: { ...selector, status: 'open' } };
  if (entityType === 'case')
    return { ...query, selector, sort: { fields: ['openedAt'], direction: 'desc' } };
  if (entityType === 'history' && parentType === 'organization')
    return { ...query, conditions: [buildTimelineCondition(databaseId, parent.id)] };
  return { ...query, selector };
}
