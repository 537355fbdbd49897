import type { Snapshot } from '../../data/snapshot';
import type { EntityType } from '../../domain/entityTypes';
import { yieldToEventLoop, type JobControl } from '../job';
import { CONTENT_TYPES, LINKED_TYPES, PARENT_TYPES, type ContentType } from './format';

/** The nesting of a whole database, without its content. */
export interface Outline {
  /** Row ids by type, then by the row id of the parent. The key null holds the top-level records. */
  rowIdsByParent: Map<ContentType, Map<number | null, number[]>>;
  /** The row id of each record that another record can link to, by type and id. */
  rowIdsById: Map<EntityType, Map<string, number>>;
  recordCount: number;
}

async function addRecords(
  outline: Outline,
  snapshot: Snapshot,
  entityType: ContentType,
  control: JobControl,
): Promise<void> {
  const rowIdsByParent = new Map<number | null, number[]>();
  const rowIdsById = new Map<string, number>();
  const parentType = PARENT_TYPES[entityType];
  const parentRowIds = parentType && outline.rowIdsById.get(parentType);
  for await (const rows of snapshot.iterateOutline(entityType, parentType && `${parentType}Id`)) {
    for (const { rowId, id, parentId } of rows) {
      const parentRowId = parentRowIds?.get(parentId ?? '') ?? null;
      const siblingRowIds = rowIdsByParent.get(parentRowId) ?? [];
      siblingRowIds.push(rowId);
      rowIdsByParent.set(parentRowId, siblingRowIds);
      if (LINKED_TYPES.has(entityType)) rowIdsById.set(id, rowId);
    }
    outline.recordCount += rows.length;
    await yieldToEventLoop(control);
  }
  outline.rowIdsByParent.set(entityType, rowIdsByParent);
  outline.rowIdsById.set(entityType, rowIdsById);
}

export async function readOutline(snapshot: Snapshot, control: JobControl): Promise<Outline> {
  const outline: Outline = { rowIdsByParent: new Map(), rowIdsById: new Map(), recordCount: 0 };
  for (const entityType of CONTENT_TYPES) await addRecords(outline, snapshot, entityType, control);
  return outline;
}
