import { CUSTOM_PATH_PREFIX, getCustomPath } from '../domain/customFields';
import { isRecordType, type EntityType } from '../domain/entityTypes';
import type { CustomValue } from '../domain/fields';
import type { AnyRecord } from '../domain/records';
import type { Selector } from '../storage/compileQuery';
import { buildFacetMatchSql, type Facet } from '../storage/searchIndex';
import type { SqlFragment } from '../storage/sql';

/** A longer value is not indexed, and a filter on it reads the documents. */
const MAX_FACET_LENGTH = 120;

function isFacetValue(value: unknown): value is CustomValue {
  if (typeof value === 'string') return value.length <= MAX_FACET_LENGTH;
  return typeof value === 'number' || typeof value === 'boolean';
}

/** Returns the tags and custom values of `record`, which no expression index can cover. */
export function getFacets(record: AnyRecord): Facet[] {
  const facets = ((record.tags ?? []) as string[]).map((tag): Facet => ['tags', tag]);
  for (const [key, value] of Object.entries(record.custom ?? {}))
    if (isFacetValue(value)) facets.push([getCustomPath(key), value]);
  return facets;
}

export function isFacetPath(entityType: EntityType, path: string): boolean {
  return isRecordType(entityType) && (path === 'tags' || path.startsWith(CUSTOM_PATH_PREFIX));
}

/** Returns the tag or custom value that `condition` requires at `path`, if that is all it does. */
function getRequiredValue(path: string, condition: Selector[string]): unknown {
  const isCustom = path.startsWith(CUSTOM_PATH_PREFIX);
  if (typeof condition !== 'object' || condition === null) return isCustom ? condition : undefined;
  if (Array.isArray(condition) || Object.keys(condition).length > 1) return undefined;
  if (isCustom) return condition.$eq;
  return path === 'tags' ? condition.$elemMatch?.$eq : undefined;
}

interface SplitSelector {
  /** A subquery of the undeleted records that have the required tag and custom values. */
  facetMatches: SqlFragment | null;
  /** The remaining conditions. */
  selector: Selector;
}

/** Separates the top-level conditions of `filter.selector` that the search index can answer. */
export function splitFacets(filter: {
  entityType: EntityType;
  databaseId: string;
  selector?: Selector;
}): SplitSelector {
  const { entityType, databaseId } = filter;
  const facets: Facet[] = [];
  const selector: Selector = {};
  for (const [path, condition] of Object.entries(filter.selector ?? {})) {
    const value = getRequiredValue(path, condition);
    if (isRecordType(entityType) && isFacetValue(value)) facets.push([path, value]);
    else selector[path] = condition;
  }
  const facetMatches =
    facets.length > 0 ? buildFacetMatchSql(entityType, databaseId, facets) : null;
  return { facetMatches, selector };
}
