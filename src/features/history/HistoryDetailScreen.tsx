import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { LinkedRecord } from '../../data/links';
import { HISTORY_TYPE_LABELS } from '../../domain/entities/history';
import { joinParts } from '../../domain/text';
import { DETAIL_ICON_SIZE, DetailHeader } from '../../records/detail/DetailHeader';
import { FieldList } from '../../records/detail/FieldList';
import { RecordDetail } from '../../records/detail/RecordDetail';
import { useCustomerActions } from '../../records/detail/useCustomerActions';
import { HISTORY_TYPE_ICONS } from '../../records/rows/HistoryRow';
import { useIsEntityVisible } from '../../records/useIsEntityVisible';
import { useNavigator } from '../../routes/NavigatorContext';
import type { ScreenProps } from '../../routes/screens';
import { ActionTiles } from '../../ui/ActionTiles';
import { Card } from '../../ui/Card';
import { useFormatter } from '../../ui/format/FormatterContext';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { getFollowUpValues } from './followUpValues';

function HistoryActions({ entry }: { entry: LinkedRecord<'history'> }) {
  const { openScreen } = useNavigator();
  const isEntityVisible = useIsEntityVisible();
  const { call, sendEmail } = useCustomerActions({ parentType: 'history', parent: entry });
  return (
    <ActionTiles
      actions={[
        isEntityVisible('task') && {
          label: 'Follow up',
          glyph: CircleCheck,
          onPress: () => openScreen('TaskForm', { initialValues: getFollowUpValues(entry) }),
        },
        call,
        sendEmail,
      ]}
    />
  );
}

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
          <HistoryActions entry={entry} />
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
