import type { MatchReason } from '../domain/duplicates';
import { formatList } from '../ui/format/formatList';

/** "same email and name" */
export function describeMatch(reasons: MatchReason[]): string {
  return `same ${formatList(reasons)}`;
}
