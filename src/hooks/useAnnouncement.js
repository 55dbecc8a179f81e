import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read `message` when it is text and changes. TalkBack uses `aria-live`, which iOS ignores. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (Platform.OS === 'ios' && message && typeof message === 'string')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
