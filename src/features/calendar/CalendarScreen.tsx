import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Plus from 'lucide-react-native/icons/plus';
import { useStoredValue } from '../../data/hooks/useStoredValue';
import { setStoredValue } from '../../data/storedValue';
import { joinParts } from '../../domain/text';
import { showWriteError } from '../../records/useRunCommand';
import { useNavigator } from '../../routes/NavigatorContext';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ChipGroup, MenuChip } from '../../ui/Chip';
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
  return (
    <>
      <AccessDeniedBanner consequence="Solo CRM can’t show or add events." />
      <EmptyState
        glyph={CalendarIcon}
        hue="gray"
        title="No events to show"
        message="You can still schedule. Each meeting is saved as a task with its time."
      >
        <Button
          label="Schedule a task"
          variant="secondary"
          onPress={() => openScreen('Schedule', {})}
        />
      </EmptyState>
    </>
  );
}

function ChosenCalendar({ calendars }: Pick<CalendarAccess, 'calendars'>) {
  const { keyValueStore, dialogs } = useServices();
  const chosenId = useStoredValue(STORED_CALENDAR_ID);
  const chosen = calendars.find(({ id }) => id === chosenId);

  function chooseCalendar(calendarId: string) {
    try {
      setStoredValue(keyValueStore, STORED_CALENDAR_ID, calendarId);
    } catch (error) {
      void showWriteError(dialogs, error);
    }
  }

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
  if (!chosen) {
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
        <CalendarChooser calendars={calendars} onSelect={chooseCalendar} />
      </>
    );
  }
  const description = joinParts(chosen.title, !chosen.isWritable && 'Read-only');
  return (
    <>
      <ChipGroup>
        <MenuChip
          text={description}
          label={`Calendar, ${description}`}
          items={buildCalendarMenuItems(calendars, chosen.id, chooseCalendar)}
        />
      </ChipGroup>
      <AgendaList calendarInfo={chosen} />
    </>
  );
}

export function CalendarScreen() {
  const { openScreen } = useNavigator();
  const { data: access, hasError, retry } = useCalendarQuery(getCalendarAccess);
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
      <ScrollContent>
        {hasError && <ErrorState title="Your calendars couldn’t be loaded" onRetry={retry} />}
        {access?.permission === 'undetermined' && <PermissionExplanation />}
        {access?.permission === 'denied' && <AccessDenied />}
        {access?.permission === 'granted' && <ChosenCalendar calendars={access.calendars} />}
      </ScrollContent>
    </Screen>
  );
}
