import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import isEqual from 'lodash/isEqual';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from '../data/hooks/contexts';
import { applyTimeZone } from '../data/timeZone';
import { formatIsoDate } from '../domain/dates';
import type { Clock } from '../services/clock';
import { useLifecycleEvent, useServices } from '../services/ServicesContext';
import { createFormatter } from '../ui/format/formatter';
import { FormatterContext } from '../ui/format/FormatterContext';

/** Also bounds how long a change of the clock or time zone goes unnoticed in the foreground. */
const MAX_CHECK_INTERVAL_MS = 60_000;

function readLocalDay(clock: Clock) {
  return { today: formatIsoDate(clock.getNow()), timeZone: clock.getTimeZone() };
}

/** Provides the formatter, and keeps "today" right at midnight, on foreground and across time zones. */
export function FormatterProvider({ children }: { children: ReactNode }) {
  const store = useStore();
  const { clock, locale } = useServices();
  const [localDay, setLocalDay] = useState(() => readLocalDay(clock));
  const [checkCount, setCheckCount] = useState(0);

  const currentDay = readLocalDay(clock);
  if (!isEqual(currentDay, localDay)) setLocalDay(currentDay);

  useLifecycleEvent('foreground', () => setCheckCount(checkCount + 1));
  useEffect(() => {
    // A failed write, such as on a full disk, is tried again at the next check.
    applyTimeZone(store).catch(() => undefined);
    const now = clock.getNow();
    const millisecondsToMidnight = startOfDay(addDays(now, 1)).getTime() - now.getTime();
    const timer = setTimeout(
      () => setCheckCount(checkCount + 1),
      Math.min(millisecondsToMidnight, MAX_CHECK_INTERVAL_MS),
    );
    return () => clearTimeout(timer);
  }, [store, clock, checkCount]);

  const formatter = useMemo(
    () => createFormatter(locale.languageTag, localDay.today),
    [locale, localDay],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
