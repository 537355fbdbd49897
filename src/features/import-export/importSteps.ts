import type { ImportFileError } from '../../import-export/errors';
import type { JsonDocument } from '../../import-export/json/readJson';
import type { ImportMapping } from '../../import-export/mapping/importMapping';
import type { CustomField } from '../../import-export/mapping/targets';
import type { ImportPlan } from '../../import-export/planning/importPlan';
import type { Table } from '../../import-export/readers/table';
import type { CompletedImport } from '../../import-export/runImport';

export interface TableInput {
  kind: 'table';
  fileName: string;
  table: Table;
  mapping: ImportMapping;
  /** The destination's custom fields for `mapping.recordType`. */
  customFields: CustomField[];
  /** Set when `table` holds people picked from the device's contacts. */
  deviceContactIds?: ReadonlySet<string>;
}

export interface JsonInput {
  kind: 'json';
  fileName: string;
  document: JsonDocument;
  isNewDatabase: boolean;
}

export type ImportInput = TableInput | JsonInput;

export type ImportStep =
  | { name: 'source' }
  | { name: 'refusal'; fileName: string; error: ImportFileError }
  | { name: 'deviceContacts'; selectedIds: ReadonlySet<string> }
  | { name: 'columns'; input: TableInput }
  | { name: 'preview'; input: ImportInput; plan: ImportPlan }
  | { name: 'result'; input: ImportInput; plan: ImportPlan; completedImport: CompletedImport };

/** Returns the step that Back leads to from `step`, with the choices that were made there. */
export function getPreviousStep(step: ImportStep): ImportStep {
  if (step.name === 'preview' && step.input.kind === 'table')
    return { name: 'columns', input: step.input };
  if (step.name === 'columns' && step.input.deviceContactIds)
    return { name: 'deviceContacts', selectedIds: step.input.deviceContactIds };
  return { name: 'source' };
}

/** Returns whether closing the sheet at `step` would lose choices that are not imported yet. */
export function hasPendingChoices(step: ImportStep): boolean {
  if (step.name === 'deviceContacts') return step.selectedIds.size > 0;
  return step.name === 'columns' || step.name === 'preview';
}
