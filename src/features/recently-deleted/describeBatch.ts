import { millisecondsInDay } from 'date-fns/constants';
import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import upperFirst from 'lodash/upperFirst';
import type { DeletionBatch } from '../../data/deletionBatches';
import { RETENTION_DAYS, RETENTION_MILLISECONDS } from '../../data/purge';
import { getDefinition } from '../../domain/records';
import { formatList } from '../../ui/format/formatList';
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

/** Returns one count per entity type, or their sum if there are too many types for a row. */
function listCountTexts(formatter: Formatter, { subject, otherCounts }: DeletionBatch): string[] {
  if (otherCounts.length > MAX_NAMED_TYPE_COUNT) {
    const noun = subject.entityType === 'database' ? 'record' : 'other record';
    return [formatter.formatCount(sumBy(otherCounts, 'count'), noun)];
  }
  return otherCounts.map(({ entityType, count }) => {
    const { singularLabel, pluralLabel } = getDefinition(entityType);
    const prefix = entityType === subject.entityType ? 'more ' : '';
    return formatter.formatCount(count, prefix + singularLabel, prefix + pluralLabel);
  });
}

/** "Task", "Organization with 3 contacts and 1 task" or "Database with 86 records". */
export function describeBatchContents(formatter: Formatter, batch: DeletionBatch): string {
  const subjectLabel = upperFirst(getDefinition(batch.subject.entityType).singularLabel);
  // A no-break space keeps each number on the line of its noun.
  const countTexts = listCountTexts(formatter, batch).map((text) => text.replace(' ', '\u00a0'));
  return countTexts.length > 0 ? `${subjectLabel} with ${formatList(countTexts)}` : subjectLabel;
}
