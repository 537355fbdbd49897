import mapValues from 'lodash/mapValues';
import { z } from 'zod';
import type { FieldMap, FieldValues } from './fields';

export interface SortOption {
  key: string;
  label: string;
  /** Stored or derived field names, most significant first. */
  fields: string[];
  direction: 'asc' | 'desc';
}

/** Error messages by field name. */
export type FieldErrors = Record<string, string>;

interface EntityRules<Values, Derived> {
  /** Lower-case nouns for on-screen text. */
  singularLabel: string;
  pluralLabel: string;
  /** The fields whose search matches rank first. */
  titleFields: (keyof Values & string)[];
  getTitle(values: Values): string;
  /** Returns the index columns that are recomputed on each write and never synced or exported. */
  deriveFields(values: Values): Derived;
  /**
   * Returns the values that `edit` implies, such as `completedAt` for `status`. `previous` is null
   * for a new record. A value that `edit` states takes precedence.
   */
  getImpliedValues?(previous: Values | null, edit: Partial<Values>, now: string): Partial<Values>;
  /** Checks the rules that span fields. Applies to forms and CSV rows, not to sync or restore. */
  validate?(values: Values, isNew: boolean): FieldErrors;
  /** Groups of fields that share one timestamp, so that a merge never separates them. */
  coupledFields?: (keyof Values & string)[][];
  /** The first option is the default. */
  sorts: [SortOption, ...SortOption[]];
  /** Each index holds the undeleted records, starts with `databaseId` and ends with `id`. */
  indexes: string[][];
}

export interface EntityDefinition<Values, Derived> extends EntityRules<Values, Derived> {
  fields: FieldMap;
  /** Validates stored values and fills in defaults. */
  schema: z.ZodType<Values>;
}

export function defineEntity<Fields extends FieldMap, Derived extends { sortKey: string }>(
  fields: Fields,
  rules: EntityRules<FieldValues<Fields>, Derived>,
): EntityDefinition<FieldValues<Fields>, Derived> & { fields: Fields } {
  const schema: z.ZodType = z.object(
    mapValues<FieldMap, z.ZodType>(fields, (field) => field.schema),
  );
  return { ...rules, fields, schema: schema as z.ZodType<FieldValues<Fields>> };
}

export const SORT_BY_NAME: SortOption = {
  key: 'name',
  label: 'Name',
  fields: ['sortKey'],
  direction: 'asc',
};
export const SORT_BY_NEWEST: SortOption = {
  key: 'newest',
  label: 'Recently added',
  fields: ['createdAt'],
  direction: 'desc',
};
export const SORT_BY_POSITION: SortOption = {
  key: 'position',
  label: 'Custom order',
  fields: ['sortIndex', 'sortKey'],
  direction: 'asc',
};

/** Sorts after every ISO date, so that records without a date come last. */
export const NO_DATE_SORT_KEY = '~';

/** A new opportunity, case or asset needs an organization, or a contact who has none. */
export function validateCustomerLink(
  values: { organizationId: string | null; contactId: string | null },
  isNew: boolean,
): FieldErrors {
  if (!isNew || values.organizationId || values.contactId) return {};
  return { organizationId: 'Choose an organization or a contact' };
}
