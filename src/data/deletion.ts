import { buildUpdateChange, type Change } from '../domain/changes';
import { ENTITY_TYPES, type EntityType } from '../domain/entityTypes';
import { getLinkFields } from '../domain/records';
import { applyChangesInBatches, type ProgressListener } from './batchedChanges';
import type { Commit } from './commitChanges';
import { findRecordIds } from './readRecords';
import type { Store } from './store';
import { runTransaction, type Reader, type Transaction } from './transaction';

export interface DeletionRequest {
  entityType: EntityType;
  databaseId: string;
  ids: readonly string[];
  /** Also deletes the records that link to `ids`. Otherwise their links read as empty. */
  includeRelated?: boolean;
}

/** The ids that a deletion covers, by entity type. It includes the requested ids. */
export type DeletionPlan = Map<EntityType, Set<string>>;

/** The entity types that cannot exist without the record that they link to. */
const OWNED_TYPES: Partial<Record<EntityType, EntityType[]>> = {
  contact: ['history'],
  noteFolder: ['noteFolder', 'note'],
};

/** Returns what `request` would delete, for its confirmation and for the deletion itself. */
export async function planDeletion(
  reader: Reader,
  request: DeletionRequest,
): Promise<DeletionPlan> {
  const plan: DeletionPlan = new Map();

  async function addRecords(
    entityType: EntityType,
    ids: readonly string[],
    childTypes: readonly EntityType[],
  ) {
    const plannedIds = plan.get(entityType) ?? new Set<string>();
    const newIds = ids.filter((id) => !plannedIds.has(id));
    if (newIds.length === 0) return;
    for (const id of newIds) plannedIds.add(id);
    plan.set(entityType, plannedIds);

    for (const childType of childTypes) {
      const link = getLinkFields(childType).find(
        (linkField) => linkField.entityType === entityType,
      );
      if (!link) continue;
      const selector = { [link.fieldName]: { $in: newIds } };
      const childIds = await findRecordIds(reader, {
        entityType: childType,
        databaseId: request.databaseId,
        selector,
      });
      await addRecords(childType, childIds, OWNED_TYPES[childType] ?? []);
    }
  }

  const childTypes = request.includeRelated ? ENTITY_TYPES : OWNED_TYPES[request.entityType];
  await addRecords(request.entityType, request.ids, childTypes ?? []);
  return plan;
}

/** Returns the changes that soft-delete the records of `plan` as one batch. */
export function buildDeletionChanges(transaction: Transaction, plan: DeletionPlan): Change[] {
  const edit = {
    deletedAt: transaction.now.toISOString(),
    deletionBatchId: transaction.createId(),
  };
  // Ids sort by creation time, so each batch writes adjacent rows.
  return [...plan].flatMap(([entityType, ids]) =>
    [...ids].sort().map((id) => buildUpdateChange(entityType, id, edit)),
  );
}

export function deleteRecords(
  store: Store,
  request: DeletionRequest,
  onProgress?: ProgressListener,
): Promise<Commit> {
  return runTransaction(store, async (transaction) => {
    const plan = await planDeletion(transaction, request);
    return applyChangesInBatches(transaction, buildDeletionChanges(transaction, plan), onProgress);
  });
}
