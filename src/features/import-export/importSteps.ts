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
}

export interface JsonInput {
  kind: 'json';
  fileName: string;
  document: JsonDocument;
  isNewDatabase: boolean;
}

export type ImportInput = TableInput | JsonInput;

export type ImportStep =
  | { name: 'source'; refusal?: { fileName: string; error: ImportFileError } }
  | { name: 'deviceContacts' }
  | { name: 'columns'; input: TableInput }
  | { name: 'preview'; input: ImportInput; plan: ImportPlan }
  | { name: 'result'; input: ImportInput; plan: ImportPlan; completedImport: CompletedImport };
