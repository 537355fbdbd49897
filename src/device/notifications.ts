import {
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  IosAuthorizationStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import type { NotificationPermission, Notifications } from '../services/notifications';

/** Reads `ios.status`, because the top-level `status` is `undetermined` for a provisional grant. */
function convertPermission({ ios }: NotificationPermissionsStatus): NotificationPermission {
  if (!ios || ios.status === IosAuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return ios.status === IosAuthorizationStatus.DENIED ? 'denied' : 'granted';
}

export const deviceNotifications: Notifications = {
  getPermission: async () => convertPermission(await getPermissionsAsync()),

  requestPermission: async () =>
    convertPermission(
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    ),

  async getPendingIds() {
    const requests = await getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  async schedule({ id, title, body, date, url }) {
    await scheduleNotificationAsync({
      identifier: id,
      // `data` becomes `userInfo`, a property list, which cannot hold null.
      content: { title, body, sound: true, data: url === null ? {} : { url } },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date },
    });
  },

  cancel: cancelScheduledNotificationAsync,

  subscribeToTaps(listener) {
    function handleResponse({ notification }: NotificationResponse) {
      clearLastNotificationResponse();
      const url = notification.request.content.data?.url;
      listener(typeof url === 'string' ? url : null);
    }
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    const unhandledResponse = getLastNotificationResponse();
    if (unhandledResponse) handleResponse(unhandledResponse);
    return () => subscription.remove();
  },
};
