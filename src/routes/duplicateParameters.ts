import type { MergeableType } from '../domain/duplicates';

export type DuplicateParameters = {
  Duplicates: { entityType: MergeableType } | undefined;
  /** The first of `ids` is kept. */
  MergeRecords: { entityType: MergeableType; ids: [string, string] };
};
