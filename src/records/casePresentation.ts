import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Wrench from 'lucide-react-native/icons/wrench';
import type { CasePriority, CaseStatus } from '../domain/entities/case';
import type { RecordOf } from '../domain/records';
import type { Formatter } from '../ui/format/formatter';
import type { IconGlyph } from '../ui/Icon';
import type { Hue } from '../ui/theme/theme';

export const CASE_PRIORITY_HUES: Record<CasePriority, Hue> = {
  urgent: 'red',
  high: 'amber',
  normal: 'blue',
  low: 'gray',
};

/** Returns whether `priority` is above normal, and so gets a color in lists. */
export function isHighPriority(priority: CasePriority): boolean {
  return priority === 'urgent' || priority === 'high';
}

const STATUS_GLYPHS: Record<CaseStatus, IconGlyph> = {
  new: LifeBuoy,
  working: Wrench,
  resolved: CircleCheck,
  closed: Archive,
};

/** The glyph shows the status. The hue shows the priority of an open case. */
export function getCaseIcon({ status, priority, isOpen }: RecordOf<'case'>): {
  glyph: IconGlyph;
  hue: Hue;
} {
  const finishedHue = status === 'resolved' ? 'green' : 'gray';
  return { glyph: STATUS_GLYPHS[status], hue: isOpen ? CASE_PRIORITY_HUES[priority] : finishedHue };
}

/** Returns the calendar days from `openedAt` to `resolvedAt`, or to today for an open case. */
export function getCaseAgeInDays(
  formatter: Formatter,
  { openedAt, resolvedAt }: RecordOf<'case'>,
): number {
  const endOffset = resolvedAt ? formatter.getDaysFromToday(resolvedAt) : 0;
  return Math.max(0, endOffset - formatter.getDaysFromToday(openedAt));
}

/** "Opened today", "Open for 2 days" or "Resolved in 3 days". */
export function describeCaseAge(formatter: Formatter, supportCase: RecordOf<'case'>): string {
  const dayCount = getCaseAgeInDays(formatter, supportCase);
  const duration = formatter.formatCount(dayCount, 'day');
  if (supportCase.isOpen) return dayCount === 0 ? 'Opened today' : `Open for ${duration}`;
  return dayCount === 0 ? 'Resolved the same day' : `Resolved in ${duration}`;
}
