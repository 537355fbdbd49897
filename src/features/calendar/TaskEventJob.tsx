import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useEffect } from 'react';
import { useStore } from '../../data/hooks/contexts';
import { observeRead } from '../../data/liveQueries';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../ui/Toast';
import { useCalendarContext } from './CalendarProvider';
import { moveTaskEvents, type MoveResult } from './moveTaskEvents';

/** Makes each task's event follow its time, whether a form, a snooze or sync changed it. */
export function TaskEventJob() {
  const store = useStore();
  const services = useServices();
  const { revision, invalidate, writeMutex } = useCalendarContext();

  // A new `revision` retries the moves that a missing permission or a failed write deferred.
  useEffect(() => {
    async function moveEvents() {
      const results = await writeMutex
        .runExclusive(() => moveTaskEvents(store, services))
        .catch((): MoveResult[] => ['deferred']);
      if (results.includes('moved')) invalidate();
      if (results.includes('readOnly'))
        showToast({
          message: 'The event wasn’t moved. Its calendar is read-only.',
          glyph: CalendarX,
        });
    }
    const subscription = observeRead(store, ['task'], moveEvents).subscribe();
    return () => subscription.unsubscribe();
  }, [store, services, revision, invalidate, writeMutex]);

  return null;
}
