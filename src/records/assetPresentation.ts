import { WARRANTY_NOTICE_DAYS } from '../data/attention';
import type { ValuesOf } from '../domain/records';
import type { Formatter } from '../ui/format/formatter';
import type { Hue } from '../ui/theme/theme';

interface AssetStatus {
  text: string;
  hue: Hue;
  /** The text for a row. It is absent when the status is not worth a badge there. */
  shortText?: string;
}

/** Returns the badge of a retired asset or of an active asset's warranty, or null if it has neither. */
export function getAssetStatus(
  formatter: Formatter,
  { status, warrantyEndDate }: ValuesOf<'asset'>,
): AssetStatus | null {
  if (status === 'retired') return { text: 'Retired', shortText: 'Retired', hue: 'gray' };
  if (warrantyEndDate === null) return null;
  const dayCount = formatter.getDaysFromToday(warrantyEndDate);
  if (dayCount < 0) return { text: 'Out of warranty', hue: 'gray' };
  if (dayCount > WARRANTY_NOTICE_DAYS) return { text: 'Under warranty', hue: 'green' };
  const timeLeft = dayCount === 0 ? 'today' : `in ${formatter.formatCount(dayCount, 'day')}`;
  return { text: `Warranty ends ${timeLeft}`, shortText: 'Expiring', hue: 'amber' };
}
