import type { EntityType } from '../domain/entityTypes';
import { getDefinition } from '../domain/records';
import type { Formatter } from '../ui/format/formatter';

/** "1 contact", "1,200 cases" */
export function formatRecordCount(
  formatter: Formatter,
  entityType: EntityType,
  count: number,
): string {
  const { singularLabel, pluralLabel } = getDefinition(entityType);
  return formatter.formatCount(count, singularLabel, pluralLabel);
}
