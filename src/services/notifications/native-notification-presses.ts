import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import type { Notifications } from './notifications';

/**
 * Call it while the entry point loads: notifee delivers an event once, and on Android it can do so
 * before any component mounts.
 */
export function observeNotificationPresses(): Notifications['subscribeToPress'] {
  const listeners = new Set<() => void>();
  let hasUnreportedPress = false;
  let lastPressedId: string | undefined;

  function reportPress(notification: Notification | undefined): void {
    // The press that launches the app can arrive both as an event and as the initial notification.
    if (notification === undefined || notification.id === lastPressedId) {
      return;
    }
    lastPressedId = notification.id;
    hasUnreportedPress = listeners.size === 0;
    listeners.forEach(listener => listener());
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee.getInitialNotification().then(initial => reportPress(initial?.notification));

  return listener => {
    listeners.add(listener);
    if (hasUnreportedPress) {
      hasUnreportedPress = false;
      listener();
    }
    return () => {
      listeners.delete(listener);
    };
  };
}
