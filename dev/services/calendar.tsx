import type { CalendarEvent } from '../../src/services/calendar';
import {
  createFakeCalendar,
  FAKE_CALENDARS,
  type FakeCalendarState,
} from '../../test/fakes/calendar';
import { PreviewEventDetails } from '../controls/PreviewEventDetails';
import { presentSystemSheet } from '../controls/SystemSheet';
import type { PreviewCoreServices } from './coreServices';
import { buildSampleEvents } from './sampleEvents';

const STATE_KEY = 'preview.calendar';

function loadState(now: Date): FakeCalendarState {
  const json = localStorage.getItem(STATE_KEY);
  if (json !== null) return JSON.parse(json) as FakeCalendarState;
  return { permission: 'undetermined', calendars: FAKE_CALENDARS, events: buildSampleEvents(now) };
}

/** The fake calendar, kept in localStorage, with the system's prompt and event view. */
export function createPreviewCalendar({ createId, clock, dialogs }: PreviewCoreServices) {
  const calendar = createFakeCalendar(createId, loadState(clock.getNow()));
  const { state } = calendar;

  calendar.onChange = () => localStorage.setItem(STATE_KEY, JSON.stringify(state));
  calendar.answerPrompt = async () => {
    const choice = await dialogs.showAlert({
      title: '“Solo CRM” would like full access to your Calendar',
      message: 'Solo CRM lists your upcoming events and adds the meetings you schedule.',
      actions: [{ value: 'granted', label: 'Allow Full Access' }],
      cancelLabel: 'Don’t Allow',
    });
    return choice ?? 'denied';
  };
  calendar.showEvent = async (event: CalendarEvent) => {
    const calendarInfo = state.calendars.find(({ id }) => id === event.calendarId);
    const result = await presentSystemSheet<'done' | 'deleted'>((close) => (
      <PreviewEventDetails event={event} calendarInfo={calendarInfo} onClose={close} />
    ));
    if (result === 'deleted') state.events = state.events.filter(({ id }) => id !== event.id);
    calendar.onChange();
  };
  return calendar;
}
