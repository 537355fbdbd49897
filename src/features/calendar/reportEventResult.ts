import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { Dialogs } from '../../services/dialogs';
import { showToast } from '../../ui/Toast';
import type { EventResult } from './useSaveSchedule';

const TASK_ONLY_MESSAGES = {
  denied: 'Only the task was saved. Calendar access is off.',
  noWritableCalendar: 'Only the task was saved. The calendar is read-only.',
};

/** Says where the event went, or why there is none. Resolves once any alert is dismissed. */
export async function reportEventResult(dialogs: Dialogs, result: EventResult): Promise<void> {
  if ('eventId' in result)
    return showToast({ message: `Scheduled in ${result.calendarTitle}`, glyph: CalendarCheck });
  if (result.failure !== 'rejected')
    return showToast({ message: TASK_ONLY_MESSAGES[result.failure], glyph: CalendarOff });
  await dialogs.showAlert({
    title: 'Only the task was saved',
    message:
      'The calendar didn’t accept the event. Open the task and choose Schedule to try again.',
  });
}
