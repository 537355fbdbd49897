import { buildTimelineCondition } from '../../data/timeline';
import { RecordListScreen } from '../../records/list/RecordListScreen';
import { HistoryRow } from '../../records/rows/HistoryRow';
import type { ScreenProps } from '../../routes/screens';
import { useFormatter } from '../../ui/format/FormatterContext';

export function HistoryListScreen({ route }: ScreenProps<'HistoryList'>) {
  const formatter = useFormatter();
  return (
    <RecordListScreen
      entityType="history"
      parameters={route.params}
      Row={HistoryRow}
      layout="grouped"
      getGroup={({ occurredAt }) => ({
        title:
          formatter.getDaysFromToday(occurredAt) === 0
            ? 'Today'
            : formatter.formatDate(occurredAt, 'monthYear'),
      })}
      filterFields={['type', 'contactId', 'organizationId']}
      filterConditions={{ organizationId: buildTimelineCondition }}
      emptyMessage="Log calls, emails and meetings, so you always know where you left off."
    />
  );
}
