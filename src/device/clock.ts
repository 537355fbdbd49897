import { reloadAppAsync } from 'expo';
import { systemClock, type Clock } from '../services/clock';
import type { Lifecycle } from '../services/system';

/**
 * Hermes caches the offsets of the time zone at launch, and React Native never resets that cache,
 * while `Intl` reports the current zone. The clock therefore keeps reporting the launch zone, and
 * reloads the JavaScript runtime when the app enters the foreground in another.
 */
export function createDeviceClock(lifecycle: Lifecycle): Clock {
  const launchTimeZone = systemClock.getTimeZone();
  lifecycle.subscribe((state) => {
    if (state === 'foreground' && systemClock.getTimeZone() !== launchTimeZone)
      void reloadAppAsync('The time zone changed');
  });
  return { getNow: systemClock.getNow, getTimeZone: () => launchTimeZone };
}
