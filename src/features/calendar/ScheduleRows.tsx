import { View } from 'react-native';
import { getLocalDate, isDateOnly, type IsoDate } from '../../domain/dates';
import type { CalendarEvent, CalendarInfo } from '../../services/calendar';
import { useServices } from '../../services/ServicesContext';
import { Card, Separator } from '../../ui/Card';
import { DateRow } from '../../ui/DateRow';
import { useFormatter } from '../../ui/format/FormatterContext';
import { Group } from '../../ui/Section';
import { MenuRow, SwitchRow } from '../../ui/SettingRows';
import { listAgendaItems } from './agenda';
import { listEventsFromDay, useCalendarQuery } from './calendarQueries';
import { EventRow } from './EventRow';
import { suggestStart, type ScheduleValues } from './scheduleValues';

const DURATIONS_IN_MINUTES = [15, 30, 45, 60, 90, 120, 180, 240];

/** "45 min", "1 hr" or "1 hr 30 min". */
function formatDuration(durationMinutes: number): string {
  const hours = Math.floor(durationMinutes / 60);
  const minutes = durationMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}

export function TimeRows({
  values: { start, durationMinutes },
  hasDuration,
  onEdit,
}: {
  values: ScheduleValues;
  /** False when only a task is saved, which has no length. */
  hasDuration: boolean;
  onEdit(edit: Partial<ScheduleValues>): void;
}) {
  const { clock } = useServices();
  const isAllDay = isDateOnly(start);
  return (
    <>
      <SwitchRow
        title="All day"
        value={isAllDay}
        onChange={(isOn) =>
          onEdit({ start: isOn ? getLocalDate(start) : suggestStart(start, clock.getNow()) })
        }
      />
      <View>
        <DateRow
          key={String(isAllDay)}
          label="Starts"
          value={start}
          time={isAllDay ? 'never' : 'always'}
          onChange={(value) => value && onEdit({ start: value })}
        />
        <Separator />
      </View>
      {hasDuration && !isAllDay && (
        <MenuRow
          title="Length"
          value={formatDuration(durationMinutes)}
          items={DURATIONS_IN_MINUTES.map((option) => ({
            label: formatDuration(option),
            isSelected: option === durationMinutes,
            onSelect: () => onEdit({ durationMinutes: option }),
          }))}
        />
      )}
    </>
  );
}

interface SameDayEventsProps {
  date: IsoDate;
  calendars: CalendarInfo[];
  /** The event that is being edited. */
  omittedEvent: CalendarEvent | null;
}

/** What every calendar already holds on `date`, so that the user can pick a free time. */
export function SameDayEvents({ date, calendars, omittedEvent }: SameDayEventsProps) {
  const { formatLongDay } = useFormatter();
  const calendarIds = calendars.map(({ id }) => id);
  const events = useCalendarQuery(listEventsFromDay, calendarIds, date, 1).data ?? [];
  const items = listAgendaItems(events, date).filter(({ event }) => event.id !== omittedEvent?.id);
  if (items.length === 0) return null;

  return (
    <Group title={`Also on ${formatLongDay(date)}`}>
      <Card>
        {items.map((item) => (
          <EventRow
            key={item.key}
            item={item}
            color={calendars.find(({ id }) => id === item.event.calendarId)?.color}
          />
        ))}
      </Card>
    </Group>
  );
}
