import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Lock from 'lucide-react-native/icons/lock';
import { Banner } from '../../ui/Banner';
import { AccessDeniedBanner } from './AccessDeniedBanner';
import { useRequestCalendarPermission } from './calendarQueries';
import { getTargetCalendar, type ScheduleContext } from './scheduleValues';

const NEW_TASK_ONLY = 'This is saved as a task, with no event.';
const TASK_TIME_ONLY = 'Saving changes only the task’s time.';

interface ScheduleNoticeProps {
  context: ScheduleContext;
  preferredId: string | null;
  isNewTask: boolean;
}

/** Says, before saving, why the event will not go where the user expects. */
export function ScheduleNotice({ context, preferredId, isNewTask }: ScheduleNoticeProps) {
  const requestPermission = useRequestCalendarPermission();
  const target = getTargetCalendar(context, preferredId);
  const consequence = isNewTask ? NEW_TASK_ONLY : TASK_TIME_ONLY;

  if (context.permission === 'denied') return <AccessDeniedBanner consequence={consequence} />;
  if (context.permission === 'undetermined') {
    return (
      <Banner
        glyph={CalendarDays}
        hue="accent"
        title="Add this to your calendar"
        message="Solo CRM needs access to add the event and keep it at the task’s time."
        action={{ label: 'Connect calendar', onPress: () => void requestPermission() }}
      />
    );
  }
  if (!target) {
    return (
      <Banner
        glyph={Lock}
        hue="amber"
        title={context.event ? 'This event is read-only' : 'No calendar accepts new events'}
        message={consequence}
      />
    );
  }
  if (context.event || preferredId === null || preferredId === target.id) return null;

  const preferred = context.calendars.find(({ id }) => id === preferredId);
  return (
    <Banner
      glyph={preferred ? Lock : CalendarX}
      hue="amber"
      title={preferred ? `${preferred.title} is read-only` : 'Your calendar is no longer here'}
      message={`This event goes to ${target.title} instead.`}
    />
  );
}
