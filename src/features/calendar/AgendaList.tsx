import CalendarIcon from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';
import { use, useState, type ReactNode } from 'react';
import { View, type ViewInstance } from 'react-native';
import { useRecords } from '../../data/hooks/useRecords';
import type { IsoDate } from '../../domain/dates';
import { parseRecordUrl } from '../../domain/recordUrl';
import { joinParts } from '../../domain/text';
import { useIsEntityVisible } from '../../records/useIsEntityVisible';
import { useNavigator } from '../../routes/NavigatorContext';
import type { CalendarEvent, CalendarInfo } from '../../services/calendar';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Columns } from '../../ui/Columns';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { useFormatter } from '../../ui/format/FormatterContext';
import { RowContent } from '../../ui/Row';
import { ScrollToViewContext } from '../../ui/ScrollContent';
import { GroupHeading } from '../../ui/Section';
import { AGENDA_DAY_COUNT, buildAgenda, type AgendaDay } from './agenda';
import { useCalendarContext } from './CalendarProvider';
import { listEventsFromDay, useCalendarQuery } from './calendarQueries';
import { DayGrid } from './DayGrid';
import { EventRow } from './EventRow';

const getLinkedId = (event: CalendarEvent) => parseRecordUrl(event.url ?? '')?.id;

/** Returns a lookup of the open database's undeleted task that an event links to. */
function useLinkedTasks(events: CalendarEvent[]) {
  const isVisible = useIsEntityVisible()('task');
  const ids = isVisible ? events.flatMap((event) => getLinkedId(event) ?? []) : [];
  const tasks = useRecords({
    entityType: 'task',
    selector: { id: { $in: ids } },
    limit: ids.length,
  }).data;
  return (event: CalendarEvent) => tasks?.find((task) => task.id === getLinkedId(event));
}

interface AgendaListProps {
  calendarInfo: CalendarInfo;
  /** Follows the day grid, in its column. */
  children?: ReactNode;
}

/** The next 14 days of one calendar. It must be inside `ScrollContent`. */
export function AgendaList({ calendarInfo, children }: AgendaListProps) {
  const { calendar } = useServices();
  const { invalidate } = useCalendarContext();
  const { openScreen, openRecord } = useNavigator();
  const formatter = useFormatter();
  const scrollToView = use(ScrollToViewContext);
  const [dayViews] = useState(() => new Map<IsoDate, ViewInstance | null>());
  const query = useCalendarQuery(
    listEventsFromDay,
    [calendarInfo.id],
    formatter.today,
    AGENDA_DAY_COUNT,
  );
  const getLinkedTask = useLinkedTasks(query.data ?? []);

  const days = buildAgenda(query.data ?? [], formatter.today);
  const listedDays = days.filter(({ items }, index) => index === 0 || items.length > 0);

  function scrollToDay(date: IsoDate) {
    const day = listedDays.find((candidate) => candidate.date >= date) ?? listedDays.at(-1);
    const view = day && dayViews.get(day.date);
    if (view) scrollToView(view);
  }

  function openEvent(event: CalendarEvent) {
    const task = getLinkedTask(event);
    if (task) openRecord('task', task.id);
    // The user can edit the event in the system's view, and a rejection means that it is gone.
    else calendar.showEvent(event).then(invalidate, invalidate);
  }

  function renderDay({ date, items }: AgendaDay) {
    const dayOffset = formatter.getDaysFromToday(date);
    return (
      <View key={date} ref={(view) => void dayViews.set(date, view)}>
        <GroupHeading
          title={joinParts(
            dayOffset <= 1 && formatter.formatDay(date),
            formatter.formatLongDay(date),
          )}
          color={dayOffset === 0 ? 'accent' : 'secondaryText'}
        />
        <Card>
          {items.map((item) => (
            <EventRow
              key={item.key}
              item={item}
              color={calendarInfo.color}
              task={getLinkedTask(item.event)}
              onPress={() => openEvent(item.event)}
            />
          ))}
          {items.length === 0 && <RowContent title="No events" titleColor="secondaryText" />}
        </Card>
      </View>
    );
  }

  function renderDays() {
    if (query.hasError)
      return <ErrorState title="Your events couldn’t be loaded" onRetry={query.retry} />;
    if (!query.data) return null;
    if (days.some(({ items }) => items.length > 0)) return listedDays.map(renderDay);
    return (
      <EmptyState
        glyph={CalendarIcon}
        hue="red"
        title="No events coming up"
        message={`${calendarInfo.title} has nothing in the next ${AGENDA_DAY_COUNT} days.`}
      >
        <Button label="Add event" glyph={Plus} onPress={() => openScreen('Schedule', {})} />
      </EmptyState>
    );
  }

  return (
    <Columns
      leading={
        <>
          <DayGrid days={days} color={calendarInfo.color} onSelect={scrollToDay} />
          {children}
        </>
      }
      trailing={renderDays()}
      trailingRatio={1.5}
    />
  );
}
