import { createFakeNotifications } from '../../test/fakes/notifications';
import type { PreviewCoreServices } from './coreServices';

const PERMISSION_KEY = 'preview.notificationPermission';
const DELIVERY_INTERVAL_MS = 1000;

/** Shows the prompt, and each notification that comes due while the page is open, as an alert. */
export function createPreviewNotifications({ clock, dialogs }: PreviewCoreServices) {
  const notifications = createFakeNotifications(clock);
  const storedPermission = localStorage.getItem(PERMISSION_KEY);
  if (storedPermission === 'granted' || storedPermission === 'denied')
    notifications.permission = storedPermission;

  notifications.answerPrompt = async () => {
    const answer = await dialogs.showAlert({
      title: '“Solo CRM” Would Like to Send You Notifications',
      message: 'Notifications may include alerts and sounds. These can be configured in Settings.',
      actions: [{ value: 'granted', label: 'Allow' }],
      cancelLabel: 'Don’t Allow',
    });
    const permission = answer ?? 'denied';
    localStorage.setItem(PERMISSION_KEY, permission);
    return permission;
  };

  setInterval(async () => {
    for (const notification of notifications.takeDelivered()) {
      const choice = await dialogs.showAlert({
        title: notification.title,
        message: notification.body,
        actions: [{ value: 'open', label: 'Open notification' }],
        cancelLabel: 'Dismiss',
      });
      if (choice) notifications.tap(notification);
    }
  }, DELIVERY_INTERVAL_MS);

  return notifications;
}
