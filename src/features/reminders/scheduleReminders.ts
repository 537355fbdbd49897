import { v5 as createNameBasedId } from 'uuid';
import type { Notifications } from '../../services/notifications';
import type { Reminder } from './planReminders';

/**
 * Makes `reminders` the pending notifications. An id is a hash of its reminder, so an unchanged
 * reminder is left as it is.
 */
export async function scheduleReminders(
  notifications: Notifications,
  reminders: readonly Reminder[],
): Promise<void> {
  const planned = reminders.map((reminder) => ({
    ...reminder,
    id: createNameBasedId(JSON.stringify(reminder), createNameBasedId.URL),
  }));
  const pendingIds = await notifications.getPendingIds();
  const staleIds = pendingIds.filter((pendingId) => !planned.some(({ id }) => id === pendingId));
  // Cancelling comes first, so that the pending count never exceeds the limit of iOS.
  await Promise.all(staleIds.map((id) => notifications.cancel(id)));
  // A reminder whose date has just passed is rejected, which must not stop the others.
  await Promise.allSettled(
    planned
      .filter(({ id }) => !pendingIds.includes(id))
      .map((notification) => notifications.schedule(notification)),
  );
}
