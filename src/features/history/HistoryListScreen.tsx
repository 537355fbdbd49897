import { buildTimelineCondition } from '../../data/timeline';
import { RecordListScreen } from '../../records/list/RecordListScreen';
import type { RowGroup } from '../../records/list/VirtualRows';
import { HistoryRow } from '../../records/rows/HistoryRow';
import type { ScreenProps } from '../../routes/screens';
import type { Formatter } from '../../ui/format/formatter';
import { useFormatter } from '../../ui/format/FormatterContext';

function getDateGroup(formatter: Formatter, occurredAt: string): RowGroup {
  const isToday = formatter.getDaysFromToday(occurredAt) === 0;
  return { title: isToday ? 'Today' : formatter.formatDate(occurredAt, 'monthYear') };
}

export function HistoryListScreen({ route }: ScreenProps<'HistoryList'>) {
  const formatter = useFormatter();
  return (
    <RecordListScreen
      entityType="history"
      parameters={route.params}
      Row={HistoryRow}
      layout="grouped"
      grouping={{ getGroup: (entry) => getDateGroup(formatter, entry.occurredAt) }}
      filterFields={['type', 'contactId', 'organizationId']}
      filterConditions={{ organizationId: buildTimelineCondition }}
      emptyMessage="Log calls, emails and meetings, so you always know where you left off."
    />
  );
}
