import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Plus from 'lucide-react-native/icons/plus';
import { useStoredValue } from '../../data/hooks/useStoredValue';
import { setStoredValue } from '../../data/storedValue';
import { joinParts } from '../../domain/text';
import { useIsEntityVisible } from '../../records/useIsEntityVisible';
import { useTryWrite } from '../../records/useTryWrite';
import { useNavigator } from '../../routes/NavigatorContext';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ChipGroup, MenuChip } from '../../ui/Chip';
import { useColumnLayout } from '../../ui/Columns';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { HeaderButton } from '../../ui/HeaderButton';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { AccessDeniedBanner } from './AccessDeniedBanner';
import { AGENDA_DAY_COUNT } from './agenda';
import { AgendaList } from './AgendaList';
import { buildCalendarMenuItems, CalendarChooser } from './CalendarChooser';
import {
  getCalendarAccess,
  STORED_CALENDAR_ID,
  useCalendarQuery,
  useRequestCalendarPermission,
  type CalendarAccess,
} from './calendarQueries';

function PermissionExplanation() {
  const requestPermission = useRequestCalendarPermission();
  return (
    <EmptyState
      glyph={CalendarDays}
      hue="red"
      title="See your next two weeks"
      message="With access to your calendar, Solo CRM lists what’s coming up and adds the meetings you schedule. It sends your events nowhere."
    >
      <Button label="Connect calendar" onPress={() => void requestPermission()} />
    </EmptyState>
  );
}

function AccessDenied() {
  const { openScreen } = useNavigator();
  const areTasksVisible = useIsEntityVisible()('task');
  return (
    <>
      <AccessDeniedBanner consequence="Solo CRM can’t show or add events." />
      <EmptyState
        glyph={CalendarIcon}
        hue="gray"
        title="No events to show"
        message={
          areTasksVisible
            ? 'You can still schedule. Each meeting is saved as a task with its time.'
            : 'They appear here once calendar access is on.'
        }
      >
        {areTasksVisible && (
          <Button
            label="Schedule a task"
            variant="secondary"
            onPress={() => openScreen('Schedule', {})}
          />
        )}
      </EmptyState>
    </>
  );
}

function ChosenCalendar({ calendars }: Pick<CalendarAccess, 'calendars'>) {
  const { keyValueStore } = useServices();
  const tryWrite = useTryWrite();
  const { hasTwoColumns } = useColumnLayout();
  const chosenId = useStoredValue(STORED_CALENDAR_ID);
  const chosenCalendar = calendars.find(({ id }) => id === chosenId);
  const chooseCalendar = (calendarId: string) =>
    tryWrite(() => setStoredValue(keyValueStore, STORED_CALENDAR_ID, calendarId));

  const chooser = (
    <CalendarChooser calendars={calendars} selectedId={chosenId} onSelect={chooseCalendar} />
  );

  if (calendars.length === 0) {
    return (
      <EmptyState
        glyph={CalendarX}
        hue="gray"
        title="No calendars on this device"
        message="Add one in the Calendar app, then come back."
      />
    );
  }
  if (!chosenCalendar) {
    return (
      <>
        {chosenId === null ? (
          <Banner
            glyph={CalendarDays}
            hue="accent"
            title="Choose a calendar"
            message={`Its next ${AGENDA_DAY_COUNT} days appear here. You can switch at any time.`}
          />
        ) : (
          <Banner
            glyph={CalendarX}
            hue="amber"
            title="Your calendar is no longer here"
            message="It was deleted, or its account was removed from this device. Choose another."
          />
        )}
        {chooser}
      </>
    );
  }
  const description = joinParts(chosenCalendar.title, !chosenCalendar.isWritable && 'Read-only');
  return (
    <>
      {!hasTwoColumns && (
        <ChipGroup>
          <MenuChip
            text={description}
            label={`Calendar, ${description}`}
            items={buildCalendarMenuItems(calendars, chosenCalendar.id, chooseCalendar)}
          />
        </ChipGroup>
      )}
      <AgendaList calendarInfo={chosenCalendar}>{hasTwoColumns && chooser}</AgendaList>
    </>
  );
}

export function CalendarScreen() {
  const { openScreen } = useNavigator();
  const { data: access, hasError, retry } = useCalendarQuery(getCalendarAccess);
  const { maxWidth } = useColumnLayout();
  return (
    <Screen
      title="Calendar"
      titleStyle="large"
      actions={
        <HeaderButton
          label="New event"
          glyph={Plus}
          isProminent
          onPress={() => openScreen('Schedule', {})}
        />
      }
    >
      <ScrollContent maxWidth={maxWidth}>
        {hasError && <ErrorState title="Your calendars couldn’t be loaded" onRetry={retry} />}
        {access?.permission === 'undetermined' && <PermissionExplanation />}
        {access?.permission === 'denied' && <AccessDenied />}
        {access?.permission === 'granted' && <ChosenCalendar calendars={access.calendars} />}
      </ScrollContent>
    </Screen>
  );
}
