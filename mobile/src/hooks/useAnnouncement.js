import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a phone's screen reader say `message`. In a browser, the roles alert and status do that. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (!message || Platform.OS === 'web') return;
    // Queued, or each of a form's errors would cut off the one before.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
