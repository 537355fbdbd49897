import type { RecordType } from '../../domain/entityTypes';
import type { FieldOption } from '../../domain/fields';
import { acceptsManyColumns, NEW_CUSTOM_FIELD, type Target } from './targets';

/** What the user decides about a table before its preview. */
export interface ImportMapping {
  recordType: RecordType;
  /** One for each column. */
  targets: Target[];
  /** The chosen option's value, by `Question.id`. */
  answers: Record<string, string>;
  usesEmailAsName: boolean;
}

/** Asks about a column whose values have more than one reading. */
export interface Question {
  id: string;
  kind: 'dateOrder' | 'decimalSeparator' | 'choice';
  header: string;
  /** The ambiguous cell text. */
  value: string;
  /** For `dateOrder` and `decimalSeparator`, each label is the reading as an ISO date or decimal. */
  options: readonly FieldOption[];
}

/** Maps a column to `target`. A column that it displaces is kept as a new custom field. */
export function changeTarget(
  mapping: ImportMapping,
  columnIndex: number,
  target: Target,
): ImportMapping {
  const targets = mapping.targets.map((currentTarget, index) => {
    if (index === columnIndex) return target;
    return currentTarget === target && !acceptsManyColumns(target)
      ? NEW_CUSTOM_FIELD
      : currentTarget;
  });
  return { ...mapping, targets };
}
