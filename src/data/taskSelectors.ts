import { addDaysToDate, type IsoDate } from '../domain/dates';
import type { Selector } from './recordQuery';

/** Selects the open tasks that are due on `today` or overdue. */
export function buildDueSelector(today: IsoDate): Selector {
  return { status: 'open', dueSortKey: { $lt: addDaysToDate(today, 1) } };
}

export function buildOverdueSelector(today: IsoDate): Selector {
  return { status: 'open', dueSortKey: { $lt: today } };
}
