import { RECORD_TYPES, type EntityType, type RecordType } from '../domain/entityTypes';
import type { Area } from '../domain/preferences';

export const RECORD_SCREENS = {
  organization: { list: 'OrganizationList', form: 'OrganizationForm' },
  contact: { list: 'ContactList', form: 'ContactForm' },
  history: { list: 'HistoryList', form: 'HistoryForm' },
  task: { list: 'TaskList', form: 'TaskForm' },
  opportunity: { list: 'OpportunityList', form: 'OpportunityForm' },
  case: { list: 'CaseList', form: 'CaseForm' },
  asset: { list: 'AssetList', form: 'AssetForm' },
} as const satisfies Record<RecordType, object>;

export const DETAIL_SCREENS = {
  organization: 'OrganizationDetail',
  contact: 'ContactDetail',
  history: 'HistoryDetail',
  task: 'TaskDetail',
  opportunity: 'OpportunityDetail',
  case: 'CaseDetail',
  asset: 'AssetDetail',
  note: 'NoteDetail',
  glossaryTerm: 'GlossaryTermDetail',
} as const;

/** The entity types that have a detail screen. */
export type DetailType = keyof typeof DETAIL_SCREENS;

export function isDetailType(entityType: EntityType): entityType is DetailType {
  return entityType in DETAIL_SCREENS;
}

/** Hiding an area hides the records of its entity types everywhere. */
export const ENTITY_AREAS: Record<EntityType, Area> = {
  database: 'settings',
  organization: 'organizations',
  contact: 'contacts',
  history: 'history',
  task: 'tasks',
  opportunity: 'opportunities',
  case: 'cases',
  asset: 'assets',
  noteFolder: 'notes',
  note: 'notes',
  glossaryTerm: 'glossary',
  customField: 'settings',
};

/** Returns the record type that `area` lists, if it is one of the seven record lists. */
export function findRecordType(area: Area): RecordType | undefined {
  return RECORD_TYPES.find((entityType) => ENTITY_AREAS[entityType] === area);
}
