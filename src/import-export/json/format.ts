import memoize from 'lodash/memoize';
import type { EntityType } from '../../domain/entityTypes';
import { getLinkFields } from '../../domain/records';

export const FORMAT_VERSION = 1;

/** The entity types that a database contains. */
export type ContentType = Exclude<EntityType, 'database'>;

/** The name of each type's array. A type comes after the types that it links to. */
export const ARRAY_NAMES: Record<ContentType, string> = {
  customField: 'customFields',
  organization: 'organizations',
  contact: 'contacts',
  opportunity: 'opportunities',
  asset: 'assets',
  case: 'cases',
  history: 'history',
  task: 'tasks',
  noteFolder: 'noteFolders',
  note: 'notes',
  glossaryTerm: 'glossary',
};

export const CONTENT_TYPES = Object.keys(ARRAY_NAMES) as ContentType[];

/** The type that each type is nested in. A record without such a parent is at the top level. */
export const PARENT_TYPES: Partial<Record<ContentType, ContentType>> = {
  contact: 'organization',
  opportunity: 'organization',
  asset: 'organization',
  case: 'organization',
  history: 'contact',
  task: 'contact',
};

/** The types that other records can link to. */
export const LINKED_TYPES = new Set(
  CONTENT_TYPES.flatMap(getLinkFields).map((link) => link.entityType),
);

export const getChildTypes = memoize((parentType: ContentType): readonly ContentType[] =>
  CONTENT_TYPES.filter((type) => PARENT_TYPES[type] === parentType),
);
