import pick from 'lodash/pick';
import type { Change } from '../../domain/changes';
import type { EntityType, RecordType } from '../../domain/entityTypes';
import type { TableRow } from '../readers/table';

export interface ImportDestination {
  databaseId: string;
  /** Set to create the database as part of the import. */
  newDatabase?: { name: string; color?: string };
}

export interface SkippedRow {
  row: TableRow;
  /** On-screen text. */
  reason: string;
}

interface PreviewRecord {
  recordType: RecordType;
  id: string;
  title: string;
  detail: string;
}

/** Everything that an import will write. Making a plan writes nothing. */
export interface ImportPlan {
  destination: ImportDestination;
  changes: Change[];
  /** The values that each update replaces, by record id, as they were when the plan was made. */
  baseValuesById: Map<string, Record<string, unknown>>;
  /** These counts cover the file's own records, not related records that are added for them. */
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** Every record that the import creates, by type. */
  createdCountsByType: Partial<Record<EntityType, number>>;
  skippedRows: SkippedRow[];
  /** The count of skipped contact rows that have an email address but no name. */
  emailOnlyRowCount: number;
  /** The count of links that stay empty, because the file gives only an id that no record has. */
  unresolvedLinkCount: number;
  firstRecords: PreviewRecord[];
}

export function createEmptyPlan(destination: ImportDestination): ImportPlan {
  return {
    destination,
    changes: [],
    baseValuesById: new Map(),
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    createdCountsByType: {},
    skippedRows: [],
    emailOnlyRowCount: 0,
    unresolvedLinkCount: 0,
    firstRecords: [],
  };
}

export function addCreation(
  plan: ImportPlan,
  entityType: EntityType,
  id: string,
  values: Record<string, unknown>,
  { createdAt, updatedAt }: { createdAt?: string; updatedAt?: string } = {},
): void {
  const { databaseId } = plan.destination;
  plan.changes.push({ kind: 'create', entityType, id, databaseId, values, createdAt, updatedAt });
  plan.createdCountsByType[entityType] = (plan.createdCountsByType[entityType] ?? 0) + 1;
}

/** Counts a matched record as updated, or as unchanged if `edit` is empty. */
export function addUpdate(
  plan: ImportPlan,
  entityType: EntityType,
  id: string,
  baseValues: Record<string, unknown>,
  edit: Record<string, unknown>,
): void {
  if (Object.keys(edit).length === 0) {
    plan.unchangedCount += 1;
    return;
  }
  plan.changes.push({ kind: 'update', entityType, id, edit });
  plan.baseValuesById.set(id, {
    ...pick(baseValues, Object.keys(edit)),
    ...plan.baseValuesById.get(id),
  });
  plan.updatedCount += 1;
}
