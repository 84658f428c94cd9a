import { useEffect } from 'react';
import { announceMessage } from '../components/feedback/announce';

/** Has TalkBack or VoiceOver speak `message` each time it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}
