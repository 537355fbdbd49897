import type { EventSpan } from '../domain/eventSpan';

/** `denied` includes restricted and write-only access, which cannot list events. */
export type CalendarPermission = 'undetermined' | 'granted' | 'denied';

export interface CalendarInfo {
  /** Device-local. It can change when the calendar's account syncs again. */
  id: string;
  title: string;
  accountName: string;
  color: string;
  isWritable: boolean;
  /** True for the calendar in which the system creates new events. */
  isDefault: boolean;
}

export interface EventDetails extends EventSpan {
  title: string;
  location: string | null;
  url: string | null;
}

export interface CalendarEvent extends EventDetails {
  /** Device-local, and shared by the occurrences of a recurring event. */
  id: string;
  calendarId: string;
  isRecurring: boolean;
}

/** The device's calendars. Each method from `getCalendars` on rejects without permission. */
export interface CalendarService {
  getPermission(): Promise<CalendarPermission>;
  /** Shows the system prompt if the permission is undetermined. */
  requestPermission(): Promise<CalendarPermission>;
  /** Opens the page of the system settings that holds the permission. */
  openSettings(): Promise<void>;
  getCalendars(): Promise<CalendarInfo[]>;
  /** Returns the occurrences that overlap the interval. Unknown `calendarIds` are ignored. */
  listEvents(calendarIds: string[], start: Date, end: Date): Promise<CalendarEvent[]>;
  /** Resolves with the new event's id. Rejects if the calendar is missing or read-only. */
  createEvent(calendarId: string, details: EventDetails): Promise<string>;
  /** Updates one occurrence. Rejects if it is missing or its calendar is read-only. */
  updateEvent(event: CalendarEvent, details: EventDetails): Promise<void>;
  /** Presents the system's view of one occurrence, and resolves when it closes. */
  showEvent(event: CalendarEvent): Promise<void>;
}
