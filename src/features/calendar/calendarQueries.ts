import { useIsFocused } from '@react-navigation/native';
import { addDays } from 'date-fns';
import { useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod';
import type { StoredValue } from '../../data/storedValue';
import { parseDateValue, type IsoDate } from '../../domain/dates';
import type { CalendarInfo, CalendarPermission, CalendarService } from '../../services/calendar';
import { useServices } from '../../services/ServicesContext';
import { useCalendarContext } from './CalendarProvider';

/** The calendar that the agenda shows. Calendar ids are device-local, so it does not sync. */
export const STORED_CALENDAR_ID: StoredValue<string | null> = {
  key: 'calendarId',
  schema: z.string().nullable(),
  defaultValue: null,
};

export interface CalendarAccess {
  permission: CalendarPermission;
  /** Empty without permission. */
  calendars: CalendarInfo[];
}

export async function getCalendarAccess(calendar: CalendarService): Promise<CalendarAccess> {
  const permission = await calendar.getPermission();
  return { permission, calendars: permission === 'granted' ? await calendar.getCalendars() : [] };
}

export function listEventsFromDay(
  calendar: CalendarService,
  calendarIds: string[],
  firstDay: IsoDate,
  dayCount: number,
) {
  const start = parseDateValue(firstDay);
  return calendar.listEvents(calendarIds, start, addDays(start, dayCount));
}

/**
 * Calls `read(calendar, ...parameters)` on focus and whenever the calendars may have changed.
 * `parameters` must be JSON. `data` is undefined until there is a result for them.
 */
export function useCalendarQuery<Parameters extends unknown[], Data>(
  read: (calendar: CalendarService, ...parameters: Parameters) => Promise<Data>,
  ...parameters: Parameters
) {
  const { calendar } = useServices();
  const { revision, invalidate } = useCalendarContext();
  const isFocused = useIsFocused();
  const key = JSON.stringify(parameters);
  const [result, setResult] = useState<{ key?: string; data?: Data; hasError?: boolean }>({});
  const readData = useEffectEvent(() => read(calendar, ...parameters));

  useEffect(() => {
    if (!isFocused) return;
    let isCurrent = true;
    readData().then(
      (data) => isCurrent && setResult({ key, data }),
      () => isCurrent && setResult({ key, hasError: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [key, revision, isFocused]);

  const { data, hasError = false } = result.key === key ? result : {};
  return { data, hasError, retry: invalidate };
}

/** Returns a function that shows the system prompt, and then reloads every calendar query. */
export function useRequestCalendarPermission(): () => Promise<void> {
  const { calendar } = useServices();
  const { invalidate } = useCalendarContext();
  // After a failed request the permission is still undetermined, so the screen offers it again.
  return () => calendar.requestPermission().then(invalidate, invalidate);
}
