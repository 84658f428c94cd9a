import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has TalkBack or VoiceOver speak `message` each time it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
