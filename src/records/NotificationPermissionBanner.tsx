import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useServices } from '../services/ServicesContext';
import { Banner } from '../ui/Banner';
import { useNotificationPermission } from './useReminderPermission';

/** Says why no reminder will arrive, and offers the fix. It is absent once permission is granted. */
export function NotificationPermissionBanner() {
  const { linking } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === 'undetermined') {
    return (
      <Banner
        glyph={Bell}
        hue="accent"
        title="Get reminded on time"
        message="Solo CRM needs your permission to notify you when a task is due."
        action={{ label: 'Allow notifications', onPress: () => void requestPermission() }}
      />
    );
  }
  if (permission !== 'denied') return null;
  return (
    <Banner
      glyph={BellOff}
      hue="amber"
      title="Notifications are off"
      message="To get reminders, allow notifications for Solo CRM in the Settings app."
      action={{ label: 'Open Settings', onPress: () => void linking.openSettings() }}
    />
  );
}
