import type { IsoDate } from '../domain/dates';
import { OPEN_STAGES, STAGE_LABELS, type Stage } from '../domain/entities/opportunity';
import type { ValuesOf } from '../domain/records';
import type { Hue } from '../ui/theme/theme';

export const STAGE_HUES: Record<Stage, Hue> = {
  prospect: 'teal',
  qualified: 'blue',
  proposal: 'violet',
  won: 'green',
  lost: 'gray',
};

export const STAGES = Object.keys(STAGE_LABELS) as Stage[];

export function isPastCloseDate(
  { stage, closeDate }: ValuesOf<'opportunity'>,
  today: IsoDate,
): boolean {
  return OPEN_STAGES.includes(stage) && closeDate !== null && closeDate < today;
}

/** Returns the expected close date of an open opportunity, and the actual one of a closed one. */
export function getClosingDate({
  stage,
  closeDate,
  closedAt,
}: ValuesOf<'opportunity'>): string | null {
  return OPEN_STAGES.includes(stage) ? closeDate : closedAt;
}
