import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';

/** `consequence` is one sentence that says what the screen cannot do. */
export function AccessDeniedBanner({ consequence }: { consequence: string }) {
  const { calendar } = useServices();
  return (
    <Banner
      glyph={CalendarOff}
      hue="amber"
      title="Calendar access is off"
      message={`${consequence} To turn access on, choose Full Access under Calendars in the Settings app.`}
      action={{ label: 'Open Settings', onPress: () => void calendar.openSettings() }}
    />
  );
}
