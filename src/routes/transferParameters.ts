import type { RecordFilter } from '../data/recordQuery';
import type { RecordType } from '../domain/entityTypes';

export type TransferParameters = {
  Import: { entityType?: RecordType } | undefined;
  /** `filter` is the list's current filter or selection, offered as a scope. */
  Export: { entityType?: RecordType; filter?: RecordFilter } | undefined;
  Backups: undefined;
};
