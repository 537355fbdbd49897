import memoize from 'lodash/memoize';
import { assetDefinition } from './entities/asset';
import { caseDefinition } from './entities/case';
import { contactDefinition } from './entities/contact';
import { customFieldDefinition } from './entities/customField';
import { databaseDefinition } from './entities/database';
import { glossaryTermDefinition } from './entities/glossaryTerm';
import { historyDefinition } from './entities/history';
import { noteDefinition } from './entities/note';
import { noteFolderDefinition } from './entities/noteFolder';
import { opportunityDefinition } from './entities/opportunity';
import { organizationDefinition } from './entities/organization';
import { taskDefinition } from './entities/task';
import type { EntityDefinition } from './entityDefinition';
import type { EntityType } from './entityTypes';

const definitions = {
  database: databaseDefinition,
  organization: organizationDefinition,
  contact: contactDefinition,
  history: historyDefinition,
  task: taskDefinition,
  opportunity: opportunityDefinition,
  case: caseDefinition,
  asset: assetDefinition,
  noteFolder: noteFolderDefinition,
  note: noteDefinition,
  glossaryTerm: glossaryTermDefinition,
  customField: customFieldDefinition,
};

type ValuesByType = { [Type in EntityType]: Parameters<(typeof definitions)[Type]['getTitle']>[0] };
type DerivedByType = {
  [Type in EntityType]: ReturnType<(typeof definitions)[Type]['deriveFields']>;
};

export type RecordMetadata = {
  id: string;
  /** A database record holds its own id here. */
  databaseId: string;
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
  /** Shared by the records of one cascade, which are restored together. */
  deletionBatchId: string | null;
  /**
   * Epoch milliseconds of the last edit of each field, with `custom.KEY` for a custom value. A
   * field without an entry was last written at `createdAt`.
   */
  fieldTimestamps: Record<string, number>;
};

/** The values that the definition of `Type` declares. */
export type ValuesOf<Type extends EntityType> = ValuesByType[Type];

/** A stored record: its values, metadata and derived fields. */
export type RecordOf<Type extends EntityType> = ValuesOf<Type> &
  DerivedByType[Type] &
  RecordMetadata;

/** A record as code that handles every entity type sees it. */
export type AnyRecord = RecordMetadata & Record<string, unknown>;

const typedDefinitions: {
  [Type in EntityType]: EntityDefinition<ValuesByType[Type], DerivedByType[Type]>;
} = definitions;

export function getDefinition<Type extends EntityType>(
  entityType: Type,
): EntityDefinition<ValuesOf<Type>, DerivedByType[Type]> {
  return typedDefinitions[entityType];
}

/** Returns the definition of `entityType` for code that addresses fields by name. */
export function getUntypedDefinition(
  entityType: EntityType,
): EntityDefinition<Record<string, unknown>, object> {
  return definitions[entityType] as EntityDefinition<Record<string, unknown>, object>;
}

export function getRecordTitle<Type extends EntityType>(
  entityType: Type,
  record: ValuesOf<Type>,
): string {
  return getDefinition(entityType).getTitle(record);
}

export interface LinkField {
  fieldName: string;
  /** The entity type that the field refers to. */
  entityType: EntityType;
}

export const getLinkFields = memoize((entityType: EntityType): readonly LinkField[] =>
  Object.entries(getDefinition(entityType).fields).flatMap(([fieldName, field]) =>
    field.type === 'link' ? [{ fieldName, entityType: field.entityType }] : [],
  ),
);
