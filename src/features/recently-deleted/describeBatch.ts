import { millisecondsInDay } from 'date-fns/constants';
import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import upperFirst from 'lodash/upperFirst';
import type { DeletionBatch } from '../../data/deletionBatches';
import { RETENTION_DAYS, RETENTION_MILLISECONDS } from '../../data/purge';
import { getDefinition } from '../../domain/records';
import type { Formatter } from '../../ui/format/formatter';

const MAX_NAMED_TYPE_COUNT = 2;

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

/** "Task", "Contact with 11 more contacts" or "Organization with 3 contacts, 1 task, 4 other records". */
export function describeBatchContents(
  formatter: Formatter,
  { subject, otherCounts }: DeletionBatch,
): string {
  const countTexts = otherCounts.slice(0, MAX_NAMED_TYPE_COUNT).map(({ entityType, count }) => {
    const { singularLabel, pluralLabel } = getDefinition(entityType);
    const prefix = entityType === subject.entityType ? 'more ' : '';
    return formatter.formatCount(count, prefix + singularLabel, prefix + pluralLabel);
  });
  const unnamedCount = sumBy(otherCounts.slice(MAX_NAMED_TYPE_COUNT), 'count');
  if (unnamedCount > 0) countTexts.push(formatter.formatCount(unnamedCount, 'other record'));

  const subjectLabel = upperFirst(getDefinition(subject.entityType).singularLabel);
  // A no-break space keeps each number on the line of its noun.
  const contents = countTexts.map((text) => text.replace(' ', '\u00a0')).join(', ');
  return contents ? `${subjectLabel} with ${contents}` : subjectLabel;
}
