import type { EntityType } from './entityTypes';
import type { CustomValue } from './fields';
import type { RecordMetadata, ValuesOf } from './records';

/** The values that an update writes. `custom.KEY` sets one custom value; null removes it. */
export type Edit<Type extends EntityType> = Partial<Omit<ValuesOf<Type>, 'custom'>> &
  Partial<Pick<RecordMetadata, 'deletedAt' | 'deletionBatchId'>> &
  Record<`custom.${string}`, CustomValue | null>;

export interface CreateChange {
  kind: 'create';
  entityType: EntityType;
  id: string;
  databaseId: string;
  values: Record<string, unknown>;
  /** Defaults to the commit time. It is also the initial timestamp of every field. */
  createdAt?: string;
  /** Set by an import or restore, which keeps the time of the last edit. Defaults to `createdAt`. */
  updatedAt?: string;
}

export interface UpdateChange {
  kind: 'update';
  entityType: EntityType;
  id: string;
  edit: Record<string, unknown>;
  /** Set by Undo: a field is written only while it still holds its value in `expectedValues`. */
  expectedValues?: Record<string, unknown>;
}

/** One record's part in a command. A soft delete is an update of `deletedAt`. */
export type Change = CreateChange | UpdateChange;

export function buildCreateChange<Type extends EntityType>(
  entityType: Type,
  identity: { id: string; databaseId: string; createdAt?: string },
  values: Partial<ValuesOf<Type>>,
): CreateChange {
  return { kind: 'create', entityType, ...identity, values };
}

export function buildUpdateChange<Type extends EntityType>(
  entityType: Type,
  id: string,
  edit: Edit<Type>,
): UpdateChange {
  return { kind: 'update', entityType, id, edit };
}
