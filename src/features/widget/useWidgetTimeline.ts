import { useMemo } from 'react';
import { useDatabaseSelection } from '../../data/hooks/contexts';
import { useLiveQuery } from '../../data/hooks/useLiveQuery';
import { usePreferences } from '../../data/hooks/usePreferences';
import { useServices } from '../../services/ServicesContext';
import { useFormatter } from '../../ui/format/FormatterContext';
import { observeWidgetDays } from './widgetDays';
import { buildWidgetTimeline } from './widgetTimeline';

/** `entries` is undefined while loading. A deleted `widgetDatabaseId` reads as unset. */
export function useWidgetTimeline() {
  const { clock, locale } = useServices();
  const { today } = useFormatter();
  const { widgetDatabaseId, widgetIncludesOverdue: includesOverdue, accent } = usePreferences();
  const { databases, database: openDatabase } = useDatabaseSelection();
  const database = databases.find(({ id }) => id === widgetDatabaseId) ?? openDatabase;
  // Midnight is another instant in another time zone, so a change of zone restarts the query.
  const query = database && {
    databaseId: database.id,
    today,
    includesOverdue,
    timeZone: clock.getTimeZone(),
  };
  const { data: days, isCurrent, error, retry } = useLiveQuery(observeWidgetDays, query);
  const databaseName = database?.name ?? '';

  const entries = useMemo(() => {
    if (!days || !isCurrent) return undefined;
    const { languageTag } = locale;
    return buildWidgetTimeline(days, { databaseName, accent, languageTag, now: clock.getNow() });
  }, [days, isCurrent, databaseName, accent, locale, clock]);
  return { entries, error, retry };
}
