import { addDaysToDate, type IsoDate } from '../domain/dates';
import { OPEN_STAGES } from '../domain/entities/opportunity';
import type { EntityType } from '../domain/entityTypes';
import { sql } from '../storage/sql';
import { buildNotDismissedCondition, type WarrantyNotice } from './dismissedWarranties';
import { buildIntervalElapsedCondition, buildNoNextStepCondition } from './followUp';
import { observeRead } from './liveQueries';
import { buildSourceSql, getFilterDependencies, type RecordQuery } from './recordQuery';
import type { Store } from './store';
import type { Reader } from './transaction';

export const WARRANTY_NOTICE_DAYS = 30;

/** Counting stops after this many records, so that a large database is not read in full. */
export const MAX_ATTENTION_COUNT = 99;

export type AttentionQuery<Type extends EntityType = EntityType> = Omit<RecordQuery<Type>, 'limit'>;

/** Builds the query for each reason. No record matches two of them. */
export const ATTENTION_QUERIES = {
  keepInTouch: (databaseId: string, today: IsoDate): AttentionQuery<'contact'> => ({
    entityType: 'contact',
    databaseId,
    selector: { followUpIntervalDays: { $gte: 1 } },
    conditions: [buildIntervalElapsedCondition(databaseId, today)],
    sort: { fields: ['followUpIntervalDays', 'createdAt'], direction: 'asc' },
  }),
  pastCloseDate: (databaseId: string, today: IsoDate): AttentionQuery<'opportunity'> => ({
    entityType: 'opportunity',
    databaseId,
    selector: { stage: { $in: OPEN_STAGES }, closeDateSortKey: { $lt: today } },
  }),
  noNextStep: (databaseId: string, today: IsoDate): AttentionQuery<'opportunity'> => ({
    entityType: 'opportunity',
    databaseId,
    selector: { stage: { $in: OPEN_STAGES }, closeDateSortKey: { $gte: today } },
    conditions: [buildNoNextStepCondition(databaseId, 'opportunityId')],
  }),
  warrantyEnding: (
    databaseId: string,
    today: IsoDate,
    dismissedWarranties: WarrantyNotice[] = [],
  ): AttentionQuery<'asset'> => ({
    entityType: 'asset',
    databaseId,
    selector: {
      status: 'active',
      warrantySortKey: { $gte: today, $lte: addDaysToDate(today, WARRANTY_NOTICE_DAYS) },
    },
    conditions: [buildNotDismissedCondition(dismissedWarranties)],
    sort: { fields: ['warrantySortKey'], direction: 'asc' },
  }),
};

export type AttentionReason = keyof typeof ATTENTION_QUERIES;

export interface AttentionCount {
  reason: AttentionReason;
  /** At most `MAX_ATTENTION_COUNT + 1`. */
  count: number;
}

async function countUpToMaximum(reader: Reader, query: AttentionQuery): Promise<number> {
  const [row] = await reader.sql.query<{ count: number }>(
    sql`SELECT count(*) AS count
      FROM (SELECT 1 ${buildSourceSql(query)} LIMIT ${MAX_ATTENTION_COUNT + 1})`,
  );
  return row?.count ?? 0;
}

/** Emits the count of each of `reasons` that has at least one record. */
export function observeAttentionCounts(
  store: Store,
  databaseId: string,
  today: IsoDate,
  reasons: AttentionReason[],
  dismissedWarranties: WarrantyNotice[] = [],
) {
  const buildQuery = (reason: AttentionReason) =>
    ATTENTION_QUERIES[reason](databaseId, today, dismissedWarranties);
  return observeRead(store, reasons.map(buildQuery).flatMap(getFilterDependencies), async () => {
    const counts: AttentionCount[] = [];
    for (const reason of reasons)
      counts.push({ reason, count: await countUpToMaximum(store, buildQuery(reason)) });
    return counts.filter(({ count }) => count > 0);
  });
}
