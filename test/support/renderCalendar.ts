import { screen } from '@testing-library/react-native';
import { findRecords } from '../../src/data/readRecords';
import { setStoredValue } from '../../src/data/storedValue';
import { STORED_CALENDAR_ID } from '../../src/features/calendar/calendarQueries';
import { createFakeServices } from '../fakes/services';
import { openArea, PHONE_WINDOW, press, renderApp } from './renderApp';

/** Returns the instant of a local time in January 2027. Today is the 12th. */
export const getInstant = (day, hours, minutes = 0) =>
  new Date(2027, 0, day, hours, minutes).toISOString();
export const LUNCH = { title: 'Lunch', start: getInstant(12, 12), end: getInstant(12, 13) };

export function renderCalendarApp({
  permission = 'granted',
  calendarId = 'work',
  events = [],
  hiddenAreas = [],
  window = PHONE_WINDOW,
} = {}) {
  const services = createFakeServices();
  services.calendar.state.permission = permission;
  events.forEach(services.calendar.addEvent);
  setStoredValue(services.keyValueStore, STORED_CALENDAR_ID, calendarId);
  return renderApp({
    services,
    window,
    preferences: { hiddenAreas },
    arrange: (database) => database.createRecord('contact', { firstName: 'Maya' }),
  });
}

export async function openCalendar(options) {
  const app = await renderCalendarApp(options);
  await openArea('Calendar');
  return app;
}

export async function saveSchedule() {
  await press('Save');
  await screen.findByText(/^Scheduled in /);
}

export async function openScheduleSheet(options) {
  const app = await renderCalendarApp(options);
  await openArea('Contacts');
  await press('Maya');
  await press('Schedule');
  await screen.findByDisplayValue('Meeting with Maya');
  return app;
}

export async function findTasks(app) {
  const { store, databaseId } = await app.getDatabase();
  return findRecords(store, { entityType: 'task', databaseId, limit: 5 });
}
