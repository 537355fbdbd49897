import { millisecondsInDay } from 'date-fns/constants';
import clamp from 'lodash/clamp';
import upperFirst from 'lodash/upperFirst';
import type { DeletionBatch } from '../../data/deletionBatches';
import { RETENTION_DAYS, RETENTION_MILLISECONDS } from '../../data/purge';
import { getDefinition } from '../../domain/records';
import type { Formatter } from '../../ui/format/formatter';

/**
 * Returns the started days until `deletedAt` is `RETENTION_DAYS` old. It is 0 for a batch that the
 * purge has not reached yet, which can still be restored.
 */
export function getRemainingDayCount(deletedAt: string, now: Date): number {
  const remainingTime = Date.parse(deletedAt) + RETENTION_MILLISECONDS - now.getTime();
  return clamp(Math.ceil(remainingTime / millisecondsInDay), 0, RETENTION_DAYS);
}

export function describeRemainingDays(formatter: Formatter, dayCount: number): string {
  return dayCount === 0 ? 'About to be erased' : `${formatter.formatCount(dayCount, 'day')} left`;
}

/** "Task", or "Organization with 3 contacts, 2 tasks", or "Contact with 11 more contacts". */
export function describeBatchContents(
  formatter: Formatter,
  { subject, otherCounts }: DeletionBatch,
): string {
  const subjectLabel = upperFirst(getDefinition(subject.entityType).singularLabel);
  const countTexts = otherCounts.map(({ entityType, count }) => {
    const { singularLabel, pluralLabel } = getDefinition(entityType);
    const prefix = entityType === subject.entityType ? 'more ' : '';
    return formatter.formatCount(count, prefix + singularLabel, prefix + pluralLabel);
  });
  return countTexts.length === 0 ? subjectLabel : `${subjectLabel} with ${countTexts.join(', ')}`;
}
