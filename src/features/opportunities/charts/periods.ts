import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import range from 'lodash/range';
import type { Selector } from '../../../data/recordQuery';
import { formatIsoDate, parseDateValue } from '../../../domain/dates';
import { OPEN_STAGES, type Stage } from '../../../domain/entities/opportunity';
import { NO_DATE_SORT_KEY } from '../../../domain/entityDefinition';
import type { ListPreset } from '../../../records/list/useListFilter';
import type { Formatter } from '../../../ui/format/formatter';
import { CLOSED_SORTS } from '../sorts';

export const MAX_PAST_MONTH_COUNT = 12;
const FORECAST_MONTH_COUNT = 6;

/** The opportunities of one bar. The list offers each period as a transient preset. */
export interface Period extends ListPreset {
  selector: Selector;
  /** The short title of the bar. `label` is the full one. */
  title: string;
}

function getMonthStart({ today }: Formatter, monthOffset: number): Date {
  return addMonths(startOfMonth(parseDateValue(today)), monthOffset);
}

function describeMonth(formatter: Formatter, monthOffset: number, verb: string) {
  const date = formatIsoDate(getMonthStart(formatter, monthOffset));
  return {
    key: `${verb.toLowerCase()}-${date}`,
    title: formatter.formatDate(date, 'month'),
    label: `${verb} in ${formatter.formatDate(date, 'monthYear')}`,
  };
}

/** Returns the `closedAt` range of `monthCount` local months, the first being at `monthOffset`. */
function buildInstantRange(formatter: Formatter, monthOffset: number, monthCount: number) {
  return {
    $gte: getMonthStart(formatter, monthOffset).toISOString(),
    $lt: getMonthStart(formatter, monthOffset + monthCount).toISOString(),
  };
}

/** Returns the last `monthCount` months of won opportunities, ending with the current month. */
export function buildWonPeriods(formatter: Formatter, monthCount: number): Period[] {
  return range(1 - monthCount, 1).map((monthOffset) => ({
    ...describeMonth(formatter, monthOffset, 'Won'),
    selector: { stage: 'won', closedAt: buildInstantRange(formatter, monthOffset, 1) },
    sorts: CLOSED_SORTS,
  }));
}

/** Selects the opportunities that reached `stage` within the last `monthCount` months. */
export function buildClosedSelector(
  formatter: Formatter,
  stage: Stage,
  monthCount: number,
): Selector {
  return { stage, closedAt: buildInstantRange(formatter, 1 - monthCount, monthCount) };
}

/** Splits the open opportunities by close date. Each is in exactly one of `months` and `remainders`. */
export function buildForecastPeriods(formatter: Formatter): {
  months: Period[];
  remainders: Period[];
} {
  const getBoundary = (monthOffset: number) =>
    monthOffset === 0 ? formatter.today : formatIsoDate(getMonthStart(formatter, monthOffset));
  const buildOpenSelector = (closeDateSortKey: Selector[string]) => ({
    stage: { $in: OPEN_STAGES },
    closeDateSortKey,
  });
  const buildRemainder = (key: string, title: string, closeDateSortKey: Selector[string]) => ({
    key,
    title,
    label: title,
    selector: buildOpenSelector(closeDateSortKey),
  });

  return {
    months: range(FORECAST_MONTH_COUNT).map((monthOffset) => ({
      ...describeMonth(formatter, monthOffset, 'Closing'),
      selector: buildOpenSelector({
        $gte: getBoundary(monthOffset),
        $lt: getBoundary(monthOffset + 1),
      }),
    })),
    remainders: [
      buildRemainder('closing-past', 'Past close date', { $lt: formatter.today }),
      buildRemainder('closing-later', 'Closing later', {
        $gte: getBoundary(FORECAST_MONTH_COUNT),
        $lt: NO_DATE_SORT_KEY,
      }),
      buildRemainder('closing-undated', 'No close date', NO_DATE_SORT_KEY),
    ],
  };
}

export function buildPeriodPresets(formatter: Formatter): ListPreset[] {
  const { months, remainders } = buildForecastPeriods(formatter);
  return [...buildWonPeriods(formatter, MAX_PAST_MONTH_COUNT), ...months, ...remainders].map(
    (period) => ({ ...period, isTransient: true }),
  );
}
