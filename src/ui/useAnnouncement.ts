import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Queues `message` for VoiceOver whenever it changes. On iOS, the `alert` role announces nothing. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
