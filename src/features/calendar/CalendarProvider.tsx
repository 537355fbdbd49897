import { Mutex } from 'async-mutex';
import { useMemo, useReducer, useState, type ReactNode } from 'react';
import { createRequiredContext } from '../../services/requiredContext';
import { useLifecycleEvent } from '../../services/ServicesContext';

const [CalendarContext, useCalendarContext] = createRequiredContext<{
  /** Changes whenever the calendars may have. expo-calendar reports no changes itself. */
  revision: number;
  invalidate(): void;
  /** Held while an event is found and written, so that the sheet and the job cannot interleave. */
  writeMutex: Mutex;
}>('CalendarContext');

export { useCalendarContext };

export function CalendarProvider({ children }: { children: ReactNode }) {
  const [revision, invalidate] = useReducer((previous: number) => previous + 1, 0);
  const [writeMutex] = useState(() => new Mutex());
  useLifecycleEvent('foreground', invalidate);
  const value = useMemo(() => ({ revision, invalidate, writeMutex }), [revision, writeMutex]);
  return <CalendarContext value={value}>{children}</CalendarContext>;
}
