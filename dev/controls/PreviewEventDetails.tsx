import Trash from 'lucide-react-native/icons/trash';
import { formatIsoDate } from '../../src/domain/dates';
import type { CalendarEvent, CalendarInfo } from '../../src/services/calendar';
import { Card } from '../../src/ui/Card';
import { createFormatter } from '../../src/ui/format/formatter';
import { RowContent } from '../../src/ui/Row';
import { ActionRow } from '../../src/ui/SettingRows';
import { Text } from '../../src/ui/Text';
import { SystemSheet } from './SystemSheet';

interface PreviewEventDetailsProps {
  event: CalendarEvent;
  calendarInfo: CalendarInfo | undefined;
  onClose(result: 'done' | 'deleted'): void;
}

/** Stands in for the system's event view. */
export function PreviewEventDetails({ event, calendarInfo, onClose }: PreviewEventDetailsProps) {
  const { formatDayAndTime } = createFormatter(navigator.language, formatIsoDate(new Date()));
  return (
    <SystemSheet title="Event details" closeLabel="Done" onClose={() => onClose('done')}>
      <Text variant="title">{event.title}</Text>
      <Card>
        <RowContent title="Starts" trailing={formatDayAndTime(event.start)} />
        <RowContent title="Ends" trailing={formatDayAndTime(event.end)} />
        {event.isRecurring && <RowContent title="Repeat" trailing="Weekly" />}
        {event.location !== null && <RowContent title="Location" trailing={event.location} />}
        <RowContent title="Calendar" trailing={calendarInfo?.title} />
      </Card>
      {calendarInfo?.isWritable && (
        <Card>
          <ActionRow
            title="Delete event"
            glyph={Trash}
            isDestructive
            onPress={() => onClose('deleted')}
          />
        </Card>
      )}
    </SystemSheet>
  );
}
