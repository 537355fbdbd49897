import type { Clock } from '../../src/services/clock';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '../../src/services/notifications';

const MAX_PENDING_COUNT = 64;

/** Follows iOS: one prompt, no dates in the past, and only the last 64 scheduled stay pending. */
export function createFakeNotifications(clock: Clock) {
  let scheduled: LocalNotification[] = [];
  let tapListener: ((url: string | null) => void) | null = null;
  let unhandledTap: LocalNotification | null = null;
  const getPending = () => scheduled.filter(({ date }) => date > clock.getNow());

  const notifications = {
    permission: 'undetermined' as NotificationPermission,
    promptCount: 0,
    /** The user's answer to the system prompt. */
    answerPrompt: async (): Promise<NotificationPermission> => 'granted',
    getPending,

    /** Removes and returns the notifications whose time has come. */
    takeDelivered(): LocalNotification[] {
      const pending = getPending();
      const delivered = scheduled.filter((notification) => !pending.includes(notification));
      scheduled = pending;
      return delivered;
    },

    tap(notification: LocalNotification) {
      if (tapListener) tapListener(notification.url);
      else unhandledTap = notification;
    },

    getPermission: async (): Promise<NotificationPermission> => notifications.permission,

    async requestPermission(): Promise<NotificationPermission> {
      if (notifications.permission === 'undetermined') {
        notifications.promptCount += 1;
        notifications.permission = await notifications.answerPrompt();
      }
      return notifications.permission;
    },

    getPendingIds: async () => getPending().map(({ id }) => id),

    async schedule(notification: LocalNotification) {
      if (notification.date <= clock.getNow())
        throw new Error(`The date of notification ${notification.id} is not in the future`);
      const others = scheduled.filter(({ id }) => id !== notification.id);
      scheduled = [...others, notification].slice(-MAX_PENDING_COUNT);
    },

    async cancel(id: string) {
      scheduled = scheduled.filter((notification) => notification.id !== id);
    },

    subscribeToTaps(listener: (url: string | null) => void) {
      tapListener = listener;
      if (unhandledTap) listener(unhandledTap.url);
      unhandledTap = null;
      return () => {
        tapListener = null;
      };
    },
  };
  return notifications satisfies Notifications;
}
