import { HISTORY_TYPE_LABELS } from '../../domain/entities/history';
import { joinParts } from '../../domain/text';
import { DETAIL_ICON_SIZE, DetailHeader } from '../../records/detail/DetailHeader';
import { FieldList } from '../../records/detail/FieldList';
import { RecordDetail } from '../../records/detail/RecordDetail';
import { HISTORY_TYPE_ICONS } from '../../records/rows/HistoryRow';
import type { ScreenProps } from '../../routes/screens';
import { Card } from '../../ui/Card';
import { useFormatter } from '../../ui/format/FormatterContext';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';

export function HistoryDetailScreen({ route }: ScreenProps<'HistoryDetail'>) {
  const { formatDayAndTime } = useFormatter();
  return (
    <RecordDetail entityType="history" id={route.params.id}>
      {(entry) => (
        <>
          <DetailHeader
            icon={
              <IconTile
                {...HISTORY_TYPE_ICONS[entry.type]}
                shape="circle"
                size={DETAIL_ICON_SIZE}
              />
            }
            title={entry.subject}
            subtitle={joinParts(
              HISTORY_TYPE_LABELS[entry.type],
              formatDayAndTime(entry.occurredAt),
            )}
          />
          {Boolean(entry.body) && (
            <Card isPadded>
              <Text selectable>{entry.body}</Text>
            </Card>
          )}
          <FieldList
            entityType="history"
            record={entry}
            names={['contactId', 'organizationId', 'opportunityId', 'caseId']}
          />
        </>
      )}
    </RecordDetail>
  );
}
