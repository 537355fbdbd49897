import type { MatchReason } from '../domain/duplicates';

/** "same email and name" */
export function describeMatch(reasons: MatchReason[]): string {
  return `same ${[reasons.slice(0, -1).join(', '), reasons.at(-1)].filter(Boolean).join(' and ')}`;
}
