import { z } from 'zod';
import type { IsoDate } from '../domain/dates';
import type { KeyValueStore } from '../services/keyValueStore';
import { buildFieldSql } from '../storage/compileQuery';
import { buildValueList, sql } from '../storage/sql';
import type { SqlCondition } from './recordQuery';
import { getStoredValue, setStoredValue, type StoredValue } from './storedValue';

const warrantyNoticeSchema = z.object({ assetId: z.string(), endDate: z.string() });

/** An asset's row in Needs attention. Another `endDate` makes it another notice. */
export type WarrantyNotice = z.output<typeof warrantyNoticeSchema>;

/** The notices that the user has dealt with on this device. */
export const STORED_DISMISSED_WARRANTIES: StoredValue<WarrantyNotice[]> = {
  key: 'dismissedWarranties',
  schema: z.array(warrantyNoticeSchema),
  defaultValue: [],
};

/** Stores `notice` as dismissed, and drops the notices that ended before `today`. */
export function dismissWarranty(
  keyValueStore: KeyValueStore,
  notice: WarrantyNotice,
  today: IsoDate,
): void {
  const notices = getStoredValue(keyValueStore, STORED_DISMISSED_WARRANTIES).filter(
    ({ endDate }) => endDate >= today,
  );
  setStoredValue(keyValueStore, STORED_DISMISSED_WARRANTIES, [...notices, notice]);
}

export function restoreWarranty(keyValueStore: KeyValueStore, assetId: string): void {
  const notices = getStoredValue(keyValueStore, STORED_DISMISSED_WARRANTIES).filter(
    (notice) => notice.assetId !== assetId,
  );
  setStoredValue(keyValueStore, STORED_DISMISSED_WARRANTIES, notices);
}

/** Selects the assets whose current end date is not among `notices`. */
export function buildNotDismissedCondition(notices: WarrantyNotice[]): SqlCondition {
  const keys = notices.map(({ assetId, endDate }) => assetId + endDate);
  const where = sql`record.id || ${buildFieldSql('warrantySortKey', 'record')} NOT IN ${buildValueList(keys)}`;
  return { where, entityTypes: [] };
}
