import type { RecordType } from '../../domain/entityTypes';
import type { Column } from '../mapping/analyzeColumns';

/** What a row says about a related record. */
export interface LinkReference {
  id?: string;
  name?: string;
  firstName?: string;
  lastName?: string;
  email?: string;
}

/** `related` is a column that can name a record of any type, such as "Related To". */
export type LinkKind = RecordType | 'related';

/** A row as field values, before its links are resolved. A blank cell adds no key. */
export interface RowDraft {
  recordType: RecordType;
  /** The record's id in the file. */
  id?: string;
  createdAt?: string;
  values: Record<string, unknown>;
  custom: Record<string, unknown>;
  links: Partial<Record<LinkKind, LinkReference>>;
  noteParagraphs: string[];
}

/** A non-empty cell with its column. */
export interface Cell {
  column: Column;
  text: string;
  /** The text of the label column before this one. */
  valueLabel?: string;
}
